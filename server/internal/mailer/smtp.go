// Package mailer sends sign-in codes by SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/wneessen/go-mail"

	"retie/server/internal/auth"
	"retie/server/internal/config"
)

const (
	sendTimeout = 8 * time.Second
	subject     = "Your Retie sign-in code"
	bodyFormat  = `Your Retie sign-in code is %s.

Enter it in the app within %.0f minutes. It works once.

If you did not ask for this code, you can ignore this message.
`
)

// unknownRecipientCodes are the enhanced status codes for a bad mailbox, domain or syntax (RFC 3463), and for a domain
// that accepts no mail (RFC 7505). Other refusals, such as 5.7.1 for relaying, are faults of the deployment.
var unknownRecipientCodes = []string{"5.1.1", "5.1.2", "5.1.3", "5.1.10"}

// SMTP implements auth.Mailer. It opens one connection per message.
type SMTP struct {
	client *mail.Client
	from   string
}

// NewSMTP validates settings without connecting.
func NewSMTP(settings config.SMTP) (*SMTP, error) {
	if err := mail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options := []mail.Option{mail.WithPort(int(settings.Port)), mail.WithTimeout(sendTimeout)}
	switch settings.Security {
	case config.SMTPSecurityStartTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case config.SMTPSecurityTLS:
		options = append(options, mail.WithSSL())
	case config.SMTPSecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthPlain),
			mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTP{client: client, from: settings.From}, nil
}

// SendSignInCode returns after the mail server has accepted the message.
func (s *SMTP) SendSignInCode(ctx context.Context, email, code string, lifetime time.Duration) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := message.From(s.from); err != nil {
		return err
	}
	if err := message.To(email); err != nil {
		return err
	}
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(bodyFormat, code, lifetime.Minutes()))
	err := s.client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*mail.SendError](err); ok && isUnknownRecipient(sendError) {
		return auth.ErrUnknownRecipient
	}
	return err
}

func isUnknownRecipient(sendError *mail.SendError) bool {
	return sendError.Reason == mail.ErrSMTPRcptTo && slices.Contains(unknownRecipientCodes, sendError.EnhancedStatusCode())
}
