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
  - name: Documents
  - name: 'Staff: documents'
paths:
  /health:
    get:
      operationId: getHealth
      tags: [ Operations ]
      summary: Check that the server and its database answer
      description: Also answers `HEAD`.
      security: []
      responses:
        '204': { description: The database answers. }
        default: { $ref: '#/components/responses/Error' }

  /documents:
    get:
      operationId: listDocuments
      tags: [ Documents ]
      summary: List the client's documents, newest first
      description: The list is not paged, so that the app can filter and search it offline.
      responses:
        '200':
          description: Every document that has not been withdrawn.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientDocumentList' }
              example:
                items:
                  - id: 7c1e5a90-3b2d-4f68-8a47-d95e0c6b1f23
                    category: statement
                    title: December 2026 statement
                    issueDate: '2027-01-04'
                    taxYear: 2026/27
                    coversTaxYear: false
                    portfolioName: Global Growth
                    sizeBytes: 214380
                    readAt: null
        default: { $ref: '#/components/responses/Error' }

  /documents/{id}/file:
    get:
      operationId: downloadDocument
      tags: [ Documents ]
      summary: Download a document's PDF
      description: Records the download, and does not mark the document read.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The uploaded bytes.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /documents/{id}/read:
    post:
      operationId: markDocumentRead
      tags: [ Documents ]
      summary: Record that the client opened a document
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: '`readAt` holds the time of the first call.' }
        default: { $ref: '#/components/responses/Error' }

  /admin/documents:
    post:
      operationId: publishDocument
      tags: [ 'Staff: documents' ]
      summary: Publish a PDF to a client
      description: |
        Needs the role `publisher`. The file must be a complete PDF of at most 20 MB.

        Publishing the same file to the same client again changes nothing. If that file was withdrawn from the
        client, the reply is 409 unless `republish` is set.

        Field error codes: `unknown_client`, `unknown_portfolio`, `future_date`, `empty_file`, `not_pdf`,
        `truncated_pdf`.
      security: [ { staffToken: [ publisher ] } ]
      x-max-upload-bytes: 20971520
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DocumentUpload' }
      responses:
        '200':
          description: The client already has this file. The reply is the existing document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDocument' }
        '201':
          description: The new document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDocument' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listStaffDocuments
      tags: [ 'Staff: documents' ]
      summary: List documents, most recently published first
      description: Needs the role `publisher`.
      security: [ { staffToken: [ publisher ] } ]
      parameters:
        - name: clientNumber
          in: query
          schema: { type: string, maxLength: 64 }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/DocumentCategory' }
        - name: isWithdrawn
          in: query
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of documents.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDocumentPage' }
        default: { $ref: '#/components/responses/Error' }

  /admin/documents/{id}/withdraw:
    post:
      operationId: withdrawDocument
      tags: [ 'Staff: documents' ]
      summary: Withdraw a document from its client
      description: |
        Needs the role `publisher`. The client can no longer list or download the document. `wasDownloaded`
        says whether they already have a copy. Repeating the call changes nothing.
      security: [ { staffToken: [ publisher ] } ]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The withdrawn document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDocument' }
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
            fieldErrors: [ { field: reference, code: required, message: reference is required } ]
            requestId: 5d1f0c52-7a0e-4c8b-9f43-2b6e8d9a1c07
  schemas:
    Uuid:
      type: string
      format: uuid
      examples: [ 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61 ]

    Decimal:
      type: string
      pattern: '^-?\d+(\.\d+)?$'
      examples: [ '1250.00' ]

    NullableDecimal:
      type: [ string, 'null' ]
      pattern: '^-?\d+(\.\d+)?$'
      examples: [ '1.42' ]

    CurrencyCode:
      type: string
      pattern: '^[A-Z]{3}$'
      examples: [ GBP ]

    CalendarDate:
      type: string
      format: date
      examples: [ '2027-01-07' ]

    NullableCalendarDate:
      type: [ string, 'null' ]
      format: date
      examples: [ '2027-01-07' ]

    Timestamp:
      type: string
      format: date-time
      examples: [ '2027-01-07T18:00:00Z' ]

    NullableTimestamp:
      type: [ string, 'null' ]
      format: date-time
      examples: [ '2027-01-07T18:00:00Z' ]

    NextCursor:
      type: [ string, 'null' ]
      description: The `cursor` of the next page, or `null` on the last page.

    SessionState:
      type: string
      enum: [ pin_setup_required, pin_required, password_change_required, pin_change_required, active ]

    CredentialKind:
      type: string
      enum: [ password, pin ]

    StaffRole:
      type: string
      enum: [ support, importer, publisher, approver ]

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
      required: [ field, code, message ]
      properties:
        field: { type: string, description: 'The path of the field, such as `beneficiary.iban`.' }
        code: { type: string, description: '`required`, `invalid`, or a code that the operation describes.' }
        message: { type: string }

    RowError:
      type: object
      additionalProperties: false
      required: [ file, line, column, value, message ]
      properties:
        file: { type: string }
        line: { type: [ integer, 'null' ] }
        column: { type: [ string, 'null' ] }
        value: { type: [ string, 'null' ] }
        message: { type: string }

    ErrorResponse:
      type: object
      additionalProperties: false
      required: [ code, message, requestId ]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: A technical description. The app has its own words for each code. }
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

    DocumentCategory:
      type: string
      enum: [ statement, advice, tax, report, other ]

    TaxYear:
      type: string
      description: A UK tax year, from 6 April to 5 April.
      pattern: '^\d{4}/\d{2}$'
      examples: [ 2025/26 ]

    ClientDocument:
      type: object
      additionalProperties: false
      required: [ id, category, title, issueDate, taxYear, coversTaxYear, portfolioName, sizeBytes, readAt ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        category: { $ref: '#/components/schemas/DocumentCategory' }
        title: { type: string }
        issueDate: { $ref: '#/components/schemas/CalendarDate' }
        taxYear:
          $ref: '#/components/schemas/TaxYear'
          description: The tax year that the document covers, or else the one that contains `issueDate`.
        coversTaxYear: { type: boolean, description: Whether the publisher named `taxYear`. }
        portfolioName: { type: [ string, 'null' ] }
        sizeBytes: { type: integer }
        readAt: { $ref: '#/components/schemas/NullableTimestamp' }

    ClientDocumentList:
      type: object
      additionalProperties: false
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClientDocument' } }

    DocumentUpload:
      type: object
      additionalProperties: false
      required: [ clientNumber, category, title, issueDate, file ]
      properties:
        clientNumber: { type: string, minLength: 1, maxLength: 64, examples: [ '004217' ] }
        category: { $ref: '#/components/schemas/DocumentCategory' }
        title:
          type: string
          maxLength: 150
          description: Line breaks and repeated spaces become one space.
          examples: [ December 2026 statement ]
        issueDate:
          $ref: '#/components/schemas/CalendarDate'
          description: Today or earlier.
        portfolioId:
          type: string
          maxLength: 200
          description: The booking system's ID of one of the client's portfolios. Empty means none.
          examples: [ P-1001 ]
        taxYear:
          type: string
          maxLength: 7
          description: The UK tax year that the document covers, as `YYYY/YY`. Empty means none.
          examples: [ 2025/26 ]
        republish:
          type: string
          enum: [ 'false', 'true' ]
          description: Publishes a file that was withdrawn from this client.
        file: { type: string, format: binary }

    StaffDocument:
      type: object
      additionalProperties: false
      required: [ id, clientNumber, portfolioId, category, title, issueDate, taxYear, fileKey, sizeBytes, publishedAt, publishedBy, wasDownloaded, firstDownloadedAt, readAt, withdrawnAt, withdrawnBy ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        clientNumber: { type: string }
        portfolioId: { type: [ string, 'null' ], description: The booking system's ID. }
        category: { $ref: '#/components/schemas/DocumentCategory' }
        title: { type: string }
        issueDate: { $ref: '#/components/schemas/CalendarDate' }
        taxYear: { type: [ string, 'null' ], description: The tax year that the publisher named. }
        fileKey: { type: string, description: 'The SHA-256 of the file, in hexadecimal.' }
        sizeBytes: { type: integer }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        publishedBy: { type: string }
        wasDownloaded: { type: boolean }
        firstDownloadedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        readAt: { $ref: '#/components/schemas/NullableTimestamp' }
        withdrawnAt: { $ref: '#/components/schemas/NullableTimestamp' }
        withdrawnBy: { type: [ string, 'null' ] }
      examples:
        - id: 7c1e5a90-3b2d-4f68-8a47-d95e0c6b1f23
          clientNumber: '004217'
          portfolioId: P-1001
          category: statement
          title: December 2026 statement
          issueDate: '2027-01-04'
          taxYear: null
          fileKey: 9f2c4e7a1b8d3f60c5a9e2d74b1f8c3a6e0d5b92f7c4a1e8d3b60f59c2a7e4d1
          sizeBytes: 214380
          publishedAt: '2027-01-04T07:30:00Z'
          publishedBy: Priya Shah
          wasDownloaded: false
          firstDownloadedAt: null
          readAt: null
          withdrawnAt: null
          withdrawnBy: null

    StaffDocumentPage:
      type: object
      additionalProperties: false
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffDocument' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
