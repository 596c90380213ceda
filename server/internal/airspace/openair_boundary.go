package airspace

import (
	"errors"
	"fmt"
	"math"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
	metresPerNauticalMile = 1852
	maxRadiusNM           = 1000
	fullTurnDeg           = 360

	// maxChordErrorM is how far a polygon edge may lie inside its arc.
	maxChordErrorM = 5
	minArcStepDeg  = 1
	maxArcStepDeg  = 10

	stripWidthM = 50
)

var (
	errNoCentre       = errors.New("arc or circle has no centre; a V X= record must precede it")
	errCircleNotAlone = errors.New("a DC circle must be the airspace's whole boundary; an AC record may be missing")
)

// openAirBoundary turns the geometry records of one airspace into vertices.
type openAirBoundary struct {
	points          []orb.Point
	centre          *orb.Point
	isAnticlockwise bool
	isCircle        bool
}

func (b *openAirBoundary) applyRecord(record, value string) error {
	addGeometry, isGeometry := map[string]func(string) error{
		"DP": b.addVertex, "DC": b.addCircle, "DA": b.addArcBetweenBearings, "DB": b.addArcBetweenPoints,
	}[record]
	switch {
	case record == "V":
		return b.setVariable(value)
	case !isGeometry:
		return fmt.Errorf("record %.20q is not supported; a comment starts with *", record)
	case b.isCircle:
		return errCircleNotAlone
	case record != "DP" && b.centre == nil:
		return errNoCentre
	default:
		return addGeometry(value)
	}
}

func (b *openAirBoundary) setVariable(assignment string) error {
	name, value, _ := strings.Cut(assignment, "=")
	name, value = strings.TrimSpace(name), strings.TrimSpace(value)
	switch {
	case name == "X":
		centre, err := parsePosition(value)
		b.centre = &centre
		return err
	case name == "D" && (value == "+" || value == "-"):
		b.isAnticlockwise = value == "-"
		return nil
	case name == "Z" || name == "W":
		// Display zoom and airway width.
		return nil
	default:
		return fmt.Errorf("variable %.40q is not X=POSITION, D=+ or D=-", assignment)
	}
}

func (b *openAirBoundary) addVertex(value string) error {
	point, err := parsePosition(value)
	b.points = append(b.points, point)
	return err
}

func (b *openAirBoundary) addCircle(value string) error {
	if len(b.points) > 0 {
		return errCircleNotAlone
	}
	radiusM, err := parseRadiusM(value)
	if err != nil {
		return err
	}
	b.isCircle = true
	b.addArc(0, fullTurnDeg, radiusM, radiusM)
	return nil
}

func (b *openAirBoundary) addArcBetweenBearings(value string) error {
	fields := strings.Split(value, ",")
	if len(fields) != 3 {
		return fmt.Errorf("DA %.40q is not radius,start,end", value)
	}
	radiusM, radiusErr := parseRadiusM(fields[0])
	startDeg, startErr := parseDecimal(fields[1])
	endDeg, endErr := parseDecimal(fields[2])
	if err := errors.Join(radiusErr, startErr, endErr); err != nil {
		return err
	}
	b.addArc(startDeg, b.getSweepDeg(startDeg, endDeg), radiusM, radiusM)
	return nil
}

// addArcBetweenPoints blends the two radii, since published end points are rounded.
func (b *openAirBoundary) addArcBetweenPoints(value string) error {
	start, end, err := parsePositionPair(value)
	if err != nil {
		return err
	}
	startDeg, endDeg := geo.Bearing(*b.centre, start), geo.Bearing(*b.centre, end)
	b.addArc(startDeg, b.getSweepDeg(startDeg, endDeg), geo.DistanceHaversine(*b.centre, start), geo.DistanceHaversine(*b.centre, end))
	return nil
}

// getSweepDeg is negative for an anticlockwise arc. Equal bearings give a full turn.
func (b *openAirBoundary) getSweepDeg(startDeg, endDeg float64) float64 {
	clockwiseDeg := math.Mod(math.Mod(endDeg-startDeg, fullTurnDeg)+fullTurnDeg, fullTurnDeg)
	switch {
	case b.isAnticlockwise:
		return clockwiseDeg - fullTurnDeg
	case clockwiseDeg == 0:
		return fullTurnDeg
	default:
		return clockwiseDeg
	}
}

func (b *openAirBoundary) addArc(startDeg, sweepDeg, startRadiusM, endRadiusM float64) {
	radiusM := max(startRadiusM, endRadiusM, maxChordErrorM)
	stepDeg := 2 * math.Acos(1-maxChordErrorM/radiusM) * 180 / math.Pi
	stepCount := max(1, int(math.Ceil(math.Abs(sweepDeg)/min(max(stepDeg, minArcStepDeg), maxArcStepDeg))))
	for step := range stepCount + 1 {
		fraction := float64(step) / float64(stepCount)
		b.points = append(b.points,
			geo.PointAtBearingAndDistance(*b.centre, startDeg+sweepDeg*fraction, startRadiusM+(endRadiusM-startRadiusM)*fraction))
	}
}

// widenLine turns a boundary of two vertices into a strip. Some publishers list cables that way.
func (b *openAirBoundary) widenLine() (isWidened bool) {
	if len(b.points) != 2 || b.points[0] == b.points[1] {
		return false
	}
	start, end := b.points[0], b.points[1]
	rightDeg := geo.Bearing(start, end) + 90
	b.points = []orb.Point{
		geo.PointAtBearingAndDistance(start, rightDeg, stripWidthM/2),
		geo.PointAtBearingAndDistance(end, rightDeg, stripWidthM/2),
		geo.PointAtBearingAndDistance(end, rightDeg+180, stripWidthM/2),
		geo.PointAtBearingAndDistance(start, rightDeg+180, stripWidthM/2),
	}
	return true
}

func parseRadiusM(text string) (float64, error) {
	radiusNM, err := parseDecimal(strings.TrimSuffix(strings.TrimSpace(text), "NM"))
	if err != nil {
		return 0, fmt.Errorf("radius: %w", err)
	}
	if radiusNM <= 0 || radiusNM > maxRadiusNM {
		return 0, fmt.Errorf("radius %g NM is not above 0 and at most %d", radiusNM, maxRadiusNM)
	}
	return radiusNM * metresPerNauticalMile, nil
}
