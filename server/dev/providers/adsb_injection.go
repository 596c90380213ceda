package providers

import (
	"cmp"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"crownline/server/api"
)

const defaultTargetLifetimeS = 60

// injectedTarget flies straight from where a test put it. It expires, since tests share a server.
type injectedTarget struct {
	api.TrafficTarget
	LifetimeS float64 `json:"lifetimeS"`

	injectedAt time.Time
}

type injectedTraffic struct {
	mutex          sync.Mutex
	targets        map[string]injectedTarget
	injectionCount int
}

func (t *injectedTraffic) serveAdd(w http.ResponseWriter, request *http.Request) {
	target := injectedTarget{
		TrafficTarget: api.TrafficTarget{Category: api.TrafficCategoryProp, TrackDeg: new(0.0), SpeedMps: new(0.0)},
		LifetimeS:     defaultTargetLifetimeS,
		injectedAt:    time.Now(),
	}
	if err := json.NewDecoder(request.Body).Decode(&target); err != nil {
		http.Error(w, "decode target: "+err.Error(), http.StatusBadRequest)
		return
	}
	t.mutex.Lock()
	t.injectionCount++
	target.Icao24 = cmp.Or(target.Icao24, fmt.Sprintf("f1%04x", t.injectionCount))
	t.targets[target.Icao24] = target
	t.mutex.Unlock()

	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(map[string]string{"icao24": target.Icao24})
}

func (t *injectedTraffic) serveRemove(w http.ResponseWriter, request *http.Request) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	delete(t.targets, request.PathValue("icao24"))
	w.WriteHeader(http.StatusNoContent)
}

func (t *injectedTraffic) listTargets(now time.Time) []api.TrafficTarget {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	var targets []api.TrafficTarget
	for icao24, target := range t.targets {
		ageS := now.Sub(target.injectedAt).Seconds()
		if ageS > target.LifetimeS {
			delete(t.targets, icao24)
			continue
		}
		if target.TrackDeg != nil && target.SpeedMps != nil {
			position := geo.PointAtBearingAndDistance(orb.Point{target.Lon, target.Lat}, *target.TrackDeg, *target.SpeedMps*ageS)
			target.Lon, target.Lat = position.Lon(), position.Lat()
		}
		targets = append(targets, target.TrafficTarget)
	}
	return targets
}
