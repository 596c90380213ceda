package team

import (
	"context"
	"slices"
	"time"

	"github.com/gorilla/websocket"
)

const (
	talkCheckInterval     = 500 * time.Millisecond
	livenessCheckInterval = 5 * time.Second
	// versionCheckInterval bounds how long a change goes unnoticed when no event reports it.
	versionCheckInterval = 2 * time.Second
	// Each room's positions are saved once in saveSlotCount intervals, which is 10 s.
	saveInterval  = time.Second
	saveSlotCount = 10
)

func (h *Hub) startMaintenance(ctx context.Context) {
	h.runPeriodically(ctx, talkCheckInterval, h.expireTalks)
	h.runPeriodically(ctx, livenessCheckInterval, h.checkLiveness)
	h.runPeriodically(ctx, versionCheckInterval, func() { h.refreshChangedRooms(ctx) })
	slot := 0
	h.runPeriodically(ctx, saveInterval, func() {
		slot = (slot + 1) % saveSlotCount
		h.saveSightings(slices.DeleteFunc(h.listRooms(), func(r *room) bool { return r.saveSlot != slot }))
	})
}

func (h *Hub) runPeriodically(ctx context.Context, interval time.Duration, run func()) {
	h.tasks.Go(func() {
		ticker := time.NewTicker(interval)
		defer ticker.Stop()
		for {
			select {
			case <-ctx.Done():
				return
			case <-ticker.C:
				run()
			}
		}
	})
}

func (h *Hub) expireTalks() {
	now := h.Now()
	for _, r := range h.listRooms() {
		r.expireTalk(now)
	}
}

func (h *Hub) checkLiveness() {
	now := time.Now()
	for _, c := range h.listClients() {
		if !c.hasJoined.Load() && now.Sub(c.connectedAt) > joinTimeout {
			c.socket.Close(websocket.ClosePolicyViolation)
		}
		c.socket.CheckLiveness(now)
	}
}

// refreshChangedRooms makes removals, sign-outs and notices take effect without Redis.
func (h *Hub) refreshChangedRooms(ctx context.Context) {
	open := h.listRooms()
	if len(open) == 0 {
		return
	}
	versionByTeamID := make(map[string]int64, len(open))
	for _, r := range open {
		versionByTeamID[r.teamID] = r.getVersion()
	}
	queryCtx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	teamIDs, err := h.Store.listChanged(queryCtx, versionByTeamID)
	h.logFailure("team versions not checked", err)
	for _, teamID := range teamIDs {
		h.refreshRoom(ctx, teamID)
	}
}

func (h *Hub) saveSightings(sources []*room) {
	var sightings []teamSighting
	for _, r := range sources {
		sightings = r.takeUnsavedSightings(sightings)
	}
	ctx, cancel := context.WithTimeout(context.Background(), storeTimeout)
	defer cancel()
	if err := h.Store.saveSightings(ctx, sightings); err != nil {
		h.logFailure("positions not saved", err)
		for _, r := range sources {
			r.markUnsaved()
		}
	}
}
