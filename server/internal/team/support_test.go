package team_test

import (
	"context"
	"crypto/rand"
	"encoding/binary"
	"encoding/json"
	"errors"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/account"
	"crownline/server/internal/apptest"
)

const inboxCapacity = 1000

type message = map[string]any

var loadContract = sync.OnceValues(func() (*openapi3.T, error) { return api.LoadContract(context.Background()) })

// fixture is a team whose pilot has pro and the add-on.
type fixture struct {
	*apptest.Server
	t     *testing.T
	pilot *apptest.Client
	team  api.Team
}

func startTeam(t *testing.T, environment map[string]string) *fixture {
	f := &fixture{Server: apptest.Start(t, environment), t: t}
	f.pilot, f.team = f.createTeam()
	return f
}

func (f *fixture) createTeam() (*apptest.Client, api.Team) {
	pilot := f.createUser()
	f.updateAccount(pilot, func(a *account.Account) { a.IsPro, a.CrewAddonSlots, a.DisplayName = true, 4, "Pilot" })
	return pilot, apptest.Decode[api.Team](pilot.SendJSON(http.MethodPost, "/teams", nil))
}

func (f *fixture) createUser() *apptest.Client {
	return f.SignIn(strings.ToLower(rand.Text()) + "@example.com")
}

func (f *fixture) updateAccount(user *apptest.Client, change func(*account.Account)) {
	_, err := f.App.Accounts.Update(f.t.Context(), user.AccountID, func(a *account.Account) error {
		change(a)
		return nil
	})
	require.NoError(f.t, err)
}

// join connects user to server and joins the fixture's team.
func (f *fixture) join(server *apptest.Server, user *apptest.Client) *phone {
	f.t.Helper()
	p := f.connect(server, user)
	p.send(message{"type": "join", "code": f.team.Code})
	p.joined = expect[api.TeamJoinedEvent](p, "joined")
	return p
}

// joinPair joins the pilot on the fixture's instance and a new crew member on crewServer, and waits
// until the instances relay to each other.
func (f *fixture) joinPair(crewServer *apptest.Server) (pilot, crew *phone) {
	f.t.Helper()
	pilot, crew = f.join(f.Server, f.pilot), f.join(crewServer, f.createUser())
	expect[api.TeamMembersEvent](pilot, "members")
	if crewServer != f.Server {
		waitForRelay(pilot, crew)
		waitForRelay(crew, pilot)
	}
	return pilot, crew
}

// tryCode returns the code of the error with which a join is refused.
func (f *fixture) tryCode(user *apptest.Client, code string) api.TeamErrorCode {
	f.t.Helper()
	p := f.connect(f.Server, user)
	p.send(message{"type": "join", "code": code})
	return p.expectError()
}

// received is a server message. An audio frame has the type ptt_chunk.
type received struct {
	messageType string
	data        []byte
}

// phone is one socket. It checks every text message against the contract.
type phone struct {
	*apptest.Client
	t      *testing.T
	socket *websocket.Conn
	inbox  chan received
	joined api.TeamJoinedEvent
	// readErr is set before inbox is closed.
	readErr error
	// lastFixTime is the fixTime of the last position that was sent.
	lastFixTime int64
}

func (f *fixture) dial(server *apptest.Server, user *apptest.Client) *websocket.Conn {
	f.t.Helper()
	url := "ws" + strings.TrimPrefix(server.URL, "http") + "/team"
	socket, response, err := websocket.DefaultDialer.Dial(url, http.Header{"Authorization": {"Bearer " + user.Token}})
	require.NoError(f.t, err)
	require.NoError(f.t, response.Body.Close())
	f.t.Cleanup(func() { _ = socket.Close() })
	return socket
}

func (f *fixture) connect(server *apptest.Server, user *apptest.Client) *phone {
	f.t.Helper()
	contract, err := loadContract()
	require.NoError(f.t, err)
	p := &phone{Client: user, t: f.t, socket: f.dial(server, user), inbox: make(chan received, inboxCapacity)}
	var reader sync.WaitGroup
	reader.Go(func() { p.readMessages(contract.Components.Schemas["TeamServerMessage"].Value) })
	f.t.Cleanup(func() {
		_ = p.socket.Close()
		reader.Wait()
	})
	return p
}

func (p *phone) readMessages(schema *openapi3.Schema) {
	defer close(p.inbox)
	for {
		frameType, data, err := p.socket.ReadMessage()
		if err != nil {
			p.readErr = err
			return
		}
		decoded := message{"type": "ptt_chunk"}
		if frameType == websocket.TextMessage {
			assert.NoError(p.t, errors.Join(json.Unmarshal(data, &decoded), schema.VisitJSON(decoded)))
		}
		p.inbox <- received{messageType: decoded["type"].(string), data: data}
	}
}

