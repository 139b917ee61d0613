package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const sessionLifetime = 180 * 24 * time.Hour

// ErrInvalidSession reports a token or session that gives no access.
var ErrInvalidSession = errors.New("token is missing, malformed, expired or revoked")

// Session is a row of the sessions table. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Sessions issues, checks and revokes session tokens.
type Sessions struct {
	db     *gorm.DB
	secret []byte
	parser *jwt.Parser
}

// NewSessions returns Sessions whose tokens are signed with secret.
func NewSessions(db *gorm.DB, secret string) *Sessions {
	return &Sessions{
		db:     db,
		secret: []byte(secret),
		parser: jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired()),
	}
}

// Create stores a session as part of tx and returns its token.
func (s *Sessions) Create(tx *gorm.DB, userID uuid.UUID) (string, error) {
	session := Session{ID: uuid.New(), UserID: userID, ExpiresAt: time.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("store session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
}

// Authenticate returns the active session of token, or ErrInvalidSession.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	if _, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil }); err != nil {
		return Session{}, ErrInvalidSession
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, ErrInvalidSession
	}
	return s.FindActive(ctx, sessionID)
}

// FindSessionSQL is exported so that the benchmark gives pgbench the same statement.
const FindSessionSQL = `SELECT id, user_id, expires_at FROM sessions WHERE id = ? AND expires_at > now()`

// FindActive returns the session, or ErrInvalidSession if it is expired or revoked. A database
// failure is a different error, because clients sign out on ErrInvalidSession.
func (s *Sessions) FindActive(ctx context.Context, sessionID uuid.UUID) (Session, error) {
	var session Session
	err := s.db.WithContext(ctx).Raw(FindSessionSQL, sessionID.String()).Row().Scan(&session.ID, &session.UserID, &session.ExpiresAt)
	if errors.Is(err, sql.ErrNoRows) {
		return Session{}, ErrInvalidSession
	}
	if err != nil {
		return Session{}, fmt.Errorf("find session: %w", err)
	}
	return session, nil
}

// Revoke deletes the session.
func (s *Sessions) Revoke(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Where("id = ?", sessionID).Delete(&Session{}).Error
}

// PurgeExpired deletes the expired sessions.
func (s *Sessions) PurgeExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("expires_at <= now()").Delete(&Session{}).Error
}
