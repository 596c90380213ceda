package tiles

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/httpserver"
	"crownline/server/internal/upstream"
)

// Handler serves the layer list, raster tiles and terrain.
type Handler struct {
	Config          Config
	Upstream        *upstream.Client
	CreateTileToken func(sessionID string) (string, error)
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// ListTileLayers implements GET /tile-layers.
func (h *Handler) ListTileLayers(ctx context.Context, _ ListTileLayersRequestObject) (ListTileLayersResponseObject, error) {
	token, err := h.CreateTileToken(httpserver.GetCaller(ctx).SessionID)
	if err != nil {
		return nil, err
	}
	origin := h.Config.PublicScheme + "://" + httpserver.GetGinContext(ctx).Request.Host
	response := ListTileLayers200JSONResponse{Layers: []api.TileLayer{}}
	for _, id := range layerIDs {
		layer := h.Config.getLayer(id)
		if layer.URL == "" {
			continue
		}
		response.Layers = append(response.Layers, api.TileLayer{
			ID:            id,
			URLTemplate:   fmt.Sprintf("%s/tiles/%s/{z}/{x}/{y}?token=%s", origin, id, token),
			Attribution:   layer.Attribution,
			MinZoom:       layer.MinZoom,
			MaxZoom:       layer.MaxZoom,
			IsOverlay:     layer.IsOverlay,
			AllowsOffline: layer.AllowsOffline,
		})
	}
	if h.Config.Terrain.URL != "" {
		response.TerrainAttribution = new(h.Config.Terrain.Attribution)
	}
	return response, nil
}

// GetTile implements GET /tiles/:layer/:z/:x/:y.
func (h *Handler) GetTile(ctx context.Context, request GetTileRequestObject) (GetTileResponseObject, error) {
	layer := h.Config.getLayer(request.Layer)
	switch {
	case layer.URL == "":
		return nil, apierror.New(api.ErrorCodeProviderUnavailable, "layer %s is not configured", request.Layer)
	case request.Z < layer.MinZoom || request.Z > layer.MaxZoom:
		return nil, apierror.NewForField(api.ErrorCodeNotFound, "z", "z %d is outside %d to %d", request.Z, layer.MinZoom, layer.MaxZoom)
	case request.X >= 1<<request.Z:
		return nil, apierror.NewForField(api.ErrorCodeInvalidRequest, "x", "x %d does not exist at zoom %d", request.X, request.Z)
	case request.Y >= 1<<request.Z:
		return nil, apierror.NewForField(api.ErrorCodeInvalidRequest, "y", "y %d does not exist at zoom %d", request.Y, request.Z)
	}
	reply, err := h.Upstream.Fetch(ctx, layer.toProvider(string(request.Layer)), upstream.Request{
		URL:    layer.getTileURL(request.Z, request.X, request.Y),
		Decode: checkImage,
	})
	if err != nil {
		return nil, err
	}
	return cacheableTile{GetTile200ImageResponse{
		Body:          bytes.NewReader(reply.Body),
		ContentType:   http.DetectContentType(reply.Body),
		ContentLength: int64(len(reply.Body)),
	}}, nil
}

// GetTerrainTile implements GET /terrain/:x/:y.
func (h *Handler) GetTerrainTile(ctx context.Context, request GetTerrainTileRequestObject) (GetTerrainTileResponseObject, error) {
	source := h.Config.Terrain
	if source.URL == "" {
		return nil, apierror.New(api.ErrorCodeProviderUnavailable, "terrain is not configured")
	}
	reply, err := h.Upstream.Fetch(ctx, source.toProvider("terrain"), upstream.Request{
		URL: source.getTileURL(terrainZoom, request.X, request.Y),
		Decode: func(status int, body []byte) ([]byte, error) {
			if _, err := checkImage(status, body); err != nil {
				return nil, err
			}
			return decodeTerrarium(body, request.X, request.Y)
		},
	})
	if err != nil {
		return nil, err
	}
	return GetTerrainTile200ApplicationOctetStreamResponse{Body: bytes.NewReader(reply.Body), ContentLength: int64(len(reply.Body))}, nil
}

// checkImage judges a reply by its content, so that an error page is never cached as a tile.
func checkImage(status int, body []byte) ([]byte, error) {
	if status == http.StatusNotFound || status == http.StatusNoContent {
		return nil, apierror.New(api.ErrorCodeNotFound, "the provider has no such tile")
	}
	contentType := http.DetectContentType(body)
	if status != http.StatusOK || !strings.HasPrefix(contentType, "image/") {
		return nil, fmt.Errorf("tile server answered %d with %s", status, contentType)
	}
	return body, nil
}

// cacheableTile lets the map view keep a tile for a day.
type cacheableTile struct{ GetTile200ImageResponse }

func (t cacheableTile) VisitGetTileResponse(w http.ResponseWriter) error {
	w.Header().Set("Cache-Control", "private, max-age=86400")
	return t.GetTile200ImageResponse.VisitGetTileResponse(w)
}
