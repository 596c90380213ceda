package team

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"math/rand/v2"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"crownline/server/internal/httpserver"
	"crownline/server/internal/ratelimit"
	"crownline/server/internal/team/rooms"
	"crownline/server/internal/team/socket"
)

const (
	storeTimeout = 10 * time.Second
	// maxSocketsPerAccount allows for a second device and for dead sockets that have yet to time out.
	maxSocketsPerAccount = 4

	accountJoinLimitName = "team-joins-per-account"
	addressJoinLimitName = "team-joins-per-client"
)

// Config holds the limits on trying team codes.
type Config struct {
	JoinsPerAccount ratelimit.Limit `env:"TEAM_JOINS_PER_ACCOUNT" envDefault:"20/1h"`
	JoinsPerClient  ratelimit.Limit `env:"TEAM_JOINS_PER_CLIENT" envDefault:"200/1h"`
}

// Dependencies are what a Hub needs.
type Dependencies struct {
	Config  Config
	Store   *Store
	Rooms   rooms.Rooms
	Limiter *ratelimit.Limiter
	Logger  *slog.Logger
	Now     func() time.Time
}

// Hub owns this instance's sockets and rooms.
type Hub struct {
	Dependencies
	stopTasks context.CancelFunc
	tasks     sync.WaitGroup
	readers   sync.WaitGroup

	mutex sync.Mutex
	// clientsByAccount lists each account's sockets, oldest first.
	clientsByAccount map[string][]*client
	roomsByTeam      map[string]*room
	isClosed         bool
}

// StartHub returns a running hub, which the caller closes.
func StartHub(dependencies Dependencies) *Hub {
	ctx, cancel := context.WithCancel(context.Background())
	h := &Hub{Dependencies: dependencies, stopTasks: cancel, clientsByAccount: map[string][]*client{}, roomsByTeam: map[string]*room{}}
	h.tasks.Go(func() { h.Rooms.Run(ctx, h) })
	h.startMaintenance(ctx)
	return h
}

// Close saves the last positions and closes every socket with 1001, upon which clients reconnect.
func (h *Hub) Close() error {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	h.saveSightings(h.listRooms())
	for _, c := range h.listClients() {
		c.socket.Close(websocket.CloseGoingAway)
	}
	h.readers.Wait()
	h.stopTasks()
	h.tasks.Wait()
	return nil
}

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int {
	return len(h.listClients())
}

// CloseSession follows the commit of a sign-out. Other instances close the session's sockets within
// versionCheckInterval, through MarkAccountChanged.
func (h *Hub) CloseSession(caller httpserver.Caller) {
	for _, c := range h.listAccountClients(caller.AccountID) {
		if c.SessionID == caller.SessionID {
			c.socket.Close(closeSessionEnded)
		}
	}
}

// ForgetAccount follows the commit of an account's deletion. Other instances close the account's
// sockets within versionCheckInterval, through MarkAccountChanged.
func (h *Hub) ForgetAccount(accountID string) {
	for _, c := range h.listAccountClients(accountID) {
		c.socket.Close(closeSessionEnded)
	}
}

// HandleSubscribed implements rooms.Listener.
func (h *Hub) HandleSubscribed(teamID string) {
	if subscribed := h.findRoom(teamID); subscribed != nil {
		subscribed.exchangeState()
	}
}

// HandleEvent implements rooms.Listener.
func (h *Hub) HandleEvent(event rooms.Event) {
	if event.Kind == rooms.KindChanged {
		h.tasks.Go(func() { h.refreshRoom(context.Background(), event.TeamID) })
	} else if target := h.findRoom(event.TeamID); target != nil {
		target.handleEvent(event)
	}
}

// serve reads accepted on a new goroutine, so that the request's larger stack and buffers are freed.
func (h *Hub) serve(accepted *socket.Socket, caller httpserver.Caller, addressKey string) {
	c := &client{
		Caller:       caller,
		hub:          h,
		socket:       accepted,
		addressKey:   addressKey,
		connectedAt:  time.Now(),
		frameLimiter: rate.NewLimiter(framesPerSecond, frameBurst),
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		accepted.Close(websocket.CloseGoingAway)
		go c.run()
		return
	}
	h.clientsByAccount[c.AccountID] = append(h.clientsByAccount[c.AccountID], c)
	clients := h.clientsByAccount[c.AccountID]
	for _, surplus := range clients[:max(0, len(clients)-maxSocketsPerAccount)] {
		surplus.socket.Close(websocket.ClosePolicyViolation)
	}
	h.readers.Go(func() {
		defer h.removeClient(c)
		c.run()
	})
}

func (h *Hub) removeClient(leaving *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.clientsByAccount[leaving.AccountID], func(c *client) bool { return c == leaving })
	if len(remaining) == 0 {
		delete(h.clientsByAccount, leaving.AccountID)
	} else {
		h.clientsByAccount[leaving.AccountID] = remaining
	}
}

func (h *Hub) listClients() []*client {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	clients := make([]*client, 0, len(h.clientsByAccount))
	for _, accountClients := range h.clientsByAccount {
		clients = append(clients, accountClients...)
	}
	return clients
}

func (h *Hub) listAccountClients(accountID string) []*client {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Clone(h.clientsByAccount[accountID])
}

// acquireRoom returns the team's room, which exists until the matching releaseRoom.
func (h *Hub) acquireRoom(teamID string) *room {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	acquired, ok := h.roomsByTeam[teamID]
	if !ok {
		acquired = &room{hub: h, teamID: teamID, saveSlot: rand.IntN(saveSlotCount), sightings: map[string]*liveSighting{}}
		h.roomsByTeam[teamID] = acquired
		h.Rooms.Subscribe(teamID)
	}
	acquired.referenceCount++
	return acquired
}

func (h *Hub) releaseRoom(released *room) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	released.referenceCount--
	if released.referenceCount == 0 {
		delete(h.roomsByTeam, released.teamID)
		h.Rooms.Unsubscribe(released.teamID)
	}
}

func (h *Hub) findRoom(teamID string) *room {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.roomsByTeam[teamID]
}

func (h *Hub) listRooms() []*room {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.AppendSeq(make([]*room, 0, len(h.roomsByTeam)), maps.Values(h.roomsByTeam))
}

// announceChange follows the commit of a change to the team.
func (h *Hub) announceChange(ctx context.Context, teamID string) {
	h.publishChange(teamID)
	h.refreshRoom(ctx, teamID)
}

func (h *Hub) publishChange(teamID string) {
	h.Rooms.Publish(rooms.Event{TeamID: teamID, Kind: rooms.KindChanged, Time: h.Now()})
}

// refreshRoom only logs a failure, because refreshChangedRooms tries again.
func (h *Hub) refreshRoom(ctx context.Context, teamID string) {
	if changed := h.findRoom(teamID); changed != nil {
		ctx, cancel := context.WithTimeout(ctx, storeTimeout)
		defer cancel()
		h.logFailure("team not refreshed", changed.refresh(ctx))
	}
}

func (h *Hub) takeJoinAttempt(ctx context.Context, c *client) error {
	if err := h.Limiter.Take(ctx, accountJoinLimitName, c.AccountID, h.Config.JoinsPerAccount); err != nil {
		return err
	}
	return h.Limiter.Take(ctx, addressJoinLimitName, c.addressKey, h.Config.JoinsPerClient)
}

// logFailure ignores nil and cancellation.
func (h *Hub) logFailure(message string, err error) {
	if err != nil && !errors.Is(err, context.Canceled) {
		h.Logger.Error(message, "error", err)
	}
}
