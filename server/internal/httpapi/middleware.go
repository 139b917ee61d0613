package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"ambitus/server/internal/auth"
)

const (
	requestTimeout = 10 * time.Second
	// DeletionTimeout replaces requestTimeout for the deletion of all records or of an account.
	DeletionTimeout = 2 * time.Minute
)

// The keys of the values that middleware stores in the gin.Context.
const (
	arrivalTimeKey = "arrivalTime"
	sessionKey     = "session"
	bodyKey        = "body"
)

// logRequest logs the route's pattern and never a header, query or body, which may hold secrets.
func logRequest(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		arrivalTime := time.Now()
		c.Set(arrivalTimeKey, arrivalTime)
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(arrivalTime).Milliseconds()),
		}
		if _, isAuthenticated := c.Get(sessionKey); isAuthenticated {
			attributes = append(attributes, slog.String("user_id", getSession(c).UserID.String()))
		}
		if failure := c.Errors.Last(); failure != nil {
			attributes = append(attributes, slog.String("error", failure.Error()))
			// A cancellation means that the client disconnected, which needs no operator.
			if !errors.Is(failure, context.Canceled) {
				level = slog.LevelError
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func recoverPanic(c *gin.Context) {
	defer func() {
		if value := recover(); value != nil {
			abortWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// newDeletionContext outlives the client's connection. Otherwise a deletion that takes longer than
// the client's timeout would be rolled back at every retry.
func newDeletionContext(request *http.Request) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithoutCancel(request.Context()), DeletionTimeout)
}

// authenticate requires an active session unless openapi.yaml declares the operation public.
func authenticate(operations operationTable, sessions *auth.Sessions) gin.HandlerFunc {
	return func(c *gin.Context) {
		if security := operations.findOperation(c).Security; security != nil && len(*security) == 0 {
			return
		}
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			abortWithError(c, auth.ErrInvalidSession)
			return
		}
		session, err := sessions.Authenticate(c.Request.Context(), token)
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Set(sessionKey, session)
	}
}

func getSession(c *gin.Context) auth.Session {
	return c.MustGet(sessionKey).(auth.Session)
}
