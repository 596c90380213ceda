package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"net/netip"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/internal/mail"
)

var message = mail.Message{To: "pilot@example.com", Subject: "Code", Text: "Your code is 123456."}

// peer is an SMTP session that reports the password and content that it receives.
type peer struct{ received chan string }

func (p peer) AuthMechanisms() []string { return []string{sasl.Plain} }
func (p peer) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		p.received <- password
		return nil
	}), nil
}
func (p peer) Mail(string, *smtp.MailOptions) error { return nil }
func (p peer) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (p peer) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	p.received <- string(content)
	return err
}
func (p peer) Reset()        {}
func (p peer) Logout() error { return nil }

// createCertificate borrows httptest's certificate for 127.0.0.1.
func createCertificate() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates, MinVersion: tls.VersionTLS12}, roots
}

func openListener(t *testing.T) (net.Listener, mail.Config) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener, mail.Config{
		Host:     "127.0.0.1",
		Port:     int(netip.MustParseAddrPort(listener.Addr().String()).Port()),
		Username: "user",
		Password: "password",
		From:     "Crownline <no-reply@example.com>",
		Timeout:  30 * time.Second,
	}
}

func startPeer(listener net.Listener, startTLS *tls.Config) (received chan string) {
	received = make(chan string, 2)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return peer{received}, nil }))
	server.TLSConfig = startTLS
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }()
	return received
}

func sendMessage(t *testing.T, config mail.Config, roots *x509.CertPool) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(config, roots)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestMailIsDeliveredOverSTARTTLS(t *testing.T) {
	t.Parallel()
	tlsConfig, roots := createCertificate()
	listener, config := openListener(t)
	received := startPeer(listener, tlsConfig)

	require.NoError(t, sendMessage(t, config, roots))

	assert.Equal(t, "password", <-received)
	assert.Contains(t, <-received, "Your code is 123456.")
}

func TestMailIsDeliveredOverImplicitTLS(t *testing.T) {
	t.Parallel()
	tlsConfig, roots := createCertificate()
	listener, config := openListener(t)
	config.ImplicitTLS = true
	received := startPeer(tls.NewListener(listener, tlsConfig), nil)

	require.NoError(t, sendMessage(t, config, roots))

	assert.Len(t, received, 2)
}

func TestNothingIsSentWithoutTLS(t *testing.T) {
	t.Parallel()
	listener, config := openListener(t)
	received := startPeer(listener, nil)

	require.ErrorContains(t, sendMessage(t, config, nil), "STARTTLS")

	assert.Empty(t, received)
}

func TestSilentPeerTimesOut(t *testing.T) {
	t.Parallel()
	_, config := openListener(t)
	config.Timeout = 100 * time.Millisecond

	assert.Error(t, sendMessage(t, config, nil))
}
