package simcrew

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"

	"crownline/server/api"
)

var balloonPoint = orb.Point{8.5, 47.4}

func newVehicleNearBalloon() *Vehicle {
	v := &Vehicle{stopDistanceM: 60}
	v.followBalloon(api.TeamPosition{Lon: balloonPoint.Lon(), Lat: balloonPoint.Lat()})
	return v
}

func TestVehicleApproachesTheBalloonAtRoadSpeed(t *testing.T) {
	v := newVehicleNearBalloon()
	startDistanceM := geo.DistanceHaversine(v.position, balloonPoint)

	report := v.advance()

	assert.InDelta(t, startDistanceM-42, geo.DistanceHaversine(orb.Point{report.Lon, report.Lat}, balloonPoint), 0.1)
}

func TestVehicleStopsShortOfTheIntendedField(t *testing.T) {
	v := newVehicleNearBalloon()
	v.field = &api.TeamLocation{Lon: 8.52, Lat: 47.41}

	for range 200 {
		v.advance()
	}

	assert.InDelta(t, 60, geo.DistanceHaversine(v.position, orb.Point{8.52, 47.41}), 0.1)
}
