package weather

import (
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"sync"
	"time"

	// It decodes a cached forecast several times faster than encoding/json.
	"github.com/goccy/go-json"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/upstream"
)

// forecastCellDeg is about the grid spacing of the finest models.
const forecastCellDeg = 0.02

// cell is a rounded position. Nearby users share its cache entries, and no provider learns where
// exactly a user is.
type cell struct {
	Latitude  float64 `json:"lat"`
	Longitude float64 `json:"lon"`
}

func roundToCell(latitude, longitude, sizeDeg float64) cell {
	return cell{math.Round(latitude/sizeDeg) * sizeDeg, math.Round(longitude/sizeDeg) * sizeDeg}
}

// modelResult has neither a forecast nor an error when the model does not cover the cell.
type modelResult struct {
	forecast *api.WeatherForecast
	err      error
}

// listForecasts tries candidates in order, as many at once as are still needed to reach limit.
func (s *Service) listForecasts(ctx context.Context, cell cell, candidates []model, limit int) (api.WeatherForecastSet, error) {
	set := api.WeatherForecastSet{UncoveredModels: []api.WeatherModel{}, UnavailableModels: []api.WeatherModel{}}
	var errs []error
	for len(candidates) > 0 && len(set.Forecasts) < limit {
		batchSize := min(limit-len(set.Forecasts), len(candidates))
		if len(errs) > 0 {
			// One timeout after another would outlast the client's own.
			batchSize = len(candidates)
		}
		for index, result := range s.fetchForecasts(ctx, cell, candidates[:batchSize]) {
			switch {
			case result.err != nil:
				errs = append(errs, result.err)
				set.UnavailableModels = append(set.UnavailableModels, candidates[index].id)
			case result.forecast == nil:
				set.UncoveredModels = append(set.UncoveredModels, candidates[index].id)
			case len(set.Forecasts) < limit:
				set.Forecasts = append(set.Forecasts, *result.forecast)
			}
		}
		candidates = candidates[batchSize:]
	}
	if len(set.Forecasts) == 0 {
		return set, apierror.Wrap(errors.Join(errs...), api.ErrorCodeProviderUnavailable, "no weather model has a forecast for this position")
	}
	if len(errs) > 0 {
		s.Logger.WarnContext(ctx, "weather models unavailable", "error", errors.Join(errs...))
	}
	return set, nil
}

func (s *Service) fetchForecasts(ctx context.Context, cell cell, batch []model) []modelResult {
	results := make([]modelResult, len(batch))
	var group sync.WaitGroup
	for index, model := range batch {
		group.Go(func() { results[index] = s.fetchForecast(ctx, cell, model) })
	}
	group.Wait()
	return results
}

func (s *Service) fetchForecast(ctx context.Context, cell cell, model model) modelResult {
	reply, err := s.fetchModelReply(ctx, s.Config.getForecastProvider(), cell, model)
	if err != nil {
		return modelResult{err: err}
	}
	var forecast *api.WeatherForecast
	if err := json.Unmarshal(reply.Body, &forecast); err != nil || forecast == nil {
		return modelResult{err: err}
	}
	forecast.FetchedAt = reply.FetchedAt.UnixMilli()
	previousHourMs := s.Now().Truncate(time.Hour).Add(-time.Hour).UnixMilli()
	forecast.Hours = slices.DeleteFunc(forecast.Hours, func(hour api.WeatherHour) bool { return hour.ValidAt < previousHourMs })
	if len(forecast.Hours) == 0 {
		return modelResult{err: fmt.Errorf("model %s: every hour is in the past", model.id)}
	}
	return modelResult{forecast: forecast}
}

// fetchModelReply returns a forecast as JSON, or null outside the model's area. Both are cached.
func (s *Service) fetchModelReply(ctx context.Context, provider upstream.Provider, cell cell, model model) (upstream.Reply, error) {
	requestURL, err := buildURL(s.Config.ForecastURL, "", buildForecastQuery(model, cell))
	if err != nil {
		return upstream.Reply{}, err
	}
	return s.Upstream.Fetch(ctx, provider, upstream.Request{
		URL: requestURL,
		Decode: func(status int, body []byte) ([]byte, error) {
			forecast, isCovered, err := decodeForecast(model, status, body)
			if err != nil || !isCovered {
				return []byte("null"), err
			}
			return json.Marshal(forecast)
		},
	})
}
