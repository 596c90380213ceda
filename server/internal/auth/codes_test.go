package auth_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/auth"
	"crownline/server/internal/testenv"
)

const email = "pilot@example.com"

func requestCode(client *apptest.Client, address string) apptest.Response {
	return client.SendJSON(http.MethodPost, "/auth/code", api.CodeRequest{Email: address})
}

func verifyCode(server *apptest.Server, code string) apptest.Response {
	return server.NewClient("").SendJSON(http.MethodPost, "/auth/verify", api.CodeVerification{Email: email, Code: code})
}

func startWithCode(t *testing.T) (server *apptest.Server, code string) {
	t.Helper()
	server = apptest.Start(t, nil)
	requestCode(server.NewClient(""), email).RequireStatus(http.StatusNoContent)
	server.StartWorker()
	return server, server.WaitForCode()
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestMailedCodeSignsInANewAccount(t *testing.T) {
	t.Parallel()
	server, code := startWithCode(t)

	session := apptest.Decode[api.Session](verifyCode(server, code))

	user := apptest.Decode[api.User](server.NewClient(session.Token).Get("/me"))
	assert.Equal(t, api.User{ID: session.User.ID, Email: email, Entitlement: api.EntitlementNone}, user)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server, code := startWithCode(t)
	verifyCode(server, code).RequireStatus(http.StatusOK)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server, code := startWithCode(t)
	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestFifthAttemptMaySucceed(t *testing.T) {
	t.Parallel()
	server, code := startWithCode(t)
	for range 4 {
		verifyCode(server, getWrongCode(code)).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
	}

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestConcurrentGuessesAreLimitedToFive(t *testing.T) {
	t.Parallel()
	server, code := startWithCode(t)
	var guesses sync.WaitGroup
	for range 50 {
		guesses.Go(func() { verifyCode(server, getWrongCode(code)) })
	}
	guesses.Wait()

	var attemptCount int
	require.NoError(t, server.App.DB.Raw("SELECT attempt_count FROM sign_in_codes").Scan(&attemptCount).Error)
	assert.Equal(t, 5, attemptCount)
	verifyCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestNewCodeWorksAfterAUsedOne(t *testing.T) {
	t.Parallel()
	server, code := startWithCode(t)
	first := apptest.Decode[api.Session](verifyCode(server, code))

	requestCode(server.NewClient(""), " Pilot@Example.com ").RequireStatus(http.StatusNoContent)

	assert.Equal(t, first.User.ID, apptest.Decode[api.Session](verifyCode(server, server.WaitForCode())).User.ID)
}

func TestCodeIsStoredAsAKeyedHash(t *testing.T) {
	t.Parallel()
	server, code := startWithCode(t)
	peerConfig := server.App.Config.Auth
	require.NoError(t, peerConfig.Secret.UnmarshalText([]byte("another-secret-0123456789-abcdefghij")))
	codes := auth.Codes{DB: server.App.DB, Secret: peerConfig.Secret, Now: server.Clock.Now}

	var stored string
	require.NoError(t, server.App.DB.Raw("SELECT encode(code_hash, 'hex') FROM sign_in_codes").Scan(&stored).Error)

	assert.Len(t, stored, 2*sha256.Size)
	assert.Error(t, codes.Redeem(t.Context(), email, code))
}

func TestQueuedJobHoldsNoAddress(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	requestCode(server.NewClient(""), email).RequireStatus(http.StatusNoContent)

	var contents string
	for _, key := range server.Redis.ListKeys(t) {
		contents += key + fmt.Sprint(server.Redis.Client.HGetAll(t.Context(), key).Val())
	}

	assert.Contains(t, contents, auth.SendCodeJob)
	assert.NotContains(t, contents, email)
}

func TestExpiredRequestGetsNoCode(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	requestCode(server.NewClient(""), email).RequireStatus(http.StatusNoContent)
	var requestID string
	require.NoError(t, server.App.DB.Raw("SELECT request_id FROM sign_in_codes").Scan(&requestID).Error)
	lateClock := testenv.NewClock()
	lateClock.Advance(10 * time.Minute)
	codes := auth.Codes{DB: server.App.DB, Now: lateClock.Now}

	require.NoError(t, codes.Send(t.Context(), requestID))

	assert.Zero(t, server.CountRows("sign_in_codes WHERE code_hash IS NOT NULL"))
}

func TestScheduledJobDeletesOnlyExpiredCodes(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	requestCode(server.NewClient(""), "earlier@example.com").RequireStatus(http.StatusNoContent)
	server.Clock.Advance(10 * time.Minute)
	requestCode(server.NewClient(""), email).RequireStatus(http.StatusNoContent)

	server.StartWorker()

	server.WaitForRowCount("sign_in_codes", 1)
	verifyCode(server, server.WaitForCode()).RequireStatus(http.StatusOK)
}

func TestAddressLimitIgnoresCase(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, map[string]string{"AUTH_CODES_PER_ADDRESS": "1/1h"}).NewClient("")
	requestCode(client, email).RequireStatus(http.StatusNoContent)

	response := requestCode(client, "PILOT@example.com")

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestClientLimitTrustsForwardedForOnlyFromAProxy(t *testing.T) {
	t.Parallel()
	for trustedProxies, expectedStatus := range map[string]int{"": http.StatusTooManyRequests, "127.0.0.1": http.StatusNoContent} {
		client := apptest.Start(t, map[string]string{"AUTH_CODES_PER_CLIENT": "1/1h", "TRUSTED_PROXIES": trustedProxies}).NewClient("")
		client.Header.Set("X-Forwarded-For", "192.0.2.1")
		requestCode(client, "first@example.com").RequireStatus(http.StatusNoContent)

		client.Header.Set("X-Forwarded-For", "192.0.2.2")
		requestCode(client, "second@example.com").RequireStatus(expectedStatus)
	}
}

func TestVerificationsAreLimitedPerClient(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, map[string]string{"AUTH_VERIFICATIONS_PER_CLIENT": "1/1h"})
	verifyCode(server, "000000").RequireStatus(http.StatusUnauthorized)

	verifyCode(server, "000000").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestOnlyBareASCIIAddressesAreAccepted(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).NewClient("")
	for _, address := range []string{"", "pilot", "Pilot <pilot@example.com>", "pilot@example.com (note)", "a@example.com\r\nBcc: b@example.com", "pilöt@example.com", "a\x00@example.com"} {
		body := requestCode(client, address).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
		assert.Equal(t, new("email"), body.Field)
	}
}

func TestLogHoldsNoCodeTokenOrAddress(t *testing.T) {
	t.Parallel()
	server, code := startWithCode(t)
	session := apptest.Decode[api.Session](verifyCode(server, code))
	server.NewClient(session.Token).Get("/tiles/street/1/1/1?token=" + session.Token)

	log := server.GetLog()

	assert.Contains(t, log, "POST /auth/verify")
	assert.NotRegexp(t, `[^.\d]`+code+`\b`, log)
	assert.NotContains(t, log, session.Token)
	assert.NotContains(t, log, email)
}
