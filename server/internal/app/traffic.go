package app

import (
	"crownline/server/internal/traffic"
)

func wireTraffic(a *App) error {
	handler := &traffic.Handler{Config: a.Config.Traffic, Upstream: a.Upstream, Now: a.Now}
	handler.Register(a.router)
	return nil
}
