package records

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ambitus/server/internal/account"
)

type deleteRequest struct {
	UserID    uuid.UUID
	RequestID uuid.UUID
}

// Each tombstone gets its own change time, because a page can end between any two of them.
const finalizeSQL = `
WITH targets AS (
    SELECT id, collection, content IS NOT NULL AS was_live,
           CAST(@first_change_time AS timestamptz)
               + (row_number() OVER (ORDER BY changed_at) - 1) * interval '1 microsecond' AS change_time
    FROM records
    WHERE user_id = @user_id AND first_stored_at <= @cutoff AND updated_at < @final_updated_at
), finalized AS (
    UPDATE records
    SET content = NULL, updated_at = @final_updated_at, changed_at = targets.change_time
    FROM targets
    WHERE records.user_id = @user_id AND records.id = targets.id AND records.collection = targets.collection
)
UPDATE users
SET last_changed_at = greatest(last_changed_at, (SELECT max(change_time) FROM targets)),
    live_row_count = live_row_count - (SELECT count(*) FROM targets WHERE was_live)
WHERE id = @user_id`

// DeleteAll turns every record first stored by confirmedAt, a time on this process's clock, into a
// final tombstone, and removes the user's export. It reports false if requestID was already applied.
func (s *Store) DeleteAll(ctx context.Context, userID, requestID uuid.UUID, confirmedAt time.Time) (isApplied bool, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		state, err := account.Lock(tx, userID)
		if err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&deleteRequest{UserID: userID, RequestID: requestID})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		isApplied = true

		cutoff, err := convertToDatabaseTime(tx, confirmedAt)
		if err != nil {
			return err
		}
		err = tx.Exec(finalizeSQL, map[string]any{
			"user_id":           userID,
			"cutoff":            cutoff,
			"first_change_time": getNextChangeTime(state),
			"final_updated_at":  FinalUpdatedAt,
		}).Error
		if err != nil {
			return err
		}
		return s.exports.RemoveForUser(tx, userID)
	})
	if err != nil {
		return false, fmt.Errorf("delete all records: %w", err)
	}
	return isApplied, nil
}

// convertToDatabaseTime sends only an elapsed time, so skew between the two clocks has no effect.
func convertToDatabaseTime(tx *gorm.DB, localTime time.Time) (time.Time, error) {
	var databaseTime time.Time
	err := tx.Raw("SELECT clock_timestamp() - make_interval(secs => ?)", time.Since(localTime).Seconds()).Scan(&databaseTime).Error
	return databaseTime, err
}
