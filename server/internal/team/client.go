package team

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"crownline/server/api"
	"crownline/server/internal/httpserver"
	"crownline/server/internal/team/socket"
)

const (
	framesPerSecond = 30
	frameBurst      = 100
	joinTimeout     = 30 * time.Second
	// closeSessionEnded is the close code after sign-out or account deletion.
	closeSessionEnded = 4401
)

var pongEvent = encodeEvent(api.TeamPongEvent{Type: api.TeamPongEventTypePong})

// client is one socket. Its methods run on the goroutine that reads that socket.
type client struct {
	httpserver.Caller
	hub    *Hub
	socket *socket.Socket
	// addressKey identifies the network address for rate limits.
	addressKey  string
	connectedAt time.Time

	frameLimiter *rate.Limiter
	// lastRateErrorAt keeps a flood of frames from causing a flood of errors.
	lastRateErrorAt time.Time

	// room is nil until the client has joined.
	room      *room
	isPilot   bool
	hasJoined atomic.Bool
}

func (c *client) run() {
	defer c.leaveRoom()
	c.socket.Receive(c.handleFrame)
}

func (c *client) handleFrame(data []byte, isBinary bool) {
	defer c.recoverPanic()
	switch {
	case !c.frameLimiter.Allow():
		if time.Since(c.lastRateErrorAt) >= time.Second {
			c.lastRateErrorAt = time.Now()
			c.reportError(errFrameRate, nil)
		}
	case isBinary:
		c.reportError(c.handleAudio(data), nil)
	default:
		c.handleText(data)
	}
}

func (c *client) handleAudio(data []byte) error {
	if c.room == nil {
		return errNotJoined
	}
	frame, err := parseAudioFrame(data)
	if err == nil {
		c.room.relayAudio(c, frame)
	}
	return err
}

func (c *client) handleText(data []byte) {
	var message request
	err := message.parse(data)
	if err == nil {
		err = c.handleRequest(&message)
	}
	if message.Type == "notice" && identifierPattern.MatchString(message.ID) {
		c.reportError(err, &message.ID)
	} else {
		c.reportError(err, nil)
	}
}

func (c *client) handleRequest(message *request) error {
	switch {
	case message.Type == "ping":
		c.socket.SendText(pongEvent)
		if c.room != nil {
			c.room.markSeen(c)
		}
	case message.Type == "join":
		return c.runStoreOperation(func(ctx context.Context) error { return c.join(ctx, message.Code) })
	case c.room == nil:
		return errNotJoined
	case message.Type == "pos":
		return c.room.relayPosition(c, message.getPosition(c.isPilot))
	case message.Type == "ptt_start":
		c.room.startTalk(c, *message.TalkID)
	case message.Type == "ptt_end":
		c.room.releaseTalk(c, *message.TalkID)
	default:
		return c.runStoreOperation(func(ctx context.Context) error { return c.changeTeam(ctx, message) })
	}
	return nil
}

// runStoreOperation waits for operation on a goroutine of its own. A query would otherwise grow the
// stack of this socket's long-lived goroutine severalfold.
func (c *client) runStoreOperation(operation func(ctx context.Context) error) (err error) {
	ctx, cancel := context.WithTimeout(context.Background(), storeTimeout)
	defer cancel()
	var group sync.WaitGroup
	group.Go(func() {
		defer c.recoverPanic()
		err = operation(ctx)
	})
	group.Wait()
	return err
}

func (c *client) join(ctx context.Context, code *string) error {
	teamID, isNewMember, err := c.resolveTeam(ctx, code)
	if err != nil {
		return err
	}
	if isNewMember {
		c.hub.publishChange(teamID)
	}
	if c.room == nil {
		c.room = c.hub.acquireRoom(teamID)
	}
	if c.isPilot, err = c.room.admit(ctx, c); err != nil {
		c.leaveRoom()
		return err
	}
	c.hasJoined.Store(true)
	c.room.markSeen(c)
	return nil
}

