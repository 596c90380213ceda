package app

import (
	"crownline/server/internal/tiles"
)

func wireTiles(a *App) error {
	if err := a.Config.Tiles.Validate(); err != nil {
		return err
	}
	handler := &tiles.Handler{Config: a.Config.Tiles, Upstream: a.Upstream, CreateTileToken: a.Sessions.CreateTileToken}
	handler.Register(a.router)
	return nil
}
