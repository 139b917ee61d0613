// Package app connects the packages into one server and runs it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"ambitus/server/internal/auth"
	"ambitus/server/internal/config"
	"ambitus/server/internal/database"
	"ambitus/server/internal/events"
	"ambitus/server/internal/exports"
	"ambitus/server/internal/httpapi"
	"ambitus/server/internal/jobs"
	"ambitus/server/internal/mailer"
	"ambitus/server/internal/ratelimit"
	"ambitus/server/internal/records"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 10 * time.Second
	writeTimeout      = httpapi.DeletionTimeout + 10*time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 16 * 1024
)

// Run migrates the database and serves listener until ctx is done. It then finishes the running
// requests, closes the sockets, finishes the running jobs and closes its connections, in that order.
func Run(ctx context.Context, settings config.Config, listener net.Listener, logger *slog.Logger) (err error) {
	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db, logger); err != nil {
		return err
	}
	namespace, err := getRedisNamespace(ctx, db)
	if err != nil {
		return err
	}
	redisClient, err := openRedis(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("REDIS_URL: %w", err)
	}
	defer func() { err = errors.Join(err, redisClient.Close()) }()

	handlers, err := createHandlers(settings, db, redisClient, namespace, logger)
	if err != nil {
		return err
	}
	router, err := httpapi.NewRouter(handlers, settings.TrustedProxies, logger)
	if err != nil {
		return err
	}
	worker, err := jobs.StartWorker(redisClient, namespace, settings.PurgeInterval, jobs.Handlers{
		SendSignInMail:   handlers.Codes.Send,
		BuildExport:      handlers.Exports.Build,
		MarkExportFailed: handlers.Exports.MarkFailed,
		Purges: []func(context.Context) error{
			handlers.Codes.PurgeExpired, handlers.Sessions.PurgeExpired, handlers.Exports.PurgeExpired,
		},
	}, logger)
	if err != nil {
		return err
	}
	defer worker.Stop()

	relayContext, stopRelay := context.WithCancel(context.WithoutCancel(ctx))
	var relayGroup sync.WaitGroup
	relayGroup.Go(func() { handlers.Relay.Run(relayContext) })
	defer relayGroup.Wait()
	defer stopRelay()
	defer handlers.Hub.Stop()

	return serveHTTP(ctx, router, listener, logger)
}

// getRedisNamespace keeps deployments that share a Redis server apart by their database's name.
func getRedisNamespace(ctx context.Context, db *gorm.DB) (string, error) {
	var databaseName string
	if err := db.WithContext(ctx).Raw("SELECT current_database()").Scan(&databaseName).Error; err != nil {
		return "", fmt.Errorf("read database name: %w", err)
	}
	return "ambitus:" + databaseName, nil
}

// openRedis does not connect, so the server also starts while Redis is down.
func openRedis(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, err
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

func createHandlers(settings config.Config, db *gorm.DB, redisClient *redis.Client, namespace string, logger *slog.Logger) (*httpapi.Handlers, error) {
	exportFiles, err := exports.OpenDirectory(settings.ExportDirectory)
	if err != nil {
		return nil, fmt.Errorf("EXPORT_DIRECTORY: %w", err)
	}
	queue := jobs.NewQueue(redisClient, namespace)
	exportService := exports.NewService(db, exportFiles, queue)
	sessions := auth.NewSessions(db, settings.SigningSecret)
	rowLimits := records.Limits{MaxLiveRows: settings.MaxLiveRows, MaxTotalRows: settings.MaxTotalRows}
	hub := events.NewHub()
	// Unlike keys, channels are shared by all database numbers of a Redis server.
	channel := fmt.Sprintf("%s:events:%d", namespace, redisClient.Options().DB)
	return &httpapi.Handlers{
		DB:         db,
		Redis:      redisClient,
		Codes:      auth.NewCodes(db, settings.SigningSecret, sessions, queue, mailer.New(settings.SMTP)),
		Sessions:   sessions,
		Records:    records.NewStore(db, rowLimits, exportService),
		Exports:    exportService,
		Hub:        hub,
		Relay:      events.NewRelay(hub, redisClient, channel, logger),
		Limiter:    ratelimit.New(redisClient, namespace),
		RateLimits: settings.RateLimits,
	}, nil
}

func serveHTTP(ctx context.Context, router http.Handler, listener net.Listener, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	logger.InfoContext(ctx, "shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("finish running requests: %w", err), server.Close())
	}
	return nil
}
