package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	// Events that occur within the interval share one Redis message.
	publishInterval   = 100 * time.Millisecond
	publishRetryDelay = time.Second
	publishTimeout    = 2 * time.Second
)

type batch struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Events     []Event   `json:"events"`
}

// Relay delivers events to the local hub, and to other instances through a Redis channel.
type Relay struct {
	hub        *Hub
	redis      *redis.Client
	channel    string
	instanceID uuid.UUID
	logger     *slog.Logger

	mutex sync.Mutex
	// A set, so that it grows with the number of active sessions and not with an outage's length.
	pending map[Event]struct{}
	queued  signal
}

// NewRelay returns a Relay. Instances that share a database must use the same channel.
func NewRelay(hub *Hub, redisClient *redis.Client, channel string, logger *slog.Logger) *Relay {
	return &Relay{
		hub: hub, redis: redisClient, channel: channel, instanceID: uuid.New(), logger: logger,
		pending: map[Event]struct{}{}, queued: newSignal(),
	}
}

// Publish announces a committed event. It never waits for Redis or for a client.
func (r *Relay) Publish(event Event) {
	r.hub.dispatchEvent(event)
	r.queueEvents(event)
}

// Run exchanges events with the other instances until ctx is done.
func (r *Relay) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { r.receiveBatches(ctx) })
	group.Go(func() { r.sendBatches(ctx) })
	group.Wait()
}

func (r *Relay) receiveBatches(ctx context.Context) {
	subscription := r.redis.Subscribe(ctx, r.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions() {
		switch message := received.(type) {
		case *redis.Subscription:
			// Redis does not replay what was published while the connection was down.
			r.hub.notifyAll()
		case *redis.Message:
			r.dispatchBatch(message.Payload)
		}
	}
}

func (r *Relay) dispatchBatch(payload string) {
	var received batch
	if err := json.Unmarshal([]byte(payload), &received); err != nil {
		r.logger.Warn("event batch is not valid JSON", "error", err)
		return
	}
	if received.InstanceID == r.instanceID {
		return
	}
	for _, event := range received.Events {
		r.hub.dispatchEvent(event)
	}
}

func (r *Relay) sendBatches(ctx context.Context) {
	// The events of the last requests before a shutdown are still sent.
	defer r.flushPending(ctx)
	for {
		select {
		case <-ctx.Done():
			return
		case <-r.queued:
		}
		delay := publishInterval
		if !r.flushPending(ctx) {
			delay = publishRetryDelay
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
	}
}

// flushPending publishes the pending events. On failure it queues them again and returns false.
func (r *Relay) flushPending(ctx context.Context) bool {
	events := r.takePending()
	if len(events) == 0 {
		return true
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(batch{InstanceID: r.instanceID, Events: events})
	if err == nil {
		err = r.redis.Publish(ctx, r.channel, payload).Err()
	}
	if err != nil {
		r.logger.WarnContext(ctx, "publishing events failed", "event_count", len(events), "error", err)
		r.queueEvents(events...)
	}
	return err == nil
}

func (r *Relay) queueEvents(events ...Event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, event := range events {
		r.pending[event] = struct{}{}
	}
	r.queued.send()
}

func (r *Relay) takePending() []Event {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	events := slices.Collect(maps.Keys(r.pending))
	clear(r.pending)
	return events
}