func (p *phone) send(value message) {
	p.t.Helper()
	require.NoError(p.t, p.socket.WriteJSON(value))
}

func (p *phone) sendPosition(fixTime int64, extra message) {
	p.t.Helper()
	position := message{"type": "pos", "lat": 47.3768871, "lon": 8.5, "fixTime": fixTime, "ageMs": 0}
	maps.Copy(position, extra)
	p.lastFixTime = fixTime
	p.send(position)
}

func (p *phone) sendAudio(talkID uint32, sequence uint16) {
	p.t.Helper()
	require.NoError(p.t, p.socket.WriteMessage(websocket.BinaryMessage, buildAudioFrame(talkID, sequence)))
}

func buildAudioFrame(talkID uint32, sequence uint16) []byte {
	frame := binary.BigEndian.AppendUint16(binary.BigEndian.AppendUint32([]byte{1}, talkID), sequence)
	for index := range 1600 {
		frame = append(frame, byte(index))
	}
	return frame
}

func (p *phone) startTalk(talkID uint32) {
	p.t.Helper()
	p.send(message{"type": "ptt_start", "talkId": talkID})
	require.Equal(p.t, int64(talkID), expect[api.TeamTalkGrantedEvent](p, "ptt_granted").TalkID)
}

// readUntil returns the first message of the given type, and the types of those before it.
func (p *phone) readUntil(messageType string) (data []byte, skippedTypes []string) {
	p.t.Helper()
	deadline := time.After(apptest.Timeout)
	for {
		select {
		case next, isOpen := <-p.inbox:
			require.True(p.t, isOpen, "socket closed before %s, after %v", messageType, skippedTypes)
			if next.messageType == messageType {
				return next.data, skippedTypes
			}
			require.NotEqual(p.t, "error", next.messageType, "expected %s, received %s", messageType, next.data)
			skippedTypes = append(skippedTypes, next.messageType)
		case <-deadline:
			require.FailNow(p.t, "message is missing", "expected %s, received %v", messageType, skippedTypes)
		}
	}
}

// expect skips to the next message of the given type.
func expect[Event any](p *phone, messageType string) (event Event) {
	p.t.Helper()
	data, _ := p.readUntil(messageType)
	require.NoError(p.t, json.Unmarshal(data, &event))
	return event
}

func (p *phone) expectError() api.TeamErrorCode {
	p.t.Helper()
	return expect[api.TeamErrorEvent](p, "error").Code
}

func (p *phone) expectPosition() api.TeamPosition {
	p.t.Helper()
	return expect[api.TeamPositionEvent](p, "pos").Position
}

func (p *phone) expectAudio(talkID uint32, sequence uint16) {
	p.t.Helper()
	data, _ := p.readUntil("ptt_chunk")
	require.Equal(p.t, buildAudioFrame(talkID, sequence), data)
}

// flush waits until the server has handled everything that p has sent, and returns the types of the
// messages that arrived meanwhile.
func (p *phone) flush() []string {
	p.t.Helper()
	p.send(message{"type": "ping"})
	_, skippedTypes := p.readUntil("pong")
	return skippedTypes
}

// expectClose skips to the end of the socket and returns the close code.
func (p *phone) expectClose() int {
	p.t.Helper()
	deadline := time.After(apptest.Timeout)
	for isOpen := true; isOpen; {
		select {
		case _, isOpen = <-p.inbox:
		case <-deadline:
			require.FailNow(p.t, "socket is still open")
		}
	}
	closeErr, ok := errors.AsType[*websocket.CloseError](p.readErr)
	require.True(p.t, ok, "socket ended with %v", p.readErr)
	return closeErr.Code
}

// waitForRelay sends a new position and waits for it at receiver. Instances exchange their positions
// when they subscribe, so it arrives even if they have yet to do that.
func waitForRelay(sender, receiver *phone) {
	sender.t.Helper()
	sender.sendPosition(sender.lastFixTime+1, nil)
	for receiver.expectPosition().FixTime != sender.lastFixTime {
		sender.t.Log("skipped an earlier position")
	}
}

// runOnBothTopologies runs a test with the crew on the pilot's instance, and on a second one.
func runOnBothTopologies(t *testing.T, run func(t *testing.T, f *fixture, crewServer *apptest.Server)) {
	t.Parallel()
	t.Run("one instance", func(t *testing.T) {
		f := startTeam(t, nil)
		run(t, f, f.Server)
	})
	t.Run("two instances", func(t *testing.T) {
		f := startTeam(t, nil)
		run(t, f, f.StartPeer())
	})
}
