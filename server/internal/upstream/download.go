package upstream

import "context"

// Download makes one rate-limited call and bypasses the cache. It is for replies that the caller
// stores in PostgreSQL, so it reads only the provider's Name, RateLimit, Timeout and MaxBodyBytes.
func (c *Client) Download(ctx context.Context, provider Provider, request Request) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, provider.Timeout)
	defer cancel()
	return c.call(ctx, provider, request)
}
