// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"net/smtp"
	"strconv"
	"time"

	"gopkg.in/gomail.v2"
)

// Message is one mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers mail.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Config holds the SMTP settings. TLS is always required.
type Config struct {
	Host string `env:"SMTP_HOST,required,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// ImplicitTLS starts with a TLS handshake, as port 465 expects, in place of STARTTLS.
	ImplicitTLS bool          `env:"SMTP_IMPLICIT_TLS"`
	Username    string        `env:"SMTP_USERNAME"`
	Password    string        `env:"SMTP_PASSWORD"`
	From        string        `env:"SMTP_FROM,required,notEmpty"`
	Timeout     time.Duration `env:"SMTP_TIMEOUT" envDefault:"20s"`
}

// SMTPSender composes mail with gomail and sends it with net/smtp. gomail's own dialer falls back
// to cleartext and has no deadline.
type SMTPSender struct {
	config    Config
	from      *netmail.Address
	tlsConfig *tls.Config
}

// NewSMTPSender returns a sender that trusts rootCAs, or the system's roots when that is nil.
func NewSMTPSender(config Config, rootCAs *x509.CertPool) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", config.From, err)
	}
	tlsConfig := &tls.Config{ServerName: config.Host, RootCAs: rootCAs, MinVersion: tls.VersionTLS12}
	return &SMTPSender{config: config, from: from, tlsConfig: tlsConfig}, nil
}

// Send delivers message on a connection of its own.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, s.config.Timeout)
	defer cancel()
	address := net.JoinHostPort(s.config.Host, strconv.Itoa(s.config.Port))
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("connect to SMTP server %s: %w", address, err)
	}
	// Closing the connection interrupts a blocked read, and also releases it after a success.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := s.openSession(connection)
	if err != nil {
		return fmt.Errorf("open SMTP session with %s: %w", address, err)
	}
	composed := gomail.NewMessage()
	composed.SetAddressHeader("From", s.from.Address, s.from.Name)
	composed.SetHeader("To", message.To)
	composed.SetHeader("Subject", message.Subject)
	composed.SetBody("text/plain", message.Text)
	if err := gomail.Send(session{client}, composed); err != nil {
		return fmt.Errorf("send mail through %s: %w", address, err)
	}
	// The server has accepted the mail, so a failed QUIT must not cause a second one.
	_ = client.Quit()
	return nil
}

func (s *SMTPSender) openSession(connection net.Conn) (*smtp.Client, error) {
	if s.config.ImplicitTLS {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.config.Host)
	if err != nil {
		return nil, fmt.Errorf("read greeting: %w", err)
	}
	if !s.config.ImplicitTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if s.config.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.config.Username, s.config.Password, s.config.Host)); err != nil {
			return nil, fmt.Errorf("authenticate: %w", err)
		}
	}
	return client, nil
}

// session adapts an open SMTP client to gomail.Sender.
type session struct{ client *smtp.Client }

func (s session) Send(from string, recipients []string, content io.WriterTo) error {
	if err := s.client.Mail(from); err != nil {
		return fmt.Errorf("MAIL: %w", err)
	}
	for _, recipient := range recipients {
		if err := s.client.Rcpt(recipient); err != nil {
			return fmt.Errorf("RCPT: %w", err)
		}
	}
	writer, err := s.client.Data()
	if err != nil {
		return fmt.Errorf("DATA: %w", err)
	}
	if _, err := content.WriteTo(writer); err != nil {
		return fmt.Errorf("write content: %w", err)
	}
	return writer.Close()
}
