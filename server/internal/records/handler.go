package records

import (
	"context"
	"time"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/httpserver"
)

const (
	defaultPageSize = 200
	maxClockLead    = time.Minute
)

// Handler serves every record type.
type Handler struct {
	Store *Store
	Now   func() time.Time
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// PutRecord implements PUT /:recordType/:id.
func (h *Handler) PutRecord(ctx context.Context, request PutRecordRequestObject) (PutRecordResponseObject, error) {
	write := *request.Body
	if err := validateWrite(write, h.Now()); err != nil {
		return nil, err
	}
	incoming := record{
		OwnerID:     httpserver.GetCaller(ctx).AccountID,
		Type:        request.RecordType,
		ID:          request.ID,
		UpdatedAtMs: write.UpdatedAt,
		Deleted:     write.Deleted,
		Body:        string(write.Body),
	}
	if write.FileIds != nil {
		incoming.FileIDs = *write.FileIds
	}
	winner, err := h.Store.put(ctx, incoming)
	if err != nil {
		return nil, err
	}
	return PutRecord200JSONResponse(toSyncRecord(winner)), nil
}

// ListRecords implements GET /:recordType.
func (h *Handler) ListRecords(ctx context.Context, request ListRecordsRequestObject) (ListRecordsResponseObject, error) {
	since, limit := int64(0), defaultPageSize
	if request.Params.Since != nil {
		since = *request.Params.Since
	}
	if request.Params.Limit != nil {
		limit = *request.Params.Limit
	}
	rows, hasMore, err := h.Store.list(ctx, httpserver.GetCaller(ctx).AccountID, request.RecordType, since, limit)
	if err != nil {
		return nil, err
	}
	page := ListRecords200JSONResponse{Records: make([]api.SyncRecord, len(rows)), Cursor: since, HasMore: hasMore}
	for index, row := range rows {
		page.Records[index] = toSyncRecord(row)
		page.Cursor = row.Version
	}
	return page, nil
}

// validateWrite refuses a future timestamp. Clamping it would let each retry overwrite another
// device's later edit.
func validateWrite(write api.RecordWrite, now time.Time) error {
	if write.UpdatedAt > now.Add(maxClockLead).UnixMilli() {
		err := apierror.NewForField(api.ErrorCodeClockAhead, "updatedAt",
			"updatedAt %d is over %s ahead of the server time %d", write.UpdatedAt, maxClockLead, now.UnixMilli())
		err.Body.ServerTime = new(now.UnixMilli())
		return err
	}
	if !utf8.Valid(write.Body) {
		return apierror.NewForField(api.ErrorCodeInvalidValue, "body", "body is not valid UTF-8")
	}
	return nil
}

func toSyncRecord(row record) api.SyncRecord {
	return api.SyncRecord{ID: row.ID, UpdatedAt: row.UpdatedAtMs, Deleted: row.Deleted, Body: []byte(row.Body), FileIds: row.FileIDs}
}
