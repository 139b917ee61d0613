package test

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
)

var httpClient = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 32}}

// loadContract reads the file itself, not the copy that is embedded in the server.
var loadContract = sync.OnceValues(func() (*openapi3.T, routers.Router) {
	specification, err := openapi3.NewLoader().LoadFromFile("../openapi.yaml")
	if err != nil {
		panic(err)
	}
	router, err := legacy.NewRouter(specification)
	if err != nil {
		panic(err)
	}
	return specification, router
})

func init() {
	openapi3filter.RegisterBodyDecoder("application/zip", openapi3filter.FileBodyDecoder)
}

// client is one device. Its methods that return a response are safe in any goroutine.
type client struct {
	t       *testing.T
	address string
	header  http.Header
	session api.Session
}

func (s *instance) newClient() *client {
	return &client{t: s.t, address: s.address, header: http.Header{"Content-Type": {"application/json"}}}
}

// signIn signs a new device in with the mailed code.
func (s *instance) signIn(email string) *client {
	s.t.Helper()
	code := s.requestCode(email)
	session := decodeResponse[api.Session](s.newClient().verifyCode(email, code).requireStatus(200))
	device := s.newClient().withHeader("Authorization", "Bearer "+session.Token)
	device.session = session
	return device
}

// requestCode returns the code from the mail that its request causes.
func (s *instance) requestCode(email string) string {
	s.t.Helper()
	s.newClient().postCodeRequest(email).requireStatus(202)
	return s.smtp.receiveMessage().code
}

func (c *client) withHeader(name, value string) *client {
	copied := *c
	copied.header = maps.Clone(c.header)
	copied.header.Set(name, value)
	return &copied
}

func (c *client) withInstance(server *instance) *client {
	copied := *c
	copied.address = server.address
	return &copied
}

func (c *client) postCodeRequest(email string) response {
	return c.sendJSON(http.MethodPost, "/auth/request", object{"email": email})
}

func (c *client) verifyCode(email, code string) response {
	return c.sendJSON(http.MethodPost, "/auth/verify", object{"email": email, "code": code})
}

func (c *client) put(collection string, row object) response {
	return c.sendJSON(http.MethodPut, fmt.Sprintf("/%s/%s", collection, row["id"]), row)
}

// store puts row and returns the row that won.
func (c *client) store(collection string, row object) object {
	c.t.Helper()
	return decodeResponse[object](c.put(collection, row).requireStatus(200))
}

func (c *client) deleteRecords(requestID string, elapsed time.Duration) response {
	return c.delete(fmt.Sprintf("/records?requestId=%s&elapsedMs=%d", requestID, elapsed.Milliseconds()))
}

func (c *client) deleteAllNow() {
	c.t.Helper()
	c.deleteRecords(uuid.NewString(), 0).requireStatus(204)
}

type page struct {
	Rows      []object `json:"rows"`
	NextSince string   `json:"nextSince"`
	HasMore   bool     `json:"hasMore"`
}

// getPage omits since if it is empty, and limit if it is 0.
func (c *client) getPage(collection, since string, limit int) page {
	c.t.Helper()
	query := url.Values{}
	if since != "" {
		query.Set("since", since)
	}
	if limit != 0 {
		query.Set("limit", fmt.Sprint(limit))
	}
	return decodeResponse[page](c.get("/" + collection + "?" + query.Encode()).requireStatus(200))
}

// pull follows the cursor to the end, and returns all pages as one.
func (c *client) pull(collection, since string, limit int) page {
	c.t.Helper()
	merged := page{NextSince: since, HasMore: true}
	for merged.HasMore {
		next := c.getPage(collection, merged.NextSince, limit)
		merged = page{Rows: append(merged.Rows, next.Rows...), NextSince: next.NextSince, HasMore: next.HasMore}
	}
	return merged
}

func (c *client) listRows(collection string) []object {
	c.t.Helper()
	return c.pull(collection, "", 0).Rows
}

func (c *client) get(path string) response    { return c.send(http.MethodGet, path, nil) }
func (c *client) post(path string) response   { return c.send(http.MethodPost, path, nil) }
func (c *client) delete(path string) response { return c.send(http.MethodDelete, path, nil) }

func (c *client) sendJSON(method, path string, body any) response {
	encoded, err := json.Marshal(body)
	if err != nil {
		panic(err)
	}
	return c.send(method, path, bytes.NewReader(encoded))
}

// send fails the test if the response does not match openapi.yaml.
func (c *client) send(method, path string, body io.Reader) response {
	result, err := c.exchange(method, path, body)
	assert.NoError(c.t, err, "%s %s", method, path)
	result.t = c.t
	return result
}

func (c *client) exchange(method, path string, body io.Reader) (response, error) {
	request, err := http.NewRequestWithContext(c.t.Context(), method, "http://"+c.address+path, body)
	if err != nil {
		return response{}, err
	}
	request.Header = c.header.Clone()
	received, err := httpClient.Do(request)
	if err != nil {
		return response{}, err
	}
	content, err := io.ReadAll(received.Body)
	result := response{status: received.StatusCode, header: received.Header, body: content}
	return result, errors.Join(err, received.Body.Close(), validateResponse(request, result))
}

func validateResponse(request *http.Request, received response) error {
	_, router := loadContract()
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return validateSchema("Error", received.body)
	}
	// The default response stands only for these statuses. Any other must be listed.
	isDefault := received.status == 408 || received.status == 500 || received.status == 503
	if !isDefault && route.Operation.Responses.Status(received.status) == nil {
		return fmt.Errorf("openapi.yaml does not list status %d for %s", received.status, route.Operation.OperationID)
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 received.status,
		Header:                 received.header,
		Body:                   io.NopCloser(bytes.NewReader(received.body)),
	})
}

func validateSchema(name string, content []byte) error {
	var value any
	if err := json.Unmarshal(content, &value); err != nil {
		return err
	}
	specification, _ := loadContract()
	return specification.Components.Schemas[name].Value.VisitJSON(value)
}

type response struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

func (r response) requireStatus(expected int) response {
	r.t.Helper()
	require.Equal(r.t, expected, r.status, "body: %s", r.body)
	return r
}

func (r response) requireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	failure := decodeResponse[api.Error](r.requireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, failure.Code)
	return failure
}

func (r response) requireInvalidField(expected string) {
	r.t.Helper()
	failure := r.requireError(400, api.ErrorCodeInvalidRequest)
	require.Equal(r.t, &expected, failure.Field, "body: %s", r.body)
	require.Contains(r.t, failure.Message, expected)
}

func decodeResponse[T any](r response) T {
	r.t.Helper()
	var value T
	require.NoError(r.t, json.Unmarshal(r.body, &value))
	return value
}

// countOutcomes counts responses by error code, and those without an error as "ok".
func countOutcomes(responses []response) map[api.ErrorCode]int {
	counts := map[api.ErrorCode]int{}
	for _, received := range responses {
		if received.status < 400 {
			counts["ok"]++
		} else {
			counts[decodeResponse[api.Error](received).Code]++
		}
	}
	return counts
}
