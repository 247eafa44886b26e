openapi: 3.0.3
info:
  title: Retie sync API
  version: 1.0.0
  description: |
    Sign-in, subscription verification, record sync and photo storage for the Retie app.
    Timestamps are integer Unix milliseconds. Text lengths count Unicode code points.
    docs/sync-protocol.md gives the rules that a client must follow.
security:
  - bearerToken: []
paths:
  /auth/email/request:
    post:
      operationId: requestSignInCode
      summary: Send a 6-digit sign-in code
      description: The response is the same for new and known addresses. A new code replaces the previous one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The mail server accepted the message. }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/email/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a token
      description: Creates the account on first use. Fails with 400 `invalid_code` or 400 `code_expired`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The code was correct and is now used.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResponse' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: revokeToken
      summary: Revoke the token of this request
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with its records, files and tokens
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /entitlement/verify:
    post:
      operationId: verifyEntitlement
      summary: Verify a store purchase and assign it to this account
      description: Fails with 400 `invalid_receipt` or 503 `store_unavailable`. Neither changes the account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntitlementRequest' }
      responses:
        '200':
          description: The store's current state of this purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntitlementResponse' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }
  /sync/push:
    post:
      operationId: pushRecords
      summary: Merge changed records into the account
      description: |
        Takes up to 500 records and 4 MiB. Each record is validated on its own, so an invalid record gets a `rejected`
        result and the others are committed. Fails with 402 `subscription_required` or 409 `epoch_changed`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result per record, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /sync/pull:
    get:
      operationId: pullRecords
      summary: Get one page of changes
      description: Fails with 400 `invalid_cursor`, 409 `epoch_changed` or 410 `cursor_expired`.
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Omit it to pull from the start.
          allowEmptyValue: true
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: At most 256,000 bytes of JSON before gzip, and at least one record if any has changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /sync/events:
    get:
      operationId: subscribeToEvents
      summary: Open a WebSocket that reports changes
      description: |
        Connect with `new WebSocket(url, ['retie.v1', 'bearer.' + token])`. The server sends a `ChangeEvent` text message
        after another token of the account has changed a record or uploaded a file. The client sends no messages.
        Close code 4401 means that the token is no longer valid.
      security:
        - subprotocolToken: []
      responses:
        '101':
          description: The connection is upgraded, with the subprotocol `retie.v1`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeEvent' }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}:
    parameters:
      - name: id
        in: path
        required: true
        description: The id of a pushed photo record.
        schema: { $ref: '#/components/schemas/Uuid' }
    put:
      operationId: uploadPhoto
      summary: Upload the file of a photo record
      description: |
        Idempotent. The body is a JPEG of up to 10 MiB whose SHA-256 is the record's `contentHash`. Fails with
        400 `hash_mismatch`, 402 `subscription_required`, 404 `photo_not_found`, 413 `payload_too_large`,
        413 `quota_exceeded` or 415 `unsupported_media_type`.
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The file is stored. }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: downloadPhoto
      summary: Download the file of a photo record
      description: Fails with 404 `photo_not_found`, or with 404 `file_not_uploaded` until a device uploads the file.
      responses:
        '200':
          description: The JPEG.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /healthz:
    get:
      operationId: checkLiveness
      summary: Report that the process is running
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Report whether PostgreSQL and Redis respond
      security: []
      responses:
        '204': { description: Both respond. }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    subprotocolToken:
      type: apiKey
      in: header
      name: Sec-WebSocket-Protocol
      description: The subprotocols `retie.v1` and `bearer.<token>`.
  responses:
    Failure:
      description: Any 4xx or 5xx status.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    RateLimited:
      description: Too many requests (`rate_limited`).
      headers:
        Retry-After:
          required: true
          description: Seconds until the next request is allowed.
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    Uuid:
      type: string
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp:
      description: Unix milliseconds, within the range of a JavaScript Date.
      type: integer
      format: int64
      minimum: -8640000000000000
      maximum: 8640000000000000
    Email:
      description: The server trims and lower-cases it.
      type: string
      minLength: 3
      maxLength: 320
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_code
        - code_expired
        - invalid_receipt
        - invalid_cursor
        - invalid_record
        - clock_ahead
        - hash_mismatch
        - unauthorized
        - subscription_required
        - not_found
        - photo_not_found
        - file_not_uploaded
        - method_not_allowed
        - epoch_changed
        - cursor_expired
        - payload_too_large
        - quota_exceeded
        - unsupported_media_type
        - rate_limited
        - internal_error
        - service_unavailable
        - store_unavailable
    ErrorBody:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical detail for logs. Clients branch on `code`. }
    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{6}$' }
    SignInResponse:
      type: object
      additionalProperties: false
      required: [token, accountId]
      properties:
        token: { type: string }
        accountId: { $ref: '#/components/schemas/Uuid' }
    Platform:
      type: string
      enum: [ios, android]
    EntitlementRequest:
      type: object
      additionalProperties: false
      required: [platform, purchaseRef]
      properties:
        platform: { $ref: '#/components/schemas/Platform' }
        purchaseRef:
          description: The signed transaction (JWS) on iOS, the purchase token on Android.
          type: string
          maxLength: 16384
          pattern: '^[!-~]+$'
    EntitlementResponse:
      type: object
      additionalProperties: false
      required: [status, expiresAt]
      properties:
        status: { type: string, enum: [active, inactive] }
        expiresAt: { type: integer, format: int64, nullable: true }
    PushRequest:
      type: object
      additionalProperties: false
      required: [epoch, records]
      properties:
        epoch:
          description: The `epoch` of the most recent pull.
          allOf: [{ $ref: '#/components/schemas/Uuid' }]
        records:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/SyncRecord' }
    PushResponse:
      type: object
      additionalProperties: false
      required: [results, serverTime]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/PushResult' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    PushResult:
      description: |
        `accepted`: the server holds this version, also after a replay.
        `superseded`: the server holds a later version, which is in `winner`.
        `rejected`: nothing was stored, and `error.code` is `invalid_record`, `clock_ahead` or `quota_exceeded`.
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [accepted, superseded, rejected] }
        winner: { $ref: '#/components/schemas/SyncRecord' }
        error: { $ref: '#/components/schemas/ErrorBody' }
        hasFile:
          description: Present for a stored photo that has content. False means that its file must be uploaded.
          type: boolean
    PullResponse:
      type: object
      additionalProperties: false
      required: [records, cursor, hasMore, epoch, isAccountEmpty, serverTime]
      properties:
        records:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        cursor: { type: string, description: Opaque. Pass it as `since` in the next pull. }
        hasMore: { type: boolean }
        epoch:
          description: Changes when the server is restored from a backup. Pass it in each push.
          allOf: [{ $ref: '#/components/schemas/Uuid' }]
        isAccountEmpty: { type: boolean, description: True if the account holds no live record. }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    ChangeEvent:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: { type: string, enum: [changed] }
    RecordType:
      type: string
      enum: [rig, session, photo]
    SyncRecord:
      description: Identified by (`type`, `id`). Versions are ordered by (`updatedAt`, `writeId`).
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, writeId, deletedAt, content]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        writeId: { $ref: '#/components/schemas/Uuid' }
        deletedAt:
          type: integer
          format: int64
          nullable: true
          minimum: -8640000000000000
          maximum: 8640000000000000
        content:
          description: The content that `type` names. Null only in a tombstone that never had valid content.
          nullable: true
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
          oneOf:
            - $ref: '#/components/schemas/RigContent'
            - $ref: '#/components/schemas/SessionContent'
            - $ref: '#/components/schemas/PhotoContent'
    Conditions:
      type: object
      additionalProperties: false
      required: [clarity, wind, depthM, timeOfDay]
      properties:
        clarity: { type: string, nullable: true, enum: [clear, stained, muddy, null] }
        wind: { type: string, nullable: true, enum: [calm, light, moderate, strong, null] }
        depthM: { type: number, format: double, nullable: true, minimum: 0, maximum: 500 }
        timeOfDay: { type: string, nullable: true, enum: [dawn, morning, midday, afternoon, dusk, night, null] }
    RigContent:
      type: object
      additionalProperties: false
      required:
        [parentRigId, name, variantName, species, style, tags, placeLabel, notes, conditions, createdAt, components]
      properties:
        parentRigId:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Uuid' }]
        name: { type: string, minLength: 1, maxLength: 60 }
        variantName: { type: string, nullable: true, maxLength: 60 }
        species: { type: string, nullable: true, maxLength: 60 }
        style: { type: string, enum: [spin, fly, bait, troll, jig, other] }
        tags:
          type: array
          maxItems: 20
          items: { type: string, minLength: 1, maxLength: 30 }
        placeLabel: { type: string, nullable: true, maxLength: 120 }
        notes: { type: string, nullable: true, maxLength: 2000 }
        conditions: { $ref: '#/components/schemas/Conditions' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        components:
          type: array
          maxItems: 60
          items: { $ref: '#/components/schemas/RigComponent' }
    RigComponent:
      type: object
      additionalProperties: false
      required: [id, type, description, color, size, material, lengthText, attachmentType, position]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type:
          type: string
          enum: [rod, reel, mainLine, leader, hook, lure, bait, weight, float, swivel, knot, other]
        description: { type: string, maxLength: 120 }
        color: { type: string, nullable: true, maxLength: 60 }
        size: { type: string, nullable: true, maxLength: 60 }
        material: { type: string, nullable: true, maxLength: 60 }
        lengthText: { type: string, nullable: true, maxLength: 60 }
        attachmentType: { type: string, enum: [fixed, sliding, dropper] }
        position: { $ref: '#/components/schemas/Position' }
    SessionContent:
      description: '`misses` must not exceed `bites`.'
      type: object
      additionalProperties: false
      required:
        - rigId
        - startedAt
        - utcOffsetMinutes
        - durationMinutes
        - catches
        - bites
        - misses
        - catchNotes
        - confidence
        - conditions
        - notes
      properties:
        rigId: { $ref: '#/components/schemas/Uuid' }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        utcOffsetMinutes: { type: integer, minimum: -1080, maximum: 1080 }
        durationMinutes: { type: integer, nullable: true, minimum: 1, maximum: 10080 }
        catches: { $ref: '#/components/schemas/Count' }
        bites: { $ref: '#/components/schemas/Count' }
        misses: { $ref: '#/components/schemas/Count' }
        catchNotes: { type: string, nullable: true, maxLength: 500 }
        confidence: { type: integer, minimum: 1, maximum: 5 }
        conditions: { $ref: '#/components/schemas/Conditions' }
        notes: { type: string, nullable: true, maxLength: 1000 }
    PhotoContent:
      type: object
      additionalProperties: false
      required: [rigId, contentHash, caption, position]
      properties:
        rigId: { $ref: '#/components/schemas/Uuid' }
        contentHash: { type: string, description: SHA-256 of the JPEG., pattern: '^[0-9a-f]{64}$' }
        caption: { type: string, nullable: true, maxLength: 140 }
        position: { $ref: '#/components/schemas/Position' }
    Count:
      type: integer
      minimum: 0
      maximum: 9999
    Position:
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991
