package team_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/account"
	"crownline/server/internal/apptest"
)

const day = 24 * time.Hour

func getCurrentTeam(user *apptest.Client) *api.Team {
	return apptest.Decode[api.CurrentTeam](user.Get("/teams/current")).Team
}

func TestCreatingATeamNeedsTrialOrPro(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	user, expired := f.createUser(), f.createUser()
	f.updateAccount(expired, func(a *account.Account) { a.TrialEndsAt = new(f.Clock.Now()) })

	user.SendJSON(http.MethodPost, "/teams", nil).RequireError(http.StatusForbidden, api.ErrorCodeSubscriptionRequired)
	expired.SendJSON(http.MethodPost, "/teams", nil).RequireError(http.StatusForbidden, api.ErrorCodeSubscriptionRequired)
	user.SendJSON(http.MethodPost, "/me/trial", nil).RequireStatus(http.StatusOK)
	user.SendJSON(http.MethodPost, "/teams", nil).RequireStatus(http.StatusOK)
}

func TestCreatingAgainReturnsTheSameTeam(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)

	assert.Equal(t, f.team, apptest.Decode[api.Team](f.pilot.SendJSON(http.MethodPost, "/teams", nil)))
}

func TestCrewOfAnotherTeamCannotCreateOne(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)

	f.join(f.Server, f.createUser()).SendJSON(http.MethodPost, "/teams", nil).RequireError(http.StatusConflict, api.ErrorCodeConflict)
}

func TestOnlyMembersHaveACurrentTeam(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	user := f.createUser()

	assert.Nil(t, getCurrentTeam(user))
	f.join(f.Server, user)
	assert.Equal(t, &f.team, getCurrentTeam(user))
}

func TestCodeIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	crew := f.connect(f.Server, f.createUser())

	crew.send(message{"type": "join", "code": strings.ToLower(" " + f.team.Code[:3] + "\u00a0" + f.team.Code[3:] + "\n")})

	assert.Equal(t, f.team, expect[api.TeamJoinedEvent](crew, "joined").Team)
}

func TestCodeGuessingIsLimitedPerAccount(t *testing.T) {
	t.Parallel()
	f := startTeam(t, map[string]string{"TEAM_JOINS_PER_ACCOUNT": "3/1h"})
	guesser := f.createUser()
	for range 3 {
		require.Equal(t, api.TeamErrorCodeTeamNotFound, f.tryCode(guesser, "000000"))
	}

	assert.Equal(t, api.TeamErrorCodeRateLimited, f.tryCode(guesser, f.team.Code))
}

func TestCodeGuessingIsLimitedPerAddress(t *testing.T) {
	t.Parallel()
	f := startTeam(t, map[string]string{"TEAM_JOINS_PER_CLIENT": "3/1h"})
	for range 3 {
		require.Equal(t, api.TeamErrorCodeTeamNotFound, f.tryCode(f.createUser(), "000000"))
	}

	assert.Equal(t, api.TeamErrorCodeRateLimited, f.tryCode(f.createUser(), f.team.Code))
}

func TestNinthMemberIsRefusedWithTeamFull(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	f.updateAccount(f.pilot, func(a *account.Account) { a.CrewAddonSlots = 8 })
	for range 7 {
		f.join(f.Server, f.createUser())
	}
	ninth := f.connect(f.Server, f.createUser())

	ninth.send(message{"type": "join", "code": f.team.Code})

	refusal := expect[api.TeamErrorEvent](ninth, "error")
	assert.Equal(t, api.TeamErrorCodeTeamFull, refusal.Code)
	assert.Equal(t, "Team full", refusal.Message)
}

func TestAddonRaisesTheLimitFromFourToEight(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	f.updateAccount(f.pilot, func(a *account.Account) { a.CrewAddonSlots = 0 })
	for range 3 {
		require.Equal(t, 4, f.join(f.Server, f.createUser()).joined.Team.MaxSlots)
	}
	fifth := f.createUser()
	require.Equal(t, api.TeamErrorCodeTeamFull, f.tryCode(fifth, f.team.Code))

	f.updateAccount(f.pilot, func(a *account.Account) { a.CrewAddonSlots = 4 })

	assert.Equal(t, 8, f.join(f.Server, fifth).joined.Team.MaxSlots)
}

func TestTwentySimultaneousJoinsOverTwoInstancesAdmitExactlyTheLimit(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	servers := []*apptest.Server{f.Server, f.StartPeer()}
	phones := make([]*phone, 20)
	for index := range phones {
		phones[index] = f.connect(servers[index%2], f.createUser())
	}

	for _, p := range phones {
		p.send(message{"type": "join", "code": f.team.Code})
	}

	countByAnswer := map[string]int{}
	for _, p := range phones {
		answer := <-p.inbox
		countByAnswer[answer.messageType]++
		if answer.messageType == "error" {
			assert.Contains(t, string(answer.data), "Team full")
		}
	}
	assert.Equal(t, map[string]int{"joined": 7, "error": 13}, countByAnswer)
	assert.Equal(t, 8, f.CountRows("team_members"))
}

