package health

import (
	"context"
	"crypto/subtle"
	"fmt"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/common/expfmt"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/httpserver"
)

const readinessTimeout = 2 * time.Second

// Config holds the monitoring settings.
type Config struct {
	// MetricsToken is the Bearer token for /metrics, which is closed while this is empty.
	MetricsToken string `env:"METRICS_TOKEN"`
}

// Handler serves /healthz, /readyz and /metrics.
type Handler struct {
	Config  Config
	DB      *gorm.DB
	Redis   *redis.Client
	Metrics prometheus.Gatherer
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// AuthenticateMetrics checks the metrics token.
func (h *Handler) AuthenticateMetrics(c *gin.Context) (httpserver.Caller, error) {
	expected := h.Config.MetricsToken
	if expected == "" || subtle.ConstantTimeCompare([]byte(httpserver.GetBearerToken(c)), []byte(expected)) != 1 {
		return httpserver.Caller{}, apierror.New(api.ErrorCodeUnauthorized, "token does not match METRICS_TOKEN")
	}
	return httpserver.Caller{}, nil
}

// GetHealth implements GET /healthz.
func (h *Handler) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

// GetReadiness implements GET /readyz.
func (h *Handler) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apierror.Wrap(err, api.ErrorCodeUnavailable, "PostgreSQL does not answer")
	}
	if err := h.Redis.Ping(ctx).Err(); err != nil {
		return nil, apierror.Wrap(err, api.ErrorCodeUnavailable, "Redis does not answer")
	}
	return GetReadiness204Response{}, nil
}

// GetMetrics implements GET /metrics.
func (h *Handler) GetMetrics(context.Context, GetMetricsRequestObject) (GetMetricsResponseObject, error) {
	families, err := h.Metrics.Gather()
	if err != nil {
		return nil, fmt.Errorf("gather metrics: %w", err)
	}
	var text strings.Builder
	for _, family := range families {
		if _, err := expfmt.MetricFamilyToText(&text, family); err != nil {
			return nil, fmt.Errorf("encode metric %s: %w", family.GetName(), err)
		}
	}
	return GetMetrics200TextResponse(text.String()), nil
}
