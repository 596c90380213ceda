package tiles

import (
	"fmt"
	"net/url"
	"strconv"
	"strings"
	"time"

	"crownline/server/api"
	"crownline/server/internal/ratelimit"
	"crownline/server/internal/upstream"
)

const (
	fetchTimeout = 15 * time.Second
	// freshFor is the shortest caching that OpenStreetMap's tile policy accepts.
	freshFor     = 7 * 24 * time.Hour
	keepFor      = 30 * 24 * time.Hour
	maxTileBytes = 2 << 20
)

// Config holds the tile sources. A source without a URL is not offered.
type Config struct {
	// PublicScheme is the scheme by which phones reach this server.
	PublicScheme string       `env:"PUBLIC_SCHEME" envDefault:"https"`
	Street       LayerConfig  `envPrefix:"TILES_STREET_"`
	Topographic  LayerConfig  `envPrefix:"TILES_TOPOGRAPHIC_"`
	Chart        LayerConfig  `envPrefix:"TILES_CHART_"`
	Terrain      SourceConfig `envPrefix:"TILES_TERRAIN_"`
}

// SourceConfig describes one tile server.
type SourceConfig struct {
	// URL contains {z}, {x} and {y}, and any API key.
	URL            string          `env:"URL"`
	Attribution    string          `env:"ATTRIBUTION"`
	RateLimit      ratelimit.Limit `env:"RATE_LIMIT" envDefault:"100/1s"`
	CacheMegabytes int64           `env:"CACHE_MB" envDefault:"64"`
}

// LayerConfig describes one raster layer.
type LayerConfig struct {
	SourceConfig
	MinZoom       int  `env:"MIN_ZOOM"`
	MaxZoom       int  `env:"MAX_ZOOM" envDefault:"17"`
	IsOverlay     bool `env:"IS_OVERLAY"`
	AllowsOffline bool `env:"ALLOWS_OFFLINE"`
}

var layerIDs = []api.TileLayerID{api.TileLayerIDStreet, api.TileLayerIDTopographic, api.TileLayerIDChart}

// Validate checks that each configured source has a usable URL and an attribution.
func (c Config) Validate() error {
	for _, id := range layerIDs {
		if err := c.getLayer(id).validate("TILES_" + strings.ToUpper(string(id))); err != nil {
			return err
		}
	}
	return c.Terrain.validate("TILES_TERRAIN")
}

func (c Config) getLayer(id api.TileLayerID) LayerConfig {
	switch id {
	case api.TileLayerIDStreet:
		return c.Street
	case api.TileLayerIDTopographic:
		return c.Topographic
	case api.TileLayerIDChart:
		return c.Chart
	default:
		return LayerConfig{}
	}
}

func (s SourceConfig) validate(variablePrefix string) error {
	if s.URL == "" {
		return nil
	}
	parsed, err := url.Parse(s.getTileURL(0, 0, 0))
	hasCoordinates := strings.Contains(s.URL, "{z}") && strings.Contains(s.URL, "{x}") && strings.Contains(s.URL, "{y}")
	if err != nil || parsed.Host == "" || !hasCoordinates {
		return fmt.Errorf("%s_URL must be an absolute URL with the placeholders {z}, {x} and {y}", variablePrefix)
	}
	if s.Attribution == "" {
		return fmt.Errorf("%s_ATTRIBUTION must be set with %[1]s_URL", variablePrefix)
	}
	return nil
}

func (s SourceConfig) getTileURL(z, x, y int) string {
	return strings.NewReplacer("{z}", strconv.Itoa(z), "{x}", strconv.Itoa(x), "{y}", strconv.Itoa(y)).Replace(s.URL)
}

func (s SourceConfig) toProvider(name string) upstream.Provider {
	return upstream.Provider{
		Name:          "tiles-" + name,
		RateLimit:     s.RateLimit,
		Timeout:       fetchTimeout,
		FreshFor:      freshFor,
		KeepFor:       keepFor,
		MaxBodyBytes:  maxTileBytes,
		MaxCacheBytes: s.CacheMegabytes << 20,
	}
}
