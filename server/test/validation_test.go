package test

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
)

func encodeJSON(t *testing.T, value any) string {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}

func TestInvalidRowIsRejectedWithItsField(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)

	for _, testCase := range []struct {
		collection string
		field      string
		value      any
	}{
		{intakes, "audio", "UklGRg=="},
		{intakes, "userId", uuid.NewString()},
		{intakes, "Tag", "another letter case"},
		{intakes, "syncState", "pending"},
		{intakes, "tag", ""},
		{intakes, "tag", strings.Repeat("🎤", 31)},
		{intakes, "tag", "null\x00byte"},
		{intakes, "a4Hz", 414.9},
		{intakes, "a4Hz", nil},
		{intakes, "a4Hz", "440"},
		{intakes, "noiseFloorDb", -100.1},
		{intakes, "highestMidi", 127.1},
		{intakes, "centroidHz", json.Number("1e999")},
		{intakes, "rangeSemitones", 24.5},
		{intakes, "rangeSemitones", json.Number("24.0")},
		{intakes, "lowestMidi", 70.0},
		{intakes, "tessituraLowMidi", 61.0},
		{intakes, "timbreLabel", "warm"},
		{intakes, "comfortableKey", "B♭ major"},
		{intakes, "comfortableKey", "C major\n"},
		{intakes, "validSteps", []any{"vowel", "vowel"}},
		{intakes, "validSteps", []any{"hum"}},
		{intakes, "createdAt", "2026-02-31T00:00:00Z"},
		{intakes, "updatedAt", "2026-05-03T09:30:00.000001Z"},
		{intakes, "updatedAt", "2026-05-03T09:30:00+02:00"},
		{intakes, "updatedAt", finalUpdatedAt},
		{songs, "filePath", "take.wav"},
		{songs, "title", ""},
		{songs, "title", strings.Repeat("a", 81)},
		{songs, "artist", strings.Repeat("a", 81)},
		{songs, "originalKey", "H major"},
		{songs, "melodyLowMidi", 77},
		{songs, "melodyHighMidi", 128},
	} {
		row := rowBuilders[testCase.collection]().with(testCase.field, testCase.value)
		device.put(testCase.collection, row).requireInvalidField(testCase.field)
	}
	assert.Zero(t, server.countRows("records"))
}

func TestMissingPropertyIsNamed(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)

	device.put(intakes, newIntake().without("vibratoRateHz")).requireInvalidField("vibratoRateHz")
	device.put(songs, newSong().deleteAt(1).without("createdAt")).requireInvalidField("createdAt")
}

func TestTombstoneWithContentIsRejected(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)

	device.put(songs, newSong().deleteAt(1).with("title", "Greensleeves")).requireInvalidField("title")
}

func TestValuesAtTheirLimitsAreAccepted(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	intake := newIntake().with("tag", strings.Repeat("🎤", 30)).with("a4Hz", 415.0).with("noiseFloorDb", -100.0).
		with("lowestMidi", 0.0).with("highestMidi", 127.0).with("stabilityCents", 12700.0).with("accuracyCents", 5e-324)

	device.store(intakes, intake)

	assert.Equal(t, []object{intake}, device.listRows(intakes))
}

func TestUnpairedSurrogateBecomesAReplacementCharacter(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)

	stored := device.store(intakes, newIntake().with("tag", json.RawMessage(`"cut \ud83c"`)))

	assert.Equal(t, "cut \ufffd", stored["tag"])
}

func TestBodyIDMustEqualThePathID(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)

	device.sendJSON(http.MethodPut, "/songs/"+uuid.NewString(), newSong()).requireInvalidField("id")
}

