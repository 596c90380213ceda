package traffic_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/traffic"
)

const position = `"hex":"4B1A2C","lat":47.8,"lon":11.2`

var receivedAt = time.UnixMilli(1_800_000_000_000)

func createReply(generatedAt time.Time, aircraft ...string) string {
	return fmt.Sprintf(`{"now":%d,"ac":[%s]}`, generatedAt.UnixMilli(), strings.Join(aircraft, ","))
}

func parseReply(t *testing.T, reply string) []api.TrafficTarget {
	t.Helper()
	targets, err := traffic.ParseReadsb([]byte(reply), receivedAt)
	require.NoError(t, err)
	return targets
}

func parseAircraft(t *testing.T, fields string) api.TrafficTarget {
	t.Helper()
	return parseReply(t, createReply(receivedAt, "{"+position+fields+"}"))[0]
}

func TestAircraftIsConvertedToSIUnitsWithBothAltitudesApart(t *testing.T) {
	assert.Equal(t, api.TrafficTarget{
		Icao24: "4b1a2c", Callsign: "HBCQL", Category: "prop", Lat: 47.8, Lon: 11.2,
		PressureAltitudeM: new(1524.0), EllipsoidHeightM: new(1600.2), SpeedMps: new(51.4), TrackDeg: new(270.0),
		VerticalSpeedMps: new(-2.5), SeenAt: 1_799_999_987_500,
	}, parseAircraft(t, `,"flight":"HBCQL   ","t":"C172","alt_baro":5000,"alt_geom":5250,"gs":100,"track":270,"geom_rate":-500,"seen_pos":12.5`))
}

func TestAbsentFieldsStayAbsent(t *testing.T) {
	assert.Equal(t, api.TrafficTarget{Icao24: "4b1a2c", Category: "unknown", Lat: 47.8, Lon: 11.2, SeenAt: receivedAt.UnixMilli()}, parseAircraft(t, ""))
}

func TestAircraftWithoutAPositionIsLeftOut(t *testing.T) {
	assert.Empty(t, parseReply(t, createReply(receivedAt, `{"hex":"4b1a2c"}`)))
}

func TestGroundAltitudeAndSurfaceVehiclesAreOnTheGround(t *testing.T) {
	for fields, expected := range map[string]bool{`,"alt_baro":"ground"`: true, `,"category":"C2"`: true, `,"category":"C3"`: false, `,"alt_baro":0`: false} {
		assert.Equal(t, expected, parseAircraft(t, fields).IsOnGround, fields)
	}
}

func TestDesignatorDecidesWithinAWeightClass(t *testing.T) {
	for codes, expected := range map[[2]string]api.TrafficCategory{
		{"A7", ""}: "heli", {"B1", ""}: "glider", {"B2", ""}: "balloon",
		{"A1", "C25A"}: "jet", {"A3", "AT76"}: "prop", {"A1", "EC35"}: "heli", {"", "GLID"}: "glider", {"", "BALL"}: "balloon",
		{"A5", ""}: "jet", {"A1", ""}: "unknown", {"A2", "ZZZZ"}: "unknown", {"B3", ""}: "unknown",
	} {
		assert.Equal(t, expected, parseAircraft(t, fmt.Sprintf(`,"type":"adsb_icao","category":%q,"t":%q`, codes[0], codes[1])).Category, codes)
	}
}

func TestReadsbFileGivesItsTimeInSeconds(t *testing.T) {
	targets := parseReply(t, `{"now":1799999998.5,"aircraft":[{`+position+`,"seen_pos":1}]}`)
	assert.Equal(t, int64(1_799_999_997_500), targets[0].SeenAt)
}

func TestProviderClockAheadGivesNoPositionInTheFuture(t *testing.T) {
	targets := parseReply(t, createReply(receivedAt.Add(time.Hour), "{"+position+`,"seen_pos":2}`))
	assert.Equal(t, int64(1_799_999_998_000), targets[0].SeenAt)
}
