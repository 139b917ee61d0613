package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerConcurrency = 8
	// A user waits for the sign-in mail, so both intervals are shorter than asynq's defaults.
	taskCheckInterval  = 200 * time.Millisecond
	retryCheckInterval = time.Second
	maxRetryDelay      = 30 * time.Second
)

// Handlers holds the work that the tasks do.
type Handlers struct {
	SendSignInMail   func(ctx context.Context, requestID uuid.UUID) error
	BuildExport      func(ctx context.Context, exportID uuid.UUID) error
	MarkExportFailed func(ctx context.Context, exportID uuid.UUID) error
	// Purges are idempotent, because every instance schedules them.
	Purges []func(ctx context.Context) error
}

// Worker processes the tasks of one queue and schedules its purges.
type Worker struct {
	server    *asynq.Server
	scheduler *asynq.Scheduler
}

// StartWorker starts a Worker. It succeeds while Redis is down, and works once Redis is back.
func StartWorker(redisClient *redis.Client, queueName string, purgeInterval time.Duration, handlers Handlers, logger *slog.Logger) (*Worker, error) {
	scheduler := asynq.NewScheduler(getSchedulerConnection(redisClient.Options()), &asynq.SchedulerOpts{Logger: asynqLogger{logger}})
	purge := asynq.NewTask(taskPurge, nil, asynq.Queue(queueName), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if _, err := scheduler.Register("@every "+purgeInterval.String(), purge); err != nil {
		return nil, fmt.Errorf("schedule purge: %w", err)
	}

	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   map[string]int{queueName: 1},
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: retryCheckInterval,
		RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return getRetryDelay(retryCount) },
		Logger:                   asynqLogger{logger},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logger.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
		}),
	})
	mux := asynq.NewServeMux()
	mux.HandleFunc(taskSignInMail, adaptIDHandler(handlers.SendSignInMail))
	mux.HandleFunc(taskExport, adaptIDHandler(handlers.runExport))
	mux.HandleFunc(taskPurge, handlers.runPurges)
	if err := server.Start(mux); err != nil {
		return nil, fmt.Errorf("start worker: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		server.Shutdown()
		return nil, fmt.Errorf("start scheduler: %w", err)
	}
	return &Worker{server: server, scheduler: scheduler}, nil
}

// Stop waits for the running tasks, and returns those that take too long to the queue.
func (w *Worker) Stop() {
	w.scheduler.Shutdown()
	w.server.Shutdown()
}

// getSchedulerConnection gives the scheduler its own client, because Shutdown always closes it.
func getSchedulerConnection(options *redis.Options) asynq.RedisClientOpt {
	return asynq.RedisClientOpt{
		Network:   options.Network,
		Addr:      options.Addr,
		Username:  options.Username,
		Password:  options.Password,
		DB:        options.DB,
		TLSConfig: options.TLSConfig,
	}
}

func (h Handlers) runExport(ctx context.Context, exportID uuid.UUID) error {
	err := h.BuildExport(ctx, exportID)
	if retryCount, _ := asynq.GetRetryCount(ctx); err != nil && retryCount >= exportMaxRetryCount {
		return errors.Join(err, h.MarkExportFailed(ctx, exportID))
	}
	return err
}

func (h Handlers) runPurges(ctx context.Context, _ *asynq.Task) error {
	var err error
	for _, purge := range h.Purges {
		err = errors.Join(err, purge(ctx))
	}
	return err
}

func adaptIDHandler(handle func(context.Context, uuid.UUID) error) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, id)
	}
}

// getRetryDelay doubles from one second up to maxRetryDelay.
func getRetryDelay(retryCount int) time.Duration {
	return min(time.Second<<min(retryCount, 10), maxRetryDelay)
}
