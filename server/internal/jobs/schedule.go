package jobs

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const schedulePollInterval = 10 * time.Second

// Schedule registers a background job that runs when the first worker starts and then once per
// interval, however many workers there are.
func (q *Queue) Schedule(name string, interval time.Duration, run func(ctx context.Context) error) {
	q.intervals[name] = interval
	q.Handle(name, Background, func(ctx context.Context, _ string) error { return run(ctx) })
}

func (q *Queue) runSchedule(ctx context.Context) {
	ticker := time.NewTicker(schedulePollInterval)
	defer ticker.Stop()
	for {
		for name, interval := range q.intervals {
			if err := q.enqueueIfDue(ctx, name, interval); err != nil && ctx.Err() == nil {
				q.logger.ErrorContext(ctx, "job not scheduled", "job", name, "error", err)
			}
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// enqueueIfDue claims the run in PostgreSQL, because each asynq scheduler would enqueue its own
// copy. A failed enqueue rolls the claim back.
func (q *Queue) enqueueIfDue(ctx context.Context, name string, interval time.Duration) error {
	return q.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		claim := tx.Exec(`
			INSERT INTO job_schedules (name, next_run_at) VALUES (?, now() + make_interval(secs => ?))
			ON CONFLICT (name) DO UPDATE SET next_run_at = excluded.next_run_at
			WHERE job_schedules.next_run_at <= now()`, name, interval.Seconds())
		if claim.Error != nil {
			return fmt.Errorf("claim schedule: %w", claim.Error)
		}
		if claim.RowsAffected == 0 {
			return nil
		}
		return q.Enqueue(ctx, name, "")
	})
}
