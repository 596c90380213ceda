package world

import (
	"image"
	"image/color"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

const (
	// flatRadiusM leaves a margin around 1.5 km, so that interpolated terrain is flat there too.
	flatRadiusM       = 1600
	fullReliefRadiusM = 5000
	terrariumOffsetM  = 32768
)

// GetElevationM returns the ground elevation in metres MSL.
func GetElevationM(latitude, longitude float64) float64 {
	return getElevationM(toPoint(orb.Point{longitude, latitude}))
}

func getElevationM(p point) float64 {
	reliefM := 38*getNoise(p, 5200, 1) + 18*getNoise(point{p.y, p.x}, 1900, 2) + 5*getNoise(p, 700, 3)
	return LaunchElevationM + reliefM*smoothStep(flatRadiusM, fullReliefRadiusM, math.Sqrt(p.x*p.x+p.y*p.y))
}

// RenderTerrarium returns the tile's elevations in the Terrarium encoding.
func RenderTerrarium(tile maptile.Tile) image.Image {
	area := newView(tile)
	picture := image.NewRGBA(image.Rect(0, 0, tilePixels, tilePixels))
	for row := range tilePixels {
		for column := range tilePixels {
			value := uint32((getElevationM(area.getPixelCentre(column, row)) + terrariumOffsetM) * 256)
			picture.SetRGBA(column, row, color.RGBA{R: uint8(value >> 16), G: uint8(value >> 8), B: uint8(value), A: 255})
		}
	}
	return picture
}
