// Package jobs runs queued and periodic work on asynq.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
)

const (
	maxRetryCount   = 5
	shutdownTimeout = 10 * time.Second
)

// Pool is a set of workers with its own asynq queue and server. Priorities within one server
// would still let long imports occupy every worker.
type Pool struct {
	name         string
	concurrency  int
	pollInterval time.Duration
	// retryDelay doubles with each retry.
	retryDelay time.Duration
	timeout    time.Duration
}

var (
	// Interactive runs short jobs that a user is waiting for.
	Interactive = Pool{name: "interactive", concurrency: 8, pollInterval: 100 * time.Millisecond, retryDelay: 2 * time.Second, timeout: time.Minute}
	// Background runs cleanups, refreshes and imports.
	Background = Pool{name: "background", concurrency: 4, pollInterval: 500 * time.Millisecond, retryDelay: 30 * time.Second, timeout: 2 * time.Hour}
)

// Handler runs one job. An error makes the job retry.
type Handler func(ctx context.Context, payload string) error

// Queue registers, enqueues and runs jobs. Register every job before calling Enqueue or Run.
type Queue struct {
	redis     *redis.Client
	client    *asynq.Client
	db        *gorm.DB
	prefix    string
	logger    *slog.Logger
	mux       *asynq.ServeMux
	pools     map[string]Pool
	intervals map[string]time.Duration
}

// NewQueue returns a queue whose asynq queue names start with prefix.
func NewQueue(client *redis.Client, db *gorm.DB, prefix string, logger *slog.Logger) *Queue {
	return &Queue{
		redis:     client,
		client:    asynq.NewClientFromRedisClient(client),
		db:        db,
		prefix:    prefix,
		logger:    logger,
		mux:       asynq.NewServeMux(),
		pools:     map[string]Pool{},
		intervals: map[string]time.Duration{},
	}
}

// Handle registers the job called name.
func (q *Queue) Handle(name string, pool Pool, handler Handler) {
	q.pools[name] = pool
	q.mux.HandleFunc(name, func(ctx context.Context, task *asynq.Task) error {
		return handler(ctx, string(task.Payload()))
	})
}

// Enqueue queues a registered job. asynq keeps the payload of a failed job for months, so pass a
// row id and never a secret or personal data.
func (q *Queue) Enqueue(ctx context.Context, name, payload string) error {
	pool, ok := q.pools[name]
	if !ok {
		return fmt.Errorf("job %q is not registered", name)
	}
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(name, []byte(payload)),
		asynq.Queue(q.prefix+pool.name), asynq.MaxRetry(maxRetryCount), asynq.Timeout(pool.timeout))
	if err != nil {
		return fmt.Errorf("enqueue job %q: %w", name, err)
	}
	return nil
}

// Run works on jobs and their schedule until ctx ends, then waits for the jobs in progress.
func (q *Queue) Run(ctx context.Context) error {
	for _, pool := range []Pool{Interactive, Background} {
		server := q.newServer(pool)
		if err := server.Start(q.mux); err != nil {
			return fmt.Errorf("start %s workers: %w", pool.name, err)
		}
		defer server.Shutdown()
	}
	q.runSchedule(ctx)
	return nil
}

func (q *Queue) newServer(pool Pool) *asynq.Server {
	return asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Queues:                   map[string]int{q.prefix + pool.name: 1},
		Concurrency:              pool.concurrency,
		TaskCheckInterval:        pool.pollInterval,
		DelayedTaskCheckInterval: time.Second,
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   asynqLogger{q.logger},
		LogLevel:                 asynq.WarnLevel,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return pool.retryDelay << retryCount
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			q.logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
	})
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
