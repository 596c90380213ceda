package testenv

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"sync"
	"testing"
)

// ProviderCall is one request that a StubProvider received.
type ProviderCall struct {
	Path string
	Form url.Values
}

// StubProvider is a local data provider whose reply a test sets.
type StubProvider struct {
	URL string

	mutex  sync.Mutex
	status int
	body   string
	calls  []ProviderCall
}

// StartStubProvider answers every request with status 200 and body until the test ends.
func StartStubProvider(t testing.TB, body string) *StubProvider {
	provider := &StubProvider{status: http.StatusOK, body: body}
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, request *http.Request) {
		_ = request.ParseForm()
		provider.mutex.Lock()
		defer provider.mutex.Unlock()
		provider.calls = append(provider.calls, ProviderCall{Path: request.URL.Path, Form: request.Form})
		w.WriteHeader(provider.status)
		_, _ = io.WriteString(w, provider.body)
	}))
	t.Cleanup(server.Close)
	provider.URL = server.URL
	return provider
}

// SetReply changes the answer to later requests.
func (p *StubProvider) SetReply(status int, body string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.status, p.body = status, body
}

// ListCalls returns the requests so far.
func (p *StubProvider) ListCalls() []ProviderCall {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.calls)
}

// StartStalledProvider returns the URL of a provider that sends status 200 and never ends its reply.
func StartStalledProvider(t testing.TB) string {
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, request *http.Request) {
		_ = http.NewResponseController(w).Flush()
		select {
		case <-request.Context().Done():
		case <-t.Context().Done():
		}
	}))
	t.Cleanup(server.Close)
	return server.URL
}

// StartDisconnectingProvider returns the URL of a provider that closes each connection without a
// reply.
func StartDisconnectingProvider(t testing.TB) string {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		panic(http.ErrAbortHandler)
	}))
	t.Cleanup(server.Close)
	return server.URL
}
