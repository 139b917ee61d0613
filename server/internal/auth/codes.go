package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ambitus/server/internal/account"
)

// CodeLifetime is the time from a sign-in request to the expiry of its code.
const CodeLifetime = 10 * time.Minute

const (
	maxAttemptCount = 5
	codeCount       = 1_000_000
)

// The reasons for which Verify refuses a code.
var (
	ErrCodeIncorrect   = errors.New("code is incorrect")
	ErrCodeExpired     = errors.New("code is expired, used or was never requested")
	ErrTooManyAttempts = fmt.Errorf("code is locked after %d failed attempts", maxAttemptCount)
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	RequestID    uuid.UUID
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// MailQueue schedules a call of Codes.Send.
type MailQueue interface {
	EnqueueSignInMail(ctx context.Context, requestID uuid.UUID) error
}

// Mailer delivers a code.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// Codes issues and verifies sign-in codes. Its methods take addresses from NormalizeEmail.
type Codes struct {
	db       *gorm.DB
	secret   []byte
	sessions *Sessions
	queue    MailQueue
	mailer   Mailer
}

// NewCodes returns Codes whose hashes are keyed with secret.
func NewCodes(db *gorm.DB, secret string, sessions *Sessions, queue MailQueue, mailer Mailer) *Codes {
	return &Codes{db: db, secret: []byte(secret), sessions: sessions, queue: queue, mailer: mailer}
}

// Request replaces the address's code and queues its mail. It never reads the users table, so
// neither its result nor its duration depends on whether an account exists.
func (c *Codes) Request(ctx context.Context, email string) error {
	row := signInCode{Email: email, RequestID: uuid.New(), ExpiresAt: time.Now().Add(CodeLifetime)}
	if err := c.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store sign-in request: %w", err)
	}
	return c.queue.EnqueueSignInMail(ctx, row.RequestID)
}

// Send generates the request's code, stores its hash and mails it, so the code is never at rest.
// It does nothing for a request that is expired, used or replaced.
func (c *Codes) Send(ctx context.Context, requestID uuid.UUID) error {
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	var row signInCode
	result := c.db.WithContext(ctx).Model(&row).Clauses(clause.Returning{}).
		Where("request_id = ? AND expires_at > now()", requestID).
		Update("code_hash", c.hashCode(requestID, code))
	if result.Error != nil {
		return fmt.Errorf("store code hash: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return c.mailer.SendSignInCode(ctx, row.Email, code)
}

// Verify consumes the address's code and returns its user, created if necessary, with a new token.
func (c *Codes) Verify(ctx context.Context, email, code string) (user account.User, token string, err error) {
	isCorrect := false
	err = c.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := lockUsableCode(tx, email)
		if err != nil {
			return err
		}
		isCorrect = hmac.Equal(row.CodeHash, c.hashCode(row.RequestID, code))
		if !isCorrect {
			// Returning ErrCodeIncorrect here would roll the count back.
			return tx.Model(&row).Update("attempt_count", row.AttemptCount+1).Error
		}
		if err := tx.Delete(&row).Error; err != nil {
			return err
		}
		if user, err = account.FindOrCreate(tx, email); err != nil {
			return err
		}
		token, err = c.sessions.Create(tx, user.ID)
		return err
	})
	if err != nil {
		return account.User{}, "", err
	}
	if !isCorrect {
		return account.User{}, "", ErrCodeIncorrect
	}
	return user, token, nil
}

// PurgeExpired deletes the expired codes.
func (c *Codes) PurgeExpired(ctx context.Context) error {
	return c.db.WithContext(ctx).Where("expires_at <= now()").Delete(&signInCode{}).Error
}

// lockUsableCode locks the address's code, so that concurrent attempts are counted one at a time.
func lockUsableCode(tx *gorm.DB, email string) (signInCode, error) {
	var row signInCode
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("email = ? AND expires_at > now()", email).Take(&row).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return row, ErrCodeExpired
	case err != nil:
		return row, fmt.Errorf("lock sign-in code: %w", err)
	case row.AttemptCount >= maxAttemptCount:
		return row, ErrTooManyAttempts
	}
	return row, nil
}

// hashCode is keyed because an unkeyed hash of six digits can be reversed by enumeration.
func (c *Codes) hashCode(requestID uuid.UUID, code string) []byte {
	mac := hmac.New(sha256.New, c.secret)
	mac.Write([]byte("sign-in code:" + requestID.String() + ":" + code))
	return mac.Sum(nil)
}
