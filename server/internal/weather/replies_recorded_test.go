//go:build recorded

package weather

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
)

func readRecording(t *testing.T, path string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(os.Getenv("RECORDED_DATA_DIRECTORY"), "providers", path))
	require.NoError(t, err)
	return content
}

func decodeRecordedForecast(t *testing.T, id api.WeatherModel, name string) (api.WeatherForecast, bool, error) {
	t.Helper()
	return decodeForecast(getModel(t, id), http.StatusOK, readRecording(t, "open-meteo/"+name))
}

func decodeRecordedRows[Row any](t *testing.T, name string) []Row {
	t.Helper()
	rows, err := decodeRows[Row](http.StatusOK, readRecording(t, "aviationweather/"+name))
	require.NoError(t, err)
	return rows
}

func TestRecordedIconD2ProfileLacksTheLevelBelowGround(t *testing.T) {
	forecast, _, err := decodeRecordedForecast(t, api.WeatherModelIconD2, "icon_d2_47.66_11.80.json")

	require.NoError(t, err)
	assert.Equal(t, [][]float64{
		{1276, 259, 6}, {1346, 258, 10.8}, {1386, 259, 12.2}, {1420, 261, 14}, {1446, 259, 13.5},
		{2957, 275, 26.7}, {4133, 281, 24.1}, {5475, 291, 25},
	}, forecast.Hours[0].Wind)
}

func TestRecordedIconD2EndsBeforeItsTrailingNulls(t *testing.T) {
	forecast, _, err := decodeRecordedForecast(t, api.WeatherModelIconD2, "icon_d2_47.66_11.80.json")

	require.NoError(t, err)
	assert.Len(t, forecast.Hours, 72-17)
}

func TestRecordedIconEuHasEveryHour(t *testing.T) {
	forecast, _, err := decodeRecordedForecast(t, api.WeatherModelIconEu, "icon_eu_47.70_11.80.json")

	require.NoError(t, err)
	assert.Len(t, forecast.Hours, 96)
	assert.Equal(t, []float64{1110, 247, 4.8}, forecast.Hours[0].Wind[0])
}

func TestRecordedBareNanMeansNotCovered(t *testing.T) {
	_, isCovered, err := decodeRecordedForecast(t, api.WeatherModelIconD2, "satellite_radiation_not_covered.txt")

	require.NoError(t, err)
	assert.False(t, isCovered)
}

func TestRecordedRepliesInTheDefaultFormatAreRefused(t *testing.T) {
	for _, name := range []string{"forecast.json", "forecast_height_levels.json", "forecast_pressure_levels_models.json", "forecast_models_one_covering.json"} {
		_, _, err := decodeRecordedForecast(t, api.WeatherModelGfs, name)

		assert.Error(t, err, name)
	}
}

func TestRecordedAlpineReportsAreSortedByDistance(t *testing.T) {
	reports := selectReports(decodeRecordedRows[metarRow](t, "metar_bbox_alps.json"), orb.Point{11.2, 47.8}, time.Unix(1_795_257_420, 0))

	assert.Equal(t, []string{"ETHA", "EDMO", "ETSL", "LOWI", "EDMA"}, listStationIDs(reports))
	assert.Nil(t, reports[3].WindFromDeg, "LOWI reports VRB")
}

func TestRecordedStationsWithoutQnhAreFollowedByOneWithIt(t *testing.T) {
	reports := selectReports(decodeRecordedRows[metarRow](t, "metar_bbox_alps.json"), orb.Point{16.25, 47.85}, time.Unix(1_795_257_420, 0))

	require.Equal(t, []string{"LOAN", "LOAV", "LOWW"}, listStationIDs(reports))
	assert.Equal(t, []*float64{nil, nil, new(1017.0)}, []*float64{reports[0].QnhHpa, reports[1].QnhHpa, reports[2].QnhHpa})
}

func TestRecordedUSReportHasHectopascalsAndItsObservationTime(t *testing.T) {
	report := decodeRecordedRows[metarRow](t, "metar_us.json")[0].toReport()

	assert.Equal(t, new(1011.6), report.QnhHpa)
	assert.Equal(t, time.Date(2026, 7, 29, 13, 53, 0, 0, time.UTC).UnixMilli(), report.ObservedAt)
}

func TestRecordedTafHasItsIssueTimeAndValidity(t *testing.T) {
	issuedAt := time.Date(2026, 7, 29, 14, 37, 0, 0, time.UTC)

	taf := selectTaf(decodeRecordedRows[tafRow](t, "taf.json"), orb.Point{-73.8, 40.7}, issuedAt)

	require.NotNil(t, taf)
	assert.Equal(t, issuedAt.UnixMilli(), taf.IssuedAt)
	assert.Equal(t, time.Date(2026, 7, 30, 18, 0, 0, 0, time.UTC).UnixMilli(), taf.ValidTo)
}
