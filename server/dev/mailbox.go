package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"time"

	"crownline/server/api"
	"crownline/server/internal/mail"
)

const (
	mailTimeout      = 10 * time.Second
	mailPollInterval = 20 * time.Millisecond
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// mailbox stands in for the SMTP server. It keeps each address's newest sign-in code.
type mailbox struct {
	codes sync.Map
}

// Send implements mail.Sender.
func (m *mailbox) Send(_ context.Context, message mail.Message) error {
	code := codePattern.FindString(message.Text)
	m.codes.Store(message.To, code)
	fmt.Printf("Sign-in code for %s: %s\n", message.To, code)
	return nil
}

// clearOnRequest drops an address's code when a new one is requested, so that a test which reads
// the mailbox at once waits for the new code and does not get the replaced one.
func (m *mailbox) clearOnRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var consumed bytes.Buffer
		var request api.CodeRequest
		if json.NewDecoder(io.TeeReader(r.Body, &consumed)).Decode(&request) == nil {
			m.codes.Delete(toMailboxKey(request.Email))
		}
		r.Body = io.NopCloser(io.MultiReader(&consumed, r.Body))
		next.ServeHTTP(w, r)
	})
}

// serveCode answers {"code"} for ?email=, waiting up to mailTimeout for the mail.
func (m *mailbox) serveCode(w http.ResponseWriter, r *http.Request) {
	email := toMailboxKey(r.URL.Query().Get("email"))
	ctx, cancel := context.WithTimeout(r.Context(), mailTimeout)
	defer cancel()
	for {
		if code, ok := m.codes.Load(email); ok {
			writeJSON(w, http.StatusOK, map[string]any{"code": code})
			return
		}
		select {
		case <-ctx.Done():
			writeJSON(w, http.StatusNotFound, api.Error{Code: api.ErrorCodeNotFound, Message: "no mail for " + email})
			return
		case <-time.After(mailPollInterval):
		}
	}
}

func toMailboxKey(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// An error here means that the client has gone.
	_ = json.NewEncoder(w).Encode(body)
}
