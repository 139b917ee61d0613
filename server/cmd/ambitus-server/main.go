// Command ambitus-server serves the Ambitus API. docs/server.md lists its environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"ambitus/server/internal/app"
	"ambitus/server/internal/config"
)

// The live heap is small, so with Go's default of 100 the collector runs very often under load.
const defaultGCPercent = 400

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		fmt.Fprintf(os.Stderr, "invalid configuration:\n%v\n", err)
		os.Exit(2)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(redisLogger{logger})
	if err := runServer(settings, logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(settings config.Config, logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	return app.Run(ctx, settings, listener, logger)
}

// redisLogger logs at debug level, because go-redis reports every failed dial during an outage.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}
