package jobs

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ambitus/server/internal/auth"
)

func TestRetryDelayDoublesUpToItsMaximum(t *testing.T) {
	assert.Equal(t, time.Second, getRetryDelay(0))
	assert.Equal(t, 4*time.Second, getRetryDelay(2))
	assert.Equal(t, 30*time.Second, getRetryDelay(100))
}

func TestSignInMailRetriesSpanTheCodeLifetime(t *testing.T) {
	var total time.Duration
	for retryCount := range signInMailMaxRetryCount {
		total += getRetryDelay(retryCount)
	}

	assert.Greater(t, total, auth.CodeLifetime)
}
