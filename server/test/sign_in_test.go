package test

import (
	"strings"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
)

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestSignInMailGoesToTheAddressWithTheCodeInSubjectAndBody(t *testing.T) {
	server := startServer(t, nil)

	server.newClient().postCodeRequest(singerEmail).requireStatus(202)

	message := server.smtp.receiveMessage()
	assert.Equal(t, []string{singerEmail}, message.recipients)
	assert.Contains(t, message.header.Get("From"), "<no-reply@example.com>")
	assert.Regexp(t, `^\d{6}$`, message.code)
	assert.Equal(t, message.code+" is your Ambitus sign-in code", message.header.Get("Subject"))
}

func TestLetterCaseAndOuterSpacesMakeNoSecondAccount(t *testing.T) {
	server := startServer(t, nil)

	first := server.signIn(singerEmail)
	second := server.signIn("  Singer@EXAMPLE.com ")

	assert.Equal(t, api.User{ID: first.session.User.ID, Email: singerEmail}, second.session.User)
	assert.Equal(t, 1, server.countRows("users"))
}

func TestRequestAloneCreatesNoAccount(t *testing.T) {
	server := startServer(t, nil)

	server.requestCode(singerEmail)

	assert.Zero(t, server.countRows("users"))
}

func TestAddressWithAMailHeaderIsRejected(t *testing.T) {
	server := startServer(t, nil)

	server.newClient().postCodeRequest(singerEmail + "\r\nBcc: " + otherEmail).requireInvalidField("email")
}

func TestCodeIsValidOnceUnderConcurrentRequests(t *testing.T) {
	server := startServer(t, nil)
	code := server.requestCode(singerEmail)

	responses := runConcurrently(10, func(int) response { return server.newClient().verifyCode(singerEmail, code) })

	assert.Equal(t, map[api.ErrorCode]int{"ok": 1, api.ErrorCodeCodeExpired: 9}, countOutcomes(responses))
}

func TestCodeExpiresTenMinutesAfterItsRequest(t *testing.T) {
	server := startServer(t, nil)
	code := server.requestCode(singerEmail)

	server.executeSQL("UPDATE sign_in_codes SET expires_at = expires_at - interval '9 minutes'")
	server.newClient().verifyCode(singerEmail, getWrongCode(code)).requireError(422, api.ErrorCodeCodeIncorrect)

	server.executeSQL("UPDATE sign_in_codes SET expires_at = expires_at - interval '1 minute'")
	server.newClient().verifyCode(singerEmail, code).requireError(422, api.ErrorCodeCodeExpired)
}

func TestCorrectCodeIsAcceptedAsTheFifthAttempt(t *testing.T) {
	server := startServer(t, nil)
	code := server.requestCode(singerEmail)
	for range 4 {
		server.newClient().verifyCode(singerEmail, getWrongCode(code)).requireError(422, api.ErrorCodeCodeIncorrect)
	}

	server.newClient().verifyCode(singerEmail, code).requireStatus(200)
}

func TestConcurrentRequestsGetOnlyFiveAttempts(t *testing.T) {
	server := startServer(t, nil)
	code := server.requestCode(singerEmail)

	responses := runConcurrently(20, func(int) response { return server.newClient().verifyCode(singerEmail, getWrongCode(code)) })

	expected := map[api.ErrorCode]int{api.ErrorCodeCodeIncorrect: 5, api.ErrorCodeTooManyAttempts: 15}
	assert.Equal(t, expected, countOutcomes(responses))
	server.newClient().verifyCode(singerEmail, code).requireError(422, api.ErrorCodeTooManyAttempts)
}

func TestNewCodeGetsNewAttempts(t *testing.T) {
	server := startServer(t, nil)
	code := server.requestCode(singerEmail)
	runConcurrently(5, func(int) response { return server.newClient().verifyCode(singerEmail, getWrongCode(code)) })

	server.newClient().verifyCode(singerEmail, server.requestCode(singerEmail)).requireStatus(200)
}

func TestNewRequestInvalidatesTheEarlierCode(t *testing.T) {
	server := startServer(t, nil)
	earlierCode := server.requestCode(singerEmail)

	server.newClient().postCodeRequest(singerEmail).requireStatus(202)

	server.newClient().verifyCode(singerEmail, earlierCode).requireError(422, api.ErrorCodeCodeIncorrect)
}

func TestCodeIsBoundToItsAddress(t *testing.T) {
	server := startServer(t, nil)
	code := server.requestCode(singerEmail)
	server.requestCode(otherEmail)

	server.newClient().verifyCode(otherEmail, code).requireError(422, api.ErrorCodeCodeIncorrect)
}

