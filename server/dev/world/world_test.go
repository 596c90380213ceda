package world_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"crownline/server/dev/world"
)

var launchSite = orb.Point{world.LaunchLongitude, world.LaunchLatitude}

func TestGroundIsFlatAroundTheLaunchSite(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		position := geo.PointAtBearingAndDistance(launchSite, rapid.Float64Range(0, 360).Draw(t, "bearing"), rapid.Float64Range(0, 1500).Draw(t, "distanceM"))

		assert.InDelta(t, 600, world.GetElevationM(position.Lat(), position.Lon()), 0)
	})
}

func TestHillsAreGentleEverywhere(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		elevationM := world.GetElevationM(rapid.Float64Range(-90, 90).Draw(t, "latitude"), rapid.Float64Range(-180, 180).Draw(t, "longitude"))

		assert.InDelta(t, 600, elevationM, 61)
	})
}

func TestTileIsTheSameOnEveryRendering(t *testing.T) {
	tile := maptile.At(launchSite, 14)
	first := world.Street.Render(tile)

	assert.Equal(t, first, world.Street.Render(tile))
}