func TestInvalidParameterIsRejectedWithItsName(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)

	device.get("/intakes?since=yesterday").requireInvalidField("since")
	device.get("/intakes?since=2026-02-31T00:00:00Z").requireInvalidField("since")
	device.get("/intakes?since=2026-05-03T00:00:00%2B24:00").requireInvalidField("since")
	device.get("/intakes?limit=0").requireInvalidField("limit")
	device.get("/songs?limit=1001").requireInvalidField("limit")
	device.get("/songs?limit=many").requireInvalidField("limit")
	device.get("/exports/1").requireInvalidField("id")
	device.delete("/records?elapsedMs=0").requireInvalidField("requestId")
	device.delete("/records?requestId=" + uuid.NewString()).requireInvalidField("elapsedMs")
	device.delete("/records?elapsedMs=-1&requestId=" + uuid.NewString()).requireInvalidField("elapsedMs")
}

func TestEmptyOrRepeatedParameterIsRejected(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)

	device.get("/intakes?limit=").requireError(400, api.ErrorCodeInvalidRequest)
	device.get("/intakes?limit=1&limit=100000").requireError(400, api.ErrorCodeInvalidRequest)
	device.delete("/records?elapsedMs=&requestId="+uuid.NewString()).requireError(400, api.ErrorCodeInvalidRequest)
	device.delete("/records?elapsedMs=0&requestId=").requireError(400, api.ErrorCodeInvalidRequest)
}

func TestBodyThatIsNotOneJSONObjectIsRejected(t *testing.T) {
	device, song := startServer(t, nil).signIn(singerEmail), newSong()
	valid := encodeJSON(t, song)

	for _, body := range []string{
		"", "null", "[]", valid[:len(valid)-1], valid + valid, strings.Replace(valid, "Green", "\xff", 1), strings.Repeat("[", 16_000),
	} {
		device.send(http.MethodPut, fmt.Sprint("/songs/", song["id"]), strings.NewReader(body)).requireError(400, api.ErrorCodeInvalidRequest)
	}
}

func TestContentTypeMustBeJSON(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)

	device.withHeader("Content-Type", "audio/wav").put(songs, newSong()).requireError(400, api.ErrorCodeInvalidRequest)
	device.withHeader("Content-Type", "application/json; charset=utf-8").put(songs, newSong()).requireStatus(200)
}

func TestBodyLimitIsExactWithAndWithoutContentLength(t *testing.T) {
	device, song := startServer(t, nil).signIn(singerEmail), newSong()
	path, atLimit := fmt.Sprint("/songs/", song["id"]), fmt.Sprintf("%-16384s", encodeJSON(t, song))

	device.send(http.MethodPut, path, strings.NewReader(atLimit)).requireStatus(200)
	// MultiReader hides the length, so that body is sent in chunks.
	for _, body := range []io.Reader{strings.NewReader(atLimit + " "), io.MultiReader(strings.NewReader(atLimit + " "))} {
		failure := device.send(http.MethodPut, path, body).requireError(413, api.ErrorCodeBodyTooLarge)
		assert.Contains(t, failure.Message, "16384 bytes")
	}
}

// sendOnlyHeaders announces a body of contentLength bytes, sends none, and returns the status.
func (s *instance) sendOnlyHeaders(contentLength int) int {
	connection, err := new(net.Dialer).DialContext(s.t.Context(), "tcp", s.address)
	require.NoError(s.t, err)
	defer func() { _ = connection.Close() }()
	_, err = fmt.Fprintf(connection, "POST /auth/request HTTP/1.1\r\nHost: localhost\r\nContent-Length: %d\r\n\r\n", contentLength)
	require.NoError(s.t, err)
	received, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(s.t, err)
	return received.StatusCode
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	assert.Equal(t, 413, startServer(t, nil).sendOnlyHeaders(200_000_000))
}

func TestBodyThatNeverArrivesTimesOut(t *testing.T) {
	assert.Equal(t, 408, startServer(t, nil).sendOnlyHeaders(100))
}

func TestUnknownPathAndMethodUseTheErrorShape(t *testing.T) {
	anonymous := startServer(t, nil).newClient()

	anonymous.post("/audio").requireError(404, api.ErrorCodeNotFound)
	anonymous.post("/intakes").requireError(405, api.ErrorCodeMethodNotAllowed)
}
