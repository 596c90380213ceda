package bbox_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/bbox"
)

var limit = bbox.Limit{WidthDeg: 2, HeightDeg: 1}

func TestParseRefusesABadBoxAndNamesTheCause(t *testing.T) {
	for text, expected := range map[string]string{
		"11,47,12":       "not four numbers",
		"11,47,12,NaN":   "not four numbers",
		"11,47,12,x":     "not four numbers",
		"11,47,Inf,48":   "within ±180",
		"11,90,12,91":    "within ±90",
		"11,48,12,47":    "south at most north",
		"11,47,13.5,48":  "spans 2.5° of longitude and 1° of latitude; the limit is 2° and 1°",
		"11,47,12,48.01": "the limit is",
		"12,47,11,48":    "spans 359°",
	} {
		_, err := bbox.Parse(text, limit)
		assert.ErrorContains(t, err, expected, text)
	}
}

func TestParseAcceptsTheLimitDespiteRounding(t *testing.T) {
	_, err := bbox.Parse("6.3,7.3,8.3,8.3", limit)
	assert.NoError(t, err)
}

func TestBoxAcrossTheAntimeridianHoldsBothSidesAndNotItsComplement(t *testing.T) {
	box, err := bbox.Parse("179.5,-17,-179,-16", limit)
	require.NoError(t, err)

	assert.True(t, box.Contains(orb.Point{179.9, -16.5}))
	assert.True(t, box.Contains(orb.Point{-179.2, -16.5}))
	assert.False(t, box.Contains(orb.Point{0, -16.5}))
	assert.Equal(t, orb.Point{-179.75, -16.5}, box.Centre())
}

func TestLineAcrossTheAntimeridianHasNarrowBounds(t *testing.T) {
	assert.Equal(t, bbox.Box{West: -181, South: 1, East: -179, North: 2}, bbox.Enclose(api.Coordinates{-179, 1, 179, 2}))
}

func TestEncodedCoordinatesAreWrappedRoundedAndDistinct(t *testing.T) {
	points := []orb.Point{{181, 47.123456}, {181.000001, 47.123459}, {11.2, 47.8}}
	assert.Equal(t, api.Coordinates{-179, 47.12346, 11.2, 47.8}, bbox.EncodeCoordinates(points))
}
