// Package ratelimit limits requests per hour across instances, with its counters in Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
)

const ipv6SubscriberPrefixBits = 64

// ErrUnavailable reports that Redis did not answer. The request must be refused.
var ErrUnavailable = errors.New("rate limiter is unavailable")

// ExceededError reports a request over its limit.
type ExceededError struct {
	RetryAfter time.Duration
	name       string
	perHour    int
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit %s of %d per hour is exceeded", e.name, e.perHour)
}

// Limiter counts requests.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
}

// New returns a Limiter whose keys contain namespace.
func New(redisClient *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(redisClient), namespace: namespace}
}

// Consume counts one request of subject against the limit with the given name. A subject may use
// all perHour requests at once, and regains them evenly over an hour.
func (l *Limiter) Consume(ctx context.Context, name string, perHour int, subject string) error {
	// The hash keeps email and IP addresses out of the key names.
	key := fmt.Sprintf("%s:%s:%x", l.namespace, name, sha256.Sum256([]byte(subject)))
	result, err := l.limiter.Allow(ctx, key, redis_rate.PerHour(perHour))
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	if result.Allowed == 0 {
		return &ExceededError{RetryAfter: result.RetryAfter, name: name, perHour: perHour}
	}
	return nil
}

// GetIPSubject returns the subject for a client address. An IPv6 subscriber controls a whole /64.
func GetIPSubject(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}
