// Package events tells a user's WebSockets about changes and revocations, across instances.
package events

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

const maxSubscriptionsPerSession = 4

// Kind is the type of an Event.
type Kind string

const (
	// RecordsChanged makes the user's other sessions pull.
	RecordsChanged Kind = "records-changed"
	// SessionsRevoked makes the user's sockets check that their session is still active.
	SessionsRevoked Kind = "sessions-revoked"
)

// Event is a committed change to a user's data.
type Event struct {
	Kind   Kind      `json:"kind"`
	UserID uuid.UUID `json:"userId"`
	// SessionID is the session that caused the event.
	SessionID uuid.UUID `json:"sessionId"`
}

// signal holds at most one pending notification. Sending never blocks, so a slow receiver delays
// no one and uses constant memory.
type signal chan struct{}

func newSignal() signal {
	return make(signal, 1)
}

func (s signal) send() {
	select {
	case s <- struct{}{}:
	default:
	}
}

// Subscription receives the events for one socket.
type Subscription struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	changed   signal
	revoked   signal
	evicted   signal
	stopping  signal
}

// Hub routes events to the subscriptions of this instance.
type Hub struct {
	mutex         sync.Mutex
	subscriptions map[uuid.UUID][]*Subscription // By user id, oldest first.
	isStopping    bool
	emptied       *sync.Cond
}

// NewHub returns a Hub without subscriptions.
func NewHub() *Hub {
	hub := &Hub{subscriptions: map[uuid.UUID][]*Subscription{}}
	hub.emptied = sync.NewCond(&hub.mutex)
	return hub
}

// Subscribe adds a subscription, and evicts the session's oldest ones above the limit. The caller
// passes the result to Unsubscribe.
func (h *Hub) Subscribe(userID, sessionID uuid.UUID) *Subscription {
	subscription := &Subscription{
		userID: userID, sessionID: sessionID,
		changed: newSignal(), revoked: newSignal(), evicted: newSignal(), stopping: newSignal(),
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopping {
		subscription.stopping.send()
	}
	h.subscriptions[userID] = append(h.subscriptions[userID], subscription)

	sessionSubscriptionCount := 0
	for _, other := range slices.Backward(h.subscriptions[userID]) {
		if other.sessionID != sessionID {
			continue
		}
		if sessionSubscriptionCount++; sessionSubscriptionCount > maxSubscriptionsPerSession {
			other.evicted.send()
		}
	}
	return subscription
}

// Unsubscribe removes subscription.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := subscription.userID
	h.subscriptions[userID] = slices.DeleteFunc(h.subscriptions[userID], func(other *Subscription) bool { return other == subscription })
	if len(h.subscriptions[userID]) == 0 {
		delete(h.subscriptions, userID)
	}
	if len(h.subscriptions) == 0 {
		h.emptied.Broadcast()
	}
}

// Stop tells every socket to close, and waits until all have unsubscribed.
func (h *Hub) Stop() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isStopping = true
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range subscriptions {
			subscription.stopping.send()
		}
	}
	for len(h.subscriptions) > 0 {
		h.emptied.Wait()
	}
}

func (h *Hub) dispatchEvent(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range h.subscriptions[event.UserID] {
		switch {
		case event.Kind == SessionsRevoked:
			subscription.revoked.send()
		case event.Kind == RecordsChanged && subscription.sessionID != event.SessionID:
			subscription.changed.send()
		}
	}
}

// notifyAll makes every client pull, for when events may have been missed.
func (h *Hub) notifyAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range subscriptions {
			subscription.changed.send()
		}
	}
}
