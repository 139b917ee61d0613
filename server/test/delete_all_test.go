package test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// ageRecords makes every record look as if it was first stored an hour earlier.
func (d *deployment) ageRecords() {
	d.executeSQL("UPDATE records SET first_stored_at = first_stored_at - interval '1 hour'")
}

func TestDeleteAllLeavesNoContentInTheDatabase(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	device.storeNewIntakes(3)
	device.store(songs, newSong())
	dumpBefore := server.dumpDatabase()

	device.deleteAllNow()

	assert.Equal(t, 4, server.countRows("records WHERE content IS NULL AND updated_at = ?", finalUpdatedAt))
	for _, content := range []string{"before practice", "45.123456789012", "Bb major", "Greensleeves", "Traditional"} {
		assert.Contains(t, dumpBefore, content)
		assert.NotContains(t, server.dumpDatabase(), content)
	}
}

func TestDeleteAllReachesAReaderWithSmallPages(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	var expected []object
	for _, intake := range device.storeNewIntakes(5) {
		expected = append(expected, intake.toFinalTombstone())
	}
	cursor := device.pull(intakes, "", 0).NextSince

	device.deleteAllNow()

	assert.Equal(t, expected, device.pull(intakes, cursor, 2).Rows)
}

func TestDeleteAllMakesTombstonesFinal(t *testing.T) {
	device, song := startServer(t, nil).signIn(singerEmail), newSong()
	device.store(songs, song.deleteAt(1))

	device.deleteAllNow()

	assert.Equal(t, []object{song.toFinalTombstone()}, device.listRows(songs))
}

func TestSecondDeleteAllDoesNotResendFinalTombstones(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	device.storeNewIntakes(1)
	device.deleteAllNow()
	cursor := device.pull(intakes, "", 0).NextSince

	device.deleteAllNow()

	assert.Empty(t, device.pull(intakes, cursor, 0).Rows)
}

func TestDeleteAllKeepsRowsFirstStoredAfterTheTap(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	older := device.store(intakes, newIntake())
	server.ageRecords()
	newer := device.store(intakes, newIntake())

	device.deleteRecords(uuid.NewString(), 30*time.Minute).requireStatus(204)

	assert.Equal(t, []object{newer, older.toFinalTombstone()}, device.listRows(intakes))
}

func TestDeleteAllAcceptsTheLargestElapsedTime(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	stored := device.storeNewIntakes(1)

	device.deleteRecords(uuid.NewString(), 9_000_000_000_000*time.Millisecond).requireStatus(204)

	assert.Equal(t, stored, device.listRows(intakes))
}

func TestDeleteAllKeepsAnotherAccountsRowWithTheSameID(t *testing.T) {
	server := startServer(t, nil)
	singer, other, intake := server.signIn(singerEmail), server.signIn(otherEmail), newIntake()
	singer.store(intakes, intake)
	other.store(intakes, intake)

	singer.deleteAllNow()

	assert.Equal(t, []object{intake}, other.listRows(intakes))
}

func TestRequestIDOfAnotherAccountIsStillApplied(t *testing.T) {
	server := startServer(t, nil)
	singer, requestID := server.signIn(singerEmail), uuid.NewString()
	intake := singer.store(intakes, newIntake())
	server.signIn(otherEmail).deleteRecords(requestID, 0).requireStatus(204)

	singer.deleteRecords(requestID, 0).requireStatus(204)

	assert.Equal(t, []object{intake.toFinalTombstone()}, singer.listRows(intakes))
}

func TestDeleteAllFinishesAfterTheClientDisconnects(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	device.storeNewIntakes(1)
	unlock := server.lockUsers()
	ctx, disconnect := context.WithCancel(t.Context())
	request, err := http.NewRequestWithContext(ctx, http.MethodDelete, "http://"+server.address+"/records?elapsedMs=0&requestId="+uuid.NewString(), nil)
	require.NoError(t, err)
	request.Header = device.header
	result := runInBackground(func() error {
		_, err := httpClient.Do(request)
		return err
	})
	server.waitUntilBlocked()

	disconnect()
	require.ErrorIs(t, receiveValue(t, result), context.Canceled)
	unlock()

	waitUntil(t, "the record is a tombstone", func() bool { return server.countRows("records WHERE content IS NULL") == 1 })
}
