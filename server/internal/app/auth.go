package app

import (
	"time"

	"crownline/server/internal/account"
	"crownline/server/internal/auth"
	"crownline/server/internal/jobs"
)

func wireAuth(a *App) error {
	config := a.Config.Auth
	codes := &auth.Codes{DB: a.DB, Secret: config.Secret, Sender: a.MailSender, Now: a.Now}
	a.Sessions = &auth.Sessions{DB: a.DB, Secret: config.Secret, Now: a.Now}

	a.Jobs.Handle(auth.SendCodeJob, jobs.Interactive, codes.Send)
	a.Jobs.Schedule("auth:delete-expired-codes", 5*time.Minute, codes.DeleteExpired)
	a.Jobs.Schedule("auth:delete-expired-sessions", time.Hour, a.Sessions.DeleteExpired)
	a.Accounts.AddDeletionHook(account.DeletionHook{Before: auth.DeleteAccountCode})

	a.router.SetAuthenticator("sessionToken", a.Sessions.AuthenticateSession)
	a.router.SetAuthenticator("tileToken", a.Sessions.AuthenticateTile)
	handler := &auth.Handler{
		Config:   config,
		Accounts: a.Accounts,
		Codes:    codes,
		Sessions: a.Sessions,
		Jobs:     a.Jobs,
		Limiter:  a.Limiter,
		Now:      a.Now,
	}
	handler.Register(a.router)
	return nil
}
