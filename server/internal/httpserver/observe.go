package httpserver

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// failureKey holds the text of the error behind a 5xx response.
type failureKey struct{}

// observeRequests logs and measures each request by its route pattern. URLs are never recorded,
// because they hold tile tokens and positions.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "crownline_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		start := time.Now()
		connectionCtx := c.Request.Context()
		c.Next()
		duration := time.Since(start)

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("route", route),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", duration.Milliseconds()),
		}
		isClientConnected := connectionCtx.Err() == nil
		if failure := c.GetString(failureKey{}); failure != "" && isClientConnected {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure))
		}
		logger.LogAttrs(connectionCtx, level, "request", attributes...)
	}
}
