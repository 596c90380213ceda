package app

import (
	"crownline/server/internal/account"
)

func wireAccount(a *App) error {
	a.Accounts = account.NewStore(a.DB)
	handler := &account.Handler{Store: a.Accounts, Now: a.Now}
	handler.Register(a.router)
	return nil
}
