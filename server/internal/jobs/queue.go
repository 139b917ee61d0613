// Package jobs runs background work through asynq. A payload is only a row id, so Redis holds no
// sign-in code and no record.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	taskSignInMail = "sign-in-mail"
	taskExport     = "export"
	taskPurge      = "purge"
)

const (
	taskTimeout = time.Minute
	// These retries span more than the code's lifetime. The first one after its expiry ends the task.
	signInMailMaxRetryCount = 30
	exportMaxRetryCount     = 2
)

// ErrUnavailable reports that a task could not be stored in Redis.
var ErrUnavailable = errors.New("job queue is unavailable")

// Queue enqueues tasks.
type Queue struct {
	client *asynq.Client
	name   string
}

// NewQueue returns the queue with the given name. The caller closes redisClient.
func NewQueue(redisClient *redis.Client, name string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient), name: name}
}

// EnqueueSignInMail queues the mail of a sign-in request.
func (q *Queue) EnqueueSignInMail(ctx context.Context, requestID uuid.UUID) error {
	return q.enqueueTask(ctx, taskSignInMail, requestID, signInMailMaxRetryCount)
}

// EnqueueExport queues the build of an export.
func (q *Queue) EnqueueExport(ctx context.Context, exportID uuid.UUID) error {
	return q.enqueueTask(ctx, taskExport, exportID, exportMaxRetryCount)
}

func (q *Queue) enqueueTask(ctx context.Context, taskType string, id uuid.UUID, maxRetryCount int) error {
	task := asynq.NewTask(taskType, []byte(id.String()))
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	if err != nil {
		return fmt.Errorf("%w: enqueue %s: %w", ErrUnavailable, taskType, err)
	}
	return nil
}
