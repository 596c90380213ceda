package files_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/files"
)

const (
	email = "pilot@example.com"
	day   = 24 * time.Hour
)

var content = []byte{0, 0xff, '\r', '\n', 1}

// startWithFile returns a client that has uploaded content as "segment".
func startWithFile(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.Start(t, nil)
	client := server.SignIn(email)
	client.UploadFile("segment", content).RequireStatus(http.StatusOK)
	return server, client
}

func putFlight(client *apptest.Client, id string, fileIDs ...string) apptest.Response {
	return client.SendJSON(http.MethodPut, "/flights/"+id, api.RecordWrite{UpdatedAt: 1, Body: []byte("{}"), FileIds: &fileIDs})
}

func deleteFlight(client *apptest.Client, id string) {
	client.SendJSON(http.MethodPut, "/flights/"+id, api.RecordWrite{UpdatedAt: 2, Deleted: true, Body: []byte("{}")}).RequireStatus(http.StatusOK)
}

func runCleanupAfter(t *testing.T, server *apptest.Server, delay time.Duration) {
	t.Helper()
	server.Clock.Advance(delay)
	store := files.Store{DB: server.App.DB, Now: server.Clock.Now}
	require.NoError(t, store.DeleteReleased(t.Context()))
}

func TestRepeatedUploadSucceeds(t *testing.T) {
	t.Parallel()
	_, client := startWithFile(t)

	assert.Equal(t, api.StoredFile{ID: "segment", SizeBytes: 5}, apptest.Decode[api.StoredFile](client.UploadFile("segment", content)))
}

func TestFileIsImmutable(t *testing.T) {
	t.Parallel()
	_, client := startWithFile(t)

	client.UploadFile("segment", []byte("other")).RequireError(http.StatusConflict, api.ErrorCodeFileConflict)

	assert.Equal(t, content, client.Get("/files/segment").Body)
}

func TestAnotherAccountCannotReadOrListAFile(t *testing.T) {
	t.Parallel()
	server, _ := startWithFile(t)
	other := server.SignIn("other@example.com")

	other.Get("/files/segment").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	putFlight(other, "f", "segment").RequireError(http.StatusConflict, api.ErrorCodeMissingFiles)
}

func TestFileSizeLimitIsEightMebibytes(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)

	client.UploadFile("largest", bytes.Repeat([]byte{1}, 8<<20)).RequireStatus(http.StatusOK)
	client.UploadFile("too-large", bytes.Repeat([]byte{1}, 8<<20+1)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestInvalidUploadNamesItsField(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)

	assert.Equal(t, new("id"), client.UploadFile("a/b", content).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
	assert.Equal(t, new("file"), client.UploadFile("a", nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}

func TestRecordWithAnUnknownFileIsRefused(t *testing.T) {
	t.Parallel()
	server, client := startWithFile(t)

	body := putFlight(client, "f", "segment", "unknown").RequireError(http.StatusConflict, api.ErrorCodeMissingFiles)

	assert.Equal(t, &[]string{"unknown"}, body.MissingFileIds)
	assert.Zero(t, server.CountRows("records"))
}

func TestDeletedFlightsFileIsRemovedAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server, client := startWithFile(t)
	putFlight(client, "f", "segment").RequireStatus(http.StatusOK)
	deleteFlight(client, "f")
	runCleanupAfter(t, server, 29*day)
	client.Get("/files/segment").RequireStatus(http.StatusOK)

	server.Clock.Advance(2 * day)
	server.StartWorker()

	server.WaitForRowCount("files", 0)
}

func TestFileThatAnotherFlightListsIsKept(t *testing.T) {
	t.Parallel()
	server, client := startWithFile(t)
	putFlight(client, "original", "segment").RequireStatus(http.StatusOK)
	putFlight(client, "merged", "segment").RequireStatus(http.StatusOK)

	deleteFlight(client, "original")
	runCleanupAfter(t, server, 31*day)

	client.Get("/files/segment").RequireStatus(http.StatusOK)
}

func TestFileThatMovesAfterTheDeletionIsKept(t *testing.T) {
	t.Parallel()
	server, client := startWithFile(t)
	putFlight(client, "original", "segment").RequireStatus(http.StatusOK)
	deleteFlight(client, "original")

	putFlight(client, "merged", "segment").RequireStatus(http.StatusOK)
	runCleanupAfter(t, server, 31*day)

	client.Get("/files/segment").RequireStatus(http.StatusOK)
}

func TestEditWithoutFileIDsKeepsTheFiles(t *testing.T) {
	t.Parallel()
	server, client := startWithFile(t)
	putFlight(client, "f", "segment").RequireStatus(http.StatusOK)

	client.SendJSON(http.MethodPut, "/flights/f", api.RecordWrite{UpdatedAt: 2, Body: []byte("{}")}).RequireStatus(http.StatusOK)
	runCleanupAfter(t, server, 31*day)

	client.Get("/files/segment").RequireStatus(http.StatusOK)
}

func TestFileWhoseFlightHasNotArrivedIsKept(t *testing.T) {
	t.Parallel()
	server, client := startWithFile(t)

	runCleanupAfter(t, server, 60*day)

	client.Get("/files/segment").RequireStatus(http.StatusOK)
}