func TestResponsesDoNotRevealWhetherAnAccountExists(t *testing.T) {
	server := startServer(t, nil)
	server.signIn(singerEmail)
	collectResponses := func(email string) []response {
		withoutCode := server.newClient().verifyCode(email, "000000")
		requested := server.newClient().postCodeRequest(email)
		withWrongCode := server.newClient().verifyCode(email, getWrongCode(server.smtp.receiveMessage().code))
		responses := []response{withoutCode, requested, withWrongCode}
		for _, received := range responses {
			received.header.Del("Date")
		}
		return responses
	}

	assert.Equal(t, collectResponses(singerEmail), collectResponses(otherEmail))
}

func TestDatabaseHoldsOnlyAHashOfTheCode(t *testing.T) {
	server := startServer(t, nil)

	code := server.requestCode(singerEmail)

	assert.Equal(t, 1, server.countRows("sign_in_codes WHERE length(code_hash) = 32 AND position(convert_to(?, 'UTF8') IN code_hash) = 0", code))
}

func TestMailTaskHoldsOnlyTheRequestID(t *testing.T) {
	server := startServer(t, nil)
	server.smtp.isFailing.Store(true)
	server.newClient().postCodeRequest(singerEmail).requireStatus(202)
	refusedCode := receiveValue(t, server.smtp.refusedMessages).code

	var tasks []*asynq.TaskInfo
	waitUntil(t, "the task waits for a retry", func() bool {
		tasks, _ = server.newInspector().ListRetryTasks(server.getQueueName())
		return len(tasks) == 1
	})

	assert.Equal(t, 1, server.countRows("sign_in_codes WHERE request_id::text = ?", string(tasks[0].Payload)))
	assert.NotContains(t, tasks[0].LastErr, refusedCode)
}

func TestRefusedMailIsLoggedWithoutItsAddressOrCode(t *testing.T) {
	server := startServer(t, nil)
	server.smtp.isFailing.Store(true)

	server.newClient().postCodeRequest(singerEmail).requireStatus(202)

	refusedCode := receiveValue(t, server.smtp.refusedMessages).code
	waitUntil(t, "the failure is logged", func() bool { return strings.Contains(server.logs.String(), "task failed") })
	logs := server.logs.String()
	assert.Contains(t, logs, "SMTP status 451")
	assert.NotContains(t, logs, singerEmail)
	assert.NotRegexp(t, `[^.\w]`+refusedCode+`\b`, logs)
}

func TestMailIsRetriedAfterAnSMTPFailure(t *testing.T) {
	server := startServer(t, nil)
	server.smtp.isFailing.Store(true)
	server.newClient().postCodeRequest(singerEmail).requireStatus(202)
	receiveValue(t, server.smtp.refusedMessages)

	server.smtp.isFailing.Store(false)

	server.newClient().verifyCode(singerEmail, server.smtp.receiveMessage().code).requireStatus(200)
}

func TestMailRetriesEndWhenTheCodeExpires(t *testing.T) {
	server := startServer(t, nil)
	server.smtp.isFailing.Store(true)
	server.newClient().postCodeRequest(singerEmail).requireStatus(202)
	receiveValue(t, server.smtp.refusedMessages)

	server.executeSQL("UPDATE sign_in_codes SET expires_at = now()")

	waitUntil(t, "the queue is empty", func() bool {
		queue, err := server.newInspector().GetQueueInfo(server.getQueueName())
		require.NoError(t, err)
		return queue.Size == 0
	})
}

func TestMailIsNotSentWithoutTLSByDefault(t *testing.T) {
	server := startServer(t, variables{"SMTP_TLS": ""})

	server.newClient().postCodeRequest(singerEmail).requireStatus(202)

	waitUntil(t, "the missing STARTTLS is logged", func() bool { return strings.Contains(server.logs.String(), "STARTTLS") })
	assert.Empty(t, server.smtp.messages)
}

func TestLogsHoldNoCodeTokenOrRowContent(t *testing.T) {
	server := startServer(t, nil)
	code := server.requestCode(singerEmail)
	token := decodeResponse[api.Session](server.newClient().verifyCode(singerEmail, code)).Token
	server.newClient().withHeader("Authorization", "Bearer "+token).store(songs, newSong())

	server.stop()

	logs := server.logs.String()
	assert.Contains(t, logs, `"route":"/songs/:id","status":200`)
	assert.NotRegexp(t, `[^.\w]`+code+`\b`, logs)
	assert.NotContains(t, logs, token)
	assert.NotContains(t, logs, "Greensleeves")
}

func (d *deployment) newInspector() *asynq.Inspector {
	return asynq.NewInspectorFromRedisClient(d.database.Redis)
}

func (d *deployment) getQueueName() string {
	return "ambitus:" + d.database.Name
}
