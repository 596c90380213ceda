package jobs

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"crownline/server/internal/testenv"
)

const timeout = 30 * time.Second

func newTestQueue(t *testing.T) (*Queue, testenv.Redis) {
	t.Helper()
	redis := testenv.OpenRedis(t)
	db := testenv.OpenDatabase(t, testenv.CreateDatabase(t), testenv.Logger)
	return NewQueue(redis.Client, db, redis.Prefix, testenv.Logger), redis
}

func TestConcurrentSchedulersEnqueueAPeriodicJobOnce(t *testing.T) {
	t.Parallel()
	queue, redis := newTestQueue(t)
	queue.Schedule("cleanup", time.Hour, func(context.Context) error { return nil })
	var schedulers errgroup.Group

	for range 8 {
		schedulers.Go(func() error { return queue.enqueueIfDue(t.Context(), "cleanup", time.Hour) })
	}

	require.NoError(t, schedulers.Wait())
	assert.Equal(t, int64(1), redis.Client.LLen(t.Context(), "asynq:{"+redis.Prefix+"background}:pending").Val())
}

func TestInteractiveJobRunsWhileBackgroundWorkersAreBusy(t *testing.T) {
	t.Parallel()
	queue, _ := newTestQueue(t)
	importStarted, mailSent := make(chan struct{}, Background.concurrency), make(chan struct{})
	ctx, cancel := context.WithTimeout(t.Context(), timeout)
	queue.Handle("import", Background, func(context.Context, string) error {
		importStarted <- struct{}{}
		<-ctx.Done()
		return nil
	})
	queue.Handle("mail", Interactive, func(context.Context, string) error {
		close(mailSent)
		return nil
	})
	for range Background.concurrency {
		require.NoError(t, queue.Enqueue(ctx, "import", ""))
	}
	var worker errgroup.Group
	worker.Go(func() error { return queue.Run(ctx) })
	for range Background.concurrency {
		<-importStarted
	}

	require.NoError(t, queue.Enqueue(ctx, "mail", ""))

	select {
	case <-mailSent:
	case <-ctx.Done():
		t.Error("mail job did not run")
	}
	cancel()
	assert.NoError(t, worker.Wait())
}
