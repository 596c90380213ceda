package traffic

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/bbox"
	"crownline/server/internal/httpserver"
	"crownline/server/internal/upstream"
)

var boxLimit = bbox.Limit{WidthDeg: 2, HeightDeg: 1}

// Handler serves traffic.
type Handler struct {
	Config   Config
	Upstream *upstream.Client
	Now      func() time.Time
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// ListTraffic implements GET /traffic.
func (h *Handler) ListTraffic(ctx context.Context, request ListTrafficRequestObject) (ListTrafficResponseObject, error) {
	box, err := bbox.Parse(request.Params.Bbox, boxLimit)
	if err != nil {
		return nil, err
	}
	if h.Config.URL == "" {
		return nil, apierror.New(api.ErrorCodeProviderUnavailable, "no traffic provider is configured")
	}
	targets, polledAt, err := h.pollArea(ctx, box.Centre())
	if err != nil {
		return nil, err
	}
	now := h.Now()
	targetsInBox := []api.TrafficTarget{}
	for _, target := range targets {
		if box.Contains(orb.Point{target.Lon, target.Lat}) && now.Sub(time.UnixMilli(target.SeenAt)) <= maxPositionAge {
			targetsInBox = append(targetsInBox, target)
		}
	}
	return ListTraffic200JSONResponse{
		Targets:        targetsInBox,
		Coverage:       api.CoveragePartial,
		DataAt:         polledAt.UnixMilli(),
		ServerTime:     now.UnixMilli(),
		PollIntervalMs: int(h.Config.PollInterval.Milliseconds()),
		Attribution:    h.Config.Attribution,
	}, nil
}
