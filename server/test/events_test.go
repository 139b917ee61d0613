package test

import (
	"fmt"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
)

type socket struct {
	t          *testing.T
	connection *websocket.Conn
}

func (c *client) openSocket() socket {
	c.t.Helper()
	connection, _, err := websocket.DefaultDialer.DialContext(c.t.Context(), "ws://"+c.address+"/events", c.header)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket{t: c.t, connection: connection}
}

func (s socket) requireChanged() {
	s.t.Helper()
	_, message, err := s.connection.ReadMessage()
	require.NoError(s.t, err)
	require.NoError(s.t, validateSchema("Event", message))
}

// requireClosed also proves that the socket received no message before its close frame.
func (s socket) requireClosed(expectedCode int) {
	s.t.Helper()
	_, message, err := s.connection.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "message %q, error %v", message, err)
}

// waitUntilSubscribed waits until instanceCount instances listen to the deployment's channel.
func (d *deployment) waitUntilSubscribed(instanceCount int64) {
	channel := fmt.Sprintf("ambitus:%s:events:%d", d.database.Name, d.database.Redis.Options().DB)
	waitUntil(d.t, "the instances are subscribed", func() bool {
		return d.database.Redis.PubSubNumSub(d.t.Context(), channel).Val()[channel] == instanceCount
	})
}

func TestChangesNotifyTheOtherDevice(t *testing.T) {
	_, deviceA, deviceB := startTwoDevices(t)
	listener := deviceB.openSocket()

	deviceA.store(intakes, newIntake())
	listener.requireChanged()
	deviceA.store(songs, newSong())
	listener.requireChanged()
	deviceA.deleteAllNow()
	listener.requireChanged()
}

func TestChangeNotifiesADeviceOnAnotherInstance(t *testing.T) {
	first := startServer(t, nil)
	second := first.startInstance(nil)
	first.waitUntilSubscribed(2)
	writer, listener := first.signIn(singerEmail), second.signIn(singerEmail).openSocket()

	writer.store(intakes, newIntake())

	listener.requireChanged()
}

func TestChangeNotifiesNeitherItsOwnSessionNorAnotherAccount(t *testing.T) {
	server := startServer(t, nil)
	server.waitUntilSubscribed(1)
	writer := server.signIn(singerEmail)
	ownSocket, otherSocket := writer.openSocket(), server.signIn(otherEmail).openSocket()

	writer.store(intakes, newIntake())
	server.stop()

	ownSocket.requireClosed(websocket.CloseGoingAway)
	otherSocket.requireClosed(websocket.CloseGoingAway)
}

func TestSignOutClosesThatSessionsSocketOnAnotherInstance(t *testing.T) {
	first := startServer(t, nil)
	second := first.startInstance(nil)
	first.waitUntilSubscribed(2)
	phone, tablet, laptop := first.signIn(singerEmail), first.signIn(singerEmail), first.signIn(singerEmail)
	phoneSocket, tabletSocket := phone.withInstance(second).openSocket(), tablet.withInstance(second).openSocket()

	phone.post("/auth/sign-out").requireStatus(204)

	phoneSocket.requireClosed(4401)
	laptop.store(intakes, newIntake())
	tabletSocket.requireChanged()
}

func TestAccountDeletionClosesEverySocket(t *testing.T) {
	_, deviceA, deviceB := startTwoDevices(t)
	socketA, socketB := deviceA.openSocket(), deviceB.openSocket()

	deviceA.delete("/account").requireStatus(204)

	socketA.requireClosed(4401)
	socketB.requireClosed(4401)
}

func TestSocketOfAnExpiredSessionClosesAtTheNextPing(t *testing.T) {
	server, deviceA, deviceB := startTwoDevices(t)
	listener := deviceB.openSocket()
	deviceA.store(intakes, newIntake())
	listener.requireChanged()

	server.executeSQL("UPDATE sessions SET expires_at = now()")

	listener.requireClosed(4401)
}

func TestFifthSocketOfASessionClosesTheOldest(t *testing.T) {
	_, deviceA, deviceB := startTwoDevices(t)
	var sockets []socket
	for range 5 {
		sockets = append(sockets, deviceB.openSocket())
	}

	sockets[0].requireClosed(4409)
	deviceA.store(intakes, newIntake())
	for _, remaining := range sockets[1:] {
		remaining.requireChanged()
	}
}

func TestOversizedClientMessageClosesTheSocket(t *testing.T) {
	listener := startServer(t, nil).signIn(singerEmail).openSocket()

	require.NoError(t, listener.connection.WriteMessage(websocket.BinaryMessage, make([]byte, 513)))

	listener.requireClosed(websocket.CloseMessageTooBig)
}

func TestRequestWithoutAHandshakeIsRejected(t *testing.T) {
	startServer(t, nil).signIn(singerEmail).get("/events").requireError(400, api.ErrorCodeInvalidRequest)
}

func TestHandshakeFromAnotherOriginIsRefused(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail).withHeader("Origin", "https://example.com")

	_, refusal, err := websocket.DefaultDialer.DialContext(t.Context(), "ws://"+device.address+"/events", device.header)

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	assert.Equal(t, 400, refusal.StatusCode)
}
