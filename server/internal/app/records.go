package app

import (
	"crownline/server/internal/records"
)

func wireRecords(a *App) error {
	handler := &records.Handler{Store: &records.Store{DB: a.DB, Now: a.Now}, Now: a.Now}
	handler.Register(a.router)
	return nil
}
