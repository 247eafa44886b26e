// Package ratelimit counts requests in Redis, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"retie/server/internal/api"
)

// Limiter enforces hourly limits.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
}

// NewLimiter returns a Limiter whose keys start with "rate:" and namespace.
func NewLimiter(client *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace}
}

// CountRequest counts one request of subject against limitName, and fails if it exceeds countPerHour. It also fails
// if Redis does, because an uncounted request would be an unlimited one.
func (l *Limiter) CountRequest(ctx context.Context, limitName, subject string, countPerHour int) error {
	key := fmt.Sprintf("%s:%s:%x", l.namespace, limitName, sha256.Sum256([]byte(subject)))
	result, err := l.limiter.Allow(ctx, key, redis_rate.PerHour(countPerHour))
	if err != nil {
		return api.NewUnavailableError("Redis", err)
	}
	if result.Allowed == 0 {
		limitError := api.NewError(api.ErrorCodeRateLimited, "%s exceeds %d per hour", limitName, countPerHour)
		limitError.RetryAfter = result.RetryAfter
		return limitError
	}
	return nil
}
