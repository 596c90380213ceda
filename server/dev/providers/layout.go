package providers

import (
	"math"

	"github.com/paulmach/orb"

	"crownline/server/dev/world"
)

const kilometresPerDegree = 111.195

// offset is a position in kilometres east and north of the launch site.
type offset struct{ eastKm, northKm float64 }

func (o offset) toPoint() orb.Point {
	kilometresPerLongitudeDegree := kilometresPerDegree * math.Cos(world.LaunchLatitude*math.Pi/180)
	return orb.Point{world.LaunchLongitude + o.eastKm/kilometresPerLongitudeDegree, world.LaunchLatitude + o.northKm/kilometresPerDegree}
}

func (o offset) moveBy(bearingDeg, distanceKm float64) offset {
	east, north := math.Sincos(bearingDeg * math.Pi / 180)
	return offset{o.eastKm + east*distanceKm, o.northKm + north*distanceKm}
}

// traceArc returns points clockwise around o, from startDeg to endDeg.
func (o offset) traceArc(radiusKm float64, startDeg, endDeg int) []offset {
	const stepDeg = 5
	var points []offset
	for bearingDeg := startDeg; bearingDeg <= endDeg; bearingDeg += stepDeg {
		points = append(points, o.moveBy(float64(bearingDeg), radiusKm))
	}
	return points
}
