package httpserver_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/internal/httpserver"
)

// observedListener reports when shutdown has closed it.
type observedListener struct {
	net.Listener
	onClose func()
}

func (l observedListener) Close() error {
	l.onClose()
	return l.Listener.Close()
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	t.Parallel()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serveCtx, shutDown := context.WithCancel(t.Context())
	listenerCtx, markClosed := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		shutDown()
		<-listenerCtx.Done()
		w.WriteHeader(http.StatusNoContent)
	})
	served := make(chan error, 1)
	go func() { served <- httpserver.Serve(serveCtx, observedListener{listener, markClosed}, handler) }()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-served)
}
