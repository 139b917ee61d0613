// Package tempdb gives the tests and the benchmark a database of their own. The server does not
// import it.
package tempdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/postgres"
	defaultRedisURL    = "redis://localhost:6379/0"
)

// Database is an empty database. A server that uses it puts Name into all its Redis keys.
type Database struct {
	Name     string
	URL      string
	RedisURL string
	Redis    *redis.Client
	adminURL string
}

// Create creates a database on the server of DATABASE_URL, after checking that REDIS_URL answers.
func Create(ctx context.Context, namePrefix string) (*Database, error) {
	database := &Database{
		Name:     namePrefix + "_" + strings.ToLower(rand.Text()),
		RedisURL: cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL),
		adminURL: cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL),
	}
	databaseURL, err := url.Parse(database.adminURL)
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a URL")
	}
	databaseURL.Path = "/" + database.Name
	database.URL = databaseURL.String()

	redisOptions, err := redis.ParseURL(database.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a Redis URL")
	}
	database.Redis = redis.NewClient(redisOptions)
	if err := database.Redis.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("start Redis or set REDIS_URL: %w", err), database.Redis.Close())
	}
	if err := database.executeAsAdmin(ctx, "CREATE DATABASE "+database.Name); err != nil {
		err = fmt.Errorf("start PostgreSQL or set DATABASE_URL to a role with CREATEDB: %w", err)
		return nil, errors.Join(err, database.Redis.Close())
	}
	return database, nil
}

// GetServerEnvironment returns the required settings of a server on this database.
func (d *Database) GetServerEnvironment(signingSecret, exportDirectory string) map[string]string {
	return map[string]string{
		"DATABASE_URL":     d.URL,
		"REDIS_URL":        d.RedisURL,
		"SIGNING_SECRET":   signingSecret,
		"EXPORT_DIRECTORY": exportDirectory,
		"SMTP_HOST":        "127.0.0.1",
		"MAIL_FROM":        "Ambitus <no-reply@example.com>",
	}
}

// Drop removes the database and its Redis keys, even if ctx is done.
func (d *Database) Drop(ctx context.Context) error {
	ctx = context.WithoutCancel(ctx)
	iterator := d.Redis.Scan(ctx, 0, "*"+d.Name+"*", 1000).Iterator()
	keys := slices.Collect(iterator.Vals(ctx))
	err := iterator.Err()
	if len(keys) > 0 {
		err = errors.Join(err, d.Redis.Del(ctx, keys...).Err())
	}
	return errors.Join(
		err,
		d.Redis.SRem(ctx, "asynq:queues", "ambitus:"+d.Name).Err(),
		d.Redis.Close(),
		d.executeAsAdmin(ctx, "DROP DATABASE "+d.Name+" WITH (FORCE)"),
	)
}

func (d *Database) executeAsAdmin(ctx context.Context, statement string) error {
	connection, err := pgx.Connect(ctx, d.adminURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
