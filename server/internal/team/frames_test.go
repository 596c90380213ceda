package team_test

import (
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
)

func TestMalformedTextGetsAnErrorAndHarmsNoRoom(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	for frame, expectedText := range map[string]string{
		`{"type":`:         "not a JSON object",
		`[]`:               "not a JSON object",
		`null`:             "type",
		`{"type":"dance"}`: `"dance"`,
		`{"type":"pos","lon":8,"fixTime":1,"ageMs":0}`:                               "lat is missing",
		`{"type":"pos","lat":91,"lon":8,"fixTime":1,"ageMs":0}`:                      "lat 91",
		`{"type":"pos","lat":"47","lon":8,"fixTime":1,"ageMs":0}`:                    "lat has the wrong type",
		`{"type":"pos","lat":47,"lon":8,"fixTime":1,"ageMs":-1}`:                     "ageMs -1",
		`{"type":"pos","lat":47,"lon":8,"fixTime":1,"ageMs":0,"altM":1e999}`:         "altM",
		`{"type":"pos","lat":47,"lon":8,"fixTime":1,"ageMs":0,"flightState":"lost"}`: "flightState",
		`{"type":"ptt_start"}`:                                 "talkId is missing",
		`{"type":"ptt_start","talkId":4294967296}`:             "talkId",
		`{"type":"remove","userId":"1 OR 1"}`:                  "userId",
		`{"type":"ack","noticeId":"\u0000"}`:                   "noticeId",
		`{"type":"notice","id":"n","kind":"other","ageMs":0}`:  "kind",
		`{"type":"notice","id":"n","kind":"landed","ageMs":0}`: "location is missing",
		`{"type":"notice","id":"n","kind":"landing_soon"}`:     "ageMs is missing",
	} {
		require.NoError(t, pilot.socket.WriteMessage(websocket.TextMessage, []byte(frame)))

		refusal := expect[api.TeamErrorEvent](pilot, "error")
		assert.Equal(t, api.TeamErrorCodeInvalidMessage, refusal.Code, frame)
		assert.Contains(t, refusal.Message, expectedText)
	}

	assert.Empty(t, crew.flush())
	waitForRelay(pilot, crew)
}

func TestMalformedAudioGetsAnError(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot := f.join(f.Server, f.pilot)
	valid := buildAudioFrame(1, 0)
	for _, frame := range [][]byte{{}, valid[:7], append([]byte{2}, valid[1:]...), append(buildAudioFrame(1, 0), 0)} {
		require.NoError(t, pilot.socket.WriteMessage(websocket.BinaryMessage, frame))

		assert.Equal(t, api.TeamErrorCodeInvalidMessage, pilot.expectError())
	}
}

func TestOversizedFrameClosesOnlyItsSocket(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)

	crew.send(message{"type": "ping", "padding": strings.Repeat("x", 4096)})

	assert.Equal(t, websocket.CloseMessageTooBig, crew.expectClose())
	assert.Empty(t, pilot.flush())
}

func TestFloodIsRateLimited(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot := f.join(f.Server, f.pilot)

	for range 500 {
		pilot.send(message{"type": "ping"})
	}

	assert.Equal(t, api.TeamErrorCodeRateLimited, pilot.expectError())
}

func TestSocketThatHasNotJoinedCanSendNothing(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	stranger := f.connect(f.Server, f.createUser())

	stranger.sendPosition(100, nil)
	stranger.sendAudio(1, 0)

	assert.Equal(t, api.TeamErrorCodeNotJoined, stranger.expectError())
	assert.Equal(t, api.TeamErrorCodeNotJoined, stranger.expectError())
}

func TestNothingReachesANonMember(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	pilot, crew := f.joinPair(f.Server)
	var otherPilot *apptest.Client
	otherPilot, f.team = f.createTeam()
	otherTeamMember, unjoined := f.join(f.Server, otherPilot), f.connect(f.Server, f.createUser())

	pilot.sendPosition(100, nil)
	pilot.sendNotice("n1", api.TeamNoticeKindLanded, &meadow)
	pilot.startTalk(1)
	pilot.sendAudio(1, 0)

	crew.expectAudio(1, 0)
	pilot.flush()
	assert.Empty(t, otherTeamMember.flush())
	assert.Empty(t, unjoined.flush())
}

func TestListenerThatStopsReadingDelaysNobody(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	stalled := f.dial(f.Server, f.createUser())
	require.NoError(t, stalled.NetConn().(*net.TCPConn).SetReadBuffer(4096))
	require.NoError(t, stalled.WriteJSON(message{"type": "join", "code": f.team.Code}))
	require.NoError(t, stalled.ReadJSON(&api.TeamJoinedEvent{}))
	listener := f.join(f.Server, f.createUser())

	// 1.3 MB is far more than the kernel buffers. Each socket stays within its burst of frames.
	for talkID := range uint32(10) {
		talker := f.join(f.Server, f.pilot)
		talker.startTalk(talkID)
		for sequence := range uint16(80) {
			talker.sendAudio(talkID, sequence)
			listener.expectAudio(talkID, sequence)
		}
	}
}

func TestFifthSocketOfAnAccountClosesItsOldest(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	oldest := f.join(f.Server, f.pilot)

	for range 4 {
		f.join(f.Server, f.pilot)
	}

	assert.Equal(t, websocket.ClosePolicyViolation, oldest.expectClose())
}

func TestHandshakeFromAnotherOriginIsRefused(t *testing.T) {
	t.Parallel()
	f := startTeam(t, nil)
	f.pilot.Header = http.Header{
		"Connection": {"Upgrade"}, "Upgrade": {"websocket"}, "Origin": {"https://example.com"},
		"Sec-Websocket-Version": {"13"}, "Sec-Websocket-Key": {"AAAAAAAAAAAAAAAAAAAAAA=="},
	}

	refusal := f.pilot.Get("/team").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Contains(t, refusal.Message, "origin")
}
