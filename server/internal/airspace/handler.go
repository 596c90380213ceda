package airspace

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/bbox"
	"crownline/server/internal/httpserver"
)

const fisSearchMarginDeg = 3

var boxLimit = bbox.Limit{WidthDeg: 2, HeightDeg: 2}

// Handler serves airspaces.
type Handler struct {
	Store *Store
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// ListAirspaces implements GET /airspaces.
func (h *Handler) ListAirspaces(ctx context.Context, request ListAirspacesRequestObject) (ListAirspacesResponseObject, error) {
	box, err := bbox.Parse(request.Params.Bbox, boxLimit)
	if err != nil {
		return nil, err
	}
	// Twice the margin, because a degree of longitude is half as long at 60° of latitude.
	stored, err := h.Store.getSnapshot(ctx, box.Pad(2*coverageMarginDeg), box.Pad(fisSearchMarginDeg))
	if err != nil {
		return nil, err
	}
	if len(stored.sources) == 0 {
		return nil, apierror.New(api.ErrorCodeProviderUnavailable, "no airspace has been imported")
	}

	slices.SortFunc(stored.rows, func(a, b airspaceRow) int { return cmp.Compare(a.ID, b.ID) })
	rows := slices.CompactFunc(stored.rows, func(a, b airspaceRow) bool { return a.ID == b.ID })
	fisSectorID := findNearestFISSector(box.Centre(), rows)
	response := ListAirspaces200JSONResponse{Airspaces: []api.Airspace{}, Coverage: estimateCoverage(box, rows)}
	usedSourceNames := map[string]bool{}
	for _, row := range rows {
		if row.ID == fisSectorID || row.intersects(box) {
			response.Airspaces = append(response.Airspaces, row.Body)
			usedSourceNames[row.Source] = true
		}
	}
	response.DataAt, response.Attribution = describeSources(stored.sources, usedSourceNames)
	return response, nil
}

// describeSources summarises the used sources. An empty answer rests on all of them.
func describeSources(sources []Source, usedNames map[string]bool) (oldestImportAtMs int64, attribution string) {
	var importTimesMs []int64
	var attributions []string
	for _, source := range sources {
		if len(usedNames) > 0 && !usedNames[source.Name] {
			continue
		}
		importTimesMs = append(importTimesMs, source.ImportedAtMs)
		if source.Attribution != "" && !slices.Contains(attributions, source.Attribution) {
			attributions = append(attributions, source.Attribution)
		}
	}
	return slices.Min(importTimesMs), strings.Join(attributions, "; ")
}
