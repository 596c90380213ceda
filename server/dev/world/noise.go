package world

import "math"

// cell indexes a square grid.
type cell struct{ column, row int }

// getRandom returns a value in [0, 1) that depends only on the cell and the seed.
func (c cell) getRandom(seed int) float64 {
	hash := uint64(c.column)*0x9e3779b97f4a7c15 ^ uint64(c.row)*0xc2b2ae3d27d4eb4f ^ uint64(seed)*0x165667b19e3779f9
	hash = (hash ^ hash>>30) * 0xbf58476d1ce4e5b9
	hash = (hash ^ hash>>27) * 0x94d049bb133111eb
	return float64((hash^hash>>31)>>11) / (1 << 53)
}

// getNoise returns smooth value noise in [-1, 1] whose features are about wavelengthM wide.
func getNoise(p point, wavelengthM float64, seed int) float64 {
	// The rotation keeps the noise lattice from lining up with the map's axes.
	x, y := (0.8*p.x+0.6*p.y)/wavelengthM, (0.8*p.y-0.6*p.x)/wavelengthM
	left, bottom := math.Floor(x), math.Floor(y)
	column, row := int(left), int(bottom)
	weightX, weightY := smoothStep(0, 1, x-left), smoothStep(0, 1, y-bottom)
	lower := interpolate(cell{column, row}.getRandom(seed), cell{column + 1, row}.getRandom(seed), weightX)
	upper := interpolate(cell{column, row + 1}.getRandom(seed), cell{column + 1, row + 1}.getRandom(seed), weightX)
	return 2*interpolate(lower, upper, weightY) - 1
}

// smoothStep rises from 0 at start to 1 at end, with zero slope at both.
func smoothStep(start, end, value float64) float64 {
	t := min(max((value-start)/(end-start), 0), 1)
	return t * t * (3 - 2*t)
}

func interpolate(from, to, weight float64) float64 {
	return from + (to-from)*weight
}
