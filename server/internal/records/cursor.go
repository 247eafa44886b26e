package records

import (
	"fmt"
	"regexp"
	"strconv"

	"retie/server/internal/account"
	"retie/server/internal/api"
)

// 18 digits always fit in an int64.
var cursorPattern = regexp.MustCompile(`^([0-9a-f-]{36})\.([0-9]{1,18})\.([0-9]{1,18})$`)

// cursor is a client's position in an account's changes.
type cursor struct {
	epoch    string
	sequence int64
	// purgedSequence is the account's value when the cursor was issued. A pull from the start passes through sequence
	// numbers below it, and that purge must not expire those pages.
	purgedSequence int64
}

func (c cursor) String() string {
	return fmt.Sprintf("%s.%d.%d", c.epoch, c.sequence, c.purgedSequence)
}

// resolveSince returns the sequence number after which the changes of owner are unknown to a client that sent since.
func resolveSince(since string, owner account.Account) (int64, error) {
	if since == "" {
		return 0, nil
	}
	position, err := parseCursor(since)
	if err != nil {
		return 0, err
	}
	// A sequence number from the future means a restore whose epoch rotation was omitted.
	if position.epoch != owner.Epoch || position.sequence > owner.ChangeSequence {
		return 0, errEpochChanged
	}
	if max(position.sequence, position.purgedSequence) < owner.PurgedSequence {
		return 0, api.NewError(api.ErrorCodeCursorExpired, "tombstones after since were purged; pull from the start")
	}
	return position.sequence, nil
}

func parseCursor(text string) (cursor, error) {
	match := cursorPattern.FindStringSubmatch(text)
	if match == nil {
		return cursor{}, api.NewError(api.ErrorCodeInvalidCursor, "since is not a cursor that this server issued")
	}
	sequence, err := strconv.ParseInt(match[2], 10, 64)
	if err != nil {
		return cursor{}, err
	}
	purgedSequence, err := strconv.ParseInt(match[3], 10, 64)
	return cursor{epoch: match[1], sequence: sequence, purgedSequence: purgedSequence}, err
}
