package httpapi

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPanicIsLoggedAndAnsweredAsAnInternalError(t *testing.T) {
	var logs bytes.Buffer
	// Without a database, the readiness handler dereferences nil.
	router, err := NewRouter(&Handlers{}, nil, slog.New(slog.NewJSONHandler(&logs, nil)))
	require.NoError(t, err)
	recorder := httptest.NewRecorder()

	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/readyz", nil))

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.JSONEq(t, `{"code": "internal_error", "message": "internal error"}`, recorder.Body.String())
	assert.Contains(t, logs.String(), "nil pointer dereference")
}
