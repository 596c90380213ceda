package bbox

import (
	"math"

	"github.com/paulmach/orb"

	"crownline/server/api"
)

// coordinateScale keeps five decimals, about one metre.
const coordinateScale = 1e5

// WrapLongitude returns the same meridian within ±180.
func WrapLongitude(longitudeDeg float64) float64 {
	return math.Remainder(longitudeDeg, fullTurnDeg)
}

// IsValidPoint reports whether the longitude is within ±180 and the latitude within ±90.
func IsValidPoint(point orb.Point) bool {
	return math.Abs(point.Lon()) <= 180 && math.Abs(point.Lat()) <= 90
}

// EncodeCoordinates returns the API's flat, rounded form, without consecutive duplicates.
func EncodeCoordinates(points []orb.Point) api.Coordinates {
	coordinates := make(api.Coordinates, 0, 2*len(points))
	var previous orb.Point
	for index, point := range points {
		rounded := orb.Point{roundCoordinate(WrapLongitude(point.Lon())), roundCoordinate(point.Lat())}
		if index == 0 || rounded != previous {
			coordinates = append(coordinates, rounded.Lon(), rounded.Lat())
		}
		previous = rounded
	}
	return coordinates
}

func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*coordinateScale) / coordinateScale
}

// DecodeCoordinates returns the vertices with continuous longitudes, which leave ±180 after an
// edge across the antimeridian.
func DecodeCoordinates(coordinates api.Coordinates) orb.LineString {
	points := make(orb.LineString, len(coordinates)/2)
	for index := range points {
		points[index] = orb.Point{coordinates[2*index], coordinates[2*index+1]}
		if index > 0 {
			points[index] = MoveNear(points[index], points[index-1].Lon())
		}
	}
	return points
}

// MoveNear shifts the point by whole turns to within 180° of referenceLongitudeDeg.
func MoveNear(point orb.Point, referenceLongitudeDeg float64) orb.Point {
	turnCount := math.RoundToEven((referenceLongitudeDeg - point.Lon()) / fullTurnDeg)
	return orb.Point{point.Lon() + turnCount*fullTurnDeg, point.Lat()}
}
