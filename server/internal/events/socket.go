package events

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"ambitus/server/internal/api"
	"ambitus/server/internal/auth"
)

// The close codes of openapi.yaml.
const (
	closeSessionRevoked = 4401
	closeTooManySockets = 4409
)

const (
	pingInterval        = 30 * time.Second
	pongTimeout         = 75 * time.Second
	writeTimeout        = 5 * time.Second
	sessionCheckTimeout = 5 * time.Second
	maxIncomingBytes    = 512
)

// SessionFinder returns auth.ErrInvalidSession for a session that is expired or revoked.
type SessionFinder interface {
	FindActive(ctx context.Context, sessionID uuid.UUID) (auth.Session, error)
}

// ServeSocket writes the subscription's events to connection until either side ends it, and then
// closes connection.
func ServeSocket(ctx context.Context, connection *websocket.Conn, subscription *Subscription, sessions SessionFinder) {
	defer func() { _ = connection.Close() }()
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardIncoming(connection)
	}()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	// The session may have been revoked between authentication and subscription.
	subscription.revoked.send()
	for {
		select {
		case <-subscription.changed:
			if writeChanged(connection) != nil {
				return
			}
		case <-pingTicker.C:
			if connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
			// This detects an expiry, and a revocation whose event was lost.
			subscription.revoked.send()
		case <-subscription.revoked:
			if isRevoked(ctx, sessions, subscription.sessionID) {
				writeClose(connection, closeSessionRevoked, "session is revoked or expired")
				return
			}
		case <-subscription.evicted:
			writeClose(connection, closeTooManySockets, "session has too many sockets")
			return
		case <-subscription.stopping:
			writeClose(connection, websocket.CloseGoingAway, "server is shutting down")
			return
		case <-disconnected:
			return
		}
	}
}

// discardIncoming processes control frames until the connection fails or a pong is overdue.
func discardIncoming(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxIncomingBytes)
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
}

// isRevoked is false on a database failure, because the client signs out on closeSessionRevoked.
func isRevoked(ctx context.Context, sessions SessionFinder, sessionID uuid.UUID) bool {
	ctx, cancel := context.WithTimeout(ctx, sessionCheckTimeout)
	defer cancel()
	_, err := sessions.FindActive(ctx, sessionID)
	return errors.Is(err, auth.ErrInvalidSession)
}

func writeChanged(connection *websocket.Conn) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(api.Event{Type: api.EventTypeChanged})
}

// writeClose ignores a failure, because the connection is closed next in either case.
func writeClose(connection *websocket.Conn, code int, reason string) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, reason), time.Now().Add(writeTimeout))
}
