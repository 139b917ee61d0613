package test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
)

func TestOnlySignInAndProbesArePublic(t *testing.T) {
	anonymous := startServer(t, nil).newClient()
	specification, _ := loadContract()

	var publicPaths []string
	for path, item := range specification.Paths.Map() {
		for method := range item.Operations() {
			if anonymous.send(method, strings.ReplaceAll(path, "{id}", uuid.NewString()), nil).status != 401 {
				publicPaths = append(publicPaths, path)
			}
		}
	}

	assert.ElementsMatch(t, []string{"/auth/request", "/auth/verify", "/healthz", "/readyz"}, publicPaths)
}

func TestTokenNeedsTheAlgorithmSecretAndExpiry(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	var issued jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(device.session.Token, &issued)
	require.NoError(t, err)
	expired := jwt.RegisteredClaims{ID: issued.ID, ExpiresAt: jwt.NewNumericDate(time.Now().Add(-time.Minute))}
	unknown := jwt.RegisteredClaims{ID: uuid.NewString(), ExpiresAt: issued.ExpiresAt}
	secret := []byte(signingSecret)

	for name, testCase := range map[string]struct {
		method         jwt.SigningMethod
		claims         jwt.RegisteredClaims
		key            any
		expectedStatus int
	}{
		"as issued":         {jwt.SigningMethodHS256, issued, secret, 200},
		"no signature":      {jwt.SigningMethodNone, issued, jwt.UnsafeAllowNoneSignatureType, 401},
		"another algorithm": {jwt.SigningMethodHS512, issued, secret, 401},
		"another secret":    {jwt.SigningMethodHS256, issued, []byte("another secret"), 401},
		"no expiry":         {jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: issued.ID}, secret, 401},
		"expired":           {jwt.SigningMethodHS256, expired, secret, 401},
		"unknown session":   {jwt.SigningMethodHS256, unknown, secret, 401},
	} {
		token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
		require.NoError(t, err)
		assert.Equal(t, testCase.expectedStatus, device.withHeader("Authorization", "Bearer "+token).get("/songs").status, name)
	}
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	server := startServer(t, nil)
	phone, tablet := server.signIn(singerEmail), server.signIn(singerEmail)

	phone.post("/auth/sign-out").requireStatus(204)

	phone.get("/intakes").requireError(401, api.ErrorCodeUnauthorized)
	tablet.get("/intakes").requireStatus(200)
}

func TestExpiredSessionIsRefused(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)

	server.executeSQL("UPDATE sessions SET expires_at = now()")

	device.get("/intakes").requireError(401, api.ErrorCodeUnauthorized)
}

func TestAccountDeletionRevokesEverySession(t *testing.T) {
	server := startServer(t, nil)
	phone, tablet := server.signIn(singerEmail), server.signIn(singerEmail)

	phone.delete("/account").requireStatus(204)

	phone.get("/intakes").requireError(401, api.ErrorCodeUnauthorized)
	tablet.get("/intakes").requireError(401, api.ErrorCodeUnauthorized)
}

func TestAccountDeletionLeavesNothingOfTheAccount(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	device.store(intakes, newIntake())
	device.deleteAllNow()
	device.store(songs, newSong())
	device.createReadyExport()
	userID := device.session.User.ID.String()
	require.Contains(t, server.dumpDatabase(), userID)

	device.delete("/account").requireStatus(204)

	assert.NotContains(t, server.dumpDatabase(), userID)
	assert.NotContains(t, server.dumpDatabase(), singerEmail)
	assert.Empty(t, server.listArchives())
}

func TestAccountDeletionKeepsOtherAccounts(t *testing.T) {
	server := startServer(t, nil)
	other, intake := server.signIn(otherEmail), newIntake()
	other.store(intakes, intake)

	server.signIn(singerEmail).delete("/account").requireStatus(204)

	assert.Equal(t, []object{intake}, other.listRows(intakes))
}

func TestPutThatWaitsForAnAccountDeletionIsUnauthorized(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	deletion := server.db.Begin()
	require.NoError(t, deletion.Exec("DELETE FROM users").Error)
	result := runInBackground(func() response { return device.put(intakes, newIntake()) })
	server.waitUntilBlocked()

	require.NoError(t, deletion.Commit().Error)

	receiveValue(t, result).requireError(401, api.ErrorCodeUnauthorized)
}
