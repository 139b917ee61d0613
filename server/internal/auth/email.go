// Package auth implements sign-in by mailed code, and the sessions that it creates.
package auth

import (
	"errors"
	"net/mail"
	"strings"
	"unicode"
)

// ErrInvalidEmail reports text that is not exactly one address.
var ErrInvalidEmail = errors.New("must be one ASCII address, such as singer@example.com")

// NormalizeEmail returns text without outer spaces and in lower case.
func NormalizeEmail(text string) (string, error) {
	email := strings.TrimSpace(text)
	// This precedes ToLower, which maps some non-ASCII letters to ASCII ones.
	if strings.ContainsFunc(email, func(character rune) bool { return character > unicode.MaxASCII }) {
		return "", ErrInvalidEmail
	}
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return strings.ToLower(email), nil
}
