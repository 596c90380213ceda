// Package bbox parses and compares longitude and latitude boxes, also across the antimeridian.
package bbox

import (
	"math"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"crownline/server/api"
	"crownline/server/internal/apierror"
)

const (
	fullTurnDeg = 360
	// toleranceDeg absorbs rounding in a box that the client built as a corner plus the limit.
	toleranceDeg = 1e-9
)

// Box is an area in degrees. East is never less than West, so across the antimeridian one of them
// lies outside ±180.
type Box struct {
	West, South, East, North float64
}

// Limit is the largest size of a requested box.
type Limit struct {
	WidthDeg, HeightDeg float64
}

// Parse reads the bbox parameter, "west,south,east,north". Its errors are *apierror.Error.
func Parse(text string, limit Limit) (Box, error) {
	box, ok := parseNumbers(text)
	if !ok {
		return Box{}, apierror.NewForField(api.ErrorCodeInvalidRequest, "bbox", "bbox %q is not four numbers: west,south,east,north", text)
	}
	if max(math.Abs(box.West), math.Abs(box.East)) > 180 || box.South < -90 || box.North > 90 || box.South > box.North {
		return Box{}, apierror.NewForField(api.ErrorCodeInvalidValue, "bbox",
			"bbox %q needs longitudes within ±180, latitudes within ±90, and south at most north", text)
	}
	if box.East < box.West {
		box.East += fullTurnDeg
	}
	widthDeg, heightDeg := box.East-box.West, box.North-box.South
	if widthDeg > limit.WidthDeg+toleranceDeg || heightDeg > limit.HeightDeg+toleranceDeg {
		return Box{}, apierror.NewForField(api.ErrorCodeInvalidValue, "bbox",
			"bbox spans %.4g° of longitude and %.4g° of latitude; the limit is %g° and %g°", widthDeg, heightDeg, limit.WidthDeg, limit.HeightDeg)
	}
	return box, nil
}

func parseNumbers(text string) (box Box, ok bool) {
	fields := strings.Split(text, ",")
	targets := []*float64{&box.West, &box.South, &box.East, &box.North}
	if len(fields) != len(targets) {
		return Box{}, false
	}
	for index, field := range fields {
		value, err := strconv.ParseFloat(strings.TrimSpace(field), 64)
		if err != nil || math.IsNaN(value) {
			return Box{}, false
		}
		*targets[index] = value
	}
	return box, true
}

// Enclose returns the bounds of a non-empty line or ring.
func Enclose(coordinates api.Coordinates) Box {
	bound := DecodeCoordinates(coordinates).Bound()
	return Box{West: bound.Left(), South: bound.Bottom(), East: bound.Right(), North: bound.Top()}
}

// Centre returns the box's centre, with a longitude within ±180.
func (b Box) Centre() orb.Point {
	return orb.Point{WrapLongitude((b.West + b.East) / 2), (b.South + b.North) / 2}
}

// Pad returns the box grown by marginDeg on every side.
func (b Box) Pad(marginDeg float64) Box {
	return Box{West: b.West - marginDeg, South: b.South - marginDeg, East: b.East + marginDeg, North: b.North + marginDeg}
}

// ListCopies returns the box and its copies one turn west and east. Another box meets this one
// exactly when it overlaps one of them on the plane.
func (b Box) ListCopies() [3]Box {
	return [3]Box{b, b.shift(-fullTurnDeg), b.shift(fullTurnDeg)}
}

func (b Box) shift(eastDeg float64) Box {
	return Box{West: b.West + eastDeg, South: b.South, East: b.East + eastDeg, North: b.North}
}

// Intersects reports whether the boxes share a point.
func (b Box) Intersects(other Box) bool {
	for _, shifted := range b.ListCopies() {
		if shifted.West <= other.East && other.West <= shifted.East && shifted.South <= other.North && other.South <= shifted.North {
			return true
		}
	}
	return false
}

// Contains reports whether the point lies in the box or on its edge.
func (b Box) Contains(point orb.Point) bool {
	return b.Intersects(Box{West: point.Lon(), South: point.Lat(), East: point.Lon(), North: point.Lat()})
}
