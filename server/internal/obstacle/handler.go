package obstacle

import (
	"context"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"crownline/server/api"
	"crownline/server/internal/bbox"
	"crownline/server/internal/httpserver"
)

var boxLimit = bbox.Limit{WidthDeg: 1, HeightDeg: 1}

// Handler serves obstacles.
type Handler struct {
	Store *Store
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// ListObstacles implements GET /obstacles.
func (h *Handler) ListObstacles(ctx context.Context, request ListObstaclesRequestObject) (ListObstaclesResponseObject, error) {
	box, err := bbox.Parse(request.Params.Bbox, boxLimit)
	if err != nil {
		return nil, err
	}
	rows, err := h.getCells(ctx, listCells(box))
	if err != nil {
		return nil, err
	}
	response := ListObstacles200JSONResponse{
		Obstacles:   []api.Obstacle{},
		Coverage:    api.CoverageFull,
		DataAt:      rows[0].FetchedAtMs,
		Attribution: h.Store.Config.Attribution,
	}
	// A line is stored whole in every cell that it crosses.
	listedIDs := map[string]bool{}
	for _, row := range rows {
		response.DataAt = min(response.DataAt, row.FetchedAtMs)
		for _, obstacle := range row.Obstacles {
			if !listedIDs[obstacle.ID] && box.Intersects(bbox.Enclose(obstacle.Coordinates)) {
				listedIDs[obstacle.ID] = true
				response.Obstacles = append(response.Obstacles, obstacle)
			}
		}
	}
	return response, nil
}

// getCells fails unless every cell is available, so a gap never looks like open country.
func (h *Handler) getCells(ctx context.Context, cells []cell) ([]cellRow, error) {
	accountID := httpserver.GetCaller(ctx).AccountID
	rows := make([]cellRow, len(cells))
	var group errgroup.Group
	for index, target := range cells {
		group.Go(func() (err error) {
			rows[index], err = h.Store.getCell(ctx, accountID, target)
			return err
		})
	}
	return rows, group.Wait()
}
