package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"ambitus/server/internal/events"
)

// StreamEvents implements GET /events.
func (h *Handlers) StreamEvents(c *gin.Context) {
	session := getSession(c)
	// Subscribing before the handshake means that no change after the client's open event is missed.
	subscription := h.Hub.Subscribe(session.UserID, session.ID)
	defer h.Hub.Unsubscribe(subscription)

	upgrader := websocket.Upgrader{
		HandshakeTimeout: requestTimeout,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			if status >= http.StatusInternalServerError {
				abortWithError(c, reason)
				return
			}
			abortWithError(c, newInvalidRequest("", "request must be a same-origin WebSocket handshake"))
		},
	}
	// The upgrader writes its response directly to the connection. This sets the logged status.
	c.Status(http.StatusSwitchingProtocols)
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	events.ServeSocket(context.WithoutCancel(c.Request.Context()), connection, subscription, h.Sessions)
}

func (h *Handlers) publishEvent(c *gin.Context, kind events.Kind) {
	session := getSession(c)
	h.Relay.Publish(events.Event{Kind: kind, UserID: session.UserID, SessionID: session.ID})
}
