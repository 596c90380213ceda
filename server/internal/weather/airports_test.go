package weather

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
)

var (
	testPosition = orb.Point{11, 48}
	testNow      = time.Unix(1_800_000_000, 0)
)

// createMetarRow returns a current report with a QNH, from a station north of testPosition.
func createMetarRow(stationID string, distanceKm float64) metarRow {
	return metarRow{
		stationRow:  stationRow{StationID: stationID, Latitude: testPosition.Lat() + distanceKm/111.3, Longitude: testPosition.Lon()},
		ObservedAtS: testNow.Unix(),
		QnhHpa:      new(1013.0),
	}
}

func listStationIDs(reports []api.AirportReport) []string {
	var ids []string
	for _, report := range reports {
		ids = append(ids, report.StationID)
	}
	return ids
}

func decodeReport(t *testing.T, fields string) api.AirportReport {
	t.Helper()
	rows, err := decodeRows[metarRow](http.StatusOK, []byte(`[{`+fields+`}]`))
	require.NoError(t, err)
	return rows[0].toReport()
}

func TestReportsAreSortedByDistanceWithin100Km(t *testing.T) {
	rows := []metarRow{createMetarRow("FAR", 101), createMetarRow("MID", 99), createMetarRow("NEAR", 5)}

	assert.Equal(t, []string{"NEAR", "MID"}, listStationIDs(selectReports(rows, testPosition, testNow)))
}

func TestOnlyTheLatestReportOfAStationIsKept(t *testing.T) {
	earlier := createMetarRow("A", 5)
	earlier.ObservedAtS -= 1800

	reports := selectReports([]metarRow{earlier, createMetarRow("A", 5)}, testPosition, testNow)

	require.Len(t, reports, 1)
	assert.Equal(t, testNow.UnixMilli(), reports[0].ObservedAt)
}

func TestNearestFreshQnhIsIncludedBeyondTheNearestStations(t *testing.T) {
	var rows []metarRow
	for index := range 8 {
		rows = append(rows, createMetarRow(fmt.Sprint(index), float64(index+1)))
	}
	for index := range 5 {
		rows[index].QnhHpa = nil
	}
	rows[5].ObservedAtS -= 91 * 60

	assert.Equal(t, []string{"0", "1", "2", "3", "4", "6"}, listStationIDs(selectReports(rows, testPosition, testNow)))
}

func TestAgeComesFromTheObservationTime(t *testing.T) {
	report := decodeReport(t, `"obsTime":1785333180,"reportTime":"2026-07-29T14:00:00.000Z"`)

	assert.Equal(t, int64(1_785_333_180_000), report.ObservedAt)
}

func TestSeaLevelPressureIsNotTakenAsQnh(t *testing.T) {
	assert.Nil(t, decodeReport(t, `"slp":1011.4,"altim":null`).QnhHpa)
}

func TestQnhInInchesOfMercuryIsRefused(t *testing.T) {
	assert.Nil(t, decodeReport(t, `"altim":29.92`).QnhHpa)
}

func TestVariableWindKeepsItsSpeed(t *testing.T) {
	report := decodeReport(t, `"wdir":"VRB","wspd":2,"visib":"6+"`)

	assert.Nil(t, report.WindFromDeg)
	assert.Equal(t, new(1.03), report.WindSpeedMps)
}

func TestAbsentWindIsNotCalm(t *testing.T) {
	assert.Nil(t, decodeReport(t, `"icaoId":"A"`).WindSpeedMps)
}

func TestExpiredTafGivesWayToTheNextNearest(t *testing.T) {
	rows := []tafRow{
		{stationRow: createMetarRow("FAR", 60).stationRow, ValidToS: testNow.Unix() + 1},
		{stationRow: createMetarRow("MID", 30).stationRow, ValidToS: testNow.Unix() + 1},
		{stationRow: createMetarRow("NEAR", 5).stationRow, ValidToS: testNow.Unix()},
	}

	assert.Equal(t, "MID", selectTaf(rows, testPosition, testNow).StationID)
}

func TestBoxIsSplitAtTheAntimeridian(t *testing.T) {
	assert.Equal(t, []string{"-1.250,178.250,1.250,180.000", "-1.250,-180.000,1.250,-179.250"}, listBoxes(cell{0, 179.5}, 111_000))
	assert.Equal(t, []string{"-1.250,179.250,1.250,180.000", "-1.250,-180.000,1.250,-178.250"}, listBoxes(cell{0, -179.5}, 111_000))
}

func TestBoxAtThePoleSpansAllLongitudes(t *testing.T) {
	assert.Equal(t, []string{"88.750,-180.000,90.000,180.000"}, listBoxes(cell{90, 10}, 111_000))
}
