package airspace

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"

	"golang.org/x/text/language"

	"crownline/server/internal/ratelimit"
	"crownline/server/internal/upstream"
)

var (
	exportProvider = upstream.Provider{
		Name:         "openaip",
		RateLimit:    ratelimit.Limit{Count: 10, Period: time.Second},
		Timeout:      10 * time.Minute,
		MaxBodyBytes: 256 << 20,
	}
	countryPattern = regexp.MustCompile(`^[A-Za-z]{2}$`)
)

// Config holds the openAIP settings. Without a URL, only OpenAir files are imported.
type Config struct {
	// ExportURL contains {country}.
	ExportURL string `env:"AIRSPACE_EXPORT_URL"`
	// Countries lists ISO 3166-1 alpha-2 codes. Empty means every country.
	Countries   []string `env:"AIRSPACE_COUNTRIES"`
	Attribution string   `env:"AIRSPACE_ATTRIBUTION" envDefault:"Airspace © openAIP, CC BY-NC 4.0"`
}

// Validate reports the first setting that cannot work.
func (c Config) Validate() error {
	if c.ExportURL != "" && !strings.Contains(c.ExportURL, "{country}") {
		return errors.New("AIRSPACE_EXPORT_URL must contain {country}")
	}
	for _, country := range c.ListCountries() {
		if !countryPattern.MatchString(country) {
			return fmt.Errorf("AIRSPACE_COUNTRIES has %q, which is not a two-letter country code", country)
		}
	}
	return nil
}

// ListCountries returns the lower-case codes of the countries to import.
func (c Config) ListCountries() []string {
	if len(c.Countries) == 0 {
		return listAllCountries()
	}
	countries := make([]string, len(c.Countries))
	for index, country := range c.Countries {
		countries[index] = strings.ToLower(strings.TrimSpace(country))
	}
	return countries
}

func listAllCountries() []string {
	var countries []string
	for _, region := range language.Supported.Regions() {
		if region.IsCountry() && region.Canonicalize() == region {
			countries = append(countries, strings.ToLower(region.String()))
		}
	}
	return countries
}

// Importer downloads openAIP exports into the store.
type Importer struct {
	Config   Config
	Store    *Store
	Upstream *upstream.Client
}

// ImportCountry replaces one country's airspaces. A missing or empty export keeps the stored ones,
// whose age then shows in every answer.
func (i *Importer) ImportCountry(ctx context.Context, country string) error {
	content, err := i.Upstream.Download(ctx, exportProvider, upstream.Request{
		URL:    strings.ReplaceAll(i.Config.ExportURL, "{country}", country),
		Decode: checkExportStatus,
	})
	if err != nil {
		return fmt.Errorf("download airspace export of country %s: %w", country, err)
	}
	if content == nil {
		return nil
	}
	airspaces, err := ParseOpenAIP(content)
	if err != nil {
		return fmt.Errorf("parse airspace export of country %s: %w", country, err)
	}
	if len(airspaces) == 0 {
		return nil
	}
	return i.Store.Replace(ctx, "openaip:"+country, i.Config.Attribution, airspaces)
}

// checkExportStatus returns nil content for a country without an export.
func checkExportStatus(status int, body []byte) ([]byte, error) {
	switch status {
	case http.StatusOK:
		return body, nil
	case http.StatusNotFound:
		return nil, nil
	default:
		return nil, fmt.Errorf("export server answered %d", status)
	}
}
