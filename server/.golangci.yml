version: "2"

run:
  # A run with an empty build cache compiles every dependency.
  timeout: 15m
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bidichk
    - copyloopvar
    - durationcheck
    - errname
    - errorlint
    - gocritic
    - gosec
    - intrange
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    generated: strict
    rules:
      - path: _test\.go
        linters: [gosec]
      # The benchmark picks rows at random, and starts the server and pgbench.
      - path: cmd/ambitus-bench/
        linters: [gosec]
        text: G404|G204

formatters:
  enable:
    - gofmt
