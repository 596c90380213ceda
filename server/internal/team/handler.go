package team

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"crownline/server/api"
	"crownline/server/internal/account"
	"crownline/server/internal/apierror"
	"crownline/server/internal/httpserver"
	"crownline/server/internal/team/socket"
)

// Handler serves /teams and /team.
type Handler struct {
	Accounts *account.Store
	Hub      *Hub
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
	router.GET("/team", h.openSocket)
}

// CreateTeam implements POST /teams.
func (h *Handler) CreateTeam(ctx context.Context, _ CreateTeamRequestObject) (CreateTeamResponseObject, error) {
	pilot, err := h.Accounts.Get(ctx, httpserver.GetCaller(ctx).AccountID)
	if err != nil {
		return nil, err
	}
	created, err := h.Hub.Store.create(ctx, pilot)
	if err != nil {
		return nil, err
	}
	return CreateTeam200JSONResponse(created), nil
}

// GetCurrentTeam implements GET /teams/current.
func (h *Handler) GetCurrentTeam(ctx context.Context, _ GetCurrentTeamRequestObject) (GetCurrentTeamResponseObject, error) {
	current, err := h.Hub.Store.getCurrent(ctx, httpserver.GetCaller(ctx).AccountID)
	if errors.Is(err, errTeamNotFound) {
		return GetCurrentTeam200JSONResponse{}, nil
	}
	if err != nil {
		return nil, err
	}
	return GetCurrentTeam200JSONResponse{Team: new(current.toAPI())}, nil
}

// LeaveCurrentTeam implements DELETE /teams/current.
func (h *Handler) LeaveCurrentTeam(ctx context.Context, _ LeaveCurrentTeamRequestObject) (LeaveCurrentTeamResponseObject, error) {
	accountID := httpserver.GetCaller(ctx).AccountID
	current, err := h.Hub.Store.getCurrent(ctx, accountID)
	if err == nil {
		err = h.Hub.Store.leave(ctx, current.ID, accountID)
	}
	switch {
	case err == nil:
		h.Hub.announceChange(ctx, current.ID)
	case !errors.Is(err, errTeamNotFound):
		return nil, err
	}
	return LeaveCurrentTeam204Response{}, nil
}

// openSocket implements GET /team. A strict handler has no access to the connection.
func (h *Handler) openSocket(c *gin.Context) {
	caller, addressKey := httpserver.GetCaller(c), httpserver.GetClientKey(c)
	// The upgrader writes the response itself; this status is for the log and the metrics.
	c.Status(http.StatusSwitchingProtocols)
	accepted, err := socket.Upgrade(c.Writer, c.Request)
	if err != nil {
		httpserver.WriteError(c, apierror.New(api.ErrorCodeInvalidRequest, "%s", err))
		return
	}
	h.Hub.serve(accepted, caller, addressKey)
}
