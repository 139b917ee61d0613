// Package httpapi serves the operations of openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"ambitus/server/internal/api"
	"ambitus/server/internal/auth"
	"ambitus/server/internal/config"
	"ambitus/server/internal/events"
	"ambitus/server/internal/exports"
	"ambitus/server/internal/ratelimit"
	"ambitus/server/internal/records"
)

func init() {
	// Gin's debug mode prints unstructured text.
	gin.SetMode(gin.ReleaseMode)
}

// Handlers implements api.ServerInterface. Its methods run after authentication and validation,
// and report a failure with abortWithError.
type Handlers struct {
	DB         *gorm.DB
	Redis      *redis.Client
	Codes      *auth.Codes
	Sessions   *auth.Sessions
	Records    *records.Store
	Exports    *exports.Service
	Hub        *events.Hub
	Relay      *events.Relay
	Limiter    *ratelimit.Limiter
	RateLimits config.RateLimits
}

// NewRouter returns the API's handler. It reads X-Forwarded-For only from trustedProxies.
func NewRouter(handlers *Handlers, trustedProxies []string, logger *slog.Logger) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.RedirectTrailingSlash = false
	router.HandleMethodNotAllowed = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(logRequest(logger), recoverPanic, setResponseHeaders, limitDuration)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, errRouteNotFound) })
	router.NoMethod(func(c *gin.Context) { abortWithError(c, errMethodNotAllowed) })

	routes := router.Group("/", authenticate(operations, handlers.Sessions), validateRequest(operations))
	api.RegisterHandlersWithOptions(routes, handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) {
			abortWithError(c, newInvalidRequest("", "a parameter is malformed or repeated"))
		},
	})
	return router, nil
}
