// Package httpserver applies the contract to every request: authentication, then the body limit,
// then validation. It also logs, measures and maps errors to responses.
package httpserver

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"

	"crownline/server/api"
	"crownline/server/internal/apierror"
)

const (
	headerTimeout = 10 * time.Second
	// requestTimeout allows a large upload on a slow mobile connection.
	requestTimeout  = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 16 << 10
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Config holds the HTTP settings.
type Config struct {
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For is believed.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// Router is a Gin engine that serves only operations of the contract.
type Router struct {
	*gin.Engine
	guard   *guard
	handler http.Handler
}

// NewRouter returns a router without routes.
func NewRouter(ctx context.Context, config Config, logger *slog.Logger, metrics prometheus.Registerer) (*Router, error) {
	contract, err := api.LoadContract(ctx)
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.EnableZstd(false),
		gzhttp.ContentTypes([]string{"application/json", "application/octet-stream", "text/html"}))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	if err := engine.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	guard := newGuard(contract)
	engine.Use(observeRequests(logger, metrics), gin.CustomRecoveryWithWriter(nil, handlePanic), limitDuration, guard.handle)
	return &Router{Engine: engine, guard: guard, handler: compress(engine)}, nil
}

// SetAuthenticator sets the check for the operations that name the given security scheme.
func (r *Router) SetAuthenticator(scheme string, authenticate Authenticator) {
	r.guard.authenticators[scheme] = authenticate
}

// ServeHTTP serves the registered routes with response compression.
func (r *Router) ServeHTTP(w http.ResponseWriter, request *http.Request) {
	r.handler.ServeHTTP(w, request)
}

// Serve serves handler on listener until ctx ends, then waits for the requests in progress.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	served := make(chan error, 1)
	go func() { served <- server.Serve(listener) }()

	select {
	case err := <-served:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down: %w", err), server.Close())
	}
	return nil
}

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func newRouteNotFoundError() error {
	return apierror.New(api.ErrorCodeNotFound, "no operation has this method and path")
}
