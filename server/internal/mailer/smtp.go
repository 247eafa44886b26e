// Package mailer sends sign-in codes by SMTP.
package mailer

import (
	"context"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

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
	return s.client.DialAndSendWithContext(ctx, message)
}
