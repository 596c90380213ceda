// Package rooms connects the server instances that have members of the same team.
package rooms

import (
	"context"
	"time"
)

// FloorLease is how long a claim on a team's talk floor lasts unless it is repeated.
const FloorLease = 5 * time.Second

// Kind says what an Event reports.
type Kind byte

// The kinds of Event.
const (
	// KindChanged reports that the team's version in PostgreSQL has changed.
	KindChanged Kind = iota + 1
	// KindStateRequest asks the other instances to publish their positions and talk again.
	KindStateRequest
	KindPosition
	KindSeen
	KindTalkStart
	KindAudio
	KindTalkEnd
)

// Event is a message between instances. It may be lost, delayed or repeated.
type Event struct {
	TeamID string
	Kind   Kind
	UserID string
	// Time is when the event occurred, by the publisher's clock. Milliseconds are preserved.
	Time    time.Time
	Payload []byte
}

// Listener receives from Rooms. Its methods must not block.
type Listener interface {
	// HandleSubscribed is called when a subscription takes effect, and again after each outage.
	// Other instances may withhold events until this instance then publishes one.
	HandleSubscribed(teamID string)
	// HandleEvent is called with the events of other instances, each instance's in order.
	HandleEvent(event Event)
}

// Rooms is one instance's link to the others. Only the floor methods may block.
type Rooms interface {
	// Run delivers to listener until ctx ends.
	Run(ctx context.Context, listener Listener)
	Subscribe(teamID string)
	Unsubscribe(teamID string)
	// Publish sends event to the other subscribers of its team. It does not retain event.Payload.
	Publish(event Event)
	// ClaimFloor gives a free floor to userID, or renews that user's lease, and returns the holder.
	ClaimFloor(ctx context.Context, teamID, userID string) (holderID string, err error)
	// ReleaseFloor frees the floor if userID holds it.
	ReleaseFloor(ctx context.Context, teamID, userID string) error
}
