package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"ambitus/server/internal/account"
	"ambitus/server/internal/api"
	"ambitus/server/internal/auth"
	"ambitus/server/internal/database"
	"ambitus/server/internal/exports"
	"ambitus/server/internal/jobs"
	"ambitus/server/internal/ratelimit"
	"ambitus/server/internal/records"
)

// responseError is an error whose text may be sent to the client.
type responseError struct {
	status int
	body   api.Error
}

func (e *responseError) Error() string {
	return e.body.Message
}

func newResponseError(status int, code api.ErrorCode, message string) *responseError {
	return &responseError{status: status, body: api.Error{Code: code, Message: message}}
}

// newInvalidRequest returns a 400 error. field is empty if no single field is at fault.
func newInvalidRequest(field, reason string) *responseError {
	response := newResponseError(http.StatusBadRequest, api.ErrorCodeInvalidRequest, reason)
	if field != "" {
		response.body.Field = &field
		response.body.Message = field + ": " + reason
	}
	return response
}

var (
	errRouteNotFound    = newResponseError(http.StatusNotFound, api.ErrorCodeNotFound, "path does not exist")
	errMethodNotAllowed = newResponseError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed, "path does not support this method")
	errUnauthorized     = newResponseError(http.StatusUnauthorized, api.ErrorCodeUnauthorized, auth.ErrInvalidSession.Error())
	errUnavailable      = newResponseError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable, "service is temporarily unavailable")
	errInternal         = newResponseError(http.StatusInternalServerError, api.ErrorCodeInternalError, "internal error")
)

// publicErrors lists the sentinel errors whose own text is sent to the client.
var publicErrors = []struct {
	sentinel error
	status   int
	code     api.ErrorCode
}{
	{auth.ErrCodeIncorrect, http.StatusUnprocessableEntity, api.ErrorCodeCodeIncorrect},
	{auth.ErrCodeExpired, http.StatusUnprocessableEntity, api.ErrorCodeCodeExpired},
	{auth.ErrTooManyAttempts, http.StatusUnprocessableEntity, api.ErrorCodeTooManyAttempts},
	{exports.ErrNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{exports.ErrNotReady, http.StatusConflict, api.ErrorCodeExportNotReady},
}

// abortWithError writes every error response. The text of an unexpected error goes only to the log.
func abortWithError(c *gin.Context, err error) {
	response := convertError(err)
	var exceeded *ratelimit.ExceededError
	switch {
	case errors.As(err, &exceeded):
		c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(exceeded.RetryAfter.Seconds())))))
	case response.status == http.StatusUnauthorized:
		c.Header("WWW-Authenticate", "Bearer")
	case response.status >= http.StatusInternalServerError:
		_ = c.Error(err)
	}
	c.AbortWithStatusJSON(response.status, response.body)
}

func convertError(err error) *responseError {
	for _, public := range publicErrors {
		if errors.Is(err, public.sentinel) {
			return newResponseError(public.status, public.code, public.sentinel.Error())
		}
	}
	var response *responseError
	var exceeded *ratelimit.ExceededError
	var rowLimit *records.RowLimitError
	switch {
	case errors.As(err, &response):
		return response
	case errors.As(err, &exceeded):
		return newResponseError(http.StatusTooManyRequests, api.ErrorCodeRateLimited, exceeded.Error())
	case errors.As(err, &rowLimit):
		return newResponseError(http.StatusUnprocessableEntity, api.ErrorCodeRowLimitExceeded, rowLimit.Error())
	case errors.Is(err, auth.ErrInvalidSession), errors.Is(err, account.ErrNotFound):
		return errUnauthorized
	case errors.Is(err, ratelimit.ErrUnavailable), errors.Is(err, jobs.ErrUnavailable), database.IsUnavailable(err):
		return errUnavailable
	default:
		return errInternal
	}
}
