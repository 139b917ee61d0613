package test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
)

func TestCodeRequestsAreLimitedPerEmail(t *testing.T) {
	anonymous := startServer(t, variables{"RATE_LIMIT_REQUEST_PER_EMAIL": "1"}).newClient()
	anonymous.postCodeRequest(singerEmail).requireStatus(202)

	anonymous.postCodeRequest(" SINGER@example.com").requireError(429, api.ErrorCodeRateLimited)
	anonymous.postCodeRequest(otherEmail).requireStatus(202)
}

func TestCodeRequestsAreLimitedPerIP(t *testing.T) {
	anonymous := startServer(t, variables{"RATE_LIMIT_REQUEST_PER_IP": "1"}).newClient()
	anonymous.postCodeRequest(singerEmail).requireStatus(202)

	anonymous.postCodeRequest(otherEmail).requireError(429, api.ErrorCodeRateLimited)
}

func TestVerificationsAreLimitedPerEmail(t *testing.T) {
	anonymous := startServer(t, variables{"RATE_LIMIT_VERIFY_PER_EMAIL": "1"}).newClient()
	anonymous.verifyCode(singerEmail, "000000").requireStatus(422)

	anonymous.verifyCode(singerEmail, "000000").requireError(429, api.ErrorCodeRateLimited)
	anonymous.verifyCode(otherEmail, "000000").requireStatus(422)
}

func TestVerificationsAreLimitedPerIP(t *testing.T) {
	anonymous := startServer(t, variables{"RATE_LIMIT_VERIFY_PER_IP": "1"}).newClient()
	anonymous.verifyCode(singerEmail, "000000").requireStatus(422)

	anonymous.verifyCode(otherEmail, "000000").requireError(429, api.ErrorCodeRateLimited)
}

func TestExportsAreLimitedPerAccount(t *testing.T) {
	server := startServer(t, variables{"RATE_LIMIT_EXPORT_PER_ACCOUNT": "1"})
	device := server.signIn(singerEmail)
	device.post("/exports").requireStatus(202)

	device.post("/exports").requireError(429, api.ErrorCodeRateLimited)
	server.signIn(otherEmail).post("/exports").requireStatus(202)
}

func TestRetryAfterIsTheTimeUntilTheNextAllowedRequest(t *testing.T) {
	anonymous := startServer(t, variables{"RATE_LIMIT_REQUEST_PER_EMAIL": "2"}).newClient()
	anonymous.postCodeRequest(singerEmail).requireStatus(202)
	anonymous.postCodeRequest(singerEmail).requireStatus(202)

	seconds, err := strconv.Atoi(anonymous.postCodeRequest(singerEmail).requireStatus(429).header.Get("Retry-After"))

	require.NoError(t, err)
	assert.InDelta(t, 1800, seconds, waitTimeout.Seconds())
}

func TestForwardedForIsIgnoredByDefault(t *testing.T) {
	anonymous := startServer(t, variables{"RATE_LIMIT_REQUEST_PER_IP": "1"}).newClient()
	anonymous.withHeader("X-Forwarded-For", "192.0.2.1").postCodeRequest(singerEmail).requireStatus(202)

	anonymous.withHeader("X-Forwarded-For", "192.0.2.2").postCodeRequest(otherEmail).requireStatus(429)
}

func TestForwardedForFromATrustedProxyIdentifiesTheClient(t *testing.T) {
	anonymous := startServer(t, variables{"RATE_LIMIT_REQUEST_PER_IP": "1", "TRUSTED_PROXIES": "127.0.0.0/8"}).newClient()
	anonymous.withHeader("X-Forwarded-For", "192.0.2.1").postCodeRequest(singerEmail).requireStatus(202)

	anonymous.withHeader("X-Forwarded-For", "192.0.2.2").postCodeRequest(otherEmail).requireStatus(202)
	anonymous.withHeader("X-Forwarded-For", "192.0.2.3, 192.0.2.1").postCodeRequest(otherEmail).requireStatus(429)
}

func TestInstancesShareTheirRateLimits(t *testing.T) {
	limits := variables{"RATE_LIMIT_REQUEST_PER_EMAIL": "1"}
	first := startServer(t, limits)
	second := first.startInstance(limits)
	first.newClient().postCodeRequest(singerEmail).requireStatus(202)

	second.newClient().postCodeRequest(singerEmail).requireStatus(429)
}

func TestDeploymentsOnOneRedisShareNoLimitOrJob(t *testing.T) {
	limits := variables{"RATE_LIMIT_REQUEST_PER_EMAIL": "1"}
	first := startServer(t, limits)
	second := newAdditionalDeployment(t).startInstance(limits)

	assert.NotEqual(t, first.signIn(singerEmail).session.User.ID, second.signIn(singerEmail).session.User.ID)
}
