package upstream

import (
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

const timestampBytes = 8

// storeScript stores one entry, then evicts the oldest until the provider fits its size limit.
// Redis's own eviction would also drop jobs and rate limits.
var storeScript = redis.NewScript(`
local entries, order, total = KEYS[1], KEYS[2], KEYS[3]
local key, value, fetchedAt, maxBytes, lifetime = ARGV[1], ARGV[2], ARGV[3], tonumber(ARGV[4]), ARGV[5]
local function remove(entryKey)
  local size = redis.call('HSTRLEN', entries, entryKey)
  if redis.call('HDEL', entries, entryKey) == 1 then redis.call('DECRBY', total, size + #entryKey) end
  redis.call('ZREM', order, entryKey)
end

remove(key)
redis.call('HSET', entries, key, value)
redis.call('ZADD', order, fetchedAt, key)
redis.call('INCRBY', total, #value + #key)
while tonumber(redis.call('GET', total)) > maxBytes and redis.call('ZCARD', order) > 0 do
  remove(redis.call('ZRANGE', order, 0, 0)[1])
end
for _, name in ipairs(KEYS) do redis.call('PEXPIRE', name, lifetime) end
return 1
`)

// cache keeps each provider's replies in one hash. A value is the fetch time, then the body.
type cache struct {
	redis     *redis.Client
	keyPrefix string
}

func (c cache) get(ctx context.Context, provider Provider, key string) (reply Reply, isFound bool, err error) {
	value, err := c.redis.HGet(ctx, c.getKey(provider, "entries"), key).Bytes()
	if errors.Is(err, redis.Nil) {
		return Reply{}, false, nil
	}
	if err != nil {
		return Reply{}, false, fmt.Errorf("read provider cache: %w", err)
	}
	fetchedAt := time.UnixMilli(int64(binary.BigEndian.Uint64(value)))
	return Reply{Body: value[timestampBytes:], FetchedAt: fetchedAt}, true, nil
}

func (c cache) set(ctx context.Context, provider Provider, key string, reply Reply) error {
	fetchedAtMs := reply.FetchedAt.UnixMilli()
	value := append(binary.BigEndian.AppendUint64(nil, uint64(fetchedAtMs)), reply.Body...)
	keys := []string{c.getKey(provider, "entries"), c.getKey(provider, "order"), c.getKey(provider, "bytes")}
	lifetime := max(provider.FreshFor, provider.KeepFor)
	return storeScript.Run(ctx, c.redis, keys, key, value, fetchedAtMs, provider.MaxCacheBytes, lifetime.Milliseconds()).Err()
}

func (c cache) getKey(provider Provider, part string) string {
	return c.keyPrefix + "cache:" + provider.Name + ":" + part
}
