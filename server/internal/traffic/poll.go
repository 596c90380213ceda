package traffic

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/ratelimit"
	"crownline/server/internal/upstream"
)

const (
	areaSizeDeg   = 1.0
	pollTimeout   = 5 * time.Second
	maxReplyBytes = 16 << 20
	maxCacheBytes = 32 << 20
)

// Config holds the ADS-B provider's settings.
type Config struct {
	// URL may contain {lat}, {lon} and {radius}, which is in whole nautical miles.
	URL          string          `env:"TRAFFIC_URL"`
	Attribution  string          `env:"TRAFFIC_ATTRIBUTION"`
	PollInterval time.Duration   `env:"TRAFFIC_POLL_INTERVAL" envDefault:"5s"`
	RateLimit    ratelimit.Limit `env:"TRAFFIC_RATE_LIMIT" envDefault:"10/1s"`
}

// poll is the cached outcome of one call. A refusal is cached too, so that a provider that answers
// 429 is not asked again for every pilot.
type poll struct {
	Targets []api.TrafficTarget `json:"targets"`
	Failure string              `json:"failure,omitempty"`
}

// getAreaURL returns one URL for all boxes whose centres lie in the same area. Its circle holds
// the largest box around any point of that area.
func (c Config) getAreaURL(boxCentre orb.Point) string {
	centre := orb.Point{snapToAreaCentre(boxCentre.Lon(), 180), snapToAreaCentre(boxCentre.Lat(), 90)}
	// The corner nearer to the equator is the farthest.
	corner := orb.Point{
		centre.Lon() + (areaSizeDeg+boxLimit.WidthDeg)/2,
		centre.Lat() - math.Copysign((areaSizeDeg+boxLimit.HeightDeg)/2, centre.Lat()),
	}
	radiusNM := int(math.Ceil(geo.DistanceHaversine(centre, corner) / metresPerNauticalMile))
	return strings.NewReplacer(
		"{lat}", strconv.FormatFloat(centre.Lat(), 'f', -1, 64),
		"{lon}", strconv.FormatFloat(centre.Lon(), 'f', -1, 64),
		"{radius}", strconv.Itoa(radiusNM),
	).Replace(c.URL)
}

func snapToAreaCentre(degrees, maxDeg float64) float64 {
	return min(math.Floor(degrees/areaSizeDeg)*areaSizeDeg, maxDeg-areaSizeDeg) + areaSizeDeg/2
}

func (h *Handler) pollArea(ctx context.Context, boxCentre orb.Point) (targets []api.TrafficTarget, polledAt time.Time, err error) {
	provider := upstream.Provider{
		Name:          "traffic",
		RateLimit:     h.Config.RateLimit,
		Timeout:       pollTimeout,
		FreshFor:      h.Config.PollInterval,
		MaxBodyBytes:  maxReplyBytes,
		MaxCacheBytes: maxCacheBytes,
	}
	reply, err := h.Upstream.Fetch(ctx, provider, upstream.Request{URL: h.Config.getAreaURL(boxCentre), Decode: h.encodePoll})
	if err != nil {
		return nil, time.Time{}, err
	}
	var result poll
	if err := json.Unmarshal(reply.Body, &result); err != nil {
		return nil, time.Time{}, fmt.Errorf("decode cached traffic: %w", err)
	}
	if result.Failure != "" {
		return nil, time.Time{}, apierror.Wrap(errors.New(result.Failure), api.ErrorCodeProviderUnavailable, "provider traffic is unavailable")
	}
	return result.Targets, reply.FetchedAt, nil
}

func (h *Handler) encodePoll(status int, body []byte) ([]byte, error) {
	if status != http.StatusOK {
		return json.Marshal(poll{Failure: fmt.Sprintf("status %d", status)})
	}
	targets, err := ParseReadsb(body, h.Now())
	if err != nil {
		return json.Marshal(poll{Failure: err.Error()})
	}
	return json.Marshal(poll{Targets: targets})
}
