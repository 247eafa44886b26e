package testsupport

import (
	"io"
	"net"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"retie/server/internal/config"
)

// The server refuses recipients in these domains: as nonexistent, and because it does not relay to them.
const (
	UnknownMailDomain   = "unknown.example"
	ForbiddenMailDomain = "forbidden.example"
)

// SMTPServer is an in-process mail server without TLS that keeps the last message of each recipient.
type SMTPServer struct {
	Settings            config.SMTP
	server              *smtp.Server
	messagesByRecipient sync.Map
}

// StartSMTPServer listens on a loopback port until the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	mailServer := &SMTPServer{Settings: config.SMTP{
		Host:     "127.0.0.1",
		Port:     uint16(listener.Addr().(*net.TCPAddr).Port),
		Security: config.SMTPSecurityNone,
		From:     "Retie <no-reply@example.com>",
	}}
	mailServer.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{messagesByRecipient: &mailServer.messagesByRecipient}, nil
	}))
	go mailServer.server.Serve(listener)
	t.Cleanup(mailServer.Stop)
	return mailServer
}

// Stop closes the server.
func (s *SMTPServer) Stop() {
	s.server.Close()
}

// GetLastMessage returns the headers and body of the last message to recipient, or "".
func (s *SMTPServer) GetLastMessage(recipient string) string {
	stored, _ := s.messagesByRecipient.Load(recipient)
	message, _ := stored.(string)
	return message
}

type smtpSession struct {
	messagesByRecipient *sync.Map
	recipient           string
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	switch _, domain, _ := strings.Cut(recipient, "@"); domain {
	case UnknownMailDomain:
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 2}, Message: "Domain not found"}
	case ForbiddenMailDomain:
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "Relay access denied"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.messagesByRecipient.Store(s.recipient, string(message))
	return err
}
