package auth

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"

	"crownline/server/internal/account"
	"crownline/server/internal/httpserver"
	"crownline/server/internal/jobs"
	"crownline/server/internal/ratelimit"
)

// SendCodeJob is the name of the job that runs Codes.Send.
const SendCodeJob = "auth:send-code"

// Handler serves /auth.
type Handler struct {
	Config   Config
	Accounts *account.Store
	Codes    *Codes
	Sessions *Sessions
	Jobs     *jobs.Queue
	Limiter  *ratelimit.Limiter
	Now      func() time.Time
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// RequestCode implements POST /auth/code. It answers alike whether or not the account exists.
func (h *Handler) RequestCode(ctx context.Context, request RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	email, err := account.NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.Limiter.Take(ctx, "codes-per-client", httpserver.GetClientKey(ctx), h.Config.CodesPerClient); err != nil {
		return nil, err
	}
	if err := h.Limiter.Take(ctx, "codes-per-address", email, h.Config.CodesPerAddress); err != nil {
		return nil, err
	}
	requestID, err := h.Codes.createRequest(ctx, email)
	if err != nil {
		return nil, err
	}
	if err := h.Jobs.Enqueue(ctx, SendCodeJob, requestID); err != nil {
		return nil, err
	}
	return RequestCode204Response{}, nil
}

// VerifyCode implements POST /auth/verify.
func (h *Handler) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	email, err := account.NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.Limiter.Take(ctx, "verifications-per-client", httpserver.GetClientKey(ctx), h.Config.VerificationsPerClient); err != nil {
		return nil, err
	}
	if err := h.Codes.Redeem(ctx, email, request.Body.Code); err != nil {
		return nil, err
	}
	signedIn, err := h.Accounts.GetOrCreate(ctx, email)
	if err != nil {
		return nil, err
	}
	token, err := h.Sessions.Create(ctx, signedIn.ID)
	if err != nil {
		return nil, err
	}
	return VerifyCode200JSONResponse{Token: token, User: signedIn.ToUser(h.Now())}, nil
}

// SignOut implements POST /auth/sign-out.
func (h *Handler) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	if err := h.Sessions.end(ctx, httpserver.GetCaller(ctx)); err != nil {
		return nil, err
	}
	return SignOut204Response{}, nil
}
