package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"

	"crownline/server/internal/ratelimit"
)

const (
	minSecretBytes         = 32
	minSecretDistinctBytes = 10
)

// Config holds the sign-in settings.
type Config struct {
	// Secret signs tokens and hashes codes. Changing it ends every session.
	Secret                 Secret          `env:"AUTH_SECRET,required,notEmpty"`
	CodesPerAddress        ratelimit.Limit `env:"AUTH_CODES_PER_ADDRESS" envDefault:"5/1h"`
	CodesPerClient         ratelimit.Limit `env:"AUTH_CODES_PER_CLIENT" envDefault:"30/1h"`
	VerificationsPerClient ratelimit.Limit `env:"AUTH_VERIFICATIONS_PER_CLIENT" envDefault:"100/1h"`
}

// Secret is the server's key material.
type Secret struct{ value []byte }

// UnmarshalText refuses a short or repetitive secret.
func (s *Secret) UnmarshalText(text []byte) error {
	distinctBytes := map[byte]bool{}
	for _, value := range text {
		distinctBytes[value] = true
	}
	if len(text) < minSecretBytes || len(distinctBytes) < minSecretDistinctBytes {
		return fmt.Errorf("AUTH_SECRET must be at least %d random characters, as from `openssl rand -hex 32`", minSecretBytes)
	}
	s.value = append([]byte(nil), text...)
	return nil
}

// computeMAC returns the HMAC of message. Its purpose keeps results for different uses unrelated.
func (s *Secret) computeMAC(purpose, message string) []byte {
	mac := hmac.New(sha256.New, s.value)
	mac.Write([]byte(purpose + "\x00" + message))
	return mac.Sum(nil)
}
