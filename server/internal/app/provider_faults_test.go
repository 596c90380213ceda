package app_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/testenv"
)

// providerFaults maps each kind of fault to a function that starts such a provider and returns its
// URL.
var providerFaults = map[string]func(t testing.TB) string{
	"slow":         testenv.StartStalledProvider,
	"disconnected": testenv.StartDisconnectingProvider,
	"status 500": func(t testing.TB) string {
		provider := testenv.StartStubProvider(t, "")
		provider.SetReply(http.StatusInternalServerError, "")
		return provider.URL
	},
	"HTML page":      func(t testing.TB) string { return testenv.StartStubProvider(t, "<html>Maintenance</html>").URL },
	"truncated JSON": func(t testing.TB) string { return testenv.StartStubProvider(t, `[{"lat":47.`).URL },
	"other JSON":     func(t testing.TB) string { return testenv.StartStubProvider(t, `{"message":"Forbidden"}`).URL },
}

// startWithProviders starts a server that has providerURL as every provider.
func startWithProviders(t *testing.T, providerURL string) *apptest.Server {
	t.Helper()
	return apptest.Start(t, map[string]string{
		"TILES_STREET_URL":          providerURL + "/street/{z}/{x}/{y}.png",
		"TILES_STREET_ATTRIBUTION":  "Street data",
		"TILES_TERRAIN_URL":         providerURL + "/terrain/{z}/{x}/{y}.png",
		"TILES_TERRAIN_ATTRIBUTION": "Terrain data",
		"WEATHER_FORECAST_URL":      providerURL + "/forecast",
		"WEATHER_AIRPORT_URL":       providerURL + "/airports",
		"AIRSPACE_EXPORT_URL":       providerURL + "/{country}_asp.geojson",
		"AIRSPACE_COUNTRIES":        "de",
		"OVERPASS_URL":              providerURL + "/interpreter",
		"OBSTACLE_WAIT_TIMEOUT":     "2s",
		"TRAFFIC_URL":               providerURL + "/aircraft.json",
	})
}

func TestFaultyProviderMakesItsRoutesUnavailable(t *testing.T) {
	t.Parallel()
	for name, startProvider := range providerFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startWithProviders(t, startProvider(t))
			client := server.SignIn("pilot@example.com")
			tileTemplate := apptest.Decode[api.TileLayerList](client.Get("/tile-layers")).Layers[0].URLTemplate
			paths := []string{
				strings.NewReplacer(server.URL, "", "{z}/{x}/{y}", "0/0/0").Replace(tileTemplate),
				"/terrain/1/1",
				"/weather?lat=47.8&lon=11.2",
				"/metar/nearest?lat=47.8&lon=11.2",
				"/obstacles?bbox=11,47,11.5,47.5",
				"/traffic?bbox=11,47.6,11.4,48",
			}

			// The requests are concurrent, so that the providers' timeouts overlap.
			responses := make([]apptest.Response, len(paths))
			var requests sync.WaitGroup
			for index, path := range paths {
				requests.Go(func() { responses[index] = client.Get(path) })
			}
			requests.Wait()

			for index, response := range responses {
				assert.Equal(t, http.StatusServiceUnavailable, response.Status, paths[index])
				assert.Contains(t, string(response.Body), string(api.ErrorCodeProviderUnavailable), paths[index])
			}
		})
	}
}

func TestFaultyAirspaceProviderFailsTheImport(t *testing.T) {
	t.Parallel()
	for name, startProvider := range providerFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startWithProviders(t, startProvider(t))
			// The job's context ends the download here; its own timeout is 10 minutes.
			ctx, cancel := context.WithTimeout(t.Context(), 2*time.Second)
			defer cancel()

			require.Error(t, server.App.NewAirspaceImporter().ImportCountry(ctx, "de"))

			assert.Zero(t, server.CountRows("airspace_sources"))
		})
	}
}
