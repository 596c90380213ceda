package team_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
)

const closeSessionEnded = 4401

func TestSignOutClosesOnlyThatSessionsSocketsOnEveryInstance(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	peer := f.StartPeer()
	user := f.SignIn("crew@example.com")
	local, remote, unjoined := f.join(f.Server, user), f.join(peer, user), f.connect(f.Server, user)
	otherSession := f.join(peer, f.SignIn("crew@example.com"))

	user.SendJSON(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	for _, p := range []*phone{local, remote, unjoined} {
		assert.Equal(t, closeSessionEnded, p.expectClose())
	}
	waitForRelay(f.join(peer, f.pilot), otherSession)
}

func TestSignedOutSocketOnAnotherInstanceCannotJoin(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	unjoined := f.connect(f.StartPeer(), f.createUser())
	unjoined.SendJSON(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	unjoined.send(message{"type": "join", "code": f.team.Code})

	assert.Equal(t, closeSessionEnded, unjoined.expectClose())
	assert.Equal(t, 1, f.CountRows("team_members"))
}

func TestDeletingThePilotEndsTheTeamOnEveryInstance(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	peer := f.StartPeer()
	pilot, crew := f.join(peer, f.pilot), f.join(peer, f.createUser())

	f.pilot.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, closeSessionEnded, pilot.expectClose())
	assert.Equal(t, api.TeamEndedEventReasonEnded, expect[api.TeamEndedEvent](crew, "ended").Reason)
	assert.Zero(t, f.CountRows("teams"))
}

func TestDeletingACrewMemberLeavesNothingOfThem(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)
		crew.sendNotice("n1", api.TeamNoticeKindDoNotLandHere, nil)
		crew.startTalk(1)

		crew.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

		assert.Equal(t, closeSessionEnded, crew.expectClose())
		assert.Len(t, expect[api.TeamMembersEvent](pilot, "members").Members, 1)
		assert.Zero(t, f.CountRows("team_notices"))
		require.EventuallyWithT(t, func(collect *assert.CollectT) {
			for _, key := range f.Redis.ListKeys(t) {
				assert.Contains(collect, key, "team-joins-per-client", "only the limit of the network address may remain")
			}
		}, apptest.Timeout, apptest.PollInterval)
	})
}
