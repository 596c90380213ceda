package upstream_test

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/ratelimit"
	"crownline/server/internal/testenv"
	"crownline/server/internal/upstream"
)

// fixture is a client and a provider that echoes the User-Agent, path and form field "data".
type fixture struct {
	t         *testing.T
	client    *upstream.Client
	provider  upstream.Provider
	server    *httptest.Server
	clock     *testenv.Clock
	callCount atomic.Int32
	isFailing atomic.Bool
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, clock: testenv.NewClock(), provider: upstream.Provider{
		Name:          "test",
		RateLimit:     ratelimit.Limit{Count: 100, Period: time.Second},
		Timeout:       30 * time.Second,
		FreshFor:      time.Minute,
		KeepFor:       time.Hour,
		MaxBodyBytes:  2000,
		MaxCacheBytes: 2500,
	}}
	f.server = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		f.callCount.Add(1)
		if f.isFailing.Load() {
			w.WriteHeader(http.StatusBadGateway)
		}
		_, _ = fmt.Fprint(w, r.UserAgent(), r.URL.Path, r.PostFormValue("data"))
	}))
	t.Cleanup(f.server.Close)
	redis := testenv.OpenRedis(t)
	f.client = upstream.NewClient(upstream.Config{UserAgent: "Agent"}, redis.Client, redis.Prefix, testenv.Logger, f.clock.Now)
	return f
}

func requireOK(status int, body []byte) ([]byte, error) {
	if status != http.StatusOK {
		return nil, fmt.Errorf("status %d", status)
	}
	return body, nil
}

func (f *fixture) fetch(path string) (upstream.Reply, error) {
	return f.client.Fetch(f.t.Context(), f.provider, upstream.Request{URL: f.server.URL + path, Decode: requireOK})
}

func (f *fixture) mustFetch(path string) upstream.Reply {
	f.t.Helper()
	reply, err := f.fetch(path)
	require.NoError(f.t, err)
	return reply
}

func (f *fixture) requireUnavailable(path string) error {
	f.t.Helper()
	_, err := f.fetch(path)
	var publicErr *apierror.Error
	require.ErrorAs(f.t, err, &publicErr)
	require.Equal(f.t, api.ErrorCodeProviderUnavailable, publicErr.Body.Code)
	return err
}

func TestFormIsPostedWithTheUserAgent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	reply, err := f.client.Fetch(t.Context(), f.provider, upstream.Request{URL: f.server.URL + "/", Form: url.Values{"data": {"a&b"}}, Decode: requireOK})

	require.NoError(t, err)
	assert.Equal(t, "Agent/a&b", string(reply.Body))
}

func TestConcurrentRequestsShareOneCall(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var requests errgroup.Group

	for range 20 {
		requests.Go(func() error { _, err := f.fetch("/a"); return err })
	}

	require.NoError(t, requests.Wait())
	assert.Equal(t, int32(1), f.callCount.Load())
}

func TestReplyIsFetchedAgainOnceItIsNotFresh(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.mustFetch("/a")
	f.clock.Advance(time.Minute)

	assert.Equal(t, f.clock.Now(), f.mustFetch("/a").FetchedAt)
}

func TestFailingProviderYieldsTheLastReplyUntilItExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.mustFetch("/a")
	f.isFailing.Store(true)

	f.clock.Advance(59 * time.Minute)
	assert.Equal(t, upstream.Reply{Body: first.Body, FetchedAt: first.FetchedAt, IsStale: true}, f.mustFetch("/a"))
	f.clock.Advance(time.Minute)
	assert.ErrorContains(t, f.requireUnavailable("/a"), "status 502")
}

func TestCacheEvictsItsOldestReplyPastItsSize(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	padding := strings.Repeat("x", 1000)
	for _, path := range []string{"/a", "/b", "/c"} {
		f.mustFetch(path + padding)
		f.clock.Advance(time.Second)
	}
	f.isFailing.Store(true)

	f.mustFetch("/b" + padding)
	assert.ErrorContains(t, f.requireUnavailable("/a"+padding), "status 502")
}

func TestRateLimitPreventsTheCall(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.provider.RateLimit = ratelimit.Limit{Count: 1, Period: time.Hour}
	f.mustFetch("/a")

	require.ErrorContains(t, f.requireUnavailable("/b"), "rate limit")

	assert.Equal(t, int32(1), f.callCount.Load())
}

func TestOversizedReplyIsRefused(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, newFixture(t).requireUnavailable("/"+strings.Repeat("x", 2000)), "2000 bytes")
}

func TestErrorOmitsTheURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.NotContains(t, f.requireUnavailable("/\x7f?apikey=private").Error(), "private")
}

func TestStalledDownloadEndsAtTheProviderTimeout(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.provider.Timeout = 100 * time.Millisecond

	_, err := f.client.Download(t.Context(), f.provider, upstream.Request{URL: testenv.StartStalledProvider(t), Decode: requireOK})

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
