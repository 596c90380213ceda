// Package apptest starts the whole server as main does, on real PostgreSQL and Redis.
package apptest

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"regexp"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/internal/app"
	"crownline/server/internal/httpserver"
	"crownline/server/internal/mail"
	"crownline/server/internal/testenv"
)

// Timeout bounds every wait for something that is expected to happen.
const Timeout = 30 * time.Second

// PollInterval is the pause between checks of an awaited condition.
const PollInterval = 20 * time.Millisecond

const mailboxCapacity = 100

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Server is one running instance.
type Server struct {
	App   *app.App
	URL   string
	Clock *testenv.Clock
	Redis testenv.Redis
	// Stop shuts the instance down. It also runs when the test ends.
	Stop func()

	t           testing.TB
	environment map[string]string
	mailbox     mailbox
	log         *logBuffer
}

// Start runs an instance with its own database and Redis prefix. The given environment variables
// override the defaults. Jobs run only after StartWorker.
func Start(t testing.TB, overrides map[string]string) *Server {
	t.Helper()
	databaseConfig := testenv.CreateDatabase(t)
	redis := testenv.OpenRedis(t)
	environment := map[string]string{
		"DATABASE_URL":             databaseConfig.URL,
		"DATABASE_MAX_CONNECTIONS": strconv.Itoa(databaseConfig.MaxConnections),
		"REDIS_URL":                redis.URL,
		"REDIS_PREFIX":             redis.Prefix,
		"AUTH_SECRET":              "test-secret-0123456789-abcdefghijklmnop",
		"PUBLIC_SCHEME":            "http",
	}
	maps.Copy(environment, overrides)
	template := &Server{
		Clock:       testenv.NewClock(),
		Redis:       redis,
		t:           t,
		environment: environment,
		mailbox:     make(mailbox, mailboxCapacity),
		log:         &logBuffer{},
	}
	return template.StartPeer()
}

// StartPeer runs another instance with the same database, Redis prefix, clock, mailbox and log.
func (s *Server) StartPeer() *Server {
	s.t.Helper()
	config, err := app.LoadConfig(s.environment)
	require.NoError(s.t, err)
	logger := slog.New(slog.NewJSONHandler(s.log, nil))
	instance, err := app.New(s.t.Context(), config, app.Dependencies{Logger: logger, MailSender: s.mailbox, Now: s.Clock.Now})
	require.NoError(s.t, err)
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	stopServing := s.runInBackground(func(ctx context.Context) error { return httpserver.Serve(ctx, listener, instance.Handler()) })

	peer := *s
	peer.App = instance
	peer.URL = "http://" + listener.Addr().String()
	peer.Stop = sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		stopServing()
		assert.NoError(s.t, instance.Close())
	})
	s.t.Cleanup(peer.Stop)
	return &peer
}

// StartWorker runs jobs until the test ends. Each periodic job runs once at the start.
func (s *Server) StartWorker() {
	s.t.Cleanup(s.runInBackground(s.App.Jobs.Run))
}

func (s *Server) runInBackground(run func(ctx context.Context) error) (stop func()) {
	ctx, cancel := context.WithCancel(s.t.Context())
	done := make(chan error, 1)
	go func() { done <- run(ctx) }()
	return func() {
		cancel()
		assert.NoError(s.t, <-done)
	}
}

// SignIn returns a client with a new session for the address, creating the account if needed.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	signedIn, err := s.App.Accounts.GetOrCreate(s.t.Context(), email)
	require.NoError(s.t, err)
	token, err := s.App.Sessions.Create(s.t.Context(), signedIn.ID)
	require.NoError(s.t, err)
	client := s.NewClient(token)
	client.AccountID = signedIn.ID
	return client
}

// WaitForCode returns the code in the next mail.
func (s *Server) WaitForCode() string {
	s.t.Helper()
	select {
	case message := <-s.mailbox:
		return codePattern.FindString(message.Text)
	case <-time.After(Timeout):
		require.FailNow(s.t, "no mail arrived")
		return ""
	}
}

// CountRows returns the number of rows in a table, whose name may be followed by a WHERE clause.
func (s *Server) CountRows(table string) int {
	var count int64
	// WaitForRowCount calls this from another goroutine, which must not stop the test.
	if err := s.App.DB.Raw("SELECT count(*) FROM " + table).Scan(&count).Error; err != nil {
		s.t.Errorf("count rows of %s: %v", table, err)
	}
	return int(count)
}

// WaitForRowCount waits until a table has the expected number of rows.
func (s *Server) WaitForRowCount(table string, expected int) {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return s.CountRows(table) == expected }, Timeout, PollInterval, "%s never had %d rows", table, expected)
}

// GetLog returns everything that the server has logged.
func (s *Server) GetLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.buffer.String()
}

type mailbox chan mail.Message

func (m mailbox) Send(_ context.Context, message mail.Message) error {
	m <- message
	return nil
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}
