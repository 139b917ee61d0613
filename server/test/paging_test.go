package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
)

func (c *client) storeNewIntakes(count int) []object {
	stored := make([]object, count)
	for index := range stored {
		stored[index] = c.store(intakes, newIntake())
	}
	return stored
}

func TestEmptyAccountHasAnEmptyPage(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)

	assert.JSONEq(t, `{"rows": [], "nextSince": "1970-01-01T00:00:00Z", "hasMore": false}`, string(device.get("/intakes").body))
}

func TestPagesListRowsInOrderOfChange(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	stored := device.storeNewIntakes(4)
	edited := device.store(intakes, stored[0].editAt(1, "edited"))

	first := device.getPage(intakes, "", 2)
	second := device.getPage(intakes, first.NextSince, 2)

	assert.Equal(t, stored[1:3], first.Rows)
	assert.True(t, first.HasMore)
	assert.Equal(t, []object{stored[3], edited}, second.Rows)
	assert.False(t, second.HasMore)
}

func TestLosingPutIsNotAChange(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	intake := device.store(intakes, newIntake())
	cursor := device.pull(intakes, "", 0).NextSince

	device.store(intakes, intake.editAt(-1, "stale"))

	assert.Equal(t, page{Rows: []object{}, NextSince: cursor}, device.getPage(intakes, cursor, 0))
}

func TestLateUploadOfAnOldRowFollowsTheCursor(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	device.storeNewIntakes(1)
	cursor := device.pull(intakes, "", 0).NextSince

	late := device.store(intakes, newIntake().with("updatedAt", "2001-01-01T00:00:00Z"))

	assert.Equal(t, []object{late}, device.pull(intakes, cursor, 0).Rows)
}

func TestCursorAdvancesAfterTheDatabaseClockStepsBack(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	device.storeNewIntakes(1)
	server.executeSQL("UPDATE records SET changed_at = changed_at + interval '1 hour'")
	server.executeSQL("UPDATE users SET last_changed_at = last_changed_at + interval '1 hour'")
	cursor := device.pull(intakes, "", 0).NextSince

	device.deleteAllNow()
	stored := device.storeNewIntakes(2)

	changes := device.pull(intakes, cursor, 1).Rows
	require.Len(t, changes, 3)
	assert.Equal(t, stored, changes[1:])
}

func TestNewDevicePullsTwoThousandIntakesInFourRequests(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	device.storeNewIntakes(1)
	server.executeSQL(`
		INSERT INTO records (user_id, collection, id, created_at, updated_at, first_stored_at, changed_at, content)
		SELECT user_id, collection, md5(n::text)::uuid, created_at, updated_at, first_stored_at,
		       changed_at - n * interval '1 microsecond', content || jsonb_build_object('id', md5(n::text)::uuid)
		FROM records, generate_series(1, 1999) AS n`)

	receivedIDs, requestCount := map[any]bool{}, 0
	for current := (page{HasMore: true}); current.HasMore; requestCount++ {
		current = device.getPage(intakes, current.NextSince, 0)
		for _, row := range current.Rows {
			receivedIDs[row["id"]] = true
		}
	}

	assert.Len(t, receivedIDs, 2000)
	assert.Equal(t, 4, requestCount)
}

func TestConcurrentWritersNeverMakeAPagingReaderSkipARow(t *testing.T) {
	const writerCount, rowsPerWriter = 8, 25
	first := startServer(t, nil)
	second := first.startInstance(nil)
	device := first.signIn(singerEmail)
	writers := []*client{device, device.withInstance(second)}
	// The reader has its own instance, so that it does not wait for the writers' connections.
	reader := device.withInstance(first.startInstance(nil))
	// A random delay between write and commit reorders the commits unless a lock prevents it.
	first.executeSQL(`CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql
		AS 'BEGIN PERFORM pg_sleep(random() * 0.01); RETURN NEW; END'`)
	first.executeSQL("CREATE TRIGGER delay_commit BEFORE INSERT ON records FOR EACH ROW EXECUTE FUNCTION delay_commit()")

	writing := runInBackground(func() [][]response {
		return runConcurrently(writerCount, func(writerIndex int) []response {
			responses := make([]response, rowsPerWriter)
			for index := range responses {
				responses[index] = writers[writerIndex%len(writers)].put(intakes, newIntake())
			}
			return responses
		})
	})
	var received []object
	cursor := ""
	for isLastPull := false; !isLastPull; {
		isLastPull = len(writing) > 0
		pulled := reader.pull(intakes, cursor, 7)
		received, cursor = append(received, pulled.Rows...), pulled.NextSince
	}

	for _, responses := range <-writing {
		assert.Equal(t, map[api.ErrorCode]int{"ok": rowsPerWriter}, countOutcomes(responses))
	}
	require.Len(t, received, writerCount*rowsPerWriter)
	assert.Equal(t, reader.listRows(intakes), received)
}
