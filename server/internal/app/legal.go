package app

import (
	"crownline/server/internal/legal"
)

func wireLegal(a *App) error {
	handler := &legal.Handler{Config: a.Config.Legal}
	handler.Register(a.router)
	return nil
}
