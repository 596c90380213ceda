package httpserver

import (
	"context"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"
)

// ipv6SubscriberBits is the prefix length that providers assign to one subscriber.
const ipv6SubscriberBits = 64

// Caller identifies who made an authenticated request.
type Caller struct {
	AccountID string
	SessionID string
}

type callerKey struct{}

// GetCaller returns the caller of the request whose handler received ctx. It panics in a public
// operation, so that a query never runs without its owner.
func GetCaller(ctx context.Context) Caller {
	caller, ok := GetGinContext(ctx).MustGet(callerKey{}).(Caller)
	if !ok {
		panic("caller has an unexpected type")
	}
	return caller
}

// GetGinContext returns the Gin context behind a handler's ctx, for reading the request.
func GetGinContext(ctx context.Context) *gin.Context {
	c, ok := ctx.Value(gin.ContextKey).(*gin.Context)
	if !ok {
		panic("ctx is not a request context")
	}
	return c
}

// GetBearerToken returns the token in the Authorization header, or an empty string.
func GetBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// GetClientKey returns the client's IPv4 address or IPv6 subscriber prefix, for rate limits.
func GetClientKey(ctx context.Context) string {
	clientIP := GetGinContext(ctx).ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
