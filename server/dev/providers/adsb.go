package providers

import (
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"slices"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"crownline/server/api"
)

const (
	adsbFeetPerMetre     = 1 / 0.3048
	adsbMetresPerMile    = 1852
	adsbKnotsPerMps      = 3600.0 / adsbMetresPerMile
	adsbGeoidSeparationM = 47
)

// adsbCodes gives each category an emitter category and a type designator.
var adsbCodes = map[api.TrafficCategory]struct{ emitterCategory, designator string }{
	api.TrafficCategoryJet:     {"A3", "A320"},
	api.TrafficCategoryProp:    {"A1", "C172"},
	api.TrafficCategoryHeli:    {"A7", "EC35"},
	api.TrafficCategoryGlider:  {"B1", "GLID"},
	api.TrafficCategoryBalloon: {"B2", "BALL"},
	api.TrafficCategoryUnknown: {"A0", ""},
}

// circuit is an aircraft that circles clockwise, always over 4 km from the launch site.
type circuit struct {
	callsign                      string
	category                      api.TrafficCategory
	centre                        offset
	radiusKm, speedMps, altitudeM float64
}

var circuits = []circuit{
	{"SIM101", api.TrafficCategoryJet, offset{17, 12}, 9, 120, 2900},
	{"SIMPROP", api.TrafficCategoryProp, offset{-1, 9.5}, 3.5, 50, 1400},
	{"SIMHELI", api.TrafficCategoryHeli, offset{-7.5, -1}, 2.5, 45, 950},
	{"SIMGLID", api.TrafficCategoryGlider, offset{1, -6}, 0.8, 25, 1750},
	{"SIMBALL", api.TrafficCategoryBalloon, offset{-2.5, 4.8}, 1, 3, 1100},
	{"", api.TrafficCategoryUnknown, offset{9, -14}, 3, 35, 1250},
}

func registerADSB(mux *http.ServeMux) {
	injected := &injectedTraffic{targets: map[string]injectedTarget{}}
	mux.HandleFunc("POST /dev/traffic", injected.serveAdd)
	mux.HandleFunc("DELETE /dev/traffic/{icao24}", injected.serveRemove)
	mux.HandleFunc("GET /adsb/v2/point/{circle...}", func(w http.ResponseWriter, request *http.Request) {
		var latitude, longitude float64
		var radiusNM int
		if _, err := fmt.Sscanf(request.PathValue("circle"), "%g/%g/%d\n", &latitude, &longitude, &radiusNM); err != nil {
			http.Error(w, "expected LAT/LON/RADIUS with a whole radius", http.StatusUnprocessableEntity)
			return
		}
		now := time.Now()
		aircraft := []map[string]any{}
		for _, target := range slices.Concat(listCircuitTargets(now), injected.listTargets(now)) {
			if geo.DistanceHaversine(orb.Point{longitude, latitude}, orb.Point{target.Lon, target.Lat}) <= float64(radiusNM*adsbMetresPerMile) {
				aircraft = append(aircraft, encodeAircraft(target))
			}
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(map[string]any{"ac": aircraft, "msg": "No error", "now": now.UnixMilli(), "total": len(aircraft)})
	})
}

func getADSBEnvironment(baseURL string) map[string]string {
	return map[string]string{
		"TRAFFIC_URL":           baseURL + "/adsb/v2/point/{lat}/{lon}/{radius}",
		"TRAFFIC_POLL_INTERVAL": "1s",
		"TRAFFIC_RATE_LIMIT":    "1000/1s",
		"TRAFFIC_ATTRIBUTION":   "Simulated traffic",
	}
}

func listCircuitTargets(now time.Time) []api.TrafficTarget {
	targets := make([]api.TrafficTarget, len(circuits))
	for index, entry := range circuits {
		flownKm := entry.speedMps * float64(now.UnixMilli()) / 1e6
		bearingDeg := math.Mod(flownKm/entry.radiusKm*180/math.Pi, 360)
		position := entry.centre.moveBy(bearingDeg, entry.radiusKm).toPoint()
		targets[index] = api.TrafficTarget{
			Icao24: fmt.Sprintf("f0000%d", index), Callsign: entry.callsign, Category: entry.category,
			Lat: position.Lat(), Lon: position.Lon(), PressureAltitudeM: &entry.altitudeM,
			TrackDeg: new(math.Mod(bearingDeg+90, 360)), SpeedMps: &entry.speedMps,
		}
	}
	return targets
}

// encodeAircraft leaves out what the target does not send, as readsb does.
func encodeAircraft(target api.TrafficTarget) map[string]any {
	codes := adsbCodes[target.Category]
	aircraft := map[string]any{
		"hex": target.Icao24, "type": "adsb_icao", "flight": fmt.Sprintf("%-8s", target.Callsign),
		"category": codes.emitterCategory, "t": codes.designator, "lat": target.Lat, "lon": target.Lon, "seen_pos": 0,
	}
	if target.IsOnGround {
		aircraft["alt_baro"] = "ground"
	} else if target.PressureAltitudeM != nil {
		aircraft["alt_baro"] = math.Round(*target.PressureAltitudeM * adsbFeetPerMetre)
		aircraft["alt_geom"] = math.Round((*target.PressureAltitudeM + adsbGeoidSeparationM) * adsbFeetPerMetre)
		aircraft["baro_rate"] = 0
	}
	if target.TrackDeg != nil && target.SpeedMps != nil {
		aircraft["track"], aircraft["gs"] = *target.TrackDeg, *target.SpeedMps*adsbKnotsPerMps
	}
	return aircraft
}
