package app

import (
	"time"

	"crownline/server/internal/files"
)

func wireFiles(a *App) error {
	store := &files.Store{DB: a.DB, Now: a.Now}
	a.Jobs.Schedule("files:delete-released", time.Hour, store.DeleteReleased)
	handler := &files.Handler{Store: store}
	handler.Register(a.router)
	return nil
}
