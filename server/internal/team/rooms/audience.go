package rooms

import (
	"sync"
	"time"
)

// soloDuration is how long events are withheld after Redis reported no other subscriber. It bounds
// the gap when a new subscriber's first event is lost.
const soloDuration = 5 * time.Second

type audience struct {
	soloUntil time.Time
	// changedAt is when another subscriber may last have appeared.
	changedAt time.Time
}

// audiences records the subscribed teams, and which of them no other instance subscribes to. Most
// teams are on one instance, and their positions and audio need not pass through Redis.
type audiences struct {
	mutex  sync.RWMutex
	byTeam map[string]audience
}

func (a *audiences) add(teamID string) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.byTeam[teamID] = audience{}
}

func (a *audiences) remove(teamID string) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	delete(a.byTeam, teamID)
}

func (a *audiences) isSubscribed(teamID string) bool {
	a.mutex.RLock()
	defer a.mutex.RUnlock()
	_, ok := a.byTeam[teamID]
	return ok
}

func (a *audiences) isSolo(teamID string) bool {
	a.mutex.RLock()
	defer a.mutex.RUnlock()
	return time.Now().Before(a.byTeam[teamID].soloUntil)
}

// markSolo records that a publication started at publishedAt had no other subscriber.
func (a *audiences) markSolo(teamID string, publishedAt time.Time) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if entry, ok := a.byTeam[teamID]; ok && !entry.changedAt.IsZero() && entry.changedAt.Before(publishedAt) {
		entry.soloUntil = publishedAt.Add(soloDuration)
		a.byTeam[teamID] = entry
	}
}

func (a *audiences) markChanged(teamID string) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if _, ok := a.byTeam[teamID]; ok {
		a.byTeam[teamID] = audience{changedAt: time.Now()}
	}
}
