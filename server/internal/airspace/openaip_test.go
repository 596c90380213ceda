package airspace_test

import (
	"encoding/json"
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/airspace"
)

type object = map[string]any

func createLimit(value, unit, referenceDatum int) object {
	return object{"value": value, "unit": unit, "referenceDatum": referenceDatum}
}

// createFeature returns a square of 0.5° with its south-west corner at the given position.
func createFeature(west, south float64, overrides object) object {
	properties := object{"name": "Zone", "type": 4, "icaoClass": 3, "lowerLimit": createLimit(0, 1, 0), "upperLimit": createLimit(65, 6, 2)}
	maps.Copy(properties, overrides)
	ring := [][]float64{{west, south}, {west + 0.5, south}, {west + 0.5, south + 0.5}, {west, south + 0.5}, {west, south}}
	return object{"type": "Feature", "properties": properties, "geometry": object{"type": "Polygon", "coordinates": []any{ring}}}
}

func encodeExport(t *testing.T, features ...object) string {
	t.Helper()
	content, err := json.Marshal(object{"type": "FeatureCollection", "features": append([]object{}, features...)})
	require.NoError(t, err)
	return string(content)
}

func parseExport(t *testing.T, features ...object) []api.Airspace {
	t.Helper()
	airspaces, err := airspace.ParseOpenAIP([]byte(encodeExport(t, features...)))
	require.NoError(t, err)
	return airspaces
}

func TestExportLimitsKeepValueUnitDatumAndTheSecondFloor(t *testing.T) {
	parsed := parseExport(t, createFeature(11, 47, object{
		"lowerLimit": createLimit(4000, 1, 1), "lowerLimitMin": createLimit(300, 0, 0), "upperLimit": createLimit(999, 6, 2),
	}))[0]

	assert.Equal(t, api.AirspaceLimit{Value: 4000, Unit: "ft", Reference: "msl"}, parsed.Lower)
	assert.Equal(t, &api.AirspaceLimit{Value: 300, Unit: "m", Reference: "ground"}, parsed.SecondLower)
	assert.Equal(t, api.AirspaceLimit{Value: 999, Unit: "fl", Reference: "standard"}, parsed.Upper)
}

func TestExportTypeAndClassAreIndependent(t *testing.T) {
	for codes, expected := range map[[2]int]string{
		{1, 8}: "restricted unclassified", {2, 8}: "danger unclassified", {3, 8}: "prohibited unclassified",
		{0, 0}: "other A", {36, 3}: "ctr D", {33, 6}: "fis G", {10, 8}: "fir unclassified", {99, 8}: "other unclassified",
	} {
		parsed := parseExport(t, createFeature(11, 47, object{"type": codes[0], "icaoClass": codes[1]}))[0]
		assert.Equal(t, expected, string(parsed.Type)+" "+string(parsed.Class))
	}
}

func TestPrimaryFrequencyComesFirst(t *testing.T) {
	frequencies := []object{{"value": "123.700"}, {"value": "126.95", "name": "Information", "primary": true}}
	assert.Equal(t, []api.AirspaceFrequency{{Mhz: "126.950", Name: "Information"}, {Mhz: "123.700"}},
		parseExport(t, createFeature(11, 47, object{"frequencies": frequencies}))[0].Frequencies)
}

func TestAirspaceActivatedByNotamOrPastItsDatesIsKeptAsPartTime(t *testing.T) {
	airspaces := parseExport(t, createFeature(11, 47, object{"byNotam": true}), createFeature(11, 47, object{"activeUntil": "2020-01-01T00:00:00Z"}))

	assert.True(t, airspaces[0].IsPartTime)
	assert.True(t, airspaces[1].IsPartTime)
}

func TestMultiPolygonGivesOneAirspacePerPartWithItsHoles(t *testing.T) {
	feature := createFeature(0, 0, nil)
	feature["geometry"] = json.RawMessage(`{"type":"MultiPolygon","coordinates":[
		[[[0,0],[9,0],[0,9],[0,0]],[[1,1],[2,1],[1,2],[1,1]]], [[[20,0],[21,0],[20,1],[20,0]]]]}`)

	airspaces := parseExport(t, feature)

	require.Len(t, airspaces, 2)
	assert.Equal(t, []api.Coordinates{{0, 0, 9, 0, 0, 9}, {1, 1, 2, 1, 1, 2}}, airspaces[0].Rings)
	assert.NotEqual(t, airspaces[0].ID, airspaces[1].ID)
}

func TestExportErrorNamesTheFeature(t *testing.T) {
	_, err := airspace.ParseOpenAIP([]byte(encodeExport(t, createFeature(11, 47, nil), createFeature(11, 47, object{"upperLimit": createLimit(65, 5, 2)}))))
	assert.EqualError(t, err, `feature 1 ("Zone"): upperLimit has unknown unit 5 or referenceDatum 2`)
}

func TestEveryCountryIsImportedByDefault(t *testing.T) {
	countries := airspace.Config{}.ListCountries()

	assert.GreaterOrEqual(t, len(countries), 249)
	assert.Subset(t, countries, []string{"de", "gb", "us", "nz", "ke", "xk"})
	assert.NotContains(t, countries, "dd")
}
