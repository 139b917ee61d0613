package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"ambitus/server/internal/api"
	"ambitus/server/internal/exports"
)

// CreateExport implements POST /exports.
func (h *Handlers) CreateExport(c *gin.Context) {
	ctx, userID := c.Request.Context(), getSession(c).UserID
	if err := h.Limiter.Consume(ctx, "export-per-account", h.RateLimits.ExportPerAccount, userID.String()); err != nil {
		abortWithError(c, err)
		return
	}
	export, err := h.Exports.Create(ctx, userID)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusAccepted, encodeExport(export))
}

// GetExport implements GET /exports/{id}.
func (h *Handlers) GetExport(c *gin.Context, id api.ID) {
	export, err := h.Exports.Find(c.Request.Context(), getSession(c).UserID, id)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, encodeExport(export))
}

// DownloadExport implements GET /exports/{id}/archive.
func (h *Handlers) DownloadExport(c *gin.Context, id api.ID) {
	archive, err := h.Exports.OpenArchive(c.Request.Context(), getSession(c).UserID, id)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer func() { _ = archive.Close() }()
	fileInfo, err := archive.Stat()
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.DataFromReader(http.StatusOK, fileInfo.Size(), "application/zip", archive, map[string]string{
		"Content-Disposition": `attachment; filename="ambitus-data.zip"`,
	})
}

func encodeExport(export exports.Export) api.Export {
	return api.Export{ID: export.ID, Status: export.Status, ExpiresAt: export.ExpiresAt.UTC()}
}
