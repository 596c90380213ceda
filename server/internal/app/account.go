package app

import (
	"context"
	"errors"

	"crownline/server/internal/account"
)

func wireAccount(a *App) error {
	a.Accounts = account.NewStore(a.DB)
	handler := &account.Handler{Store: a.Accounts, Now: a.Now}
	handler.Register(a.router)
	a.Accounts.AddDeletionHook(account.DeletionHook{After: func(ctx context.Context, deleted account.Account) {
		// A count that cannot be deleted now expires with its period.
		if err := errors.Join(a.Limiter.Forget(ctx, deleted.ID), a.Limiter.Forget(ctx, deleted.Email)); err != nil {
			a.Logger.WarnContext(ctx, "rate limits of a deleted account not removed", "error", err)
		}
	}})
	return nil
}
