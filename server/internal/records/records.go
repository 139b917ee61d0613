// Package records stores intakes and songs, and implements the sync rules of openapi.yaml.
package records

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ambitus/server/internal/account"
)

// Collection is the kind of a record.
type Collection string

// The collections.
const (
	Intakes Collection = "intakes"
	Songs   Collection = "songs"
)

// FinalUpdatedAt is the UpdatedAt of a final tombstone, which no record replaces.
var FinalUpdatedAt = time.Date(9999, time.December, 31, 23, 59, 59, 999_000_000, time.UTC)

// Record is a live row or a tombstone.
type Record struct {
	ID        uuid.UUID
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	// ChangedAt is the cursor position. The store assigns it.
	ChangedAt time.Time
	// Content is the JSON of the live row, or nil for a tombstone.
	Content []byte
}

// IsLive reports whether the record is not a tombstone.
func (r Record) IsLive() bool {
	return r.Content != nil
}

// Limits holds the maximum numbers of records per account.
type Limits struct {
	MaxLiveRows  int
	MaxTotalRows int
}

// Store reads and writes records.
type Store struct {
	db      *gorm.DB
	limits  Limits
	exports account.ExportRemover
}

// NewStore returns a Store whose DeleteAll also removes the user's export through exports.
func NewStore(db *gorm.DB, limits Limits, exports account.ExportRemover) *Store {
	return &Store{db: db, limits: limits, exports: exports}
}

// Page is one part of a collection's changes.
type Page struct {
	Records   []Record
	NextSince time.Time
	HasMore   bool
}

// ListChanges returns up to limit records that changed after since, oldest change first.
func (s *Store) ListChanges(ctx context.Context, userID uuid.UUID, collection Collection, since time.Time, limit int) (Page, error) {
	var found []Record
	err := selectRecords(s.db.WithContext(ctx), userID, collection).
		Where("changed_at > ?", since).Order("changed_at").Limit(limit + 1).Find(&found).Error
	if err != nil {
		return Page{}, fmt.Errorf("list changed %s: %w", collection, err)
	}
	page := Page{Records: found[:min(len(found), limit)], NextSince: since, HasMore: len(found) > limit}
	if len(page.Records) > 0 {
		page.NextSince = page.Records[len(page.Records)-1].ChangedAt.UTC()
	}
	return page, nil
}

// ListLive returns the user's live records in order of creation.
func ListLive(db *gorm.DB, userID uuid.UUID, collection Collection) ([]Record, error) {
	var found []Record
	err := selectRecords(db, userID, collection).Where("content IS NOT NULL").Order("created_at, id").Find(&found).Error
	if err != nil {
		return nil, fmt.Errorf("list live %s: %w", collection, err)
	}
	return found, nil
}

func selectRecords(db *gorm.DB, userID uuid.UUID, collection Collection) *gorm.DB {
	return db.Select("id", "created_at", "updated_at", "changed_at", "content").
		Where("user_id = ? AND collection = ?", userID, collection)
}

// getNextChangeTime returns a time after all of the user's changes, even if the clock stepped
// back. It is valid while the lock that returned state is held, which makes change times follow
// commit order: a reader can never see a change before one with an earlier time.
func getNextChangeTime(state account.SyncState) time.Time {
	if state.DatabaseTime.After(state.LastChangedAt) {
		return state.DatabaseTime
	}
	return state.LastChangedAt.Add(time.Microsecond)
}
