package records

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ambitus/server/internal/account"
)

// RowLimitError reports that a write would exceed one of the Limits.
type RowLimitError struct {
	limit int
	unit  string
}

func (e *RowLimitError) Error() string {
	return fmt.Sprintf("an account holds at most %d %s", e.limit, e.unit)
}

// The statements of Put are exported so that the benchmark gives pgbench the same ones. Their ids
// are passed as strings, because pgx encodes a uuid.UUID only after a failed binary attempt.
const (
	FindSQL = `
SELECT id, created_at, updated_at, changed_at, content
FROM records WHERE user_id = ? AND collection = ? AND id = ?`

	UpsertSQL = `
WITH stored AS (
    INSERT INTO records (user_id, collection, id, created_at, updated_at, first_stored_at, changed_at, content)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (user_id, id, collection) DO UPDATE
    SET created_at = excluded.created_at, updated_at = excluded.updated_at,
        changed_at = excluded.changed_at, content = excluded.content
    RETURNING user_id, changed_at
)
UPDATE users
SET last_changed_at = stored.changed_at, live_row_count = live_row_count + ?, total_row_count = total_row_count + ?
FROM stored WHERE users.id = stored.user_id`
)

// Put stores incoming unless the stored record has the same or a later UpdatedAt. It returns the
// record that won, and whether that is incoming.
func (s *Store) Put(ctx context.Context, userID uuid.UUID, collection Collection, incoming Record) (winner Record, isStored bool, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		state, err := account.Lock(tx, userID)
		if err != nil {
			return err
		}
		var existing Record
		err = tx.Raw(FindSQL, userID.String(), string(collection), incoming.ID.String()).Row().
			Scan(&existing.ID, &existing.CreatedAt, &existing.UpdatedAt, &existing.ChangedAt, &existing.Content)
		isNew := errors.Is(err, sql.ErrNoRows)
		if err != nil && !isNew {
			return err
		}
		if !isNew && !incoming.UpdatedAt.After(existing.UpdatedAt) {
			winner = existing
			return nil
		}

		liveDelta := countIf(incoming.IsLive()) - countIf(existing.IsLive())
		totalDelta := countIf(isNew)
		if err := s.limits.checkGrowth(state, liveDelta, totalDelta); err != nil {
			return err
		}
		incoming.ChangedAt = getNextChangeTime(state)
		winner, isStored = incoming, true
		return tx.Exec(UpsertSQL,
			userID.String(), string(collection), incoming.ID.String(), incoming.CreatedAt, incoming.UpdatedAt,
			state.DatabaseTime, incoming.ChangedAt, incoming.Content, liveDelta, totalDelta,
		).Error
	})
	if err != nil {
		return Record{}, false, fmt.Errorf("put into %s: %w", collection, err)
	}
	return winner, isStored, nil
}

// checkGrowth refuses only growth, so an account above a lowered limit can still edit and delete.
func (l Limits) checkGrowth(state account.SyncState, liveDelta, totalDelta int) error {
	if liveDelta > 0 && state.LiveRowCount >= l.MaxLiveRows {
		return &RowLimitError{limit: l.MaxLiveRows, unit: "live rows"}
	}
	if totalDelta > 0 && state.TotalRowCount >= l.MaxTotalRows {
		return &RowLimitError{limit: l.MaxTotalRows, unit: "rows including tombstones"}
	}
	return nil
}

func countIf(condition bool) int {
	if condition {
		return 1
	}
	return 0
}
