package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailTrimsAndLowercases(t *testing.T) {
	email, err := NormalizeEmail(" \tLead.Singer+choir@Example.COM\u00a0")

	require.NoError(t, err)
	assert.Equal(t, "lead.singer+choir@example.com", email)
}

func TestNormalizeEmailRejectsAnythingButOneAddress(t *testing.T) {
	for _, text := range []string{
		"   ",
		"singer",
		"singer@example",
		"singer@[192.0.2.1]",
		"singer@@example.com",
		"Singer <singer@example.com>",
		"singer@example.com (comment)",
		`"lead singer"@example.com`,
		"singer@example.com, other@example.com",
		"singer@example.com\r\nBcc: other@example.com",
		"sin\x00ger@example.com",
		"\u212aey@example.com", // The Kelvin sign, whose lower case is k.
	} {
		t.Run(text, func(t *testing.T) {
			_, err := NormalizeEmail(text)

			assert.ErrorIs(t, err, ErrInvalidEmail)
		})
	}
}
