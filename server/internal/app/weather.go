package app

import (
	"crownline/server/internal/weather"
)

func wireWeather(a *App) error {
	if err := a.Config.Weather.Validate(); err != nil {
		return err
	}
	service := &weather.Service{
		Config:      a.Config.Weather,
		Upstream:    a.Upstream,
		Redis:       a.Redis,
		RedisPrefix: a.Config.RedisPrefix,
		Logger:      a.Logger,
		Now:         a.Now,
	}
	service.Register(a.router)
	a.Jobs.Schedule("weather:refresh-forecasts", weather.RefreshInterval, service.RefreshForecasts)
	return nil
}
