// Package mailer sends the sign-in mail by SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"ambitus/server/internal/auth"
	"ambitus/server/internal/config"
)

const smtpTimeout = 15 * time.Second

const (
	subjectFormat = "%s is your Ambitus sign-in code"
	bodyFormat    = `Your Ambitus sign-in code is %s

Enter it in the app. It works once, for %.0f minutes after you asked for it.

If you didn't ask for a code, you can ignore this email.
`
)

// Mailer opens one SMTP connection per message.
type Mailer struct {
	settings config.SMTP
}

// New returns a Mailer for the SMTP server in settings.
func New(settings config.SMTP) *Mailer {
	return &Mailer{settings: settings}
}

// SendSignInCode mails code to email.
func (m *Mailer) SendSignInCode(ctx context.Context, email, code string) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := message.From(m.settings.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(email); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(fmt.Sprintf(subjectFormat, code))
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(bodyFormat, code, auth.CodeLifetime.Minutes()))

	client, err := mail.NewClient(m.settings.Host, m.getClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	// A retry replaces the code, so a failed QUIT after an accepted message must not cause one.
	if err := client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return fmt.Errorf("send sign-in mail: %w", redactSendError(err))
	}
	return nil
}

// redactSendError drops the text of the SMTP reply, which can quote the address and the subject with
// its code. A task's error is logged and stored in Redis.
func redactSendError(err error) error {
	var sendError *mail.SendError
	if !errors.As(err, &sendError) {
		return err
	}
	return fmt.Errorf("%s: SMTP status %d, enhanced status %q", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
}

func (m *Mailer) getClientOptions() []mail.Option {
	options := []mail.Option{mail.WithPort(m.settings.Port), mail.WithTimeout(smtpTimeout)}
	switch m.settings.TLSMode {
	case config.TLSModeImplicit:
		options = append(options, mail.WithSSL())
	case config.TLSModeNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	}
	if m.settings.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(m.settings.Username),
			mail.WithPassword(m.settings.Password),
		)
	}
	return options
}
