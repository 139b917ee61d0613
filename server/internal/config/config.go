// Package config reads and validates the settings that docs/server.md lists.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const minSigningSecretBytes = 32

// The values of SMTP_TLS.
const (
	TLSModeStartTLS = "starttls"
	TLSModeImplicit = "implicit"
	TLSModeNone     = "none"
)

// Config holds every setting of the server.
type Config struct {
	ListenAddress    string        `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	TrustedProxies   []string      `env:"TRUSTED_PROXIES"`
	DatabaseURL      string        `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int           `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL         string        `env:"REDIS_URL,notEmpty"`
	SigningSecret    string        `env:"SIGNING_SECRET,notEmpty"`
	ExportDirectory  string        `env:"EXPORT_DIRECTORY,notEmpty"`
	PurgeInterval    time.Duration `env:"PURGE_INTERVAL" envDefault:"5m"`
	LogLevel         slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	MaxLiveRows      int           `env:"MAX_LIVE_ROWS" envDefault:"20000"`
	MaxTotalRows     int           `env:"MAX_TOTAL_ROWS" envDefault:"500000"`
	SMTP             SMTP
	RateLimits       RateLimits
}

// SMTP holds the settings of the sign-in mail.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLSMode  string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// RateLimits holds the allowed numbers of requests per hour.
type RateLimits struct {
	RequestPerEmail  int `env:"RATE_LIMIT_REQUEST_PER_EMAIL" envDefault:"6"`
	RequestPerIP     int `env:"RATE_LIMIT_REQUEST_PER_IP" envDefault:"30"`
	VerifyPerEmail   int `env:"RATE_LIMIT_VERIFY_PER_EMAIL" envDefault:"40"`
	VerifyPerIP      int `env:"RATE_LIMIT_VERIFY_PER_IP" envDefault:"150"`
	ExportPerAccount int `env:"RATE_LIMIT_EXPORT_PER_ACCOUNT" envDefault:"10"`
}

// Load parses environment. Its error names each invalid variable, and holds no secret or URL.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	var parseErrors env.AggregateError
	if errors.As(err, &parseErrors) {
		for index, parseError := range parseErrors.Errors {
			parseErrors.Errors[index] = nameVariable(parseError)
		}
		return Config{}, errors.Join(parseErrors.Errors...)
	}
	if err != nil {
		return Config{}, err
	}
	for index, proxy := range settings.TrustedProxies {
		settings.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return settings, settings.validate()
}

// nameVariable rewrites a parse error, which names a struct field, to name its variable.
func nameVariable(err error) error {
	var parseError env.ParseError
	if !errors.As(err, &parseError) {
		return err
	}
	for _, group := range []any{Config{}, SMTP{}, RateLimits{}} {
		if field, ok := reflect.TypeOf(group).FieldByName(parseError.Name); ok {
			return fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	return err
}

func (c Config) validate() error {
	var failures []error
	check := func(isValid bool, format string, arguments ...any) {
		if !isValid {
			failures = append(failures, fmt.Errorf(format, arguments...))
		}
	}

	_, _, err := net.SplitHostPort(c.ListenAddress)
	check(err == nil, "LISTEN_ADDRESS must be host:port, got %q", c.ListenAddress)
	for _, proxy := range c.TrustedProxies {
		check(isIPOrPrefix(proxy), "TRUSTED_PROXIES must hold IP addresses or CIDR prefixes, got %q", proxy)
	}
	_, err = pgx.ParseConfig(c.DatabaseURL)
	check(err == nil, "DATABASE_URL must be a PostgreSQL URL, such as postgres://user@host:5432/name")
	check(c.DatabasePoolSize >= 2, "DATABASE_POOL_SIZE must be at least 2, got %d", c.DatabasePoolSize)
	_, err = redis.ParseURL(c.RedisURL)
	check(err == nil, "REDIS_URL must be a Redis URL, such as redis://host:6379/0")
	check(len(c.SigningSecret) >= minSigningSecretBytes, "SIGNING_SECRET must have at least %d bytes", minSigningSecretBytes)
	check(c.PurgeInterval >= time.Second, "PURGE_INTERVAL must be at least 1s, got %s", c.PurgeInterval)
	check(c.MaxLiveRows >= 1, "MAX_LIVE_ROWS must be at least 1, got %d", c.MaxLiveRows)
	check(c.MaxTotalRows >= c.MaxLiveRows, "MAX_TOTAL_ROWS must be at least MAX_LIVE_ROWS, got %d", c.MaxTotalRows)

	smtp := c.SMTP
	check(smtp.Port >= 1 && smtp.Port <= 65535, "SMTP_PORT must be from 1 to 65535, got %d", smtp.Port)
	check(smtp.TLSMode == TLSModeStartTLS || smtp.TLSMode == TLSModeImplicit || smtp.TLSMode == TLSModeNone,
		"SMTP_TLS must be starttls, implicit or none, got %q", smtp.TLSMode)
	check((smtp.Username == "") == (smtp.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together")
	_, err = mail.ParseAddress(smtp.From)
	check(err == nil, "MAIL_FROM must be an email address, got %q", smtp.From)

	for variable, limit := range map[string]int{
		"RATE_LIMIT_REQUEST_PER_EMAIL":  c.RateLimits.RequestPerEmail,
		"RATE_LIMIT_REQUEST_PER_IP":     c.RateLimits.RequestPerIP,
		"RATE_LIMIT_VERIFY_PER_EMAIL":   c.RateLimits.VerifyPerEmail,
		"RATE_LIMIT_VERIFY_PER_IP":      c.RateLimits.VerifyPerIP,
		"RATE_LIMIT_EXPORT_PER_ACCOUNT": c.RateLimits.ExportPerAccount,
	} {
		check(limit >= 1, "%s must be at least 1, got %d", variable, limit)
	}
	return errors.Join(failures...)
}

func isIPOrPrefix(text string) bool {
	_, addressErr := netip.ParseAddr(text)
	_, prefixErr := netip.ParsePrefix(text)
	return addressErr == nil || prefixErr == nil
}
