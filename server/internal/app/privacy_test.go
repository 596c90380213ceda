package app_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
)

// secret is in everything that the owner stores, so that any response that leaks it is found.
const (
	secret   = "private-content"
	sharedID = "same-id"
)

func listRecordTypes(t *testing.T) []string {
	t.Helper()
	contract, err := api.LoadContract(t.Context())
	require.NoError(t, err)
	var recordTypes []string
	for _, value := range contract.Components.Schemas["RecordType"].Value.Enum {
		recordTypes = append(recordTypes, fmt.Sprint(value))
	}
	return recordTypes
}

// storeEverything gives a new account a name, a team, a file and a record of each type.
func storeEverything(t *testing.T, server *apptest.Server) (*apptest.Client, api.Team) {
	t.Helper()
	owner := server.SignIn(email)
	owner.SendJSON(http.MethodPatch, "/me", api.UserUpdate{DisplayName: new(secret), Role: new(api.RolePilot)}).RequireStatus(http.StatusOK)
	owner.UploadFile(sharedID, []byte(secret)).RequireStatus(http.StatusOK)
	for _, recordType := range listRecordTypes(t) {
		write := api.RecordWrite{UpdatedAt: 1, Body: []byte(`{"name":"` + secret + `"}`)}
		owner.SendJSON(http.MethodPut, "/"+recordType+"/"+sharedID, write).RequireStatus(http.StatusOK)
	}
	owner.SendJSON(http.MethodPost, "/auth/code", api.CodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	return owner, apptest.Decode[api.Team](owner.SendJSON(http.MethodPost, "/teams", nil))
}

type operation struct{ method, path string }

// listOperations returns every operation of the contract, once per record type, aimed at sharedID.
func listOperations(t *testing.T) []operation {
	t.Helper()
	contract, err := api.LoadContract(t.Context())
	require.NoError(t, err)
	recordTypes := listRecordTypes(t)
	var operations []operation
	for template, item := range contract.Paths.Map() {
		for method := range item.Operations() {
			for _, recordType := range recordTypes {
				path := strings.NewReplacer("{recordType}", recordType, "{id}", sharedID).Replace(template)
				if candidate := (operation{method, path}); !slices.Contains(operations, candidate) {
					operations = append(operations, candidate)
				}
			}
		}
	}
	return operations
}

// callEveryOperation returns the response bodies. It signs in anew for each call, since two of the
// operations end the session. A PUT is a deletion that is newer than the owner's record.
func callEveryOperation(t *testing.T, server *apptest.Server, callerEmail string) map[operation]string {
	t.Helper()
	bodies := map[operation]string{}
	for _, call := range listOperations(t) {
		var body any
		if call.method == http.MethodPut {
			body = api.RecordWrite{UpdatedAt: 2, Deleted: true, Body: []byte("{}")}
		}
		bodies[call] = string(server.SignIn(callerEmail).SendJSON(call.method, call.path, body).Body)
	}
	return bodies
}

func TestNoOperationShowsAnotherAccountsData(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	owner, team := storeEverything(t, server)

	for call, body := range callEveryOperation(t, server, "other@example.com") {
		for _, private := range []string{secret, email, owner.AccountID, team.Code} {
			assert.NotContains(t, body, private, call)
		}
	}
}

func TestNoOperationChangesAnotherAccountsData(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	owner, team := storeEverything(t, server)

	callEveryOperation(t, server, "other@example.com")

	paths := []string{"/me", "/files/" + sharedID}
	for _, recordType := range listRecordTypes(t) {
		paths = append(paths, "/"+recordType)
	}
	for _, path := range paths {
		assert.Contains(t, string(owner.Get(path).Body), secret, path)
	}
	assert.Contains(t, string(owner.Get("/teams/current").Body), team.Code)
}

func TestDeletionLeavesNothingOfTheAccountInAnyTable(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	owner, team := storeEverything(t, server)

	owner.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	tables, err := server.App.DB.Migrator().GetTables()
	require.NoError(t, err)
	require.Subset(t, tables, []string{"records", "files", "teams"})
	pattern := strings.Join([]string{owner.AccountID, email, secret, team.Code}, "|")
	for _, table := range tables {
		assert.Zero(t, server.CountRows(table+" AS stored WHERE stored::text ~ '"+pattern+"'"), table)
	}
}

func TestDeletionLeavesNothingOfTheAccountInRedis(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	owner, _ := storeEverything(t, server)
	emailHash := fmt.Sprintf("%x", sha256.Sum256([]byte(email)))
	require.Contains(t, dumpRedis(t, server), emailHash)

	owner.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	dump := dumpRedis(t, server)
	idHash := fmt.Sprintf("%x", sha256.Sum256([]byte(owner.AccountID)))
	for _, private := range []string{secret, email, emailHash, owner.AccountID, idHash} {
		assert.NotContains(t, dump, private)
	}
}

// dumpRedis returns the name and content of each of the server's keys.
func dumpRedis(t *testing.T, server *apptest.Server) string {
	t.Helper()
	ctx, client := t.Context(), server.Redis.Client
	var dump strings.Builder
	for _, key := range server.Redis.ListKeys(t) {
		readCommands := map[string][]any{
			"string": {"GET", key},
			"hash":   {"HGETALL", key},
			"list":   {"LRANGE", key, 0, -1},
			"set":    {"SMEMBERS", key},
			"zset":   {"ZRANGE", key, 0, -1},
			"none":   {"EXISTS", key},
		}
		command, isReadable := readCommands[client.Type(ctx, key).Val()]
		require.True(t, isReadable, "key %s has a type that this test cannot read", key)
		fmt.Fprintln(&dump, key, client.Do(ctx, command...).Val())
	}
	return dump.String()
}
