package account

import (
	"context"
	"strings"
	"time"
	"unicode"

	"github.com/gin-gonic/gin"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/httpserver"
)

// Handler serves /me.
type Handler struct {
	Store *Store
	Now   func() time.Time
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// GetMe implements GET /me.
func (h *Handler) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	account, err := h.Store.Get(ctx, httpserver.GetCaller(ctx).AccountID)
	if err != nil {
		return nil, err
	}
	return GetMe200JSONResponse(account.ToUser(h.Now())), nil
}

// UpdateMe implements PATCH /me.
func (h *Handler) UpdateMe(ctx context.Context, request UpdateMeRequestObject) (UpdateMeResponseObject, error) {
	now := h.Now()
	account, err := h.Store.Update(ctx, httpserver.GetCaller(ctx).AccountID, func(account *Account) error {
		return applyUpdate(account, *request.Body, now)
	})
	if err != nil {
		return nil, err
	}
	return UpdateMe200JSONResponse(account.ToUser(now)), nil
}

// StartTrial implements POST /me/trial.
func (h *Handler) StartTrial(ctx context.Context, _ StartTrialRequestObject) (StartTrialResponseObject, error) {
	now := h.Now()
	account, err := h.Store.Update(ctx, httpserver.GetCaller(ctx).AccountID, func(account *Account) error {
		account.startTrial(now)
		if account.GetEntitlement(now) == api.EntitlementNone {
			return apierror.New(api.ErrorCodeTrialUsed, "the trial ended at %s", account.TrialEndsAt.UTC().Format(time.RFC3339))
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return StartTrial200JSONResponse(account.ToUser(now)), nil
}

// DeleteMe implements DELETE /me.
func (h *Handler) DeleteMe(ctx context.Context, _ DeleteMeRequestObject) (DeleteMeResponseObject, error) {
	if err := h.Store.Delete(ctx, httpserver.GetCaller(ctx).AccountID); err != nil {
		return nil, err
	}
	return DeleteMe204Response{}, nil
}

func applyUpdate(account *Account, update api.UserUpdate, now time.Time) error {
	if update.DisplayName != nil {
		name := strings.TrimSpace(*update.DisplayName)
		if name == "" || strings.ContainsFunc(name, unicode.IsControl) {
			return apierror.NewForField(api.ErrorCodeInvalidValue, "displayName", "displayName must not be blank or contain control characters")
		}
		account.DisplayName = name
	}
	if update.Role != nil {
		account.Role = update.Role
		if *update.Role == api.RolePilot {
			account.startTrial(now)
		}
	}
	if update.DisclaimerAccepted != nil && *update.DisclaimerAccepted && account.DisclaimerAcceptedAt == nil {
		account.DisclaimerAcceptedAt = &now
	}
	return nil
}
