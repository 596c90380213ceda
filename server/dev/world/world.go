// Package world generates a deterministic landscape for the whole Earth, and draws its map tiles.
package world

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/project"
)

// Revision names the disk cache of rendered tiles. Change it with any change to the drawing.
const Revision = "1"

// The simulator's launch site.
const (
	LaunchLatitude   = 47.80
	LaunchLongitude  = 11.20
	LaunchElevationM = 600.0
)

const tilePixels = 256

var (
	launchMercator = project.WGS84.ToMercator(orb.Point{LaunchLongitude, LaunchLatitude})
	// metresPerMercatorUnit is the Web Mercator scale at the launch site.
	metresPerMercatorUnit = math.Cos(LaunchLatitude * math.Pi / 180)
)

// point is a position east and north of the launch site, on the Web Mercator plane. Its unit is
// one metre at the launch site's latitude.
type point struct{ x, y float64 }

func toPoint(position orb.Point) point {
	mercator := project.WGS84.ToMercator(position)
	return point{
		x: (mercator.X() - launchMercator.X()) * metresPerMercatorUnit,
		y: (mercator.Y() - launchMercator.Y()) * metresPerMercatorUnit,
	}
}

func (p point) add(other point) point          { return point{p.x + other.x, p.y + other.y} }
func (p point) distanceTo(other point) float64 { return math.Hypot(p.x-other.x, p.y-other.y) }

// view is the square that one tile covers.
type view struct {
	northWest      point
	metresPerPixel float64
}

func newView(tile maptile.Tile) view {
	bound := tile.Bound()
	northWest := toPoint(orb.Point{bound.Left(), bound.Top()})
	worldWidthM := 2 * math.Pi * orb.EarthRadius * metresPerMercatorUnit
	return view{northWest: northWest, metresPerPixel: worldWidthM / math.Exp2(float64(tile.Z)) / tilePixels}
}

// getPixelCentre returns the position of a pixel's centre.
func (v view) getPixelCentre(column, row int) point {
	return v.northWest.add(point{(float64(column) + 0.5) * v.metresPerPixel, -(float64(row) + 0.5) * v.metresPerPixel})
}
