package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"ambitus/server/internal/account"
	"ambitus/server/internal/api"
	"ambitus/server/internal/auth"
	"ambitus/server/internal/events"
	"ambitus/server/internal/ratelimit"
)

// RequestSignInCode implements POST /auth/request.
func (h *Handlers) RequestSignInCode(c *gin.Context) {
	var body api.SignInRequest
	if err := decodeBody(c, &body); err != nil {
		abortWithError(c, err)
		return
	}
	email, err := h.admitSignIn(c, "request", body.Email, h.RateLimits.RequestPerIP, h.RateLimits.RequestPerEmail)
	if err != nil {
		abortWithError(c, err)
		return
	}
	if err := h.Codes.Request(c.Request.Context(), email); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusAccepted)
}

// VerifySignInCode implements POST /auth/verify.
func (h *Handlers) VerifySignInCode(c *gin.Context) {
	var body api.SignInVerification
	if err := decodeBody(c, &body); err != nil {
		abortWithError(c, err)
		return
	}
	email, err := h.admitSignIn(c, "verify", body.Email, h.RateLimits.VerifyPerIP, h.RateLimits.VerifyPerEmail)
	if err != nil {
		abortWithError(c, err)
		return
	}
	user, token, err := h.Codes.Verify(c.Request.Context(), email, body.Code)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.Session{Token: token, User: api.User{ID: user.ID, Email: user.Email}})
}

// SignOut implements POST /auth/sign-out.
func (h *Handlers) SignOut(c *gin.Context) {
	if err := h.Sessions.Revoke(c.Request.Context(), getSession(c).ID); err != nil {
		abortWithError(c, err)
		return
	}
	h.publishEvent(c, events.SessionsRevoked)
	c.Status(http.StatusNoContent)
}

// DeleteAccount implements DELETE /account.
func (h *Handlers) DeleteAccount(c *gin.Context) {
	ctx, cancel := newDeletionContext(c.Request)
	defer cancel()
	if err := account.Delete(ctx, h.DB, h.Exports, getSession(c).UserID); err != nil {
		abortWithError(c, err)
		return
	}
	h.publishEvent(c, events.SessionsRevoked)
	c.Status(http.StatusNoContent)
}

// admitSignIn applies the step's rate limits and returns the normalised address. The IP limit is
// first, so that a client over its own limit does not use up the limit of an address.
func (h *Handlers) admitSignIn(c *gin.Context, step, rawEmail string, perIP, perEmail int) (string, error) {
	email, err := auth.NormalizeEmail(rawEmail)
	if err != nil {
		return "", newInvalidRequest("email", err.Error())
	}
	ctx := c.Request.Context()
	if err := h.Limiter.Consume(ctx, step+"-per-ip", perIP, ratelimit.GetIPSubject(c.ClientIP())); err != nil {
		return "", err
	}
	return email, h.Limiter.Consume(ctx, step+"-per-email", perEmail, email)
}
