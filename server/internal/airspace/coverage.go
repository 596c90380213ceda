package airspace

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"crownline/server/api"
	"crownline/server/internal/bbox"
)

// coverageMarginDeg is how far from an imported airspace the data is taken to be complete.
const coverageMarginDeg = 0.25

// outline is an airspace's outer ring, closed, with continuous longitudes.
type outline orb.Ring

func getOutline(airspace api.Airspace) outline {
	points := bbox.DecodeCoordinates(airspace.Rings[0])
	return outline(append(points, points[0]))
}

// getDistanceDeg returns the distance from the point in degrees of latitude, and 0 inside.
func (o outline) getDistanceDeg(point orb.Point) float64 {
	point = bbox.MoveNear(point, o[0].Lon())
	if planar.RingContains(orb.Ring(o), point) {
		return 0
	}
	longitudeScale := math.Cos(point.Lat() * math.Pi / 180)
	scaled := make(orb.LineString, len(o))
	for index, vertex := range o {
		scaled[index] = orb.Point{(vertex.Lon() - point.Lon()) * longitudeScale, vertex.Lat() - point.Lat()}
	}
	return planar.DistanceFrom(scaled, orb.Point{})
}

// estimateCoverage samples the box's corners, edge midpoints and centre. Neither format states the
// area that it describes, so a sample counts as covered in or near any airspace, FIRs included.
func estimateCoverage(box bbox.Box, rows []airspaceRow) api.Coverage {
	outlines := make([]outline, len(rows))
	for index, row := range rows {
		outlines[index] = getOutline(row.Body)
	}
	var hasCovered, hasUncovered bool
	for _, longitudeDeg := range []float64{box.West, (box.West + box.East) / 2, box.East} {
		for _, latitudeDeg := range []float64{box.South, (box.South + box.North) / 2, box.North} {
			isCovered := slices.ContainsFunc(outlines, func(candidate outline) bool {
				return candidate.getDistanceDeg(orb.Point{longitudeDeg, latitudeDeg}) <= coverageMarginDeg
			})
			hasCovered, hasUncovered = hasCovered || isCovered, hasUncovered || !isCovered
		}
	}
	switch {
	case !hasUncovered:
		return api.CoverageFull
	case hasCovered || slices.ContainsFunc(rows, func(row airspaceRow) bool { return row.intersects(box) }):
		return api.CoveragePartial
	default:
		return api.CoverageNone
	}
}

// findNearestFISSector returns the sector's id, or an empty string when rows has none.
func findNearestFISSector(point orb.Point, rows []airspaceRow) string {
	nearestID, nearestDistanceDeg := "", math.Inf(1)
	for _, row := range rows {
		if !isFISSector(row.Body) {
			continue
		}
		if distanceDeg := getOutline(row.Body).getDistanceDeg(point); distanceDeg < nearestDistanceDeg {
			nearestID, nearestDistanceDeg = row.ID, distanceDeg
		}
	}
	return nearestID
}

func (r airspaceRow) intersects(box bbox.Box) bool {
	return box.Intersects(bbox.Enclose(r.Body.Rings[0]))
}
