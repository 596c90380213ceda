package tiles

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image/png"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

const (
	terrainZoom      = 12
	tilePixels       = 256
	terrariumOffsetM = 32768
)

// depression is an area where the surface lies below sea level, down to floorM.
type depression struct {
	south, west, north, east float64
	floorM                   float64
}

// depressions tells land from sea floor, which Terrarium encodes alike. The boxes are approximate.
// Where one includes sea or a lake, the error is at most its floor; land below sea level outside
// them reads as 0, which understates height above ground.
var depressions = []depression{
	{50.9, 2.0, 55.1, 10.0, -7},        // Low Countries and the German North Sea coast
	{52.2, -0.5, 53.1, 0.6, -3},        // The Fens
	{44.4, 11.7, 45.7, 13.0, -4},       // Po delta
	{53.9, 18.7, 54.3, 19.6, -2},       // Vistula delta
	{30.4, 35.15, 32.4, 35.7, -430},    // Dead Sea and lower Jordan valley
	{32.4, 35.3, 33.0, 35.75, -300},    // Upper Jordan valley and the Sea of Galilee
	{36.5, 44.5, 50.0, 55.0, -28},      // Caspian depression
	{43.1, 51.5, 43.7, 52.1, -132},     // Karagiye
	{28.5, 25.0, 30.6, 29.3, -133},     // Qattara and Siwa
	{29.0, 30.2, 29.7, 31.0, -45},      // Faiyum
	{33.6, 5.8, 34.6, 8.2, -40},        // Chott Melrhir and Chott el Gharsa
	{13.0, 40.0, 14.6, 40.7, -125},     // Danakil
	{11.55, 42.3, 11.75, 42.48, -155},  // Lake Assal
	{42.3, 88.5, 43.1, 90.0, -154},     // Turpan
	{-29.6, 136.5, -27.5, 138.2, -15},  // Lake Eyre
	{35.8, -117.3, 36.9, -116.5, -86},  // Death Valley
	{32.3, -116.4, 33.8, -115.2, -72},  // Salton Trough, with Coachella Valley
	{37.8, -121.8, 38.3, -121.3, -8},   // Sacramento delta
	{29.8, -90.3, 30.1, -89.9, -3},     // New Orleans
	{18.3, -71.9, 18.6, -71.35, -46},   // Lake Enriquillo
	{-49.8, -68.7, -49.3, -68.0, -105}, // Gran Bajo de San Julián
}

// decodeTerrarium converts the Terrarium PNG of a tile at terrainZoom to little-endian Int16 metres.
func decodeTerrarium(content []byte, x, y int) ([]byte, error) {
	header, err := png.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("read terrain PNG header: %w", err)
	}
	if header.Width != tilePixels || header.Height != tilePixels {
		return nil, fmt.Errorf("terrain tile is %d×%d pixels, expected %d×%[3]d", header.Width, header.Height, tilePixels)
	}
	picture, err := png.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("decode terrain PNG: %w", err)
	}

	floorM := getSurfaceFloorM(maptile.New(uint32(x), uint32(y), terrainZoom).Bound())
	elevations := make([]byte, 0, 2*tilePixels*tilePixels)
	for row := range tilePixels {
		for column := range tilePixels {
			red, green, blue, _ := picture.At(column, row).RGBA()
			elevationM := float64(red>>8)*256 + float64(green>>8) + float64(blue>>8)/256 - terrariumOffsetM
			surfaceM := min(max(math.Round(elevationM), floorM), math.MaxInt16)
			elevations = binary.LittleEndian.AppendUint16(elevations, uint16(int16(surfaceM)))
		}
	}
	return elevations, nil
}

// getSurfaceFloorM returns the lowest elevation in bound that can be a surface and not sea floor.
func getSurfaceFloorM(bound orb.Bound) float64 {
	floorM := 0.0
	for _, area := range depressions {
		if bound.Intersects(orb.Bound{Min: orb.Point{area.west, area.south}, Max: orb.Point{area.east, area.north}}) {
			floorM = min(floorM, area.floorM)
		}
	}
	return floorM
}
