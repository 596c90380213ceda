package app

import (
	"crownline/server/internal/health"
)

func wireHealth(a *App) error {
	handler := &health.Handler{Config: a.Config.Health, DB: a.DB, Redis: a.Redis, Metrics: a.Metrics}
	a.router.SetAuthenticator("metricsToken", handler.AuthenticateMetrics)
	handler.Register(a.router)
	return nil
}
