package team_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
)

var flightValues = message{
	"altM": 1200.5, "aglM": 600, "courseDeg": 90, "speedMps": 4, "climbMps": -1.5, "flightState": "airborne",
	"landingPoint": message{"lat": 47.4, "lon": 8.6, "timeToLandingS": 400},
	"landingArea":  message{"lat": 47.41, "lon": 8.61, "radiusM": 250},
}

func TestPilotsPositionReachesTheCrewWithEveryValue(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)

		pilot.sendPosition(100, flightValues)

		event := expect[api.TeamPositionEvent](crew, "pos")
		assert.Equal(t, pilot.AccountID, event.UserID)
		assert.Equal(t, api.TeamPosition{
			Lat: 47.3768871, Lon: 8.5, FixTime: 100, AltM: new(1200.5), AglM: new(600.0),
			CourseDeg: new(90.0), SpeedMps: new(4.0), ClimbMps: new(-1.5), FlightState: new(api.TeamFlightStateAirborne),
			LandingPoint: &api.TeamLandingPoint{Lat: 47.4, Lon: 8.6, TimeToLandingS: 400},
			LandingArea:  &api.TeamLandingArea{Lat: 47.41, Lon: 8.61, RadiusM: 250},
		}, event.Position)
	})
}

func TestCrewPositionCarriesNoFlightStateOrLanding(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)

	crew.sendPosition(100, flightValues)

	position := pilot.expectPosition()
	assert.Nil(t, position.FlightState)
	assert.Nil(t, position.LandingPoint)
	assert.Nil(t, position.LandingArea)
}

func TestOlderFixIsDropped(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)

		for _, fixTime := range []int64{100, 130, 110, 130} {
			pilot.sendPosition(fixTime, nil)
		}
		pilot.flush()

		require.Equal(t, int64(130), f.join(f.Server, f.createUser()).joined.Members[0].Position.FixTime)
		pilot.sendPosition(140, nil)
		for _, expected := range []int64{100, 130, 140} {
			assert.Equal(t, expected, crew.expectPosition().FixTime)
		}
	})
}

func TestFixAYearAheadIsDroppedAndTheNextIsAccepted(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.sendPosition(130, nil)
	crew.expectPosition()

	pilot.sendPosition(f.Clock.Now().Add(365*day).UnixMilli(), nil)
	pilot.sendPosition(133, nil)

	assert.Equal(t, api.TeamErrorCodeClockAhead, pilot.expectError())
	assert.Equal(t, int64(133), crew.expectPosition().FixTime)
}

func TestAgeIgnoresAClockThatIsHoursAhead(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)

	pilot.sendPosition(f.Clock.Now().Add(6*time.Hour).UnixMilli(), message{"ageMs": 700})

	assert.Equal(t, int64(700), crew.expectPosition().AgeMs)
}

func TestPositionsResumeAfterTheSendersClockIsSetBack(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.sendPosition(f.Clock.Now().Add(6*time.Hour).UnixMilli(), nil)
	crew.expectPosition()
	f.Clock.Advance(12 * time.Second)

	pilot.sendPosition(f.Clock.Now().UnixMilli(), nil)

	assert.Equal(t, f.Clock.Now().UnixMilli(), crew.expectPosition().FixTime)
}

func TestFractionalMillisecondsAreAccepted(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)

	pilot.sendPosition(0, message{"fixTime": 100.75, "ageMs": 20.25})

	assert.Equal(t, int64(100), crew.expectPosition().FixTime)
}

func TestLateJoinerSeesTheLastPositionWithItsAge(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot := f.join(f.Server, f.pilot)
	pilot.sendPosition(100, message{"ageMs": 500})
	pilot.flush()
	require.NoError(t, pilot.socket.Close())
	f.WaitForRowCount("team_members WHERE position IS NOT NULL", 1)
	f.Clock.Advance(5 * time.Minute)

	balloon := f.join(f.StartPeer(), f.createUser()).joined.Members[0]

	assert.Equal(t, int64(300_000), balloon.LastSeenAgeMs)
	assert.Equal(t, &api.TeamPosition{Lat: 47.3768871, Lon: 8.5, FixTime: 100, AgeMs: 300_500}, balloon.Position)
}

func TestPositionOfAnOpenSocketIsSavedPeriodically(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)

	f.join(f.Server, f.pilot).sendPosition(100, nil)

	f.WaitForRowCount("team_members WHERE position IS NOT NULL", 1)
}

func TestHeartbeatOfAMemberWithoutFixesCountsAsSeen(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)
		f.Clock.Advance(15 * time.Second)

		crew.flush()

		assert.Equal(t, crew.AccountID, expect[api.TeamSeenEvent](pilot, "seen").UserID)
	})
}
