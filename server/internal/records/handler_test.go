package records_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
)

const email = "pilot@example.com"

func putRecord(client *apptest.Client, path string, updatedAt int64, body string) apptest.Response {
	return client.SendJSON(http.MethodPut, path, api.RecordWrite{UpdatedAt: updatedAt, Body: []byte(body)})
}

func listFlights(client *apptest.Client, since int64) api.RecordPage {
	return apptest.Decode[api.RecordPage](client.Get(fmt.Sprintf("/flights?since=%d", since)))
}

func TestEveryRecordTypeReachesASecondDevice(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	phone, tablet := server.SignIn(email), server.SignIn(email)
	for _, recordType := range []string{"flights", "balloons", "cylinders", "load-sheets", "waypoints", "settings", "sensitive-areas"} {
		body := `{"type":"` + recordType + `"}`
		putRecord(phone, "/"+recordType+"/same-id", 1, body).RequireStatus(http.StatusOK)

		page := apptest.Decode[api.RecordPage](tablet.Get("/" + recordType))

		assert.Equal(t, []api.SyncRecord{{ID: "same-id", UpdatedAt: 1, Body: []byte(body), FileIds: []string{}}}, page.Records)
	}
}

func TestNewestUpdatedAtWinsAndATieKeepsTheStoredRecord(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	for updatedAt, expected := range map[int64]string{99: `{"by":"first"}`, 100: `{"by":"first"}`, 101: `{"by":"second"}`} {
		path := fmt.Sprintf("/flights/%d", updatedAt)
		putRecord(client, path, 100, `{"by":"first"}`).RequireStatus(http.StatusOK)

		winner := apptest.Decode[api.SyncRecord](putRecord(client, path, updatedAt, `{"by":"second"}`))

		assert.JSONEq(t, expected, string(winner.Body))
	}
}

func TestSameIDInAnotherAccountIsASeparateRecord(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	owner, other := server.SignIn(email), server.SignIn("other@example.com")
	putRecord(owner, "/flights/f", 1, `{"by":"owner"}`).RequireStatus(http.StatusOK)
	require.Empty(t, listFlights(other, 0).Records)

	putRecord(other, "/flights/f", 2, `{"by":"other"}`).RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"by":"owner"}`, string(listFlights(owner, 0).Records[0].Body))
}

func TestOldEditUploadedLateIsListedAfterTheCursor(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	putRecord(client, "/flights/recent", 2000, `{}`).RequireStatus(http.StatusOK)
	cursor := listFlights(client, 0).Cursor

	putRecord(client, "/flights/old", 1000, `{}`).RequireStatus(http.StatusOK)

	page := listFlights(client, cursor)
	require.Len(t, page.Records, 1)
	assert.Equal(t, "old", page.Records[0].ID)
}

func TestTombstoneIsListedWithoutItsBody(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	putRecord(client, "/flights/f", 1, `{"notes":"private"}`).RequireStatus(http.StatusOK)

	client.SendJSON(http.MethodPut, "/flights/f", api.RecordWrite{UpdatedAt: 2, Deleted: true, Body: []byte(`{"notes":"private"}`)})

	assert.Equal(t, []api.SyncRecord{{ID: "f", UpdatedAt: 2, Deleted: true, Body: []byte(`{}`), FileIds: []string{}}}, listFlights(client, 0).Records)
}

func TestNewerEditRestoresADeletedRecord(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	client.SendJSON(http.MethodPut, "/flights/f", api.RecordWrite{UpdatedAt: 1, Deleted: true, Body: []byte(`{}`)}).RequireStatus(http.StatusOK)

	putRecord(client, "/flights/f", 2, `{}`).RequireStatus(http.StatusOK)

	assert.False(t, listFlights(client, 0).Records[0].Deleted)
}

func TestTimestampOverAMinuteAheadIsRefusedWithTheServerTime(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	client := server.SignIn(email)
	limit := server.Clock.Now().Add(time.Minute).UnixMilli()
	putRecord(client, "/flights/f", limit, `{}`).RequireStatus(http.StatusOK)

	body := putRecord(client, "/flights/f", limit+1, `{}`).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeClockAhead)

	assert.Equal(t, new(server.Clock.Now().UnixMilli()), body.ServerTime)
}

func TestBodyKeepsPrecisionAndUnusualText(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	body := `{"lat":47.3768871,"massKg":0,"notes":"\u0000 \ud83c '; -- ? @name"}`

	putRecord(client, "/flights/f", 1, body).RequireStatus(http.StatusOK)

	assert.Equal(t, []byte(body), []byte(listFlights(client, 0).Records[0].Body))
}

func TestInvalidUTF8IsAClientError(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)

	response := client.Send(http.MethodPut, "/flights/f", "application/json", strings.NewReader(`{"updatedAt":1,"deleted":false,"body":{"a":"`+"\xff"+`"}}`))

	assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, response.Status)
}

func TestPageEndsAtItsLimit(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	for index := range 4 {
		putRecord(client, fmt.Sprintf("/flights/%d", index), 1, `{}`).RequireStatus(http.StatusOK)
	}

	first := apptest.Decode[api.RecordPage](client.Get("/flights?limit=2"))
	second := apptest.Decode[api.RecordPage](client.Get(fmt.Sprintf("/flights?limit=2&since=%d", first.Cursor)))

	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	assert.Equal(t, "2", second.Records[0].ID)
}

func TestPageOfLargeRecordsEndsEarly(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	for index := range 6 {
		putRecord(client, fmt.Sprintf("/flights/%d", index), 1, `{"notes":"`+strings.Repeat("a", 250_000)+`"}`).RequireStatus(http.StatusOK)
	}

	page := listFlights(client, 0)

	assert.Len(t, page.Records, 5)
	assert.True(t, page.HasMore)
}

func TestCursorSkipsNothingUnderConcurrentWrites(t *testing.T) {
	t.Parallel()
	const writerCount, recordsPerWriter = 8, 20
	server := apptest.Start(t, nil)
	writer, reader := server.SignIn(email), server.StartPeer().SignIn(email)
	var writers sync.WaitGroup
	for writerIndex := range writerCount {
		writers.Go(func() {
			for index := range recordsPerWriter {
				assert.Equal(t, http.StatusOK, putRecord(writer, fmt.Sprintf("/flights/%d-%d", writerIndex, index), 1, `{}`).Status)
			}
		})
	}
	written := make(chan struct{}, 1)
	go func() { writers.Wait(); written <- struct{}{} }()

	var cursor int64
	receivedCount := 0
	for isLastRead := false; !isLastRead; {
		isLastRead = len(written) == 1
		page := listFlights(reader, cursor)
		cursor = page.Cursor
		receivedCount += len(page.Records)
	}

	assert.Equal(t, writerCount*recordsPerWriter, receivedCount)
}
