package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ambitus/server/internal/api"
)

func TestRowReachesAnotherDeviceUnchanged(t *testing.T) {
	server := startServer(t, nil)
	phone, tablet := server.signIn(singerEmail), server.signIn(singerEmail)

	for collection, newRow := range rowBuilders {
		row := newRow()
		assert.Equal(t, row, phone.store(collection, row))
		assert.Equal(t, []object{row}, tablet.listRows(collection))
	}
}

func TestUnmeasuredFiguresStayNull(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	intake := newIntake().with("validSteps", []any{})
	specification, _ := loadContract()
	for property, schema := range specification.Components.Schemas["Intake"].Value.Properties {
		if schema.Value.Nullable {
			intake[property] = nil
		}
	}

	device.store(intakes, intake)

	assert.Equal(t, []object{intake}, device.listRows(intakes))
}

func TestTextIsStoredAsText(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	song := newSong().with("title", `'); DROP TABLE records; -- ? @id $1 \u0000 <b> "é" 🎤`+"\n")

	device.store(songs, song)

	assert.Equal(t, []object{song}, device.listRows(songs))
}

func TestLatestUpdatedAtWins(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	edit := func(row object, offsetMs int) object { return row.editAt(offsetMs, "edited") }
	keep := func(row object, offsetMs int) object { return row.editAt(offsetMs, "stored") }
	remove := object.deleteAt

	for name, testCase := range map[string]struct {
		stored, incoming func(object, int) object
		incomingOffsetMs int
		isIncomingWinner bool
	}{
		"later edit":                     {keep, edit, 1, true},
		"earlier edit":                   {keep, edit, -1, false},
		"simultaneous edit":              {keep, edit, 0, false},
		"later deletion":                 {keep, remove, 1, true},
		"earlier deletion":               {keep, remove, -1, false},
		"simultaneous deletion":          {keep, remove, 0, false},
		"later edit of a tombstone":      {remove, edit, 1, true},
		"earlier edit of a tombstone":    {remove, edit, -1, false},
		"simultaneous edit of tombstone": {remove, edit, 0, false},
	} {
		row := newIntake()
		expected := device.store(intakes, testCase.stored(row, 0))
		incoming := testCase.incoming(row, testCase.incomingOffsetMs)
		if testCase.isIncomingWinner {
			expected = incoming
		}
		assert.Equal(t, expected, device.store(intakes, incoming), name)
		assert.Contains(t, device.listRows(intakes), expected, name)
	}
}

func TestConcurrentEditsLeaveTheLatest(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	intake := newIntake()

	responses := runConcurrently(40, func(index int) response { return device.put(intakes, intake.editAt(-index, "edit")) })

	assert.Equal(t, map[api.ErrorCode]int{"ok": 40}, countOutcomes(responses))
	assert.Equal(t, []object{intake.editAt(0, "edit")}, device.listRows(intakes))
}

func TestTombstoneKeepsNoContentInTheDatabase(t *testing.T) {
	server := startServer(t, nil)
	device, song := server.signIn(singerEmail), newSong()
	device.store(songs, song)
	assert.Contains(t, server.dumpDatabase(), "Greensleeves")

	device.store(songs, song.deleteAt(1))

	assert.NotContains(t, server.dumpDatabase(), "Greensleeves")
}

func TestAccountsWithTheSameRowIDDoNotAffectEachOther(t *testing.T) {
	server := startServer(t, nil)
	singer, other, intake := server.signIn(singerEmail), server.signIn(otherEmail), newIntake()
	singer.store(intakes, intake)
	assert.Empty(t, other.listRows(intakes))

	earlier := intake.editAt(-1, "other account")
	assert.Equal(t, earlier, other.store(intakes, earlier))
	other.store(intakes, intake.deleteAt(1))

	assert.Equal(t, []object{intake}, singer.listRows(intakes))
}

func TestCollectionsWithTheSameRowIDDoNotAffectEachOther(t *testing.T) {
	device, intake := startServer(t, nil).signIn(singerEmail), newIntake()
	song := newSong().with("id", intake["id"])

	device.store(intakes, intake)
	device.store(songs, song)

	assert.Equal(t, []object{intake}, device.listRows(intakes))
	assert.Equal(t, []object{song}, device.listRows(songs))
}

func TestLiveRowLimitHoldsUnderConcurrentRequests(t *testing.T) {
	device := startServer(t, variables{"MAX_LIVE_ROWS": "3"}).signIn(singerEmail)

	responses := runConcurrently(12, func(int) response { return device.put(intakes, newIntake()) })

	assert.Equal(t, map[api.ErrorCode]int{"ok": 3, api.ErrorCodeRowLimitExceeded: 9}, countOutcomes(responses))
}

func TestLiveRowLimitCoversBothCollectionsAndIsNamed(t *testing.T) {
	device := startServer(t, variables{"MAX_LIVE_ROWS": "1"}).signIn(singerEmail)
	device.store(intakes, newIntake())

	failure := device.put(songs, newSong()).requireError(422, api.ErrorCodeRowLimitExceeded)

	assert.Contains(t, failure.Message, "at most 1 live rows")
}

func TestFullAccountCanStillEditAndDelete(t *testing.T) {
	device, intake := startServer(t, variables{"MAX_LIVE_ROWS": "1", "MAX_TOTAL_ROWS": "1"}).signIn(singerEmail), newIntake()
	device.store(intakes, intake)

	assert.Equal(t, intake.editAt(1, "edited"), device.store(intakes, intake.editAt(1, "edited")))
	assert.Equal(t, intake.deleteAt(2), device.store(intakes, intake.deleteAt(2)))
}

func TestDeletionsFreeTheLiveRowLimit(t *testing.T) {
	device, intake := startServer(t, variables{"MAX_LIVE_ROWS": "1"}).signIn(singerEmail), newIntake()
	device.store(intakes, intake)

	device.store(intakes, intake.deleteAt(1))
	device.put(intakes, newIntake()).requireStatus(200)

	device.deleteAllNow()
	device.put(intakes, newIntake()).requireStatus(200)
	device.put(intakes, newIntake()).requireStatus(422)
}

func TestTombstonesHaveTheirOwnLimit(t *testing.T) {
	device := startServer(t, variables{"MAX_LIVE_ROWS": "1", "MAX_TOTAL_ROWS": "3"}).signIn(singerEmail)
	for range 3 {
		device.store(intakes, newIntake().deleteAt(1))
	}

	failure := device.put(intakes, newIntake().deleteAt(1)).requireError(422, api.ErrorCodeRowLimitExceeded)

	assert.Contains(t, failure.Message, "at most 3 rows including tombstones")
}
