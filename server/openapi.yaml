openapi: 3.1.0
info:
  title: Wrenfield API
  version: 1.0.0
  description: |
    The API behind the Wrenfield client app, and the admin endpoints for bank staff.
    Staff choose **Authorize** and paste their token under `staffToken`.

    - Amounts, quantities, rates and percentages are decimal strings. `null` means "not available", never zero.
    - Dates are `YYYY-MM-DD` in Europe/London. Timestamps are ISO 8601 with a UTC offset.
    - A list is `{items}`. A paged list adds `nextCursor`: pass it as `cursor` until it is `null`.
    - An error is `{code, message, requestId}`, with `fieldErrors` when particular fields are at fault.
servers:
  - url: /
security:
  - activeSession: []
tags:
  - name: Operations
paths:
  /health:
    get:
      operationId: getHealth
      tags: [Operations]
      summary: Check that the server and its database answer
      description: Also answers `HEAD`.
      security: []
      responses:
        '204': { description: The database answers. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    staffToken:
      type: http
      scheme: bearer
      description: A token from `admin create-token`. Each operation names the role that it needs.
    activeSession:
      type: http
      scheme: bearer
      description: The token of a client session in the state `active`.
    anySession:
      type: http
      scheme: bearer
      description: The token of a client session in any state.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: The page size.
      schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
  responses:
    Error:
      description: The request was refused or failed. `ErrorCode` lists the statuses.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
          example:
            code: validation_failed
            message: reference is required
            fieldErrors: [{ field: reference, code: required, message: reference is required }]
            requestId: 5d1f0c52-7a0e-4c8b-9f43-2b6e8d9a1c07
  schemas:
    Uuid:
      type: string
      format: uuid
      examples: [3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61]

    Decimal:
      type: string
      pattern: '^-?\d+(\.\d+)?$'
      examples: ['1250.00']

    NullableDecimal:
      type: [string, 'null']
      pattern: '^-?\d+(\.\d+)?$'
      examples: ['1.42']

    CurrencyCode:
      type: string
      pattern: '^[A-Z]{3}$'
      examples: [GBP]

    CalendarDate:
      type: string
      format: date
      examples: ['2027-01-07']

    NullableCalendarDate:
      type: [string, 'null']
      format: date
      examples: ['2027-01-07']

    Timestamp:
      type: string
      format: date-time
      examples: ['2027-01-07T18:00:00Z']

    NullableTimestamp:
      type: [string, 'null']
      format: date-time
      examples: ['2027-01-07T18:00:00Z']

    NextCursor:
      type: [string, 'null']
      description: The `cursor` of the next page, or `null` on the last page.

    SessionState:
      type: string
      enum: [pin_setup_required, pin_required, password_change_required, pin_change_required, active]

    CredentialKind:
      type: string
      enum: [password, pin]

    StaffRole:
      type: string
      enum: [support, importer, publisher, approver]

    ErrorCode:
      type: string
      description: |
        | Status | Codes |
        | --- | --- |
        | 400 | `malformed_request` |
        | 401 | `unauthenticated`, `invalid_credentials`, or the state of a session that is not active |
        | 403 | `forbidden` |
        | 404, 405 | `not_found`, `method_not_allowed` |
        | 409 | `conflict`, `invalid_transition`, `draft_expired` |
        | 413, 415 | `payload_too_large`, `unsupported_media_type` |
        | 422 | `validation_failed`, `incorrect_pin`, `incorrect_password`, `insufficient_funds`, `import_rejected` |
        | 423 | `account_locked`, `account_suspended` |
        | 429 | `rate_limited` |
        | 500, 503 | `internal_error`, `service_unavailable` |
      enum:
        - malformed_request
        - unauthenticated
        - invalid_credentials
        - pin_required
        - pin_setup_required
        - password_change_required
        - pin_change_required
        - forbidden
        - not_found
        - method_not_allowed
        - conflict
        - invalid_transition
        - draft_expired
        - payload_too_large
        - unsupported_media_type
        - validation_failed
        - incorrect_pin
        - incorrect_password
        - insufficient_funds
        - import_rejected
        - account_locked
        - account_suspended
        - rate_limited
        - internal_error
        - service_unavailable

    FieldError:
      type: object
      additionalProperties: false
      required: [field, code, message]
      properties:
        field: { type: string, description: 'The path of the field, such as `beneficiary.iban`.' }
        code: { type: string, description: '`required`, `invalid`, or a code that the operation describes.' }
        message: { type: string }

    RowError:
      type: object
      additionalProperties: false
      required: [file, line, column, value, message]
      properties:
        file: { type: string }
        line: { type: [integer, 'null'] }
        column: { type: [string, 'null'] }
        value: { type: [string, 'null'] }
        message: { type: string }

    ErrorResponse:
      type: object
      additionalProperties: false
      required: [code, message, requestId]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          { type: string, description: A technical description. The app has its own words for each code. }
        requestId: { type: string, description: Finds the request in the server log. }
        fieldErrors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        attemptsRemaining: { type: integer, description: The wrong attempts left before a lockout. }
        lockoutKind:
          $ref: '#/components/schemas/CredentialKind'
          description: With `account_locked`, the kind of credential to recover.
        availableCash:
          $ref: '#/components/schemas/Decimal'
          description: With `insufficient_funds`, in the cash account's currency.
        rowErrors:
          type: array
          description: With `import_rejected`, the first 100 errors.
          items: { $ref: '#/components/schemas/RowError' }
        rowErrorCount: { type: integer, description: 'With `import_rejected`, the total number of errors.' }
