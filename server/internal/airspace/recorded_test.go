//go:build recorded

package airspace_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/airspace"
	"crownline/server/internal/apptest"
	"crownline/server/internal/testenv"
)

type airspaceCounts struct{ total, fisSectors, secondFloors int }

func countAirspaces(airspaces []api.Airspace) airspaceCounts {
	counts := airspaceCounts{total: len(airspaces)}
	for _, entry := range airspaces {
		if entry.Type == api.AirspaceTypeFIS {
			counts.fisSectors++
		}
		if entry.SecondLower != nil {
			counts.secondFloors++
		}
	}
	return counts
}

func TestRecordedExportsLoadCompletely(t *testing.T) {
	for country, expected := range map[string]airspaceCounts{"de": {41, 1, 0}, "at": {47, 0, 8}, "fr": {46, 6, 4}} {
		airspaces, err := airspace.ParseOpenAIP(testenv.ReadRecordedFile(t, "providers/openaip/"+country+"_asp.geojson"))
		require.NoError(t, err)
		assert.Equal(t, expected, countAirspaces(airspaces), country)
	}
}

func TestRecordedOpenAirFileLoadsCompletely(t *testing.T) {
	file, err := airspace.ParseOpenAir(bytes.NewReader(testenv.ReadRecordedFile(t, "providers/openair/france_2025_excerpt.txt")))

	require.NoError(t, err)
	assert.Equal(t, airspaceCounts{total: 281, fisSectors: 37}, countAirspaces(file.Airspaces))
	assert.Empty(t, file.Warnings)
}

func TestRecordedExportGivesTheFISFrequencyOverBavaria(t *testing.T) {
	started := startWithExport(t)
	started.provider.SetReply(http.StatusOK, string(testenv.ReadRecordedFile(t, "providers/openaip/de_asp.geojson")))
	require.NoError(t, started.importGermany(t))

	list := apptest.Decode[api.AirspaceList](started.client.Get("/airspaces?bbox=11,47.75,11.25,48"))

	frequenciesByName := map[string][]api.AirspaceFrequency{}
	for _, entry := range list.Airspaces {
		frequenciesByName[entry.Name] = entry.Frequencies
	}
	assert.Equal(t, []api.AirspaceFrequency{{Mhz: "126.950", Name: "LANGEN INFORMATION"}}, frequenciesByName["FIS LANGEN"])
	assert.Equal(t, api.CoverageFull, list.Coverage)
}
