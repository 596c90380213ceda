package weather

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"
	"time"

	"github.com/redis/go-redis/v9"

	"crownline/server/api"
)

// RefreshInterval is how often RefreshForecasts should run.
const RefreshInterval = 10 * time.Minute

const (
	// demandLifetime is how long after its last request a forecast is still refreshed.
	demandLifetime = time.Hour
	maxDemandCount = 300
	// refreshShare is the part of the provider's rate limit that refreshing may use.
	refreshShare = 0.5
)

// demand is one model's forecast for one cell, which some user has asked for.
type demand struct {
	Cell  cell             `json:"cell"`
	Model api.WeatherModel `json:"model"`
}

func (s *Service) getDemandKey() string {
	return s.RedisPrefix + "weather:demand"
}

func (s *Service) recordDemand(ctx context.Context, cell cell, forecasts []api.WeatherForecast) error {
	members := make([]redis.Z, len(forecasts))
	for index, forecast := range forecasts {
		member, err := json.Marshal(demand{Cell: cell, Model: forecast.Model})
		if err != nil {
			return err
		}
		members[index] = redis.Z{Score: float64(s.Now().Unix()), Member: member}
	}
	pipeline := s.Redis.Pipeline()
	pipeline.ZAdd(ctx, s.getDemandKey(), members...)
	pipeline.ZRemRangeByRank(ctx, s.getDemandKey(), 0, -maxDemandCount-1)
	pipeline.Expire(ctx, s.getDemandKey(), demandLifetime)
	_, err := pipeline.Exec(ctx)
	return err
}

// RefreshForecasts renews the recently requested forecasts that would expire before its next run,
// so that their users do not wait for the provider. It stops at the provider's first failure.
func (s *Service) RefreshForecasts(ctx context.Context) error {
	members, err := s.Redis.ZRangeArgs(ctx, redis.ZRangeArgs{
		Key: s.getDemandKey(), ByScore: true, Start: strconv.FormatInt(s.Now().Add(-demandLifetime).Unix(), 10), Stop: "+inf",
	}).Result()
	if err != nil {
		return fmt.Errorf("list requested forecasts: %w", err)
	}
	provider := s.Config.getForecastProvider()
	provider.FreshFor -= RefreshInterval
	pause := time.Duration(float64(provider.RateLimit.Period) / float64(provider.RateLimit.Count) / refreshShare)

	for _, member := range members {
		var entry demand
		if err := json.Unmarshal([]byte(member), &entry); err != nil {
			return fmt.Errorf("decode requested forecast: %w", err)
		}
		model, isFound := findModel(entry.Model)
		if !isFound {
			continue
		}
		if reply, err := s.fetchModelReply(ctx, provider, entry.Cell, model); err != nil || reply.IsStale {
			// A retry would only add load; the next run tries again.
			s.Logger.WarnContext(ctx, "forecast refresh stopped", "error", err)
			return nil
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(pause):
		}
	}
	return nil
}
