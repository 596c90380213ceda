package app

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"crownline/server/internal/airspace"
	"crownline/server/internal/auth"
	"crownline/server/internal/database"
	"crownline/server/internal/health"
	"crownline/server/internal/httpserver"
	"crownline/server/internal/legal"
	"crownline/server/internal/obstacle"
	"crownline/server/internal/team"
	"crownline/server/internal/tiles"
	"crownline/server/internal/traffic"
	"crownline/server/internal/upstream"
	"crownline/server/internal/weather"
)

// Config holds every package's settings.
type Config struct {
	RedisURL string `env:"REDIS_URL,required,notEmpty"`
	// RedisPrefix separates the keys, channels and queues of deployments that share a Redis.
	RedisPrefix string `env:"REDIS_PREFIX" envDefault:"crownline:"`

	Airspace airspace.Config
	Auth     auth.Config
	Database database.Config
	Health   health.Config
	HTTP     httpserver.Config
	Legal    legal.Config
	Obstacle obstacle.Config
	Team     team.Config
	Tiles    tiles.Config
	Traffic  traffic.Config
	Upstream upstream.Config
	Weather  weather.Config
}

// LoadConfig reads the settings from environment variables given by name.
func LoadConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("load configuration: %w", err)
	}
	return config, nil
}
