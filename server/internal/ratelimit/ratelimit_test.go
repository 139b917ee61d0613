package ratelimit

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIPv6AddressesShareTheSubjectOfTheirPrefix(t *testing.T) {
	assert.Equal(t, "2001:db8:0:1::/64", GetIPSubject("2001:db8:0:1:aaaa::1"))
}

func TestIPv4AddressIsItsOwnSubjectInEitherNotation(t *testing.T) {
	assert.Equal(t, "192.0.2.1", GetIPSubject("192.0.2.1"))
	assert.Equal(t, "192.0.2.1", GetIPSubject("::ffff:192.0.2.1"))
}
