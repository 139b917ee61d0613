package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func getRequiredVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":     "postgres://localhost:5432/ambitus",
		"REDIS_URL":        "redis://localhost:6379/0",
		"SIGNING_SECRET":   "0123456789abcdef0123456789abcdef",
		"EXPORT_DIRECTORY": "exports",
		"SMTP_HOST":        "localhost",
		"MAIL_FROM":        "Ambitus <no-reply@example.com>",
	}
}

func TestDefaultsExposeNothing(t *testing.T) {
	settings, err := Load(getRequiredVariables())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
	assert.Equal(t, TLSModeStartTLS, settings.SMTP.TLSMode)
	assert.Empty(t, settings.TrustedProxies)
}

func TestEveryMissingVariableIsNamed(t *testing.T) {
	_, err := Load(map[string]string{})

	for variable := range getRequiredVariables() {
		assert.ErrorContains(t, err, variable)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for _, testCase := range []struct{ variable, value string }{
		{"LISTEN_ADDRESS", "8080"},
		{"TRUSTED_PROXIES", "10.0.0.0/8,proxy"},
		{"DATABASE_URL", "postgres://localhost:port/ambitus"},
		{"DATABASE_POOL_SIZE", "1"},
		{"REDIS_URL", "localhost:6379"},
		{"SIGNING_SECRET", "0123456789abcdef0123456789abcde"},
		{"PURGE_INTERVAL", "10ms"},
		{"PURGE_INTERVAL", "often"},
		{"LOG_LEVEL", "verbose"},
		{"MAX_LIVE_ROWS", "0"},
		{"MAX_TOTAL_ROWS", "19999"},
		{"SMTP_PORT", "65536"},
		{"SMTP_PORT", "smtp"},
		{"SMTP_TLS", "false"},
		{"SMTP_USERNAME", "without-password"},
		{"MAIL_FROM", "Ambitus"},
		{"RATE_LIMIT_REQUEST_PER_IP", "0"},
		{"RATE_LIMIT_VERIFY_PER_EMAIL", "many"},
	} {
		t.Run(testCase.variable+"="+testCase.value, func(t *testing.T) {
			environment := getRequiredVariables()
			environment[testCase.variable] = testCase.value

			_, err := Load(environment)

			assert.ErrorContains(t, err, testCase.variable)
		})
	}
}

func TestErrorHoldsNoSecret(t *testing.T) {
	environment := getRequiredVariables()
	environment["SIGNING_SECRET"] = "confidential"
	environment["DATABASE_URL"] = "postgres://user:confidential@localhost:port/ambitus"
	environment["REDIS_URL"] = "redis://user:confidential@localhost:port"

	_, err := Load(environment)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "confidential")
}

func TestTrustedProxiesMayContainSpaces(t *testing.T) {
	environment := getRequiredVariables()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8, ::1"

	settings, err := Load(environment)

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, settings.TrustedProxies)
}
