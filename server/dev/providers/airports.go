package providers

import (
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"time"

	"github.com/paulmach/orb"

	"crownline/server/dev/world"
)

const knotsPerMps = 3600 / 1852.0

type simulatedAirport struct {
	id, name string
	position orb.Point
	// isFullService airports report QNH and issue a TAF.
	isFullService bool
}

var simulatedAirports = []simulatedAirport{
	{"XSIM", "Simulated Airport", orb.Point{world.LaunchLongitude + 0.19, world.LaunchLatitude + 0.127}, true},
	{"XSIF", "Simulated Airfield", orb.Point{world.LaunchLongitude - 0.45, world.LaunchLatitude - 0.1}, false},
}

func getAirportEnvironment(baseURL string) map[string]string {
	return map[string]string{"WEATHER_AIRPORT_URL": baseURL + "/aviationweather/api/data", "WEATHER_AIRPORT_RATE_LIMIT": "10000/1s"}
}

// registerAirports simulates the bbox queries of aviationweather.gov.
func registerAirports(mux *http.ServeMux) {
	mux.HandleFunc("GET /aviationweather/api/data/{endpoint}", func(w http.ResponseWriter, r *http.Request) {
		var south, west, north, east float64
		if _, err := fmt.Sscanf(r.URL.Query().Get("bbox"), "%f,%f,%f,%f", &south, &west, &north, &east); err != nil {
			http.Error(w, "invalid bbox", http.StatusBadRequest)
			return
		}
		var rows []map[string]any
		for _, airport := range simulatedAirports {
			switch {
			case !createArea(west, south, east, north).Contains(airport.position):
			case r.PathValue("endpoint") == "metar":
				rows = append(rows, airport.createMetar(time.Now().UTC()))
			case airport.isFullService:
				rows = append(rows, airport.createTaf(time.Now().UTC()))
			}
		}
		if len(rows) == 0 {
			w.WriteHeader(http.StatusNoContent)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(rows)
	})
}

func getSurfaceWind(weather world.Weather) (fromDeg, speedKt float64) {
	fromDeg, speedMps := weather.GetWind(10)
	return math.Round(fromDeg/10) * 10, math.Round(speedMps * knotsPerMps)
}

func (a simulatedAirport) createMetar(now time.Time) map[string]any {
	// Reports are made at 20 and 50 minutes past the hour.
	observedAt := now.Add(10 * time.Minute).Truncate(30 * time.Minute).Add(-10 * time.Minute)
	weather := world.GetWeather(a.position.Lon(), observedAt, now)
	fromDeg, speedKt := getSurfaceWind(weather)
	row := map[string]any{
		"icaoId": a.id, "name": a.name, "lat": a.position.Lat(), "lon": a.position.Lon(),
		"obsTime": observedAt.Unix(), "wdir": fromDeg, "wspd": speedKt, "visib": "6+",
		"temp": math.Round(weather.TemperatureC), "dewp": math.Round(weather.DewPointC),
	}
	pressureGroup := "Q////"
	if a.isFullService {
		row["altim"] = 1013.2
		pressureGroup = "Q1013 A2992 NOSIG"
	}
	row["rawOb"] = fmt.Sprintf("METAR %s %sZ %03.0f%02.0fKT 9999 FEW045 %02.0f/%02.0f %s",
		a.id, observedAt.Format("021504"), fromDeg, speedKt, row["temp"], row["dewp"], pressureGroup)
	return row
}

func (a simulatedAirport) createTaf(now time.Time) map[string]any {
	issuedAt := now.Add(time.Hour).Truncate(6 * time.Hour).Add(-time.Hour)
	formatPeriod := func(startHour, endHour time.Duration) string {
		return issuedAt.Add(startHour*time.Hour).Format("0215") + "/" + issuedAt.Add(endHour*time.Hour).Format("0215")
	}
	formatWind := func(hour time.Duration) string {
		fromDeg, speedKt := getSurfaceWind(world.GetWeather(a.position.Lon(), issuedAt.Add(hour*time.Hour), now))
		return fmt.Sprintf("%03.0f%02.0fKT", fromDeg, speedKt)
	}
	return map[string]any{
		"icaoId": a.id, "name": a.name, "lat": a.position.Lat(), "lon": a.position.Lon(),
		"issueTime":     issuedAt.Format("2006-01-02T15:04:05.000Z"),
		"validTimeFrom": issuedAt.Add(time.Hour).Unix(), "validTimeTo": issuedAt.Add(25 * time.Hour).Unix(),
		"rawTAF": fmt.Sprintf("TAF %s %sZ %s %s 9999 FEW045 BECMG %s %s SCT050 PROB30 TEMPO %s 4000 BR",
			a.id, issuedAt.Format("021504"), formatPeriod(1, 25), formatWind(1), formatPeriod(11, 13), formatWind(13), formatPeriod(21, 25)),
	}
}
