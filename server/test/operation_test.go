package test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
)

func (c *client) getReadiness() api.ReadinessStatus {
	return decodeResponse[api.Readiness](c.get("/readyz").requireStatus(200)).Status
}

func TestInstancesThatStartTogetherApplyEachMigrationOnce(t *testing.T) {
	shared := newDeployment(t)
	servers := []*instance{shared.launchInstance(nil), shared.launchInstance(nil), shared.launchInstance(nil)}

	var logs string
	for _, server := range servers {
		assert.Equal(t, api.ReadinessStatusOk, server.newClient().getReadiness())
		logs += server.logs.String()
	}
	assert.Equal(t, 1, strings.Count(logs, "00001_create_accounts.sql"))
}

func TestShutdownFinishesARunningRequest(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	unlock := server.lockUsers()
	result := runInBackground(func() response { return device.put(intakes, newIntake()) })
	server.waitUntilBlocked()

	go server.stop()
	waitUntil(t, "the shutdown starts", func() bool { return strings.Contains(server.logs.String(), "shutting down") })
	unlock()

	receiveValue(t, result).requireStatus(200)
}

func TestStartAndShutdownLogNoError(t *testing.T) {
	server := startServer(t, nil)

	server.stop()

	assert.NotRegexp(t, `"level":"(WARN|ERROR)"`, server.logs.String())
}

func TestBlockedRequestTimesOutAsUnavailable(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	server.lockUsers()

	device.put(intakes, newIntake()).requireError(503, api.ErrorCodeServiceUnavailable)
}

func TestSQLErrorIsLoggedAndNotSent(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	server.executeSQL("ALTER TABLE records RENAME TO renamed_records")

	failure := device.get("/intakes").requireError(500, api.ErrorCodeInternalError)

	assert.Equal(t, "internal error", failure.Message)
	waitUntil(t, "the cause is logged", func() bool { return strings.Contains(server.logs.String(), "SQLSTATE 42P01") })
}

func TestPostgresOutageIsUnavailableAndNeverUnauthorized(t *testing.T) {
	shared := newDeployment(t)
	postgres := shared.startPostgresProxy()
	device := shared.startInstance(variables{"DATABASE_URL": postgres.url}).signIn(singerEmail)

	postgres.disconnect()

	device.put(intakes, newIntake()).requireError(503, api.ErrorCodeServiceUnavailable)
	device.get("/intakes").requireError(503, api.ErrorCodeServiceUnavailable)
	device.get("/readyz").requireError(503, api.ErrorCodeServiceUnavailable)
	device.get("/healthz").requireStatus(204)
}

func TestServerRecoversFromAPostgresOutage(t *testing.T) {
	shared := newDeployment(t)
	postgres := shared.startPostgresProxy()
	device := shared.startInstance(variables{"DATABASE_URL": postgres.url}).signIn(singerEmail)
	stored := device.storeNewIntakes(1)
	postgres.disconnect()
	device.get("/intakes").requireStatus(503)

	postgres.restore()

	waitUntil(t, "the server is ready", func() bool { return device.get("/readyz").status == 200 })
	assert.Equal(t, append(stored, device.storeNewIntakes(1)...), device.listRows(intakes))
}

func TestSyncAndLocalNotificationsWorkWithoutRedis(t *testing.T) {
	shared := newDeployment(t)
	redis := shared.startRedisProxy()
	server := shared.startInstance(variables{"REDIS_URL": redis.url})
	deviceA, deviceB := server.signIn(singerEmail), server.signIn(singerEmail)
	listener := deviceB.openSocket()

	redis.disconnect()

	stored := deviceA.storeNewIntakes(1)
	listener.requireChanged()
	assert.Equal(t, stored, deviceB.listRows(intakes))
	deviceA.deleteAllNow()
	deviceA.delete("/account").requireStatus(204)
}

func TestServerStartedWithoutRedisRefusesSignInUntilItReturns(t *testing.T) {
	shared := newDeployment(t)
	redis := shared.startRedisProxy()
	redis.disconnect()
	server := shared.startInstance(variables{"REDIS_URL": redis.url})
	anonymous := server.newClient()
	assert.Equal(t, api.ReadinessStatusDegraded, anonymous.getReadiness())
	anonymous.postCodeRequest(singerEmail).requireError(503, api.ErrorCodeServiceUnavailable)

	redis.restore()

	waitUntil(t, "Redis is reachable", func() bool { return anonymous.getReadiness() == api.ReadinessStatusOk })
	server.signIn(singerEmail).get("/intakes").requireStatus(200)
}

func TestChangeIsRelayedAfterThePublishersRedisOutage(t *testing.T) {
	healthy := startServer(t, nil)
	redis := healthy.startRedisProxy()
	affected := healthy.startInstance(variables{"REDIS_URL": redis.url})
	writer, listener := affected.signIn(singerEmail), healthy.signIn(singerEmail).openSocket()
	redis.disconnect()
	writer.storeNewIntakes(1)
	waitUntil(t, "publishing fails", func() bool { return strings.Contains(affected.logs.String(), "publishing events failed") })

	redis.restore()

	listener.requireChanged()
}

func TestClientIsToldToPullAfterTheSubscribersRedisOutage(t *testing.T) {
	shared := newDeployment(t)
	redis := shared.startRedisProxy()
	listener := shared.startInstance(variables{"REDIS_URL": redis.url}).signIn(singerEmail).openSocket()
	redis.disconnect()

	redis.restore()

	listener.requireChanged()
}

func TestPurgeRemovesOnlyWhatHasExpired(t *testing.T) {
	server := startServer(t, variables{"PURGE_INTERVAL": "1s"})
	expired, current := server.signIn(singerEmail), server.signIn(otherEmail)
	expired.createReadyExport()
	currentExport := current.createReadyExport()
	server.requestCode(singerEmail)
	currentCode := server.requestCode(otherEmail)

	server.executeSQL("UPDATE sign_in_codes SET expires_at = now() WHERE email = ?", singerEmail)
	server.executeSQL("UPDATE sessions SET expires_at = now() WHERE user_id = ?", expired.session.User.ID)
	server.executeSQL("UPDATE exports SET expires_at = now() WHERE user_id = ?", expired.session.User.ID)

	for _, table := range []string{"sign_in_codes", "sessions", "exports"} {
		waitUntil(t, table+" is purged", func() bool { return server.countRows(table) == 1 })
	}
	assert.Len(t, server.listArchives(), 1)
	current.get(currentExport + "/archive").requireStatus(200)
	current.verifyCode(otherEmail, currentCode).requireStatus(200)
}

func TestPurgeRemovesAnOldArchiveWithoutARowAndNoOtherFile(t *testing.T) {
	server := startServer(t, variables{"PURGE_INTERVAL": "1s"})
	twoHoursAgo := time.Now().Add(-2 * time.Hour)

	for _, name := range []string{"backup.zip", uuid.NewString() + ".zip"} {
		path := filepath.Join(server.exportDirectory, name)
		require.NoError(t, os.WriteFile(path, nil, 0o600))
		require.NoError(t, os.Chtimes(path, twoHoursAgo, twoHoursAgo))
	}

	waitUntil(t, "one file remains", func() bool { return len(server.listArchives()) == 1 })
	assert.Equal(t, "backup.zip", server.listArchives()[0].Name())
}
