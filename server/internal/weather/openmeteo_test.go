package weather

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
)

func getModel(t *testing.T, id api.WeatherModel) model {
	t.Helper()
	found, isFound := findModel(id)
	require.True(t, isFound)
	return found
}

// decodeHours decodes an ICON-D2 reply for ground at 1000 m. variables follows two hours' times.
func decodeHours(t *testing.T, variables string) []api.WeatherHour {
	t.Helper()
	body := `{"elevation":1000,"hourly_units":{"visibility":"undefined","wind_speed_80m":"undefined"},"hourly":{"time":[3600,7200],` + variables + `}}`
	forecast, isCovered, err := decodeForecast(getModel(t, api.WeatherModelIconD2), http.StatusOK, []byte(body))
	require.NoError(t, err)
	require.True(t, isCovered)
	return forecast.Hours
}

const surfaceWind = `"wind_speed_10m":[2,3],"wind_direction_10m":[240,250]`

func TestLevelBelowGroundIsDropped(t *testing.T) {
	hours := decodeHours(t, surfaceWind+`,"geopotential_height_950hPa":[540,540],"wind_speed_950hPa":[5,5],"wind_direction_950hPa":[260,260]`)

	assert.Equal(t, [][]float64{{1010, 240, 2}}, hours[0].Wind)
}

func TestHeightsAndLevelsAreSortedByAltitude(t *testing.T) {
	hours := decodeHours(t, surfaceWind+`,"wind_speed_180m":[6,6],"wind_direction_180m":[270,270],
		"geopotential_height_850hPa":[1100,1400],"wind_speed_850hPa":[5,5],"wind_direction_850hPa":[260,260]`)

	assert.Equal(t, [][]float64{{1010, 240, 2}, {1100, 260, 5}, {1180, 270, 6}}, hours[0].Wind)
	assert.Equal(t, [][]float64{{1010, 250, 3}, {1180, 270, 6}, {1400, 260, 5}}, hours[1].Wind)
}

func TestNullWindIsNotCalm(t *testing.T) {
	hours := decodeHours(t, surfaceWind+`,"wind_speed_80m":[null,null],"wind_direction_80m":[250,null]`)

	assert.Len(t, hours[0].Wind, 1)
}

func TestUnsupportedVariableStaysNull(t *testing.T) {
	hours := decodeHours(t, surfaceWind+`,"visibility":[null,null]`)

	assert.Nil(t, hours[0].VisibilityM)
}

func TestHoursPastTheHorizonAreDropped(t *testing.T) {
	hours := decodeHours(t, `"wind_speed_10m":[2,null],"wind_direction_10m":[240,null]`)

	require.Len(t, hours, 1)
	assert.Equal(t, int64(3_600_000), hours[0].ValidAt)
}

func TestGustStaysAtTheEndOfItsHour(t *testing.T) {
	hours := decodeHours(t, surfaceWind+`,"wind_gusts_10m":[4,9]`)

	assert.Equal(t, new(9.0), hours[1].GustMps)
}

func TestQnhComesFromSurfacePressureAndNotFromSeaLevelPressure(t *testing.T) {
	hours := decodeHours(t, surfaceWind+`,"surface_pressure":[898.75,null],"pressure_msl":[1005,1005]`)

	require.NotNil(t, hours[0].QnhHpa)
	assert.InDelta(t, 1013.25, *hours[0].QnhHpa, 0.06)
	assert.Nil(t, hours[1].QnhHpa)
}

func TestBothRepliesFromOutsideTheAreaMeanNotCovered(t *testing.T) {
	for status, body := range map[int]string{
		http.StatusBadRequest: `{"error":true,"reason":"No data is available for this location"}`,
		http.StatusOK:         `{"latitude":nan,"longitude":nan,"utc_offset_seconds":0}`,
	} {
		_, isCovered, err := decodeForecast(models[0], status, []byte(body))

		require.NoError(t, err)
		assert.False(t, isCovered)
	}
}

func TestUnusableReplyIsAnError(t *testing.T) {
	for name, test := range map[string]struct {
		status         int
		body, expected string
	}{
		"rate limit":      {http.StatusTooManyRequests, `{"error":true}`, "status is 429"},
		"other 400":       {http.StatusBadRequest, `{"error":true,"reason":"Invalid variable"}`, "status is 400"},
		"km/h":            {http.StatusOK, `{"elevation":0,"hourly_units":{"wind_speed_10m":"km/h"}}`, `unit of wind_speed_10m is "km/h"`},
		"zoneless times":  {http.StatusOK, `{"elevation":0,"hourly":{"time":["2026-10-03T11:00"]}}`, "decode reply"},
		"no elevation":    {http.StatusOK, `{"hourly":{"time":[0,3600],` + surfaceWind + `}}`, "elevation is missing"},
		"suffixed models": {http.StatusOK, `{"elevation":0,"hourly":{"time":[0],"wind_speed_10m_icon_d2":[2]}}`, "no hour has wind"},
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := decodeForecast(models[0], test.status, []byte(test.body))

			assert.ErrorContains(t, err, test.expected)
		})
	}
}

func TestQueryNamesOneModelItsGroundAndSIUnits(t *testing.T) {
	query := buildForecastQuery(getModel(t, api.WeatherModelGfs), cell{47.8, 11.2})

	query.Del("hourly")
	assert.Equal(t, "elevation=nan&forecast_days=3&latitude=47.80&longitude=11.20&models=gfs_global&timeformat=unixtime&wind_speed_unit=ms", query.Encode())
}

func TestQueryLeavesOutHeightsThatTheProviderWouldSynthesize(t *testing.T) {
	variables := strings.Split(buildForecastQuery(getModel(t, api.WeatherModelGfs), cell{}).Get("hourly"), ",")

	assert.Contains(t, variables, "wind_speed_100m")
	assert.NotContains(t, variables, "wind_speed_120m")
}

func TestNoQueryCountsAsMoreThanSixProviderCalls(t *testing.T) {
	for _, model := range models {
		assert.LessOrEqual(t, len(strings.Split(buildForecastQuery(model, cell{}).Get("hourly"), ",")), 60, model.id)
	}
}
