// Package socket is a server-side WebSocket whose writes never block, so that a sender's goroutine
// can write to every recipient itself.
package socket

import (
	"bufio"
	"bytes"
	"errors"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
)

const (
	// MaxMessageBytes is the size above which a received message closes the socket with 1009.
	MaxMessageBytes = 4 << 10
	readBufferBytes = 512

	pingAfter   = 20 * time.Second
	idleTimeout = 60 * time.Second
	// closeTimeout is how long the peer has to answer a close frame. Closing the connection at once
	// could reset it and discard the last messages.
	closeTimeout = time.Second
)

var (
	upgrader = websocket.Upgrader{
		ReadBufferSize:  readBufferBytes,
		WriteBufferPool: &sync.Pool{},
		// The caller of Upgrade writes the error response.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	messageBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}
)

// Socket is safe for concurrent use, except that only one goroutine calls Receive.
type Socket struct {
	webSocket    *websocket.Conn
	connection   *backlogConn
	writeMutex   sync.Mutex
	lastReadAtMs atomic.Int64
	isClosing    atomic.Bool
}

// hijacker gives the upgrader a backlogConn in place of the request's connection.
type hijacker struct {
	http.ResponseWriter
	connection *backlogConn
}

func (h *hijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffers, err := http.NewResponseController(h.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, err
	}
	if h.connection, err = newBacklogConn(connection); err != nil {
		return nil, nil, errors.Join(err, connection.Close())
	}
	return h.connection, buffers, nil
}

// Upgrade completes the handshake. It refuses a browser page from another origin.
func Upgrade(w http.ResponseWriter, request *http.Request) (*Socket, error) {
	writer := &hijacker{ResponseWriter: w}
	webSocket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return nil, err
	}
	s := &Socket{webSocket: webSocket, connection: writer.connection}
	s.markRead()
	webSocket.SetReadLimit(MaxMessageBytes)
	webSocket.SetPongHandler(func(string) error {
		s.markRead()
		return nil
	})
	return s, nil
}

// Receive calls handle for each message until the socket ends, then closes the connection. data is
// valid only during the call.
func (s *Socket) Receive(handle func(data []byte, isBinary bool)) {
	defer s.abort()
	for s.receiveMessage(handle) == nil {
		s.markRead()
	}
}

func (s *Socket) receiveMessage(handle func(data []byte, isBinary bool)) error {
	messageType, reader, err := s.webSocket.NextReader()
	if err != nil {
		return err
	}
	buffer := messageBuffers.Get().(*bytes.Buffer)
	defer messageBuffers.Put(buffer)
	buffer.Reset()
	if _, err := buffer.ReadFrom(reader); err != nil {
		return err
	}
	if !s.isClosing.Load() {
		handle(buffer.Bytes(), messageType == websocket.BinaryMessage)
	}
	return nil
}

// SendText sends a text message. A peer that has fallen too far behind is disconnected.
func (s *Socket) SendText(data []byte) {
	s.send(websocket.TextMessage, data)
}

// OfferBinary sends a binary message, unless it would have to wait behind earlier ones.
func (s *Socket) OfferBinary(data []byte) {
	if !s.connection.hasBacklog() {
		s.send(websocket.BinaryMessage, data)
	}
}

func (s *Socket) send(messageType int, data []byte) {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	if err := s.webSocket.WriteMessage(messageType, data); err != nil && !s.isClosing.Load() {
		s.abort()
	}
}

// CheckLiveness pings a peer that has been silent for pingAfter, and disconnects it at idleTimeout.
func (s *Socket) CheckLiveness(now time.Time) {
	switch silence := now.Sub(time.UnixMilli(s.lastReadAtMs.Load())); {
	case silence >= idleTimeout:
		s.abort()
	case silence >= pingAfter:
		s.send(websocket.PingMessage, nil)
	}
}

// Close starts the closing handshake. No further message is sent or handled.
func (s *Socket) Close(code int) {
	if s.isClosing.Swap(true) {
		return
	}
	s.send(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""))
	if err := s.connection.SetReadDeadline(time.Now().Add(closeTimeout)); err != nil {
		s.abort()
	}
}

// abort ends Receive without a handshake. The only possible error is that it has ended already.
func (s *Socket) abort() {
	_ = s.connection.Close()
}

func (s *Socket) markRead() {
	s.lastReadAtMs.Store(time.Now().UnixMilli())
}
