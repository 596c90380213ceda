package world

import (
	"iter"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// path is a line, or a polygon's ring.
type path []point

func (p point) moveTowards(other point, weight float64) point {
	return point{interpolate(p.x, other.x, weight), interpolate(p.y, other.y, weight)}
}

func (p point) rotate(angleRad float64) point {
	sin, cos := math.Sincos(angleRad)
	return point{p.x*cos - p.y*sin, p.x*sin + p.y*cos}
}

// warp displaces the point smoothly by up to amplitudeM on each axis.
func (p point) warp(amplitudeM, wavelengthM float64, seed int) point {
	return p.add(point{amplitudeM * getNoise(p, wavelengthM, seed), amplitudeM * getNoise(p, wavelengthM, seed+1)})
}

func (p path) isWithin(distanceM float64, position point) bool {
	for index := 1; index < len(p); index++ {
		start, end := orb.Point{p[index-1].x, p[index-1].y}, orb.Point{p[index].x, p[index].y}
		if planar.DistanceFromSegmentSquared(start, end, orb.Point{position.x, position.y}) < distanceM*distanceM {
			return true
		}
	}
	return false
}

// getCorner returns the cell's south-west corner, moved at random by up to jitterM on each axis.
func (c cell) getCorner(sizeM, jitterM float64, seed int) point {
	return point{
		x: float64(c.column)*sizeM + (2*c.getRandom(seed)-1)*jitterM,
		y: float64(c.row)*sizeM + (2*c.getRandom(seed+1)-1)*jitterM,
	}
}

// getBounds returns the south-west and north-east corners of the view, widened by marginM.
func (v view) getBounds(marginM float64) (southWest, northEast point) {
	widthM := v.metresPerPixel * tilePixels
	return v.northWest.add(point{-marginM, -widthM - marginM}), v.northWest.add(point{widthM + marginM, marginM})
}

func (v view) contains(position point, marginM float64) bool {
	southWest, northEast := v.getBounds(marginM)
	return position.x >= southWest.x && position.x <= northEast.x && position.y >= southWest.y && position.y <= northEast.y
}

// iterateCells yields the cells of a grid that are within marginM of the view.
func (v view) iterateCells(sizeM, marginM float64) iter.Seq[cell] {
	southWest, northEast := v.getBounds(marginM)
	return func(yield func(cell) bool) {
		for row := int(math.Floor(southWest.y / sizeM)); float64(row)*sizeM <= northEast.y; row++ {
			for column := int(math.Floor(southWest.x / sizeM)); float64(column)*sizeM <= northEast.x; column++ {
				if !yield(cell{column, row}) {
					return
				}
			}
		}
	}
}

// buildBlob returns an irregular ring of about radiusM, and never over 1.35 times that.
func buildBlob(centre point, radiusM float64, vertexCount int) path {
	ring := make(path, vertexCount)
	for index := range ring {
		offset := point{radiusM, 0}.rotate(2 * math.Pi * float64(index) / float64(vertexCount))
		edge := centre.add(offset)
		scale := 0.85 + 0.4*getNoise(edge, 1.1*radiusM, 10) + 0.1*getNoise(edge, 0.35*radiusM, 11)
		ring[index] = centre.moveTowards(edge, scale)
	}
	return ring
}

func (p path) encloses(position point) bool {
	ring := make(orb.Ring, len(p))
	for index, vertex := range p {
		ring[index] = orb.Point{vertex.x, vertex.y}
	}
	return planar.RingContains(ring, orb.Point{position.x, position.y})
}
