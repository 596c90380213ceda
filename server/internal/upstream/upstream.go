// Package upstream fetches from data providers through a size-bounded Redis cache and a rate
// limit. Concurrent requests on one instance share one call.
package upstream

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/singleflight"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/ratelimit"
)

// maxRateLimitWait is the longest pause that smooths a burst; a longer one fails the call.
const maxRateLimitWait = time.Second

// Config holds the settings that all providers share.
type Config struct {
	// UserAgent identifies the operator. Several providers block Go's default.
	UserAgent string `env:"PROVIDER_USER_AGENT" envDefault:"Crownline/1.0"`
}

// Provider describes one data source.
type Provider struct {
	// Name appears in errors and Redis keys.
	Name      string
	RateLimit ratelimit.Limit
	Timeout   time.Duration
	// FreshFor is how long a reply is served without a new call.
	FreshFor time.Duration
	// KeepFor is how long a reply is served, marked stale, while the provider fails.
	KeepFor       time.Duration
	MaxBodyBytes  int64
	MaxCacheBytes int64
}

// Request is one call to a provider.
type Request struct {
	URL string
	// Form, when set, is sent as the body of a POST.
	Form url.Values
	// Decode checks a reply of any status and returns the bytes to cache. After an error nothing is
	// cached. Wrap an *apierror.Error to choose the client's response.
	Decode func(status int, body []byte) ([]byte, error)
}

// Reply is a decoded reply. Callers share Body and must not modify it.
type Reply struct {
	Body      []byte
	FetchedAt time.Time
	// IsStale is set when the provider failed and this is its last good reply.
	IsStale bool
}

// Client fetches from providers.
type Client struct {
	config  Config
	cache   cache
	limiter *ratelimit.Limiter
	logger  *slog.Logger
	now     func() time.Time
	http    *http.Client
	calls   singleflight.Group
}

// NewClient returns a client whose Redis keys start with keyPrefix.
func NewClient(config Config, client *redis.Client, keyPrefix string, logger *slog.Logger, now func() time.Time) *Client {
	return &Client{
		config:  config,
		cache:   cache{redis: client, keyPrefix: keyPrefix},
		limiter: ratelimit.New(client, keyPrefix),
		logger:  logger,
		now:     now,
		http:    &http.Client{},
	}
}

// Fetch returns a fresh cached reply, else a new one, else a stale one. With none of them it
// returns an *apierror.Error, by default provider_unavailable.
func (c *Client) Fetch(ctx context.Context, provider Provider, request Request) (Reply, error) {
	key := fmt.Sprintf("%x", sha256.Sum256([]byte(request.URL+"\n"+request.Form.Encode())))
	results := c.calls.DoChan(provider.Name+key, func() (any, error) {
		// The call outlives its first caller, since others may be waiting for it.
		callCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), provider.Timeout)
		defer cancel()
		return c.fetchThroughCache(callCtx, provider, request, key)
	})
	select {
	case <-ctx.Done():
		return Reply{}, ctx.Err()
	case result := <-results:
		if _, isPublic := errors.AsType[*apierror.Error](result.Err); result.Err != nil && !isPublic {
			return Reply{}, apierror.Wrap(result.Err, api.ErrorCodeProviderUnavailable, "provider %s is unavailable", provider.Name)
		}
		reply, _ := result.Val.(Reply)
		return reply, result.Err
	}
}

func (c *Client) fetchThroughCache(ctx context.Context, provider Provider, request Request, key string) (Reply, error) {
	cached, isCached, err := c.cache.get(ctx, provider, key)
	if err != nil {
		return Reply{}, err
	}
	age := c.now().Sub(cached.FetchedAt)
	if isCached && age < provider.FreshFor {
		return cached, nil
	}

	body, err := c.call(ctx, provider, request)
	if err != nil {
		if !isCached || age >= provider.KeepFor {
			return Reply{}, err
		}
		c.logger.WarnContext(ctx, "serving stale reply", "provider", provider.Name, "error", err)
		cached.IsStale = true
		return cached, nil
	}
	reply := Reply{Body: body, FetchedAt: c.now().Truncate(time.Millisecond)}
	if err := c.cache.set(ctx, provider, key, reply); err != nil {
		c.logger.WarnContext(ctx, "reply not cached", "provider", provider.Name, "error", err)
	}
	return reply, nil
}

func (c *Client) call(ctx context.Context, provider Provider, request Request) ([]byte, error) {
	if err := c.waitForRateLimit(ctx, provider); err != nil {
		return nil, err
	}
	httpRequest, err := c.newHTTPRequest(ctx, request)
	if err != nil {
		return nil, removeURL(err)
	}
	response, err := c.http.Do(httpRequest)
	if err != nil {
		return nil, removeURL(err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, provider.MaxBodyBytes))
	if err != nil {
		return nil, fmt.Errorf("read reply of at most %d bytes: %w", provider.MaxBodyBytes, err)
	}
	return request.Decode(response.StatusCode, body)
}

func (c *Client) newHTTPRequest(ctx context.Context, request Request) (*http.Request, error) {
	method := http.MethodGet
	header := http.Header{"User-Agent": {c.config.UserAgent}}
	if request.Form != nil {
		method = http.MethodPost
		header.Set("Content-Type", "application/x-www-form-urlencoded")
	}
	httpRequest, err := http.NewRequestWithContext(ctx, method, request.URL, strings.NewReader(request.Form.Encode()))
	if err != nil {
		return nil, err
	}
	httpRequest.Header = header
	return httpRequest, nil
}

func (c *Client) waitForRateLimit(ctx context.Context, provider Provider) error {
	for {
		err := c.limiter.Take(ctx, "provider", provider.Name, provider.RateLimit)
		limitErr, ok := errors.AsType[*apierror.Error](err)
		if !ok {
			return err
		}
		if limitErr.RetryAfter <= 0 || limitErr.RetryAfter > maxRateLimitWait {
			// The limit is the operator's, so the client must not be told that it sent too much.
			return apierror.Wrap(err, api.ErrorCodeProviderUnavailable, "provider %s is unavailable", provider.Name)
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(limitErr.RetryAfter):
		}
	}
}

// removeURL drops the URL from a net/http error, because it may hold an API key or a position.
func removeURL(err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return urlErr.Err
	}
	return err
}
