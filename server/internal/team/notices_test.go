package team_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
)

var meadow = api.TeamLocation{Lat: 47.4, Lon: 8.6, Name: new("Meadow \x00 & <b>")}

// sendNotice returns the delivery state with which the server confirms the notice.
func (p *phone) sendNotice(id string, kind api.TeamNoticeKind, location *api.TeamLocation) api.TeamDelivery {
	p.t.Helper()
	p.send(message{"type": "notice", "id": id, "kind": kind, "location": location, "ageMs": 1000})
	return p.expectDelivery()
}

func (p *phone) expectDelivery() api.TeamDelivery {
	p.t.Helper()
	return expect[api.TeamDeliveryEvent](p, "delivery").Delivery
}

func (p *phone) acknowledge(noticeID string) {
	p.t.Helper()
	p.send(message{"type": "ack", "noticeId": noticeID})
}

func TestMessageToAnOfflinePilotIsUndeliveredThenArrivesOnce(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		crew := f.join(crewServer, f.createUser())
		require.False(t, crew.sendNotice("n1", api.TeamNoticeKindDoNotLandHere, nil).IsDelivered)
		f.Clock.Advance(time.Minute)

		pilot := f.join(f.Server, f.pilot)
		pilot.acknowledge("n1")

		assert.Equal(t, []api.TeamNotice{{ID: "n1", SenderID: crew.AccountID, Kind: api.TeamNoticeKindDoNotLandHere, AgeMs: 61_000}}, pilot.joined.Notices)
		assert.Equal(t, api.TeamDelivery{NoticeID: "n1", IsDelivered: true, DeliveredUserIds: []string{pilot.AccountID}}, crew.expectDelivery())
		assert.NotContains(t, pilot.flush(), "notice")
		assert.Empty(t, f.join(f.Server, f.pilot).joined.Notices)
	})
}

func TestMessageReachesAConnectedMember(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)

		pilot.sendNotice("n1", api.TeamNoticeKindLandingSoon, nil)

		assert.Equal(t, api.TeamNotice{ID: "n1", SenderID: pilot.AccountID, SenderName: "Pilot", Kind: api.TeamNoticeKindLandingSoon, AgeMs: 1000},
			expect[api.TeamNoticeEvent](crew, "notice").Notice)
	})
}

func TestResentMessageIsConfirmedAgainAndDeliveredOnce(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)

	crew.sendNotice("n1", api.TeamNoticeKindPermissionToLand, nil)
	crew.sendNotice("n1", api.TeamNoticeKindPermissionToLand, nil)

	crew.flush()
	assert.Equal(t, []string{"notice"}, pilot.flush())
}

func TestUnacknowledgedMessageArrivesAgainOnReconnect(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	_, crew := f.joinPair(f.Server)

	crew.sendNotice("n1", api.TeamNoticeKindDoNotLandHere, nil)

	assert.Len(t, f.join(f.Server, f.pilot).joined.Notices, 1)
}

func TestCrewMessageIsUndeliveredUntilThePilotHasIt(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	sender, otherCrew := f.join(f.Server, f.createUser()), f.join(f.Server, f.createUser())
	sender.sendNotice("n1", api.TeamNoticeKindDoNotLandHere, nil)

	otherCrew.acknowledge("n1")

	assert.Equal(t, api.TeamDelivery{NoticeID: "n1", DeliveredUserIds: []string{otherCrew.AccountID}}, sender.expectDelivery())
}

func TestSenderLearnsOfADeliveryOnReconnect(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.sendNotice("n1", api.TeamNoticeKindLandingSoon, nil)

	crew.acknowledge("n1")

	crew.flush()
	assert.Equal(t, []api.TeamDelivery{{NoticeID: "n1", IsDelivered: true, DeliveredUserIds: []string{crew.AccountID}}},
		f.join(f.Server, f.pilot).joined.Deliveries)
}

func TestLateJoinerGetsTheFieldAndLandingButNoOldMessages(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot := f.join(f.Server, f.pilot)
	pilot.sendNotice("n1", api.TeamNoticeKindLandingSoon, nil)
	pilot.sendNotice("n2", api.TeamNoticeKindIntendedField, &meadow)
	pilot.sendNotice("n3", api.TeamNoticeKindLanded, &meadow)

	joined := f.join(f.Server, f.createUser()).joined

	assert.Equal(t, &meadow, joined.IntendedField.Location)
	assert.Equal(t, "n3", joined.Landing.ID)
	assert.Empty(t, joined.Notices)
}

func TestReconnectingCrewGetOnlyTheLatestField(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.sendNotice("n1", api.TeamNoticeKindIntendedField, &api.TeamLocation{Lat: 1, Lon: 2})
	pilot.sendNotice("n2", api.TeamNoticeKindIntendedField, &meadow)

	notices := f.join(f.Server, crew.Client).joined.Notices

	require.Len(t, notices, 1)
	assert.Equal(t, &meadow, notices[0].Location)
}

func TestClearedFieldIsGone(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot := f.join(f.Server, f.pilot)
	pilot.sendNotice("n1", api.TeamNoticeKindIntendedField, &meadow)

	pilot.sendNotice("n2", api.TeamNoticeKindFieldCleared, nil)

	assert.Nil(t, f.join(f.Server, f.createUser()).joined.IntendedField)
}

func TestCrewCannotSetTheIntendedField(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	crew := f.join(f.Server, f.createUser())

	crew.send(message{"type": "notice", "id": "n1", "kind": "intended_field", "location": meadow, "ageMs": 0})

	refusal := expect[api.TeamErrorEvent](crew, "error")
	assert.Equal(t, api.TeamErrorCodeForbidden, refusal.Code)
	assert.Equal(t, new("n1"), refusal.NoticeID)
}

func TestTeamKeepsTwentyNoticesOfEachKind(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot := f.join(f.Server, f.pilot)
	pilot.sendNotice("field", api.TeamNoticeKindIntendedField, &meadow)

	for index := range 22 {
		pilot.sendNotice(strconv.Itoa(index), api.TeamNoticeKindLandingSoon, nil)
	}

	assert.Equal(t, 21, f.CountRows("team_notices"))
	assert.NotNil(t, f.join(f.Server, f.pilot).joined.IntendedField)
}
