package app

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"gorm.io/gorm"

	"crownline/server/internal/account"
	"crownline/server/internal/auth"
	"crownline/server/internal/team"
	"crownline/server/internal/team/rooms"
)

func wireTeam(a *App) error {
	teamRooms := a.TeamRooms
	if teamRooms == nil {
		teamRooms = rooms.NewRedis(a.Redis, a.Config.RedisPrefix, a.Logger)
	}
	store := &team.Store{DB: a.DB, Now: a.Now}
	hub := team.StartHub(team.Dependencies{
		Config:  a.Config.Team,
		Store:   store,
		Rooms:   teamRooms,
		Limiter: a.Limiter,
		Logger:  a.Logger,
		Now:     a.Now,
	})
	a.addCloser(hub.Close)

	a.Jobs.Schedule("team:delete-abandoned", time.Hour, store.DeleteAbandoned)
	a.Sessions.AddSignOutHook(auth.SignOutHook{Before: team.MarkAccountChanged, After: hub.CloseSession})
	a.Accounts.AddDeletionHook(account.DeletionHook{
		Before: func(tx *gorm.DB, deleted account.Account) error { return team.MarkAccountChanged(tx, deleted.ID) },
		After:  func(_ context.Context, deleted account.Account) { hub.ForgetAccount(deleted.ID) },
	})
	promauto.With(a.Metrics).NewGaugeFunc(prometheus.GaugeOpts{
		Name: "crownline_team_sockets",
		Help: "Number of open team WebSockets.",
	}, func() float64 { return float64(hub.CountSockets()) })

	handler := &team.Handler{Accounts: a.Accounts, Hub: hub}
	handler.Register(a.router)
	return nil
}
