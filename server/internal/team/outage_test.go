//go:build unix

package team_test

import (
	"context"
	"errors"
	"net"
	"os/exec"
	"runtime/pprof"
	"strconv"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/database"
)

// privateRedis is a redis-server process that a test may stop and pause.
type privateRedis struct {
	t       *testing.T
	port    string
	process *exec.Cmd
}

func startTeamOnPrivateRedis(t *testing.T) (*fixture, *privateRedis) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	r := &privateRedis{t: t, port: strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)}
	require.NoError(t, listener.Close())
	r.start()
	t.Cleanup(r.stop)
	return startTeam(t, map[string]string{"REDIS_URL": "redis://127.0.0.1:" + r.port}), r
}

func (r *privateRedis) start() {
	r.process = exec.CommandContext(context.WithoutCancel(r.t.Context()),
		"redis-server", "--bind", "127.0.0.1", "--port", r.port, "--save", "", "--dir", r.t.TempDir())
	require.NoError(r.t, r.process.Start())
	require.Eventually(r.t, func() bool {
		connection, err := new(net.Dialer).DialContext(r.t.Context(), "tcp", "127.0.0.1:"+r.port)
		return err == nil && connection.Close() == nil
	}, apptest.Timeout, apptest.PollInterval)
}

func (r *privateRedis) stop() {
	if r.process != nil {
		r.signal(syscall.SIGKILL)
		require.ErrorContains(r.t, r.process.Wait(), "killed")
		r.process = nil
	}
}

func (r *privateRedis) signal(signal syscall.Signal) {
	require.NoError(r.t, r.process.Process.Signal(signal))
}

func TestTeamAndLastPositionSurviveARestart(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	waitForRelay(pilot, crew)

	f.Stop()

	assert.Equal(t, websocket.CloseGoingAway, crew.expectClose())
	assert.Equal(t, pilot.lastFixTime, f.join(f.StartPeer(), crew.Client).joined.Members[0].Position.FixTime)
}

func TestEveryoneIsBackAfterAnInstanceStops(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	peer := f.StartPeer()
	pilot, crew := f.joinPair(peer)
	crew.startTalk(1)
	stoppedAt := time.Now()

	peer.Stop()
	crew.expectClose()
	rejoined := f.join(f.Server, crew.Client)

	assert.Equal(t, api.TeamTalkEndEventReasonDisconnected, pilot.expectTalkEnd())
	pilot.startTalk(2)
	pilot.sendAudio(2, 0)
	rejoined.expectAudio(2, 0)
	t.Logf("recovered in %s", time.Since(stoppedAt))
}

func TestEveryoneIsBackAfterRedisRestarts(t *testing.T) {
	t.Parallel()
	f, redis := startTeamOnPrivateRedis(t)
	pilot, crew := f.joinPair(f.StartPeer())

	redis.stop()
	pilot.startTalk(1)
	redis.start()
	restartedAt := time.Now()

	assert.Equal(t, int64(1), expect[api.TeamTalkStartEvent](crew, "ptt_start").TalkID)
	pilot.sendAudio(1, 0)
	crew.expectAudio(1, 0)
	waitForRelay(pilot, crew)
	waitForRelay(crew, pilot)
	t.Logf("recovered in %s", time.Since(restartedAt))
}

func TestMembersOnOneInstanceReconnectAndTalkWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	f, redis := startTeamOnPrivateRedis(t)
	pilot, crew := f.joinPair(f.Server)

	redis.stop()
	rejoined := f.join(f.Server, crew.Client)

	waitForRelay(pilot, rejoined)
	pilot.startTalk(1)
	pilot.sendAudio(1, 0)
	rejoined.expectAudio(1, 0)
}

func TestNoticesAndRemovalCrossInstancesWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	f, redis := startTeamOnPrivateRedis(t)
	pilot, crew := f.joinPair(f.StartPeer())

	redis.stop()

	crew.sendNotice("n1", api.TeamNoticeKindDoNotLandHere, nil)
	assert.Equal(t, "n1", expect[api.TeamNoticeEvent](pilot, "notice").Notice.ID)
	pilot.send(message{"type": "remove", "userId": crew.AccountID})
	assert.Equal(t, api.TeamEndedEventReasonRemoved, expect[api.TeamEndedEvent](crew, "ended").Reason)
}

func TestCodesCannotBeTriedWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	f, redis := startTeamOnPrivateRedis(t)

	redis.stop()

	assert.Equal(t, api.TeamErrorCodeUnavailable, f.tryCode(f.createUser(), f.team.Code))
}

func TestOpenSocketsKeepRelayingWithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)

	require.NoError(t, database.Close(f.App.DB))

	pilot.send(message{"type": "notice", "id": "n1", "kind": "landing_soon", "ageMs": 0})
	assert.Equal(t, api.TeamErrorCodeUnavailable, pilot.expectError())
	waitForRelay(pilot, crew)
	pilot.startTalk(1)
	pilot.sendAudio(1, 0)
	crew.expectAudio(1, 0)
}

func TestAudioHeldByAPausedRedisIsNeverPlayed(t *testing.T) {
	t.Parallel()
	f, redis := startTeamOnPrivateRedis(t)
	pilot, crew := f.joinPair(f.StartPeer())
	pilot.startTalk(1)
	crew.readUntil("ptt_start")

	redis.signal(syscall.SIGSTOP)
	pilot.sendAudio(1, 0)
	pilot.flush()
	f.Clock.Advance(3 * time.Second)
	redis.signal(syscall.SIGCONT)
	pilot.sendAudio(1, 30)

	crew.expectAudio(1, 30)
}

// This test is not parallel, because it looks at all of the process's goroutines.
func TestStoppedInstancesLeaveNoGoroutines(t *testing.T) {
	defer goleak.VerifyNone(t, goleak.IgnoreCurrent())

	t.Run("session", func(t *testing.T) {
		f := startTeam(t, nil)
		pilot, crew := f.joinPair(f.StartPeer())
		f.connect(f.Server, f.createUser())
		pilot.startTalk(1)
		pilot.sendAudio(1, 0)
		crew.expectAudio(1, 0)
		f.Stop()
	})
}

// This test is not parallel either.
func TestClosedSocketsLeaveNoGoroutinesOrSubscriptions(t *testing.T) {
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	pilot.startTalk(1)

	require.NoError(t, errors.Join(pilot.socket.Close(), crew.socket.Close()))

	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		var stacks strings.Builder
		assert.NoError(collect, pprof.Lookup("goroutine").WriteTo(&stacks, 1))
		assert.NotContains(collect, stacks.String(), "team.(*client)")
		assert.Empty(collect, f.Redis.Client.PubSubChannels(t.Context(), f.Redis.Prefix+"*").Val())
	}, apptest.Timeout, apptest.PollInterval)
}
