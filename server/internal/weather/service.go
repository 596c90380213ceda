package weather

import (
	"context"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb"
	"github.com/redis/go-redis/v9"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/httpserver"
	"crownline/server/internal/upstream"
)

var errNotConfigured = apierror.New(api.ErrorCodeProviderUnavailable, "the weather provider is not configured")

// Service serves forecasts and airport weather, and refreshes the forecasts in demand.
type Service struct {
	Config      Config
	Upstream    *upstream.Client
	Redis       *redis.Client
	RedisPrefix string
	Logger      *slog.Logger
	Now         func() time.Time
}

// Register adds the routes to router.
func (s *Service) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(s, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// GetWeather implements GET /weather.
func (s *Service) GetWeather(ctx context.Context, request GetWeatherRequestObject) (GetWeatherResponseObject, error) {
	params := request.Params
	limit := len(models)
	if params.Limit != nil {
		limit = *params.Limit
	}
	cell := roundToCell(params.Lat, params.Lon, forecastCellDeg)
	set, err := s.listForecasts(ctx, cell, orderModels(params.Model), limit)
	if err != nil {
		return nil, err
	}
	if err := s.recordDemand(ctx, cell, set.Forecasts); err != nil {
		s.Logger.WarnContext(ctx, "forecast not queued for refresh", "error", err)
	}
	return GetWeather200JSONResponse(set), nil
}

// GetAirportWeather implements GET /metar/nearest.
func (s *Service) GetAirportWeather(ctx context.Context, request GetAirportWeatherRequestObject) (GetAirportWeatherResponseObject, error) {
	airportWeather, err := s.getAirportWeather(ctx, orb.Point{request.Params.Lon, request.Params.Lat})
	if err != nil {
		return nil, err
	}
	return GetAirportWeather200JSONResponse(airportWeather), nil
}
