// Package memoryrooms keeps the team rooms of one process in memory, in place of Redis.
package memoryrooms

import (
	"bytes"
	"context"
	"sync"
	"time"

	"crownline/server/internal/team/rooms"
)

const inboxCapacity = 1024

type lease struct {
	userID    string
	expiresAt time.Time
}

// Network holds what its instances share.
type Network struct {
	mutex     sync.Mutex
	instances []*instance
	floors    map[string]lease
}

type instance struct {
	network *Network
	teamIDs map[string]bool
	inbox   chan func(rooms.Listener)
}

// NewNetwork returns a network without instances.
func NewNetwork() *Network {
	return &Network{floors: map[string]lease{}}
}

// AddInstance returns the rooms of one more server instance.
func (n *Network) AddInstance() rooms.Rooms {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	added := &instance{network: n, teamIDs: map[string]bool{}, inbox: make(chan func(rooms.Listener), inboxCapacity)}
	n.instances = append(n.instances, added)
	return added
}

func (i *instance) Run(ctx context.Context, listener rooms.Listener) {
	for {
		select {
		case <-ctx.Done():
			return
		case deliver := <-i.inbox:
			deliver(listener)
		}
	}
}

func (i *instance) Subscribe(teamID string) {
	i.network.mutex.Lock()
	defer i.network.mutex.Unlock()
	i.teamIDs[teamID] = true
	i.enqueue(func(listener rooms.Listener) { listener.HandleSubscribed(teamID) })
}

func (i *instance) Unsubscribe(teamID string) {
	i.network.mutex.Lock()
	defer i.network.mutex.Unlock()
	delete(i.teamIDs, teamID)
}

func (i *instance) Publish(event rooms.Event) {
	i.network.mutex.Lock()
	defer i.network.mutex.Unlock()
	event.Payload = bytes.Clone(event.Payload)
	for _, peer := range i.network.instances {
		if peer != i && peer.teamIDs[event.TeamID] {
			peer.enqueue(func(listener rooms.Listener) { listener.HandleEvent(event) })
		}
	}
}

func (i *instance) ClaimFloor(_ context.Context, teamID, userID string) (string, error) {
	i.network.mutex.Lock()
	defer i.network.mutex.Unlock()
	if held := i.network.floors[teamID]; held.userID != userID && time.Now().Before(held.expiresAt) {
		return held.userID, nil
	}
	i.network.floors[teamID] = lease{userID: userID, expiresAt: time.Now().Add(rooms.FloorLease)}
	return userID, nil
}

func (i *instance) ReleaseFloor(_ context.Context, teamID, userID string) error {
	i.network.mutex.Lock()
	defer i.network.mutex.Unlock()
	if i.network.floors[teamID].userID == userID {
		delete(i.network.floors, teamID)
	}
	return nil
}

// enqueue drops the delivery when the inbox is full.
func (i *instance) enqueue(deliver func(rooms.Listener)) {
	select {
	case i.inbox <- deliver:
	default:
	}
}
