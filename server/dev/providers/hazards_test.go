package providers_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/dev/providers"
	"crownline/server/dev/world"
	"crownline/server/internal/apptest"
)

const launchBox = "?bbox=10.8,47.5,11.7,48.2"

// startWithSimulation returns a client of the real server, and one of the simulated providers.
func startWithSimulation(t *testing.T) (server *apptest.Server, client, providerClient *apptest.Client) {
	t.Helper()
	providerServer := httptest.NewServer(providers.NewHandler())
	t.Cleanup(providerServer.Close)
	server = apptest.Start(t, providers.GetEnvironment(providerServer.URL))
	simulation := *server
	simulation.URL = providerServer.URL
	return server, server.SignIn("pilot@example.com"), simulation.NewClient("")
}

func TestSimulatedAirspacesImportWithFullCoverage(t *testing.T) {
	t.Parallel()
	server, client, _ := startWithSimulation(t)
	require.NoError(t, server.App.NewAirspaceImporter().ImportCountry(t.Context(), "de"))

	list := apptest.Decode[api.AirspaceList](client.Get("/airspaces" + launchBox))

	assert.Len(t, list.Airspaces, 8)
	assert.Equal(t, api.CoverageFull, list.Coverage)
}

func TestSimulatedObstaclesHaveEveryType(t *testing.T) {
	t.Parallel()
	_, client, _ := startWithSimulation(t)

	counts := map[api.ObstacleType]int{}
	for _, obstacle := range apptest.Decode[api.ObstacleList](client.Get("/obstacles" + launchBox)).Obstacles {
		counts[obstacle.Type]++
	}

	assert.Equal(t, map[api.ObstacleType]int{"power_line": 4, "cable": 1, "mast": 4, "wind_turbine": 6}, counts)
}

func TestSimulatedTrafficHasEveryCategoryAwayFromTheLaunchSite(t *testing.T) {
	t.Parallel()
	_, client, _ := startWithSimulation(t)

	var categories []api.TrafficCategory
	for _, target := range apptest.Decode[api.TrafficList](client.Get("/traffic" + launchBox)).Targets {
		categories = append(categories, target.Category)
		assert.Greater(t, geo.Distance(orb.Point{world.LaunchLongitude, world.LaunchLatitude}, orb.Point{target.Lon, target.Lat}), 4000.0)
	}

	assert.Equal(t, []api.TrafficCategory{"jet", "prop", "heli", "glider", "balloon", "unknown"}, categories)
}

func TestInjectedTargetIsListedUntilItIsRemovedOrExpires(t *testing.T) {
	t.Parallel()
	_, client, providerClient := startWithSimulation(t)
	for icao24, lifetimeS := range map[string]int{"00000a": 600, "00000b": 600, "00000c": -1} {
		target := map[string]any{"icao24": icao24, "lat": 50.5, "lon": 8.5, "lifetimeS": lifetimeS}
		providerClient.SendJSON(http.MethodPost, "/dev/traffic", target).RequireStatus(http.StatusOK)
	}
	providerClient.SendJSON(http.MethodDelete, "/dev/traffic/00000b", nil).RequireStatus(http.StatusNoContent)

	targets := apptest.Decode[api.TrafficList](client.Get("/traffic?bbox=8,50,9,51")).Targets

	require.Len(t, targets, 1)
	assert.Equal(t, "00000a", targets[0].Icao24)
}
