package team_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
)

func (p *phone) expectTalkEnd() api.TeamTalkEndEventReason {
	p.t.Helper()
	return expect[api.TeamTalkEndEvent](p, "ptt_end").Reason
}

func TestAudioStreamsWithoutWaitingForTheGrant(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)

		pilot.send(message{"type": "ptt_start", "talkId": 7})
		pilot.sendAudio(7, 0)
		pilot.sendAudio(7, 1)
		pilot.send(message{"type": "ptt_end", "talkId": 7})

		assert.Equal(t, pilot.AccountID, expect[api.TeamTalkStartEvent](crew, "ptt_start").UserID)
		crew.expectAudio(7, 0)
		crew.expectAudio(7, 1)
		assert.Equal(t, api.TeamTalkEndEventReasonReleased, crew.expectTalkEnd())
		assert.Equal(t, []string{"ptt_granted", "ptt_end"}, pilot.flush())
	})
}

func TestSecondTalkerIsRefusedAndNotHeard(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)
		pilot.startTalk(1)

		crew.send(message{"type": "ptt_start", "talkId": 2})
		crew.sendAudio(2, 0)
		crew.sendAudio(1, 0)
		crew.sendPosition(100, nil)

		assert.Equal(t, pilot.AccountID, expect[api.TeamTalkRefusedEvent](crew, "ptt_refused").UserID)
		_, skippedTypes := pilot.readUntil("pos")
		assert.Empty(t, skippedTypes)
	})
}

func TestOnlyTheTalkerEndsATalk(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.startTalk(1)

	crew.send(message{"type": "ptt_end", "talkId": 1})

	assert.Equal(t, []string{"ptt_start"}, crew.flush())
}

func TestFloorIsReleasedOnDisconnect(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)
		pilot.startTalk(1)

		require.NoError(t, pilot.socket.Close())

		assert.Equal(t, api.TeamTalkEndEventReasonDisconnected, crew.expectTalkEnd())
		crew.startTalk(2)
	})
}

func TestFloorIsReleasedAfterSixtySeconds(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.startTalk(1)
	for second := uint16(0); second < 60; second += 2 {
		pilot.sendAudio(1, second*10)
		crew.expectAudio(1, second*10)
		f.Clock.Advance(2 * time.Second)
	}

	assert.Equal(t, api.TeamTalkEndEventReasonTimeout, pilot.expectTalkEnd())
	crew.startTalk(2)
}

func TestFloorIsReleasedAfterFiveSecondsWithoutAudio(t *testing.T) {
	runOnBothTopologies(t, func(t *testing.T, f *fixture, crewServer *apptest.Server) {
		pilot, crew := f.joinPair(crewServer)
		pilot.startTalk(1)
		crew.readUntil("ptt_start")

		f.Clock.Advance(5 * time.Second)

		assert.Equal(t, api.TeamTalkEndEventReasonTimeout, pilot.expectTalkEnd())
		assert.Equal(t, api.TeamTalkEndEventReasonTimeout, crew.expectTalkEnd())
		crew.startTalk(2)
	})
}

func TestTalkerTakesTheFloorFromTheirOwnDeadSocket(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.startTalk(1)
	reconnected := f.join(f.Server, f.pilot)

	reconnected.startTalk(2)
	reconnected.sendAudio(2, 0)

	crew.expectAudio(2, 0)
}

func TestJoinerLearnsOfTheTalkInProgress(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	f.join(f.Server, f.pilot).startTalk(1)

	assert.Equal(t, &api.TeamTalk{TalkID: 1, UserID: f.pilot.AccountID}, f.join(f.Server, f.createUser()).joined.Talk)
}

func TestRepeatedFrameIsDropped(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.startTalk(1)

	for _, sequence := range []uint16{0, 1, 1, 0, 2} {
		pilot.sendAudio(1, sequence)
	}

	for sequence := range uint16(3) {
		crew.expectAudio(1, sequence)
	}
}

func TestFrameDelayedByAStalledUplinkIsDropped(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.startTalk(1)
	pilot.sendAudio(1, 0)
	crew.expectAudio(1, 0)
	f.Clock.Advance(4 * time.Second)

	for sequence := uint16(1); sequence <= 20; sequence++ {
		pilot.sendAudio(1, sequence)
	}

	crew.expectAudio(1, 20)
}

func TestTalkLeavesNothingInRedis(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot := f.join(f.Server, f.pilot)
	pilot.startTalk(1)
	pilot.sendAudio(1, 0)

	pilot.send(message{"type": "ptt_end", "talkId": 1})

	pilot.expectTalkEnd()
	assert.Empty(t, f.Redis.ListKeys(t))
}

func TestContinuingTalkRestoresALostLease(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot := f.join(f.Server, f.pilot)
	pilot.startTalk(1)
	require.NoError(t, f.Redis.Client.Del(t.Context(), f.Redis.ListKeys(t)...).Err())

	// A renewal has a short timeout, so one may fail on a busy machine.
	for sequence := uint16(0); sequence < 500 && len(f.Redis.ListKeys(t)) == 0; sequence += 20 {
		f.Clock.Advance(2 * time.Second)
		pilot.sendAudio(1, sequence)
		pilot.flush()
	}

	assert.Equal(t, []string{f.Redis.Prefix + "team-floor:" + f.team.ID}, f.Redis.ListKeys(t))
}
