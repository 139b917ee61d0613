// Package database opens and migrates PostgreSQL.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"ambitus/server/migrations"
)

const (
	connectTimeout        = 5 * time.Second
	connectionMaxLifetime = 30 * time.Minute
	// The timeout releases the account locks of an instance whose host has failed.
	idleInTransactionTimeout = "60s"

	migrationLockPeriodSeconds = 1
	migrationLockAttemptCount  = 300
)

// Open connects to databaseURL with a pool of poolSize connections.
func Open(databaseURL string, poolSize int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	connectionConfig.RuntimeParams["idle_in_transaction_session_timeout"] = idleInTransactionTimeout

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(poolSize)
	// With fewer idle than open connections, the pool reconnects constantly under load.
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxLifetime(connectionMaxLifetime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Callers log the errors. GORM's logger would add the parameter values, which are user data.
		Logger:                 gormlogger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return db, nil
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. An advisory lock serialises concurrent instances.
func Migrate(ctx context.Context, db *gorm.DB, logger *slog.Logger) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockPeriodSeconds, migrationLockAttemptCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	for _, result := range results {
		logger.InfoContext(ctx, "migration applied", "file", result.Source.Path)
	}
	return nil
}

// IsUnavailable reports whether err is a timeout or a connection failure rather than a defect.
func IsUnavailable(err error) bool {
	var serverError *pgconn.PgError
	if errors.As(err, &serverError) {
		// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
		return strings.HasPrefix(serverError.Code, "08") ||
			strings.HasPrefix(serverError.Code, "53") ||
			strings.HasPrefix(serverError.Code, "57")
	}
	var connectError *pgconn.ConnectError
	var networkError *net.OpError
	return errors.As(err, &connectError) ||
		errors.As(err, &networkError) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, sql.ErrTxDone) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, context.Canceled)
}
