// Package test runs whole servers against real PostgreSQL and Redis.
package test

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ambitus/server/internal/app"
	"ambitus/server/internal/config"
	"ambitus/server/internal/database"
	"ambitus/server/internal/tempdb"
)

const (
	signingSecret = "signing-secret-of-the-test-servers"
	singerEmail   = "singer@example.com"
	otherEmail    = "other@example.com"

	// waitTimeout only bounds a failing test. No test depends on how long something takes.
	waitTimeout  = 60 * time.Second
	pollInterval = 20 * time.Millisecond
)

// variables holds environment variables of a server.
type variables = map[string]string

// deployment holds what the instances of one test share.
type deployment struct {
	t               *testing.T
	database        *tempdb.Database
	db              *gorm.DB
	smtp            *smtpServer
	exportDirectory string
}

// newDeployment also marks the test as parallel, since it shares no state with another.
func newDeployment(t *testing.T) *deployment {
	t.Parallel()
	return newAdditionalDeployment(t)
}

func newAdditionalDeployment(t *testing.T) *deployment {
	temporaryDatabase, err := tempdb.Create(t.Context(), "ambitus_test")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, temporaryDatabase.Drop(t.Context())) })
	db, err := database.Open(temporaryDatabase.URL, 2)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return &deployment{t: t, database: temporaryDatabase, db: db, smtp: startSMTPServer(t), exportDirectory: t.TempDir()}
}

// instance is one running server.
type instance struct {
	*deployment
	address string
	logs    *logBuffer
	stop    func()
}

// startServer starts a deployment with one instance.
func startServer(t *testing.T, overrides variables) *instance {
	return newDeployment(t).startInstance(overrides)
}

func (d *deployment) startInstance(overrides variables) *instance {
	server := d.launchInstance(overrides)
	server.waitUntilLive()
	return server
}

// launchInstance returns before the instance has applied its migrations.
func (d *deployment) launchInstance(overrides variables) *instance {
	environment := d.database.GetServerEnvironment(signingSecret, d.exportDirectory)
	maps.Copy(environment, variables{"SMTP_PORT": d.smtp.port, "SMTP_TLS": "none", "DATABASE_POOL_SIZE": "4"})
	maps.Copy(environment, overrides)
	settings, err := config.Load(environment)
	require.NoError(d.t, err)

	listener := listenOnLoopback(d.t)
	server := &instance{deployment: d, address: listener.Addr().String(), logs: &logBuffer{}}
	logger := slog.New(slog.NewJSONHandler(server.logs, &slog.HandlerOptions{Level: slog.LevelDebug}))
	ctx, cancel := context.WithCancel(context.WithoutCancel(d.t.Context()))
	var group sync.WaitGroup
	group.Go(func() {
		defer func() { _ = listener.Close() }()
		assert.NoError(d.t, app.Run(ctx, settings, listener, logger))
	})
	server.stop = func() {
		cancel()
		group.Wait()
	}
	d.t.Cleanup(func() {
		// The HTTP server waits 5 s for a connection that was opened and never used.
		httpClient.CloseIdleConnections()
		server.stop()
		if d.t.Failed() {
			d.t.Log(server.logs.String())
		}
	})
	return server
}

func (s *instance) waitUntilLive() {
	s.newClient().get("/healthz").requireStatus(204)
}

func (d *deployment) executeSQL(statement string, values ...any) {
	d.t.Helper()
	require.NoError(d.t, d.db.Exec(statement, values...).Error)
}

// countRows counts the rows of source, which is a table name with an optional WHERE clause.
func (d *deployment) countRows(source string, values ...any) int {
	d.t.Helper()
	var rowCount int
	require.NoError(d.t, d.db.Raw("SELECT count(*) FROM "+source, values...).Scan(&rowCount).Error)
	return rowCount
}

// dumpDatabase returns the text of every row of every table.
func (d *deployment) dumpDatabase() string {
	var dump string
	require.NoError(d.t, d.db.Raw("SELECT schema_to_xml('public', false, false, '')::text").Scan(&dump).Error)
	return dump
}

// waitUntilBlocked waits until a statement of this database waits for a row lock.
func (d *deployment) waitUntilBlocked() {
	waitUntil(d.t, "a statement waits for a lock", func() bool {
		return d.countRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	})
}

// lockUsers blocks every write of records until the returned function is called.
func (d *deployment) lockUsers() (unlock func()) {
	tx := d.db.Begin()
	d.t.Cleanup(func() { tx.Rollback() })
	require.NoError(d.t, tx.Exec("SELECT id FROM users FOR NO KEY UPDATE").Error)
	return func() { require.NoError(d.t, tx.Commit().Error) }
}

func (d *deployment) listArchives() []os.DirEntry {
	entries, err := os.ReadDir(d.exportDirectory)
	require.NoError(d.t, err)
	return entries
}

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func waitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isSatisfied() {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// runConcurrently calls action count times at once, and returns the results by index.
func runConcurrently[T any](count int, action func(index int) T) []T {
	results := make([]T, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = action(index) })
	}
	group.Wait()
	return results
}

// runInBackground starts action and returns the channel that receives its result.
func runInBackground[T any](action func() T) <-chan T {
	result := make(chan T, 1)
	go func() { result <- action() }()
	return result
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
