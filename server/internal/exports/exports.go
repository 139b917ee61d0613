// Package exports builds, serves and removes the archives of "Download my data".
package exports

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/afero"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ambitus/server/internal/account"
	"ambitus/server/internal/api"
	"ambitus/server/internal/records"
)

const (
	exportLifetime   = time.Hour
	archiveExtension = ".zip"
	archiveFileMode  = 0o600
)

// The reasons for which an export or its archive is unavailable.
var (
	ErrNotFound = errors.New("export does not exist")
	ErrNotReady = errors.New("export status is not ready")
)

// Export is a row of the exports table.
type Export struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Status    api.ExportStatus
	ExpiresAt time.Time
}

// Queue schedules a call of Service.Build.
type Queue interface {
	EnqueueExport(ctx context.Context, exportID uuid.UUID) error
}

// Service manages exports. A build holds its row's lock and keeps its archive only if it commits,
// so a build that finishes after a deletion leaves no file.
type Service struct {
	db    *gorm.DB
	files afero.Fs
	queue Queue
}

// NewService returns a Service that keeps its archives in the root of files.
func NewService(db *gorm.DB, files afero.Fs, queue Queue) *Service {
	return &Service{db: db, files: files, queue: queue}
}

// Create replaces the user's export with a pending one and queues its build.
func (s *Service) Create(ctx context.Context, userID uuid.UUID) (Export, error) {
	export := Export{
		ID:        uuid.New(),
		UserID:    userID,
		Status:    api.ExportStatusPending,
		ExpiresAt: time.Now().Add(exportLifetime).Truncate(time.Second),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, userID); err != nil {
			return err
		}
		if err := s.RemoveForUser(tx, userID); err != nil {
			return err
		}
		return tx.Create(&export).Error
	})
	if err != nil {
		return Export{}, fmt.Errorf("create export: %w", err)
	}
	return export, s.queue.EnqueueExport(ctx, export.ID)
}

// Find returns the export if it belongs to the user and has not expired.
func (s *Service) Find(ctx context.Context, userID, exportID uuid.UUID) (Export, error) {
	var export Export
	err := s.db.WithContext(ctx).Where("id = ? AND user_id = ? AND expires_at > now()", exportID, userID).Take(&export).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Export{}, ErrNotFound
	}
	return export, err
}

// OpenArchive opens the archive of the user's export. The caller closes it.
func (s *Service) OpenArchive(ctx context.Context, userID, exportID uuid.UUID) (afero.File, error) {
	export, err := s.Find(ctx, userID, exportID)
	if err != nil {
		return nil, err
	}
	if export.Status != api.ExportStatusReady {
		return nil, ErrNotReady
	}
	file, err := s.files.Open(getArchiveName(exportID))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	return file, err
}

// Build writes the archive of a pending export. It does nothing if the export was removed.
func (s *Service) Build(ctx context.Context, exportID uuid.UUID) error {
	isWriteStarted := false
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The update locks the row. Readers see the new status only after the file is complete.
		var export Export
		result := selectPending(tx.Model(&export), exportID).Clauses(clause.Returning{}).Update("status", api.ExportStatusReady)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		intakes, err := records.ListLive(tx, export.UserID, records.Intakes)
		if err != nil {
			return err
		}
		songs, err := records.ListLive(tx, export.UserID, records.Songs)
		if err != nil {
			return err
		}
		archive, err := encodeArchive(intakes, songs)
		if err != nil {
			return err
		}
		isWriteStarted = true
		return afero.WriteFile(s.files, getArchiveName(exportID), archive, archiveFileMode)
	})
	if err != nil && isWriteStarted {
		// A timeout or a lost connection releases the lock, so a deletion may have preceded the write.
		return errors.Join(err, s.removeArchive(exportID))
	}
	return err
}

// MarkFailed ends a pending export whose build will not be retried.
func (s *Service) MarkFailed(ctx context.Context, exportID uuid.UUID) error {
	return selectPending(s.db.WithContext(ctx).Model(&Export{}), exportID).Update("status", api.ExportStatusFailed).Error
}

// RemoveForUser removes the user's export as part of tx. It waits for a running build.
func (s *Service) RemoveForUser(tx *gorm.DB, userID uuid.UUID) error {
	return s.removeSelected(tx.Where("user_id = ?", userID))
}

// PurgeExpired removes the expired exports, and old archives that have no row, as after a restore.
func (s *Service) PurgeExpired(ctx context.Context) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.removeSelected(tx.Where("expires_at <= now()"))
	})
	if err != nil {
		return err
	}
	entries, err := afero.ReadDir(s.files, ".")
	if err != nil {
		return fmt.Errorf("list archives: %w", err)
	}
	for _, entry := range entries {
		exportID, err := uuid.Parse(strings.TrimSuffix(entry.Name(), archiveExtension))
		if err != nil || time.Since(entry.ModTime()) < exportLifetime {
			continue
		}
		if err := s.removeArchive(exportID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) removeSelected(selection *gorm.DB) error {
	var removed []Export
	if err := selection.Clauses(clause.Returning{}).Delete(&removed).Error; err != nil {
		return fmt.Errorf("delete exports: %w", err)
	}
	for _, export := range removed {
		if err := s.removeArchive(export.ID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) removeArchive(exportID uuid.UUID) error {
	if err := s.files.Remove(getArchiveName(exportID)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("remove archive: %w", err)
	}
	return nil
}

func selectPending(db *gorm.DB, exportID uuid.UUID) *gorm.DB {
	return db.Where("id = ? AND status = ?", exportID, api.ExportStatusPending)
}

func getArchiveName(exportID uuid.UUID) string {
	return exportID.String() + archiveExtension
}
