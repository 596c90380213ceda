package obstacle

import (
	"fmt"
	"math"

	"crownline/server/internal/bbox"
)

const (
	cellSizeDeg = 0.5
	columnCount = 720
	rowCount    = 360
	cellFormat  = "%d,%d"
)

// cell is one square of the storage grid, counted from 180° W and the south pole.
type cell struct{ x, y int }

// listCells returns the cells that cover the box. An edge on the grid adds no cell beyond it.
func listCells(box bbox.Box) []cell {
	firstX, lastX := getIndexRange(box.West+180, box.East+180)
	firstY, lastY := getIndexRange(min(box.South+90, 180-cellSizeDeg), box.North+90)
	var cells []cell
	for x := firstX; x <= lastX; x++ {
		for y := firstY; y <= min(lastY, rowCount-1); y++ {
			cells = append(cells, cell{x: x % columnCount, y: y})
		}
	}
	return cells
}

func getIndexRange(startDeg, endDeg float64) (first, last int) {
	first = int(math.Floor(startDeg / cellSizeDeg))
	return first, max(first, int(math.Ceil(endDeg/cellSizeDeg))-1)
}

func (c cell) getBox() bbox.Box {
	west, south := float64(c.x)*cellSizeDeg-180, float64(c.y)*cellSizeDeg-90
	return bbox.Box{West: west, South: south, East: west + cellSizeDeg, North: south + cellSizeDeg}
}

func (c cell) String() string {
	return fmt.Sprintf(cellFormat, c.x, c.y)
}

func parseCell(text string) (parsed cell, err error) {
	if _, err := fmt.Sscanf(text, cellFormat, &parsed.x, &parsed.y); err != nil {
		return cell{}, fmt.Errorf("parse cell %q: %w", text, err)
	}
	return parsed, nil
}
