package files

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"regexp"

	"github.com/gin-gonic/gin"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/httpserver"
)

const maxFileBytes = 8 << 20

// idPattern is the contract's Identifier, which the validator does not check in a multipart body.
var idPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9._:-]{0,127}$`)

// Handler serves /files.
type Handler struct {
	Store *Store
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// UploadFile implements POST /files.
func (h *Handler) UploadFile(ctx context.Context, request UploadFileRequestObject) (UploadFileResponseObject, error) {
	parts, err := readParts(request.Body)
	if err != nil {
		return nil, httpserver.NewBodyError(err)
	}
	id, content := string(parts["id"]), parts["file"]
	switch {
	case !idPattern.MatchString(id):
		return nil, apierror.NewForField(api.ErrorCodeInvalidRequest, "id", "id must match %s", idPattern)
	case len(content) == 0:
		return nil, apierror.NewForField(api.ErrorCodeInvalidRequest, "file", "file is missing or empty")
	case len(content) > maxFileBytes:
		return nil, apierror.NewForField(api.ErrorCodeTooLarge, "file", "file has %d bytes; the limit is %d", len(content), maxFileBytes)
	}
	if err := h.Store.create(ctx, httpserver.GetCaller(ctx).AccountID, id, content); err != nil {
		return nil, err
	}
	return UploadFile200JSONResponse{ID: id, SizeBytes: len(content)}, nil
}

// DownloadFile implements GET /files/:id.
func (h *Handler) DownloadFile(ctx context.Context, request DownloadFileRequestObject) (DownloadFileResponseObject, error) {
	content, err := h.Store.getContent(ctx, httpserver.GetCaller(ctx).AccountID, request.ID)
	if err != nil {
		return nil, err
	}
	return DownloadFile200ApplicationOctetStreamResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

// readParts returns each part's content by form name. The router has limited the body's size.
func readParts(reader *multipart.Reader) (map[string][]byte, error) {
	parts := map[string][]byte{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return parts, nil
		}
		if err != nil {
			return nil, err
		}
		if parts[part.FormName()], err = io.ReadAll(part); err != nil {
			return nil, err
		}
	}
}