// resolveTeam needs Redis only to admit a new member, so members can reconnect while it is down.
func (c *client) resolveTeam(ctx context.Context, code *string) (teamID string, isNewMember bool, err error) {
	current, err := c.hub.Store.getCurrent(ctx, c.AccountID)
	if err != nil && !errors.Is(err, errTeamNotFound) {
		return "", false, err
	}
	isResuming := code == nil || (err == nil && normalizeCode(*code) == current.Code)
	if c.room != nil && (!isResuming || c.room.teamID != current.ID) {
		return "", false, errAlreadyInTeam
	}
	if isResuming {
		return current.ID, false, err
	}

	if err := c.hub.takeJoinAttempt(ctx, c); err != nil {
		return "", false, err
	}
	teamID, previousTeamID, err := c.hub.Store.join(ctx, c.Caller, normalizeCode(*code))
	if err == nil && previousTeamID != "" {
		c.hub.announceChange(ctx, previousTeamID)
	}
	return teamID, true, err
}

// changeTeam handles the requests that change the stored team.
func (c *client) changeTeam(ctx context.Context, message *request) (err error) {
	store, teamID := c.hub.Store, c.room.teamID
	switch message.Type {
	case "leave":
		err = store.leave(ctx, teamID, c.AccountID)
	case "ack":
		err = store.acknowledgeNotice(ctx, teamID, c.AccountID, message.NoticeID)
	case "remove":
		err = c.removeMember(ctx, message.UserID)
	case "notice":
		err = c.addNotice(ctx, message)
	}
	if err == nil {
		c.hub.announceChange(ctx, teamID)
	}
	return err
}

func (c *client) removeMember(ctx context.Context, memberID string) error {
	if !c.isPilot {
		return errPilotOnly
	}
	if memberID == c.AccountID {
		return newInvalidMessageError("userId is the pilot's own; send leave to end the team")
	}
	return c.hub.Store.remove(ctx, c.room.teamID, c.AccountID, memberID)
}

func (c *client) addNotice(ctx context.Context, message *request) error {
	if isPilotOnly(message.Kind) && !c.isPilot {
		return errPilotOnly
	}
	return c.hub.Store.addNotice(ctx, notice{
		TeamID:     c.room.teamID,
		ID:         message.ID,
		SenderID:   c.AccountID,
		Kind:       message.Kind,
		Location:   message.getLocation(),
		ComposedAt: c.hub.Now().Add(-time.Duration(*message.AgeMs) * time.Millisecond),
	})
}

func (c *client) leaveRoom() {
	if c.room == nil {
		return
	}
	c.hasJoined.Store(false)
	c.room.removeClient(c)
	c.hub.saveSightings([]*room{c.room})
	c.hub.releaseRoom(c.room)
	c.room = nil
}

// reportError does nothing when err is nil.
func (c *client) reportError(err error, noticeID *string) {
	if err == nil {
		return
	}
	if errors.Is(err, errSessionEnded) {
		c.socket.Close(closeSessionEnded)
		return
	}
	public := toRefusal(err)
	if public == errUnavailable {
		c.hub.logFailure("team message failed", err)
	}
	c.send(api.TeamErrorEvent{Type: api.TeamErrorEventTypeError, Code: public.code, Message: public.message, NoticeID: noticeID})
}

// recoverPanic confines a fault to this socket, as the router does for a request.
func (c *client) recoverPanic() {
	if value := recover(); value != nil {
		c.hub.logFailure("team message failed", fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		c.socket.Close(websocket.CloseInternalServerErr)
	}
}

// send may be called from any goroutine.
func (c *client) send(event any) {
	c.socket.SendText(encodeEvent(event))
}

// encodeEvent takes a generated event type, whose numbers came from JSON and so are finite.
func encodeEvent(event any) []byte {
	encoded, err := json.Marshal(event)
	if err != nil {
		panic(fmt.Sprintf("encode %T: %v", event, err))
	}
	return encoded
}
