package traffic

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/paulmach/orb"

	"crownline/server/api"
	"crownline/server/internal/bbox"
)

const (
	metresPerFoot         = 0.3048
	metresPerNauticalMile = 1852
	mpsPerKnot            = metresPerNauticalMile / 3600.0
	mpsPerFootPerMinute   = metresPerFoot / 60

	maxPositionAge = time.Minute
)

type readsbReply struct {
	// Now is in milliseconds beside AC, and in seconds beside Aircraft.
	Now      float64          `json:"now"`
	AC       []readsbAircraft `json:"ac"`
	Aircraft []readsbAircraft `json:"aircraft"`
}

type readsbAircraft struct {
	Hex          string   `json:"hex"`
	Flight       string   `json:"flight"`
	Designator   string   `json:"t"`
	Category     string   `json:"category"`
	Lat          *float64 `json:"lat"`
	Lon          *float64 `json:"lon"`
	PositionAgeS float64  `json:"seen_pos"`
	// PressureAltitude is a number of feet, or "ground".
	PressureAltitude  any      `json:"alt_baro"`
	EllipsoidHeightFt *float64 `json:"alt_geom"`
	SpeedKt           *float64 `json:"gs"`
	TrackDeg          *float64 `json:"track"`
	BarometricRateFpm *float64 `json:"baro_rate"`
	GeometricRateFpm  *float64 `json:"geom_rate"`
}

// ParseReadsb returns the aircraft that have a position, from a reply received at receivedAt. It
// refuses a reply that is over a minute old, which a stopped receiver keeps serving.
func ParseReadsb(content []byte, receivedAt time.Time) ([]api.TrafficTarget, error) {
	var reply readsbReply
	if err := json.Unmarshal(content, &reply); err != nil {
		return nil, fmt.Errorf("decode readsb reply: %w", err)
	}
	aircraft, generatedAtMs := reply.AC, int64(reply.Now)
	if aircraft == nil {
		aircraft, generatedAtMs = reply.Aircraft, int64(reply.Now*1000)
	}
	if aircraft == nil {
		return nil, errors.New("readsb reply has neither an ac nor an aircraft array")
	}
	if age := receivedAt.Sub(time.UnixMilli(generatedAtMs)); age > maxPositionAge {
		return nil, fmt.Errorf("readsb reply is %s old", age.Round(time.Second))
	}
	targets := []api.TrafficTarget{}
	for _, entry := range aircraft {
		if entry.Lat != nil && entry.Lon != nil && bbox.IsValidPoint(orb.Point{*entry.Lon, *entry.Lat}) {
			targets = append(targets, entry.toTarget(min(generatedAtMs, receivedAt.UnixMilli())))
		}
	}
	return targets, nil
}

func (a readsbAircraft) toTarget(generatedAtMs int64) api.TrafficTarget {
	target := api.TrafficTarget{
		Icao24:           strings.ToLower(a.Hex),
		Callsign:         strings.TrimSpace(a.Flight),
		Category:         classifyAircraft(a.Category, a.Designator),
		Lat:              *a.Lat,
		Lon:              *a.Lon,
		IsOnGround:       a.PressureAltitude == "ground" || isSurfaceVehicle(a.Category),
		EllipsoidHeightM: convertUnit(a.EllipsoidHeightFt, metresPerFoot),
		TrackDeg:         a.TrackDeg,
		SpeedMps:         convertUnit(a.SpeedKt, mpsPerKnot),
		VerticalSpeedMps: convertUnit(cmp.Or(a.BarometricRateFpm, a.GeometricRateFpm), mpsPerFootPerMinute),
		SeenAt:           generatedAtMs - int64(a.PositionAgeS*1000),
	}
	if altitudeFt, isNumber := a.PressureAltitude.(float64); isNumber {
		target.PressureAltitudeM = convertUnit(&altitudeFt, metresPerFoot)
	}
	return target
}

// convertUnit rounds to one decimal, and keeps an absent value absent.
func convertUnit(value *float64, factor float64) *float64 {
	if value == nil {
		return nil
	}
	return new(math.Round(*value*factor*10) / 10)
}
