openapi: 3.0.3
info:
  title: Ambitus API
  version: 1.0.0
  description: |
    Optional accounts and sync of the numeric history. No endpoint accepts audio.

    **Requests.** Bodies are `application/json` of at most 16,384 bytes. Unknown properties are
    rejected. Authentication is checked before validation, so a request that fails both gets 401.

    **Errors.** Every 4xx and 5xx response is an `Error`. Branch on `code`, never on `message`.
    401 always means that the session is unusable; a wrong sign-in code is 422. After 400, 413
    or 422 the same request fails again. After 408, 429 or 5xx it may be retried.

    **Rows.** Intakes and songs are separate collections. A row is keyed by account and `id`, so
    two accounts can hold the same `id` and neither can detect the other. A row is either live or
    a tombstone, and only a tombstone has `syncState`.

    **Conflicts.** `PUT` stores its row if the `id` is new, or if its `updatedAt` is strictly
    later than the stored one. Otherwise, ties included, the stored row stays and nothing changes.
    The rule is the same for live rows and tombstones. The winner replaces every property,
    `createdAt` included. Either way the response is 200 with the row that won.
    A *final tombstone* has `updatedAt` `9999-12-31T23:59:59.999Z`. A live row must have an
    earlier `updatedAt`, so nothing replaces a final tombstone.

    **Cursor.** Each stored change gets a change time from the server. Change times increase
    strictly per account, in commit order, and are unrelated to `updatedAt`. A list returns the
    current state of the rows whose change time is after `since`, oldest change first, tombstones
    and the caller's own writes included. A client keeps one cursor per account and collection.

    **Row limits.** By default an account holds at most 20,000 live rows and 500,000 rows
    including tombstones, both collections together. A `PUT` that would exceed either gets 422
    `row_limit_exceeded`. Editing or deleting a stored live row is never refused.
security:
  - bearerAuth: []
