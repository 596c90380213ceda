package account

import (
	"net/mail"
	"strings"
	"unicode"

	"crownline/server/api"
	"crownline/server/internal/apierror"
)

// NormalizeEmail returns the trimmed, lower-case form of a bare ASCII address. It refuses display
// names and comments, which would evade per-address limits or inject mail headers.
func NormalizeEmail(input string) (string, error) {
	input = strings.TrimSpace(input)
	isASCII := !strings.ContainsFunc(input, func(r rune) bool { return r > unicode.MaxASCII })
	parsed, err := mail.ParseAddress(input)
	if err != nil || !isASCII || parsed.Address != input {
		return "", apierror.NewForField(api.ErrorCodeInvalidValue, "email", "email must be a plain ASCII address such as name@example.com")
	}
	return strings.ToLower(input), nil
}
