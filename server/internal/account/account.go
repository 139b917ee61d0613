// Package account creates, locks and deletes users.
package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ErrNotFound reports that the user was deleted.
var ErrNotFound = errors.New("user does not exist")

// User is a row of the users table.
type User struct {
	ID    uuid.UUID
	Email string
}

// SyncState summarises a user's records.
type SyncState struct {
	LastChangedAt time.Time
	LiveRowCount  int
	TotalRowCount int
	// DatabaseTime is the database's clock, which all instances share.
	DatabaseTime time.Time
}

// LockSQL is exported so that the benchmark gives pgbench the same statement.
const LockSQL = `
SELECT last_changed_at, live_row_count, total_row_count, clock_timestamp() AS database_time
FROM users WHERE id = ? FOR NO KEY UPDATE`

// Lock locks the user's row until tx ends. Every writer of a user's records or export calls it
// first, so their transactions commit one at a time.
func Lock(tx *gorm.DB, userID uuid.UUID) (SyncState, error) {
	var state SyncState
	err := tx.Raw(LockSQL, userID.String()).Row().
		Scan(&state.LastChangedAt, &state.LiveRowCount, &state.TotalRowCount, &state.DatabaseTime)
	if errors.Is(err, sql.ErrNoRows) {
		return SyncState{}, ErrNotFound
	}
	if err != nil {
		return SyncState{}, fmt.Errorf("lock user: %w", err)
	}
	return state, nil
}

// FindOrCreate returns the user with the normalised address email.
func FindOrCreate(tx *gorm.DB, email string) (User, error) {
	user := User{ID: uuid.New(), Email: email}
	// The update changes nothing. Unlike DO NOTHING, it makes RETURNING yield an existing row.
	err := tx.Clauses(
		clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})},
		clause.Returning{Columns: []clause.Column{{Name: "id"}}},
	).Create(&user).Error
	if err != nil {
		return User{}, fmt.Errorf("find or create user: %w", err)
	}
	return user, nil
}

// ExportRemover removes a user's export, with its archive, as part of tx.
type ExportRemover interface {
	RemoveForUser(tx *gorm.DB, userID uuid.UUID) error
}

// Delete removes the user and the export. Foreign keys cascade to the sessions and records.
func Delete(ctx context.Context, db *gorm.DB, exports ExportRemover, userID uuid.UUID) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := Lock(tx, userID); err != nil {
			return err
		}
		if err := exports.RemoveForUser(tx, userID); err != nil {
			return err
		}
		return tx.Where("id = ?", userID).Delete(&User{}).Error
	})
}
