package httpapi

import (
	"encoding/json"

	"github.com/gin-gonic/gin"

	"ambitus/server/internal/api"
	"ambitus/server/internal/records"
)

// decodeIntake converts the validated IntakeRow, and checks the rules that a schema cannot state.
func decodeIntake(c *gin.Context) (records.Record, error) {
	var row struct {
		api.Intake
		SyncState api.TombstoneSyncState `json:"syncState"`
	}
	if err := decodeBody(c, &row); err != nil {
		return records.Record{}, err
	}
	record := records.Record{ID: row.ID, CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt}
	switch {
	case row.SyncState == api.TombstoneSyncStateDeleted:
		return record, nil
	case isDescending(row.LowestMidi, row.HighestMidi):
		return record, newInvalidRequest("lowestMidi", "must not exceed highestMidi")
	case isDescending(row.TessituraLowMidi, row.TessituraHighMidi):
		return record, newInvalidRequest("tessituraLowMidi", "must not exceed tessituraHighMidi")
	}
	return addContent(record, row.Intake)
}

// decodeSong converts the validated SongRow, and checks the rules that a schema cannot state.
func decodeSong(c *gin.Context) (records.Record, error) {
	var row struct {
		api.Song
		SyncState api.TombstoneSyncState `json:"syncState"`
	}
	if err := decodeBody(c, &row); err != nil {
		return records.Record{}, err
	}
	record := records.Record{ID: row.ID, CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt}
	switch {
	case row.SyncState == api.TombstoneSyncStateDeleted:
		return record, nil
	case row.MelodyLowMidi > row.MelodyHighMidi:
		return record, newInvalidRequest("melodyLowMidi", "must not exceed melodyHighMidi")
	}
	return addContent(record, row.Song)
}

// addContent encodes the typed row rather than keeping the body, so only known properties are stored.
func addContent(record records.Record, liveRow any) (records.Record, error) {
	if !record.UpdatedAt.Before(records.FinalUpdatedAt) {
		return record, newInvalidRequest("updatedAt", "must be earlier than that of a final tombstone")
	}
	content, err := json.Marshal(liveRow)
	record.Content = content
	return record, err
}

func isDescending(low, high *float64) bool {
	return low != nil && high != nil && *low > *high
}

// encodeRow returns a value that marshals as an IntakeRow or a SongRow.
func encodeRow(record records.Record) any {
	if record.IsLive() {
		return json.RawMessage(record.Content)
	}
	return api.Tombstone{
		ID:        record.ID,
		CreatedAt: record.CreatedAt.UTC(),
		UpdatedAt: record.UpdatedAt.UTC(),
		SyncState: api.TombstoneSyncStateDeleted,
	}
}
