// Package app is the composition root, shared by the crownline command, the development server
// and the tests.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"crownline/server/internal/account"
	"crownline/server/internal/auth"
	"crownline/server/internal/database"
	"crownline/server/internal/httpserver"
	"crownline/server/internal/jobs"
	"crownline/server/internal/mail"
	"crownline/server/internal/ratelimit"
	"crownline/server/internal/team/rooms"
	"crownline/server/internal/upstream"
)

// Dependencies are the services that an entry point hands in.
type Dependencies struct {
	Logger     *slog.Logger
	MailSender mail.Sender
	Now        func() time.Time
	// TeamRooms, when set, replaces the rooms in Redis.
	TeamRooms rooms.Rooms
}

// App is one wired server instance.
type App struct {
	Dependencies
	Config   Config
	DB       *gorm.DB
	Redis    *redis.Client
	Jobs     *jobs.Queue
	Limiter  *ratelimit.Limiter
	Upstream *upstream.Client
	Metrics  *prometheus.Registry
	Accounts *account.Store
	Sessions *auth.Sessions

	router  *httpserver.Router
	closers []func() error
}

// New connects to PostgreSQL and Redis and wires every concern. The caller closes the result.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	a := &App{Dependencies: dependencies, Config: config, Metrics: prometheus.NewRegistry()}
	if err := a.wire(ctx); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

// Handler returns the HTTP API.
func (a *App) Handler() http.Handler {
	return a.router
}

// Close releases the app's resources, in the reverse order of their creation.
func (a *App) Close() error {
	var errs []error
	for _, closeResource := range slices.Backward(a.closers) {
		errs = append(errs, closeResource())
	}
	a.closers = nil
	return errors.Join(errs...)
}

// addCloser registers a function for Close.
func (a *App) addCloser(closeResource func() error) {
	a.closers = append(a.closers, closeResource)
}

func (a *App) wire(ctx context.Context) (err error) {
	if err := a.connect(ctx); err != nil {
		return err
	}
	a.Jobs = jobs.NewQueue(a.Redis, a.DB, a.Config.RedisPrefix, a.Logger)
	a.Limiter = ratelimit.New(a.Redis, a.Config.RedisPrefix)
	a.Upstream = upstream.NewClient(a.Config.Upstream, a.Redis, a.Config.RedisPrefix, a.Logger, a.Now)
	a.Metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	if a.router, err = httpserver.NewRouter(ctx, a.Config.HTTP, a.Logger, a.Metrics); err != nil {
		return err
	}
	for _, wireConcern := range concerns {
		if err := wireConcern(a); err != nil {
			return err
		}
	}
	return nil
}

func (a *App) connect(ctx context.Context) (err error) {
	if a.DB, err = database.Open(ctx, a.Config.Database, a.Logger); err != nil {
		return err
	}
	a.addCloser(func() error { return database.Close(a.DB) })

	options, err := redis.ParseURL(a.Config.RedisURL)
	if err != nil {
		// The parse error would repeat the URL with its password.
		return errors.New("REDIS_URL is not a URL such as redis://localhost:6379")
	}
	options.ContextTimeoutEnabled = true
	a.Redis = redis.NewClient(options)
	a.addCloser(a.Redis.Close)
	if err := a.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to Redis at REDIS_URL: %w", err)
	}
	return nil
}
