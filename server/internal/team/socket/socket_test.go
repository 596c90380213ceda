package socket_test

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/internal/team/socket"
)

const (
	timeout = 30 * time.Second
	// floodCount messages of 1 KiB exceed the kernel's buffers and the backlog together.
	floodCount = 20_000
)

var kibibyte = bytes.Repeat([]byte("x"), 1024)

// connect returns both ends of a socket, and a channel that closes when the server's end does.
func connect(t *testing.T) (server *socket.Socket, peer *websocket.Conn, ended <-chan struct{}) {
	accepted, done := make(chan *socket.Socket, 1), make(chan struct{})
	listener := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer close(done)
		if upgraded, err := socket.Upgrade(w, r); assert.NoError(t, err) {
			accepted <- upgraded
			upgraded.Receive(func([]byte, bool) {})
		}
	}))
	t.Cleanup(listener.Close)
	peer, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(listener.URL, "http"), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = peer.Close() })
	require.NoError(t, peer.SetReadDeadline(time.Now().Add(timeout)))
	return <-accepted, peer, done
}

func waitForEnd(t *testing.T, ended <-chan struct{}) {
	t.Helper()
	select {
	case <-ended:
	case <-time.After(timeout):
		require.FailNow(t, "socket is still open")
	}
}

func TestPeerThatFallsTooFarBehindIsDisconnected(t *testing.T) {
	t.Parallel()
	server, _, ended := connect(t)

	for range floodCount {
		server.SendText(kibibyte)
	}

	waitForEnd(t, ended)
}

func TestStalledPeerSkipsBinaryMessagesAndKeepsTextInOrder(t *testing.T) {
	t.Parallel()
	server, peer, _ := connect(t)

	for range floodCount {
		server.OfferBinary(kibibyte)
	}
	server.SendText([]byte("first"))
	server.SendText([]byte("second"))

	binaryCount, texts := 0, []string{}
	for len(texts) < 2 {
		messageType, data, err := peer.ReadMessage()
		require.NoError(t, err)
		if messageType == websocket.TextMessage {
			texts = append(texts, string(data))
		} else {
			require.Equal(t, kibibyte, data)
			binaryCount++
		}
	}
	assert.Equal(t, []string{"first", "second"}, texts)
	assert.Less(t, binaryCount, floodCount/10)
}

func TestSilentPeerIsPingedAfterTwentySeconds(t *testing.T) {
	t.Parallel()
	server, peer, _ := connect(t)
	pingCount := 0
	peer.SetPingHandler(func(string) error {
		pingCount++
		return nil
	})

	server.CheckLiveness(time.Now().Add(20 * time.Second))
	server.SendText([]byte("end"))

	_, _, err := peer.ReadMessage()
	require.NoError(t, err)
	assert.Equal(t, 1, pingCount)
}

func TestSilentPeerIsDisconnectedAfterSixtySeconds(t *testing.T) {
	t.Parallel()
	server, _, ended := connect(t)

	server.CheckLiveness(time.Now().Add(60 * time.Second))

	waitForEnd(t, ended)
}

func TestCloseEndsTheSocketWithoutAnAnswer(t *testing.T) {
	t.Parallel()
	server, _, ended := connect(t)

	server.Close(websocket.CloseNormalClosure)

	waitForEnd(t, ended)
}
