// Package events tells an account's connected devices that it has changed. Redis carries the events between instances.
package events

import (
	"context"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"retie/server/internal/api"
	"retie/server/internal/auth"
)

const publishTimeout = 500 * time.Millisecond

// Subscription receives the changes that the account's other tokens make.
type Subscription struct {
	// Changes holds at most one event: later ones merge into it, so a slow device blocks nothing.
	Changes  chan struct{}
	identity auth.Identity
}

func (s *Subscription) signalChange() {
	select {
	case s.Changes <- struct{}{}:
	default:
	}
}

// Broker publishes events and distributes them to this instance's subscriptions.
type Broker struct {
	client      *redis.Client
	channelName string
	logger      *slog.Logger
	pubSub      *redis.PubSub
	done        chan struct{}

	mutex                  sync.Mutex
	subscriptionsByAccount map[string]map[*Subscription]struct{}
}

// StartBroker subscribes to the Redis channel of namespace and distributes its events until Stop.
func StartBroker(ctx context.Context, client *redis.Client, namespace string, logger *slog.Logger) (*Broker, error) {
	broker := &Broker{
		client:                 client,
		channelName:            namespace + ":changes",
		logger:                 logger,
		done:                   make(chan struct{}),
		subscriptionsByAccount: map[string]map[*Subscription]struct{}{},
	}
	broker.pubSub = client.Subscribe(ctx, broker.channelName)
	if _, err := broker.pubSub.Receive(ctx); err != nil {
		broker.pubSub.Close()
		return nil, api.NewUnavailableError("Redis", err)
	}
	go broker.distributeEvents()
	return broker, nil
}

// Stop ends the distribution and closes Done. It may be called again.
func (b *Broker) Stop() {
	_ = b.pubSub.Close() // It fails only if the connection is closed already.
}

// Done is closed after Stop.
func (b *Broker) Done() <-chan struct{} {
	return b.done
}

// PublishChange reports a committed change that origin made. A failure is only logged: the change is stored, and
// devices get it with their next pull.
func (b *Broker) PublishChange(ctx context.Context, origin auth.Identity) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	if err := b.client.Publish(ctx, b.channelName, origin.AccountID+":"+origin.TokenID).Err(); err != nil {
		b.logger.WarnContext(ctx, "publish change failed", "accountId", origin.AccountID, "error", err)
	}
}

// Subscribe registers identity for events until Unsubscribe. It fails if Redis could not deliver any.
func (b *Broker) Subscribe(ctx context.Context, identity auth.Identity) (*Subscription, error) {
	if err := b.client.Ping(ctx).Err(); err != nil {
		return nil, api.NewUnavailableError("Redis", err)
	}
	subscription := &Subscription{Changes: make(chan struct{}, 1), identity: identity}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.subscriptionsByAccount[identity.AccountID] == nil {
		b.subscriptionsByAccount[identity.AccountID] = map[*Subscription]struct{}{}
	}
	b.subscriptionsByAccount[identity.AccountID][subscription] = struct{}{}
	return subscription, nil
}

// Unsubscribe removes subscription.
func (b *Broker) Unsubscribe(subscription *Subscription) {
	accountID := subscription.identity.AccountID
	b.mutex.Lock()
	defer b.mutex.Unlock()
	delete(b.subscriptionsByAccount[accountID], subscription)
	if len(b.subscriptionsByAccount[accountID]) == 0 {
		delete(b.subscriptionsByAccount, accountID)
	}
}

func (b *Broker) distributeEvents() {
	defer close(b.done)
	for received := range b.pubSub.ChannelWithSubscriptions() {
		switch message := received.(type) {
		case *redis.Message:
			accountID, originTokenID, _ := strings.Cut(message.Payload, ":")
			b.signalAccount(accountID, originTokenID)
		case *redis.Subscription:
			// The client has reconnected, and Redis keeps no events from the time in between.
			b.signalAllAccounts()
		}
	}
}

func (b *Broker) signalAccount(accountID, originTokenID string) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for subscription := range b.subscriptionsByAccount[accountID] {
		if subscription.identity.TokenID != originTokenID {
			subscription.signalChange()
		}
	}
}

func (b *Broker) signalAllAccounts() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscriptions := range b.subscriptionsByAccount {
		for subscription := range subscriptions {
			subscription.signalChange()
		}
	}
}
