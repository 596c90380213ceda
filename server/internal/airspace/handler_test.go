package airspace_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/testenv"
)

const (
	email = "pilot@example.com"
	// innerBox lies inside createFeature(11, 47).
	innerBox = "/airspaces?bbox=11.1,47.1,11.4,47.4"
)

type fixture struct {
	server   *apptest.Server
	client   *apptest.Client
	provider *testenv.StubProvider
}

func startWithExport(t *testing.T, features ...object) fixture {
	t.Helper()
	provider := testenv.StartStubProvider(t, encodeExport(t, features...))
	server := apptest.Start(t, map[string]string{"AIRSPACE_EXPORT_URL": provider.URL + "/{country}_asp.geojson", "AIRSPACE_COUNTRIES": "DE, at"})
	return fixture{server: server, client: server.SignIn(email), provider: provider}
}

func startImported(t *testing.T, features ...object) fixture {
	t.Helper()
	started := startWithExport(t, features...)
	require.NoError(t, started.importGermany(t))
	return started
}

func (f fixture) importGermany(t *testing.T) error {
	return f.server.App.NewAirspaceImporter().ImportCountry(t.Context(), "de")
}

func (f fixture) listNames(path string) []string {
	names := []string{}
	for _, entry := range apptest.Decode[api.AirspaceList](f.client.Get(path)).Airspaces {
		names = append(names, entry.Name)
	}
	return names
}

func TestAirspacesAreUnavailableBeforeTheFirstImport(t *testing.T) {
	t.Parallel()
	startWithExport(t).client.Get(innerBox).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestJobImportsEachCountryAndSharedAirspaceIsListedOnce(t *testing.T) {
	t.Parallel()
	started := startWithExport(t, createFeature(11, 47, nil))

	started.server.StartWorker()

	started.server.WaitForRowCount("airspace_sources WHERE name IN ('openaip:de', 'openaip:at')", 2)
	assert.Equal(t, []string{"Zone"}, started.listNames(innerBox))
}

func TestOnlyAirspacesThatMeetTheBoxAreListed(t *testing.T) {
	t.Parallel()
	started := startImported(t, createFeature(11, 47, nil), createFeature(11.6, 47, object{"name": "Neighbour"}))
	assert.Equal(t, []string{"Zone"}, started.listNames(innerBox))
}

func TestAnswerStatesItsAgeAndAttribution(t *testing.T) {
	t.Parallel()
	started := startImported(t, createFeature(11, 47, nil))
	started.server.Clock.Advance(48 * time.Hour)

	list := apptest.Decode[api.AirspaceList](started.client.Get(innerBox))

	assert.InDelta(t, 48, started.server.Clock.Now().Sub(time.UnixMilli(list.DataAt)).Hours(), 0.5)
	assert.Contains(t, list.Attribution, "openAIP")
}

func TestCoverageEndsAwayFromTheImportedAirspace(t *testing.T) {
	t.Parallel()
	started := startImported(t, createFeature(11, 47, nil))
	for box, expected := range map[string]api.Coverage{"11,47,11.6,47.6": "full", "11,47,13,49": "partial", "20,47,21,48": "none"} {
		assert.Equal(t, expected, apptest.Decode[api.AirspaceList](started.client.Get("/airspaces?bbox="+box)).Coverage, box)
	}
}

func TestNearestFISSectorWithAFrequencyIsListedOutsideItsBounds(t *testing.T) {
	t.Parallel()
	frequencies := []object{{"value": "126.950"}}
	started := startImported(t,
		createFeature(11.6, 47, object{"name": "Silent", "type": 33}),
		createFeature(12.5, 47, object{"name": "Near", "type": 33, "frequencies": frequencies}),
		createFeature(11, 48.5, object{"name": "Far", "type": 33, "frequencies": frequencies}))

	assert.Equal(t, []string{"Near"}, started.listNames(innerBox))
}

func TestBoxesAndAirspacesAcrossTheAntimeridian(t *testing.T) {
	t.Parallel()
	started := startImported(t,
		createFeature(179.75, -17, object{"name": "Across"}),
		createFeature(-179.6, -17, object{"name": "East"}),
		createFeature(0, -17, object{"name": "Greenwich"}))

	assert.ElementsMatch(t, []string{"Across", "East"}, started.listNames("/airspaces?bbox=179.5,-17,-179.5,-16"))
	assert.Equal(t, []string{"Across"}, started.listNames("/airspaces?bbox=-180,-17,-179.8,-16"))
	assert.Equal(t, []string{"Greenwich"}, started.listNames("/airspaces?bbox=0,-17,1,-16"))
}

func TestOversizedBoxIsRefused(t *testing.T) {
	t.Parallel()
	refusal := startWithExport(t).client.Get("/airspaces?bbox=0,40,10,50").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
	assert.Contains(t, refusal.Message, "the limit is 2° and 2°")
}

func TestImportReplacesTheCountry(t *testing.T) {
	t.Parallel()
	started := startImported(t, createFeature(11, 47, nil))
	started.provider.SetReply(http.StatusOK, encodeExport(t, createFeature(11, 47, object{"name": "Renamed"})))

	require.NoError(t, started.importGermany(t))

	assert.Equal(t, []string{"Renamed"}, started.listNames(innerBox))
}

func TestBrokenMissingOrEmptyExportKeepsTheStoredAirspaces(t *testing.T) {
	t.Parallel()
	started := startImported(t, createFeature(11, 47, nil))
	replacement := createFeature(11, 47, object{"name": "Renamed"})
	for name, reply := range map[string]struct {
		status  int
		body    string
		isError bool
	}{
		"bad feature": {http.StatusOK, encodeExport(t, replacement, createFeature(11, 47, object{"lowerLimit": nil})), true},
		"truncated":   {http.StatusOK, encodeExport(t, replacement)[:100], true},
		"error body":  {http.StatusOK, `{"message":"Forbidden"}`, true},
		"refused":     {http.StatusForbidden, "", true},
		"missing":     {http.StatusNotFound, "", false},
		"empty":       {http.StatusOK, encodeExport(t), false},
	} {
		started.provider.SetReply(reply.status, reply.body)
		assert.Equal(t, reply.isError, started.importGermany(t) != nil, name)
		assert.Equal(t, []string{"Zone"}, started.listNames(innerBox), name)
	}
}

func TestDatabaseErrorRollsTheImportBack(t *testing.T) {
	t.Parallel()
	started := startImported(t, createFeature(11, 47, nil))
	require.NoError(t, started.server.App.DB.Exec("ALTER TABLE airspaces ADD CHECK (body->>'name' <> 'Refused')").Error)
	started.provider.SetReply(http.StatusOK, encodeExport(t, createFeature(11, 47, object{"name": "Refused"})))

	require.Error(t, started.importGermany(t))

	assert.Equal(t, []string{"Zone"}, started.listNames(innerBox))
}
