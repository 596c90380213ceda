// Package testenv gives each test its own PostgreSQL database, Redis key prefix and clock. The
// services are found through DATABASE_URL and REDIS_URL, and a missing one fails the test.
package testenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crownline/server/internal/database"
)

// maxConnections keeps parallel tests below PostgreSQL's default limit of 100.
const maxConnections = 4

// Logger discards its records.
var Logger = slog.New(slog.DiscardHandler)

// CreateEmptyDatabase creates a database without tables, which is dropped after the test.
func CreateEmptyDatabase(t testing.TB) database.Config {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	require.NoError(t, err, "parse DATABASE_URL")
	serverURL.Path = "/postgres"
	maintenanceURL := serverURL.String()
	name := "crownline_test_" + strings.ToLower(rand.Text())

	executeStatement(t, maintenanceURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeStatement(t, maintenanceURL, "DROP DATABASE "+name+" WITH (FORCE)") })
	serverURL.Path = "/" + name
	return database.Config{URL: serverURL.String(), MaxConnections: maxConnections}
}

// CreateDatabase creates a migrated database, which is dropped after the test.
func CreateDatabase(t testing.TB) database.Config {
	t.Helper()
	config := CreateEmptyDatabase(t)
	require.NoError(t, database.Migrate(t.Context(), config, Logger))
	return config
}

// OpenDatabase connects to a database until the test ends.
func OpenDatabase(t testing.TB, config database.Config, logger *slog.Logger) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), config, logger)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func executeStatement(t testing.TB, databaseURL, statement string) {
	t.Helper()
	// The test's context has ended by the time that cleanups run.
	ctx := context.WithoutCancel(t.Context())
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err, "start PostgreSQL, or set DATABASE_URL")
	defer func() { require.NoError(t, connection.Close(ctx)) }()
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}

// Redis is one test's share of the Redis server.
type Redis struct {
	Client *redis.Client
	URL    string
	Prefix string
}

// OpenRedis returns a new key prefix, whose keys and job queues are deleted after the test.
func OpenRedis(t testing.TB) Redis {
	t.Helper()
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err, "parse REDIS_URL")
	share := Redis{Client: redis.NewClient(options), URL: redisURL, Prefix: "crownline-test-" + rand.Text() + ":"}
	require.NoError(t, share.Client.Ping(t.Context()).Err(), "start Redis, or set REDIS_URL")

	t.Cleanup(func() {
		ctx := context.WithoutCancel(t.Context())
		for _, key := range share.ListKeys(t) {
			require.NoError(t, share.Client.Del(ctx, key).Err())
		}
		for _, queue := range share.Client.SMembers(ctx, "asynq:queues").Val() {
			if strings.HasPrefix(queue, share.Prefix) {
				require.NoError(t, share.Client.SRem(ctx, "asynq:queues", queue).Err())
			}
		}
		require.NoError(t, share.Client.Close())
	})
	return share
}

// ListKeys returns the keys that contain the prefix. Libraries put their own prefix before it.
func (r Redis) ListKeys(t testing.TB) []string {
	t.Helper()
	keys, err := r.Client.Keys(context.WithoutCancel(t.Context()), "*"+r.Prefix+"*").Result()
	require.NoError(t, err)
	return keys
}

// Clock stands still until it is advanced. It is safe for concurrent use.
type Clock struct {
	unixMs atomic.Int64
}

// NewClock returns a clock set to the present.
func NewClock() *Clock {
	clock := &Clock{}
	clock.unixMs.Store(time.Now().UnixMilli())
	return clock
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.UnixMilli(c.unixMs.Load())
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMs.Add(duration.Milliseconds())
}
