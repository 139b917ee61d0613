package events

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestSubscriberThatNeverReadsBlocksNoOther(t *testing.T) {
	hub, userID := NewHub(), uuid.New()
	stalled, active := hub.Subscribe(userID, uuid.New()), hub.Subscribe(userID, uuid.New())

	for range 10_000 {
		hub.dispatchEvent(Event{Kind: RecordsChanged, UserID: userID, SessionID: uuid.New()})
		<-active.changed
	}

	assert.Len(t, stalled.changed, 1)
}

func TestChangeSignalsOnlyTheUsersOtherSessions(t *testing.T) {
	hub, userID, sessionID := NewHub(), uuid.New(), uuid.New()
	origin := hub.Subscribe(userID, sessionID)
	otherSession := hub.Subscribe(userID, uuid.New())
	otherUser := hub.Subscribe(uuid.New(), uuid.New())

	hub.dispatchEvent(Event{Kind: RecordsChanged, UserID: userID, SessionID: sessionID})

	assert.Len(t, otherSession.changed, 1)
	assert.Empty(t, origin.changed)
	assert.Empty(t, otherUser.changed)
}

func TestUnsubscribeReleasesTheUsersEntry(t *testing.T) {
	hub := NewHub()

	hub.Unsubscribe(hub.Subscribe(uuid.New(), uuid.New()))

	assert.Empty(t, hub.subscriptions)
}

func TestSubscriptionAfterStopIsToldToClose(t *testing.T) {
	hub := NewHub()
	hub.Stop()

	assert.Len(t, hub.Subscribe(uuid.New(), uuid.New()).stopping, 1)
}
