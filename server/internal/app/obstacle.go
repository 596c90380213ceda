package app

import (
	"crownline/server/internal/jobs"
	"crownline/server/internal/obstacle"
)

func wireObstacle(a *App) error {
	store := &obstacle.Store{
		Config:   a.Config.Obstacle,
		DB:       a.DB,
		Upstream: a.Upstream,
		Limiter:  a.Limiter,
		Enqueue:  a.Jobs.Enqueue,
		Logger:   a.Logger,
		Now:      a.Now,
	}
	a.Jobs.Handle(obstacle.RefreshJob, jobs.Background, store.RefreshCell)
	handler := &obstacle.Handler{Store: store}
	handler.Register(a.router)
	return nil
}
