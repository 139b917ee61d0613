package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ambitus/server/internal/api"
)

// These tests send the requests of sequences that break simpler sync rules. Devices A and B share
// an account. The app's tests cover the part of each sequence that happens on a device.

func startTwoDevices(t *testing.T) (server *instance, deviceA, deviceB *client) {
	server = startServer(t, nil)
	return server, server.signIn(singerEmail), server.signIn(singerEmail)
}

func TestPendingEditDoesNotUndoAnotherDevicesDeleteAll(t *testing.T) {
	_, deviceA, deviceB := startTwoDevices(t)
	intake := deviceA.store(intakes, newIntake())
	deviceB.deleteAllNow()

	winner := deviceA.store(intakes, intake.with("updatedAt", "9999-12-31T23:59:59.998Z"))

	assert.Equal(t, intake.toFinalTombstone(), winner)
}

func TestPutRepeatedAfterALostResponseDoesNotUndoDeleteAll(t *testing.T) {
	_, deviceA, deviceB := startTwoDevices(t)
	intake := deviceA.store(intakes, newIntake())
	deviceB.deleteAllNow()

	assert.Equal(t, intake.toFinalTombstone(), deviceA.store(intakes, intake))
}

func TestDelayedFirstPutStaysDeletedAfterTheDevicesOwnDeleteAll(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	beforeTombstone, afterTombstone := newIntake(), newIntake()
	device.deleteAllNow()

	device.store(intakes, beforeTombstone)
	device.store(intakes, beforeTombstone.toFinalTombstone())
	device.store(intakes, afterTombstone.toFinalTombstone())
	device.store(intakes, afterTombstone)

	assert.Equal(t, []object{beforeTombstone.toFinalTombstone(), afterTombstone.toFinalTombstone()}, device.listRows(intakes))
}

func TestNewRowSurvivesADelayedDeleteWhoseRetrySucceeded(t *testing.T) {
	device, requestID := startServer(t, nil).signIn(singerEmail), uuid.NewString()
	device.deleteRecords(requestID, 15*time.Second).requireStatus(204)
	intake := device.store(intakes, newIntake())

	device.deleteRecords(requestID, 0).requireStatus(204)

	assert.Equal(t, []object{intake}, device.listRows(intakes))
}

func TestDeleteSentAgainAtLaunchIsAppliedOnceAcrossAServerRestart(t *testing.T) {
	server := startServer(t, nil)
	device, requestID := server.signIn(singerEmail), uuid.NewString()
	deleted := device.store(intakes, newIntake())
	device.deleteRecords(requestID, 0).requireStatus(204)
	kept := device.store(intakes, newIntake())
	server.stop()
	device = device.withInstance(server.startInstance(nil))

	device.deleteRecords(requestID, 0).requireStatus(204)

	assert.Equal(t, []object{deleted.toFinalTombstone(), kept}, device.listRows(intakes))
}

func TestQueuedDeleteAllRemovesAnOlderRowEditedAfterTheTap(t *testing.T) {
	server, deviceA, deviceB := startTwoDevices(t)
	intake := deviceA.store(intakes, newIntake())
	server.ageRecords()
	deviceA.store(intakes, intake.editAt(1, "edited after the tap"))

	deviceB.deleteRecords(uuid.NewString(), 30*time.Minute).requireStatus(204)

	assert.Equal(t, []object{intake.toFinalTombstone()}, deviceA.listRows(intakes))
}

func TestRowNeverUploadedSurvivesAnotherDevicesDeleteAll(t *testing.T) {
	_, deviceA, deviceB := startTwoDevices(t)
	intake := newIntake()
	deviceB.deleteAllNow()

	deviceA.store(intakes, intake)

	assert.Equal(t, []object{intake}, deviceB.listRows(intakes))
}

func TestRowsReturnAfterSignOutAndSignIn(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	stored := device.storeNewIntakes(2)

	device.post("/auth/sign-out").requireStatus(204)

	assert.Equal(t, stored, server.signIn(singerEmail).listRows(intakes))
}

func TestRowDeletedWhileSignedOutStaysDeletedAfterSignIn(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	stored := device.storeNewIntakes(2)
	device.post("/auth/sign-out").requireStatus(204)

	device = server.signIn(singerEmail)
	device.store(intakes, stored[0].deleteAt(1))

	assert.Equal(t, []object{stored[1], stored[0].deleteAt(1)}, device.listRows(intakes))
}

func TestEditsWithEqualUpdatedAtEndWithTheServersRow(t *testing.T) {
	_, deviceA, deviceB := startTwoDevices(t)
	intake := deviceA.store(intakes, newIntake())

	winnerOnA := deviceA.store(intakes, intake.editAt(5, "from A"))
	winnerOnB := deviceB.store(intakes, intake.editAt(5, "from B"))

	assert.Equal(t, intake.editAt(5, "from A"), winnerOnA)
	assert.Equal(t, winnerOnA, winnerOnB)
}

func TestUploadWithALostResponseNeverReachesTheNextAccount(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	device.storeNewIntakes(1)
	device.post("/auth/sign-out").requireStatus(204)

	assert.Empty(t, server.signIn(otherEmail).listRows(intakes))
}

func TestSameEmailGetsANewEmptyAccountAfterDeletion(t *testing.T) {
	server, deviceA, deviceB := startTwoDevices(t)
	intake := deviceA.store(intakes, newIntake())
	deviceB.delete("/account").requireStatus(204)
	newDeviceB := server.signIn(singerEmail)
	newAccountIntake := newDeviceB.store(intakes, newIntake())

	deviceA.put(intakes, intake.editAt(1, "offline edit")).requireError(401, api.ErrorCodeUnauthorized)
	newDeviceA := server.signIn(singerEmail)

	assert.NotEqual(t, deviceA.session.User.ID, newDeviceA.session.User.ID)
	assert.Equal(t, []object{newAccountIntake}, newDeviceA.listRows(intakes))
}
