package weather

import (
	"fmt"
	"net/url"
	"time"

	"crownline/server/internal/ratelimit"
	"crownline/server/internal/upstream"
)

const (
	// fetchTimeout leaves time to serve a stale reply within the app's request timeout of 15 s.
	fetchTimeout = 6 * time.Second
	maxBodyBytes = 4 << 20

	forecastFreshFor = 30 * time.Minute
	forecastKeepFor  = 24 * time.Hour
	airportFreshFor  = 5 * time.Minute
	airportKeepFor   = 6 * time.Hour
)

// Config holds the providers. One without a URL is reported as unavailable.
type Config struct {
	// ForecastURL is the forecast endpoint, with any API key in its query.
	ForecastURL            string          `env:"WEATHER_FORECAST_URL"`
	ForecastRateLimit      ratelimit.Limit `env:"WEATHER_FORECAST_RATE_LIMIT" envDefault:"100/1m"`
	ForecastCacheMegabytes int64           `env:"WEATHER_FORECAST_CACHE_MB" envDefault:"64"`
	// AirportURL is the parent of the metar and taf endpoints.
	AirportURL            string          `env:"WEATHER_AIRPORT_URL"`
	AirportRateLimit      ratelimit.Limit `env:"WEATHER_AIRPORT_RATE_LIMIT" envDefault:"50/1m"`
	AirportCacheMegabytes int64           `env:"WEATHER_AIRPORT_CACHE_MB" envDefault:"16"`
}

// Validate checks that each configured URL is absolute.
func (c Config) Validate() error {
	for name, value := range map[string]string{"WEATHER_FORECAST_URL": c.ForecastURL, "WEATHER_AIRPORT_URL": c.AirportURL} {
		if parsed, err := url.Parse(value); value != "" && (err != nil || parsed.Host == "") {
			return fmt.Errorf("%s must be an absolute URL", name)
		}
	}
	return nil
}

func (c Config) getForecastProvider() upstream.Provider {
	return upstream.Provider{
		Name:          "forecast",
		RateLimit:     c.ForecastRateLimit,
		Timeout:       fetchTimeout,
		FreshFor:      forecastFreshFor,
		KeepFor:       forecastKeepFor,
		MaxBodyBytes:  maxBodyBytes,
		MaxCacheBytes: c.ForecastCacheMegabytes << 20,
	}
}

func (c Config) getAirportProvider() upstream.Provider {
	return upstream.Provider{
		Name:          "airport-weather",
		RateLimit:     c.AirportRateLimit,
		Timeout:       fetchTimeout,
		FreshFor:      airportFreshFor,
		KeepFor:       airportKeepFor,
		MaxBodyBytes:  maxBodyBytes,
		MaxCacheBytes: c.AirportCacheMegabytes << 20,
	}
}

// buildURL adds a path and parameters to a configured URL, keeping that URL's own parameters.
func buildURL(baseURL, path string, parameters url.Values) (string, error) {
	parsed, err := url.Parse(baseURL)
	if err != nil || baseURL == "" {
		return "", errNotConfigured
	}
	query := parsed.Query()
	for name, values := range parameters {
		query[name] = values
	}
	parsed.RawQuery = query.Encode()
	return parsed.JoinPath(path).String(), nil
}
