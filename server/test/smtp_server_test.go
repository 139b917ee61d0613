package test

import (
	"io"
	"net"
	"net/mail"
	"regexp"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

type mailMessage struct {
	recipients []string
	header     mail.Header
	code       string
}

// smtpServer accepts mail on loopback, without TLS.
type smtpServer struct {
	t        *testing.T
	port     string
	messages chan mailMessage
	// While isFailing is set, each message gets a temporary error and goes to refusedMessages.
	isFailing       atomic.Bool
	refusedMessages chan mailMessage
}

func startSMTPServer(t *testing.T) *smtpServer {
	listener := listenOnLoopback(t)
	_, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	sink := &smtpServer{t: t, port: port, messages: make(chan mailMessage, 100), refusedMessages: make(chan mailMessage, 100)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: sink}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	return sink
}

func (s *smtpServer) receiveMessage() mailMessage {
	s.t.Helper()
	return receiveValue(s.t, s.messages)
}

func receiveValue[T any](t *testing.T, channel <-chan T) T {
	t.Helper()
	var value T
	select {
	case value = <-channel:
	case <-time.After(waitTimeout):
		require.FailNow(t, "timeout while receiving from a channel")
	}
	return value
}

type smtpSession struct {
	server     *smtpServer
	recipients []string
}

func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(data io.Reader) error {
	parsed, err := mail.ReadMessage(data)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(parsed.Body)
	if err != nil {
		return err
	}
	message := mailMessage{recipients: s.recipients, header: parsed.Header, code: string(codePattern.Find(body))}
	if s.server.isFailing.Load() {
		s.server.refusedMessages <- message
		// Real servers quote the address in a refusal, and content filters quote the subject.
		return &smtp.SMTPError{Code: 451, Message: "deferred for " + s.recipients[0] + ": " + parsed.Header.Get("Subject")}
	}
	s.server.messages <- message
	return nil
}
