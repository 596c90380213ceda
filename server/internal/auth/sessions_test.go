package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/auth"
)

const day = 24 * time.Hour

func TestRecentTokenIsNotRenewed(t *testing.T) {
	t.Parallel()
	response := apptest.Start(t, nil).SignIn(email).Get("/me").RequireStatus(http.StatusOK)

	assert.Empty(t, response.Header.Get(auth.RenewedTokenHeader))
}

func TestRenewedTokenOutlivesTheOriginal(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	original := server.SignIn(email)
	server.Clock.Advance(60 * day)
	renewed := server.NewClient(original.Get("/me").Header.Get(auth.RenewedTokenHeader))

	server.Clock.Advance(60 * day)
	require.NoError(t, server.App.Sessions.DeleteExpired(t.Context()))

	original.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	renewed.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutEndsOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.SendJSON(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.SignIn(email).Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{jwt.SigningMethodNone: jwt.UnsafeAllowNoneSignatureType, jwt.SigningMethodHS256: []byte("another key")} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		server.NewClient(token).Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestWeakSecretIsRefused(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"0123456789abcdef", "secretsecretsecretsecretsecretsecret"} {
		assert.ErrorContains(t, new(auth.Secret).UnmarshalText([]byte(text)), "AUTH_SECRET")
	}
}