paths:
  /auth/request:
    post:
      operationId: requestSignInCode
      summary: Mail a sign-in code
      description: |
        Queues a mail with six random digits, valid once, for 10 minutes and 5 attempts. A new
        request replaces the address's earlier code. The response is the same whether or not an
        account exists. Rate limits apply per email address and per client address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '202': { description: The mail is queued. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session token
      description: |
        Creates the account if the address has none, and a new session that lasts 180 days.
        Rate limits apply per email address and per client address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422':
          description: |
            The code is refused. No case depends on whether an account exists.
            - `code_expired`: the address has no current code (expired, used or never requested).
            - `too_many_attempts`: 5 attempts already failed, so even the correct code is refused.
            - `code_incorrect`: the digits differ. This uses one of the 5 attempts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the caller's session
      description: Closes the session's WebSockets. Other sessions and all rows are unaffected.
      responses:
        '204': { description: The session is revoked. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account
      description: |
        Removes the account with its rows, tombstones and export, and revokes all its sessions.
        Signing in again with the same address creates an account with a new id.
      responses:
        '204': { description: The account is deleted. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }
  /intakes:
    get:
      operationId: listIntakes
      summary: List changed intakes
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntakePage' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }
  /intakes/{id}:
    put:
      operationId: putIntake
      summary: Store an intake or its tombstone
      description: The body's `id` must equal the path's. A tombstone for an unknown `id` is stored.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IntakeRow' }
      responses:
        '200':
          description: The row that won.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntakeRow' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/RowLimitExceeded' }
        default: { $ref: '#/components/responses/Failure' }
  /songs:
    get:
      operationId: listSongs
      summary: List changed songs
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SongPage' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }
  /songs/{id}:
    put:
      operationId: putSong
      summary: Store a song or its tombstone
      description: The body's `id` must equal the path's. A tombstone for an unknown `id` is stored.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SongRow' }
      responses:
        '200':
          description: The row that won.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SongRow' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/RowLimitExceeded' }
        default: { $ref: '#/components/responses/Failure' }
  /records:
    delete:
      operationId: deleteRecords
      summary: Delete all intakes and songs
      description: |
        The cutoff is the server's time at arrival minus `elapsedMs`. Every row of the account that
        was *first* stored at or before the cutoff, tombstones included, becomes a final tombstone,
        however recently it was edited. It keeps `id` and `createdAt` and gets its own new change
        time. Rows first stored after the cutoff and existing final tombstones are unchanged. The
        account's export is removed, even if it is pending.

        Each `requestId` is applied once per account. A repeat changes nothing and gets 204.
      parameters:
        - name: requestId
          in: query
          required: true
          description: Chosen when the user confirms the deletion, and the same in every retry.
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: elapsedMs
          in: query
          required: true
          description: Milliseconds since the user confirmed, computed anew for each retry.
          schema: { type: integer, format: int64, minimum: 0, maximum: 9000000000000 }
      responses:
        '204': { description: The request is applied. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }
  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket for change notifications
      description: |
        The handshake carries the `Authorization` header. The server sends text messages that hold
        an `Event`, and ping frames. The client sends no messages.

        `{"type":"changed"}` means "pull both collections". It follows a `PUT` that won or an
        applied `DELETE /records`, and goes to the account's sockets except those of the session
        that made the change. Several changes may produce one message, and a message may be
        spurious. Nothing is sent for changes made before the handshake, so pull after each open.

        | Close code | Meaning | Client action |
        |---|---|---|
        | 4401 | The session is revoked or expired. | As for 401. |
        | 4409 | The session opened more than 4 sockets on one instance; this was the oldest. | None. |
        | other | Shutdown or network failure. | Reconnect with backoff. |
      responses:
        '101':
          description: The connection is upgraded. The schema describes each message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }
  /exports:
    post:
      operationId: createExport
      summary: Start an export of the account's data
      description: |
        Poll `GET /exports/{id}` until `status` is not `pending`, then download
        `GET /exports/{id}/archive`. An account has one export: a new one removes the previous one.
        An export is also removed 1 hour after its creation, by `DELETE /records` and by
        `DELETE /account`.
      responses:
        '202':
          description: The export, with `status` `pending`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Export' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }
  /exports/{id}:
    get:
      operationId: getExport
      summary: Get the status of an export
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The export.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Export' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/ExportNotFound' }
        default: { $ref: '#/components/responses/Failure' }
  /exports/{id}/archive:
    get:
      operationId: downloadExport
      summary: Download an export
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A ZIP archive with the live rows in `intakes.csv` and `songs.csv`.
          headers:
            Content-Disposition:
              required: true
              schema: { type: string, example: attachment; filename="ambitus-data.zip" }
          content:
            application/zip:
              schema: { type: string, format: binary }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/ExportNotFound' }
        '409':
          description: '`export_not_ready`: the status is `pending` or `failed`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/Failure' }
  /healthz:
    get:
      operationId: getLiveness
      summary: Liveness probe
      security: []
      responses:
        '204': { description: The process is serving requests. }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness probe
      description: 503 `service_unavailable` while PostgreSQL is unreachable.
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable, so sync works.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Readiness' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    Since:
      name: since
      in: query
      description: The previous page's `nextSince`, unchanged. Omit it to list from the beginning.
      schema: { type: string, format: date-time }
    Limit:
      name: limit
      in: query
      description: The maximum number of rows in the page.
      schema: { type: integer, minimum: 1, maximum: 1000, default: 500 }
  responses:
    InvalidRequest:
      description: '`invalid_request`. `field` names the property or parameter, if one is at fault.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, malformed, expired or revoked.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    BodyTooLarge:
      description: '`body_too_large`. The message names the limit.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RowLimitExceeded:
      description: '`row_limit_exceeded`. The message names the limit.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ExportNotFound:
      description: '`not_found`: the export is unknown, expired, removed or of another account.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: '`rate_limited`.'
      headers:
        Retry-After:
          required: true
          description: Seconds until the request is allowed.
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Failure:
      description: 408 `request_timeout`, 500 `internal_error` or 503 `service_unavailable`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English for developers, not for display.' }
        field: { type: string, description: The top-level property or the parameter at fault. }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - not_found
        - method_not_allowed
        - request_timeout
        - body_too_large
        - rate_limited
        - code_incorrect
        - code_expired
        - too_many_attempts
        - row_limit_exceeded
        - export_not_ready
        - internal_error
        - service_unavailable
    Uuid:
      type: string
      format: uuid
      description: A UUID of any version, in lower case.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      format: date-time
      description: UTC, with at most millisecond precision. Compare as instants, not as strings.
      pattern: '^[1-9]\d{3}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d{1,3})?Z$'
      example: '2026-05-03T09:30:00.125Z'
    Email:
      type: string
      description: One ASCII address without a display name. Letter case and outer spaces are ignored.
      minLength: 3
      maxLength: 254
      example: singer@example.com
    SignInRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    SignInVerification:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{6}$' }
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: { type: string, description: 'Opaque. Send it as `Authorization: Bearer <token>`.' }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      additionalProperties: false
      required: [id, email]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string, description: Trimmed and in lower case. }
    Step:
      type: string
      enum: [silence, vowel, glideUp, glideDown, phrase]
    Intake:
      type: object
      additionalProperties: false
      description: |
        A live intake. Every property is present; a figure that was not measured is null. Lengths
        count Unicode code points, and text excludes U+0000. Where both are set, `lowestMidi` must
        not exceed `highestMidi`, nor `tessituraLowMidi` `tessituraHighMidi`; the error names the
        lower property.
      required:
        - id
        - createdAt
        - updatedAt
        - tag
        - a4Hz
        - validSteps
        - noiseFloorDb
        - lowestMidi
        - highestMidi
        - rangeSemitones
        - vowelMidi
        - accuracyCents
        - stabilityCents
        - centroidHz
        - timbreLabel
        - vibratoRateHz
        - vibratoExtentCents
        - tessituraLowMidi
        - tessituraHighMidi
        - comfortableKey
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        tag: { type: string, nullable: true, minLength: 1, maxLength: 30, pattern: '^[^\x00]*$' }
        a4Hz: { type: number, format: double, minimum: 415, maximum: 466 }
        validSteps:
          type: array
          uniqueItems: true
          maxItems: 5
          items: { $ref: '#/components/schemas/Step' }
        noiseFloorDb: { type: number, format: double, nullable: true, minimum: -100, maximum: 0 }
        lowestMidi: { type: number, format: double, nullable: true, minimum: 0, maximum: 127 }
        highestMidi: { type: number, format: double, nullable: true, minimum: 0, maximum: 127 }
        rangeSemitones: { type: integer, nullable: true, minimum: 0, maximum: 127 }
        vowelMidi: { type: number, format: double, nullable: true, minimum: 0, maximum: 127 }
        accuracyCents: { type: number, format: double, nullable: true, minimum: 0, maximum: 12700 }
        stabilityCents: { type: number, format: double, nullable: true, minimum: 0, maximum: 12700 }
        centroidHz: { type: number, format: double, nullable: true, minimum: 0, maximum: 24000 }
        timbreLabel: { type: string, nullable: true, enum: [dark, balanced, bright, null] }
        vibratoRateHz: { type: number, format: double, nullable: true, minimum: 0, maximum: 50 }
        vibratoExtentCents: { type: number, format: double, nullable: true, minimum: 0, maximum: 12700 }
        tessituraLowMidi: { type: number, format: double, nullable: true, minimum: 0, maximum: 127 }
        tessituraHighMidi: { type: number, format: double, nullable: true, minimum: 0, maximum: 127 }
        comfortableKey: { type: string, nullable: true, pattern: '^[A-G](#|b)? (major|minor)$', example: Bb major }
    Song:
      type: object
      additionalProperties: false
      description: |
        A live song. Lengths count Unicode code points, and text excludes U+0000. `melodyLowMidi`
        must not exceed `melodyHighMidi`; the error names `melodyLowMidi`.
      required: [id, createdAt, updatedAt, title, artist, originalKey, melodyLowMidi, melodyHighMidi]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        title: { type: string, minLength: 1, maxLength: 80, pattern: '^[^\x00]*$' }
        artist: { type: string, nullable: true, minLength: 1, maxLength: 80, pattern: '^[^\x00]*$' }
        originalKey: { type: string, pattern: '^[A-G](#|b)? (major|minor)$', example: 'F# minor' }
        melodyLowMidi: { type: integer, minimum: 0, maximum: 127 }
        melodyHighMidi: { type: integer, minimum: 0, maximum: 127 }
    Tombstone:
      type: object
      additionalProperties: false
      description: A deleted intake or song.
      required: [id, createdAt, updatedAt, syncState]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        syncState: { type: string, enum: [deleted] }
    IntakeRow:
      description: Errors refer to `Tombstone` if `syncState` is `deleted`, and otherwise to `Intake`.
      oneOf:
        - $ref: '#/components/schemas/Intake'
        - $ref: '#/components/schemas/Tombstone'
    SongRow:
      description: Errors refer to `Tombstone` if `syncState` is `deleted`, and otherwise to `Song`.
      oneOf:
        - $ref: '#/components/schemas/Song'
        - $ref: '#/components/schemas/Tombstone'
    Cursor:
      type: string
      format: date-time
      description: |
        The `since` of the next request: the last row's change time, in microseconds. In an empty
        page it is the request's `since`, or `1970-01-01T00:00:00Z` without one. Treat it as opaque
        text, because a JavaScript `Date` truncates it, and save it only after the page's rows.
    IntakePage:
      type: object
      additionalProperties: false
      required: [rows, nextSince, hasMore]
      properties:
        rows:
          type: array
          items: { $ref: '#/components/schemas/IntakeRow' }
        nextSince: { $ref: '#/components/schemas/Cursor' }
        hasMore: { type: boolean, description: Whether more changes follow this page. }
    SongPage:
      type: object
      additionalProperties: false
      required: [rows, nextSince, hasMore]
      properties:
        rows:
          type: array
          items: { $ref: '#/components/schemas/SongRow' }
        nextSince: { $ref: '#/components/schemas/Cursor' }
        hasMore: { type: boolean, description: Whether more changes follow this page. }
    Event:
      type: object
      additionalProperties: false
      description: A WebSocket message. Clients ignore a `type` that they do not know.
      required: [type]
      properties:
        type: { type: string, enum: [changed] }
    Export:
      type: object
      additionalProperties: false
      required: [id, status, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { type: string, enum: [pending, ready, failed] }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    Readiness:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status:
          type: string
          enum: [ok, degraded]
          description: '`degraded`: Redis is unreachable, so sign-in, new exports and notifications fail.'
