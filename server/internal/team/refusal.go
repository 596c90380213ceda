package team

import (
	"errors"
	"fmt"

	"crownline/server/api"
	"crownline/server/internal/apierror"
)

// refusal is an error that is sent to the client as an error message.
type refusal struct {
	code    api.TeamErrorCode
	message string
}

var (
	errTeamFull      = &refusal{api.TeamErrorCodeTeamFull, "Team full"}
	errTeamNotFound  = &refusal{api.TeamErrorCodeTeamNotFound, "no such team exists"}
	errRemoved       = &refusal{api.TeamErrorCodeRemoved, "the pilot removed this account from the team"}
	errAlreadyInTeam = &refusal{api.TeamErrorCodeAlreadyInTeam, "leave the current team first"}
	errNotJoined     = &refusal{api.TeamErrorCodeNotJoined, "this socket has joined no team"}
	errPilotOnly     = &refusal{api.TeamErrorCodeForbidden, "only the pilot may send this message"}
	errFrameRate     = &refusal{api.TeamErrorCodeRateLimited, fmt.Sprintf("more than %d frames per second", framesPerSecond)}
	errUnavailable   = &refusal{api.TeamErrorCodeUnavailable, "the server cannot handle this message now"}
)

// errSessionEnded closes the socket in place of an error message.
var errSessionEnded = errors.New("session has ended")

func (r *refusal) Error() string {
	return r.message
}

func newInvalidMessageError(format string, args ...any) error {
	return &refusal{api.TeamErrorCodeInvalidMessage, fmt.Sprintf(format, args...)}
}

// toRefusal returns errUnavailable for an error whose text is not for clients.
func toRefusal(err error) *refusal {
	if known, ok := errors.AsType[*refusal](err); ok {
		return known
	}
	if public, ok := errors.AsType[*apierror.Error](err); ok && public.Body.Code == api.ErrorCodeRateLimited {
		return &refusal{api.TeamErrorCodeRateLimited, public.Body.Message}
	}
	return errUnavailable
}
