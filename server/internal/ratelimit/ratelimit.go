// Package ratelimit counts events in Redis, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"crownline/server/api"
	"crownline/server/internal/apierror"
)

// Limit allows Count events per Period, all at once or spread out. As a setting it is written
// "5/1h".
type Limit struct {
	Count  int
	Period time.Duration
}

// UnmarshalText parses "COUNT/PERIOD".
func (l *Limit) UnmarshalText(text []byte) error {
	countText, periodText, _ := strings.Cut(string(text), "/")
	count, countErr := strconv.Atoi(countText)
	period, periodErr := time.ParseDuration(periodText)
	if countErr != nil || periodErr != nil || count < 1 || period <= 0 {
		return fmt.Errorf("rate limit %q is not a positive COUNT/PERIOD such as 5/1h", text)
	}
	*l = Limit{Count: count, Period: period}
	return nil
}

// Limiter enforces limits.
type Limiter struct {
	client    *redis.Client
	limiter   *redis_rate.Limiter
	keyPrefix string
}

// New returns a limiter whose Redis keys contain keyPrefix.
func New(client *redis.Client, keyPrefix string) *Limiter {
	return &Limiter{client: client, limiter: redis_rate.NewLimiter(client), keyPrefix: keyPrefix}
}

// Take counts one event of subject against the limit called name. Past the limit it returns a
// rate_limited *apierror.Error, and without Redis an unavailable one. Redis sees only a hash of
// subject.
func (l *Limiter) Take(ctx context.Context, name, subject string, limit Limit) error {
	result, err := l.limiter.Allow(ctx, l.formatKey(name, subject), redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period})
	if err != nil {
		return apierror.Wrap(err, api.ErrorCodeUnavailable, "rate limit %s cannot be checked", name)
	}
	if result.Allowed == 0 {
		limitErr := apierror.New(api.ErrorCodeRateLimited, "rate limit %s of %d per %s exceeded", name, limit.Count, limit.Period)
		limitErr.RetryAfter = result.RetryAfter
		return limitErr
	}
	return nil
}

// Forget deletes subject's counts for every limit.
func (l *Limiter) Forget(ctx context.Context, subject string) error {
	const scanPageSize = 1000
	keys := l.client.Scan(ctx, 0, "*"+l.formatKey("*", subject), scanPageSize).Iterator()
	for key := range keys.Vals(ctx) {
		if err := l.client.Del(ctx, key).Err(); err != nil {
			return fmt.Errorf("delete rate limit key: %w", err)
		}
	}
	return keys.Err()
}

func (l *Limiter) formatKey(name, subject string) string {
	return fmt.Sprintf("%s%s:%x", l.keyPrefix, name, sha256.Sum256([]byte(subject)))
}
