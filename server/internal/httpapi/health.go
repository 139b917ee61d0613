package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"ambitus/server/internal/api"
)

const (
	databaseProbeTimeout = 2 * time.Second
	redisProbeTimeout    = 500 * time.Millisecond
)

// GetLiveness implements GET /healthz.
func (h *Handlers) GetLiveness(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

// GetReadiness implements GET /readyz. An instance without Redis stays ready, because sync works.
func (h *Handlers) GetReadiness(c *gin.Context) {
	databaseContext, cancel := context.WithTimeout(c.Request.Context(), databaseProbeTimeout)
	defer cancel()
	if err := h.DB.WithContext(databaseContext).Exec("SELECT 1").Error; err != nil {
		abortWithError(c, fmt.Errorf("%w: %w", errUnavailable, err))
		return
	}

	redisContext, cancel := context.WithTimeout(c.Request.Context(), redisProbeTimeout)
	defer cancel()
	status := api.ReadinessStatusOk
	if h.Redis.Ping(redisContext).Err() != nil {
		status = api.ReadinessStatusDegraded
	}
	c.JSON(http.StatusOK, api.Readiness{Status: status})
}