func TestReconnectingTakesNoSlotAndNoJoinAttempt(t *testing.T) {
	t.Parallel()
	f := startTeam(t, map[string]string{"TEAM_JOINS_PER_ACCOUNT": "1/1h"})
	crew := f.join(f.Server, f.createUser())
	for range 6 {
		f.join(f.Server, f.createUser())
	}

	assert.Len(t, f.join(f.Server, crew.Client).joined.Members, 8)
}

func TestJoinWithoutACodeResumesTheCurrentTeam(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	member, stranger := f.connect(f.Server, f.pilot), f.connect(f.Server, f.createUser())

	member.send(message{"type": "join"})
	stranger.send(message{"type": "join"})

	assert.Equal(t, f.team, expect[api.TeamJoinedEvent](member, "joined").Team)
	assert.Equal(t, api.TeamErrorCodeTeamNotFound, stranger.expectError())
}

func TestMembersLearnOfANewMember(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot := f.join(f.Server, f.pilot)

		crew := f.join(crewServer, f.createUser())

		assert.Equal(t, []api.TeamMember{
			{UserID: pilot.AccountID, Name: "Pilot", Role: api.RolePilot},
			{UserID: crew.AccountID, Role: api.RoleCrew},
		}, expect[api.TeamMembersEvent](pilot, "members").Members)
	})
}

func TestLeavingFreesTheSlot(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)

		crew.send(message{"type": "leave"})

		assert.Equal(t, api.TeamEndedEventReasonLeft, expect[api.TeamEndedEvent](crew, "ended").Reason)
		assert.Len(t, expect[api.TeamMembersEvent](pilot, "members").Members, 1)
	})
}

func TestRemovedMemberIsDisconnectedAndCannotReturn(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)

		pilot.send(message{"type": "remove", "userId": crew.AccountID})

		assert.Equal(t, api.TeamEndedEventReasonRemoved, expect[api.TeamEndedEvent](crew, "ended").Reason)
		assert.Equal(t, websocket.CloseNormalClosure, crew.expectClose())
		assert.Equal(t, api.TeamErrorCodeRemoved, f.tryCode(crew.Client, f.team.Code))
	})
}

func TestCrewCannotRemoveAMember(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)

	crew.send(message{"type": "remove", "userId": pilot.AccountID})

	assert.Equal(t, api.TeamErrorCodeForbidden, crew.expectError())
}

func TestPilotCannotRemoveAMemberOfAnotherTeam(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	otherPilot, otherTeam := f.createTeam()
	pilot := f.join(f.Server, f.pilot)

	pilot.send(message{"type": "remove", "userId": otherPilot.AccountID})

	pilot.flush()
	assert.Equal(t, &otherTeam, getCurrentTeam(otherPilot))
}

func TestEndingTheTeamEndsItsCode(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		_, crew := f.joinPair(crewServer)

		f.pilot.SendJSON(http.MethodDelete, "/teams/current", nil).RequireStatus(http.StatusNoContent)

		assert.Equal(t, api.TeamEndedEventReasonEnded, expect[api.TeamEndedEvent](crew, "ended").Reason)
		assert.Equal(t, api.TeamErrorCodeTeamNotFound, f.tryCode(crew.Client, f.team.Code))
	})
}

func TestLeavingWithoutATeamSucceeds(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)

	f.createUser().SendJSON(http.MethodDelete, "/teams/current", nil).RequireStatus(http.StatusNoContent)
}

func TestCrewLeaveTheirTeamByJoiningAnother(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	_, f.team = f.createTeam()

	f.join(f.Server, crew.Client)

	assert.Equal(t, api.TeamEndedEventReasonLeft, expect[api.TeamEndedEvent](crew, "ended").Reason)
	assert.Len(t, expect[api.TeamMembersEvent](pilot, "members").Members, 1)
}

func TestPilotCannotJoinAnotherTeam(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	otherPilot, _ := f.createTeam()

	assert.Equal(t, api.TeamErrorCodeAlreadyInTeam, f.tryCode(otherPilot, f.team.Code))
}

func TestExpiredSubscriptionDoesNotStopATeam(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)

	f.updateAccount(f.pilot, func(a *account.Account) { a.IsPro = false })

	waitForRelay(f.joinPair(f.Server))
}

func TestExpiredTokenDoesNotCloseAnOpenSocket(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	f.Clock.Advance(90*day - time.Minute)
	pilot := f.join(f.Server, f.pilot)

	f.Clock.Advance(time.Hour)
	require.NoError(t, f.App.Sessions.DeleteExpired(t.Context()))

	f.pilot.Get("/me").RequireStatus(http.StatusUnauthorized)
	waitForRelay(pilot, f.join(f.Server, f.createUser()))
}

func TestJobEndsOnlyTeamsUnseenForADay(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	f.Clock.Advance(time.Hour)
	recentPilot, recentTeam := f.createTeam()
	f.Clock.Advance(day - time.Hour)

	f.StartWorker()

	f.WaitForRowCount("teams", 1)
	assert.Equal(t, &recentTeam, getCurrentTeam(recentPilot))
}
