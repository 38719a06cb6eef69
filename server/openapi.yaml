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
  - name: Sign-in
  - name: Profile
  - name: 'Staff: clients'
  - name: 'Staff: audit trail'
  - name: Portfolios
    description: |
      Values are in the client's reporting currency, and are `null` when a rate is missing. Prices, transactions and
      fields that end in `Local` are in their own `currency`. A closed portfolio, or another client's, gives 404.
  - name: Performance
  - name: Payments
  - name: 'Staff: payments'
  - name: Documents
  - name: 'Staff: documents'
  - name: 'Staff: imports'
    description: Loads the booking system's files and exchange rates.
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

  /auth/sign-in:
    post:
      operationId: signIn
      tags: [Sign-in]
      summary: Open a session with a password or a temporary password
      description: |
        An unknown user ID gets the same replies as a known one with a wrong password.

        | Refusal | Cause |
        | --- | --- |
        | 401 `invalid_credentials` | A wrong user ID or password, with `attemptsRemaining`. |
        | 423 `account_locked`, `lockoutKind: password` | The fifth wrong password, and every attempt after it. |
        | 423 `account_locked`, `lockoutKind: pin` | A correct password, but the PIN is locked or voided and no temporary PIN is live. |
        | 423 `account_suspended` | A correct password, but staff have suspended the client. |
        | 429 `rate_limited` | Too many requests from this address, with a `Retry-After` header. |
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
            example: { externalId: j.whitcombe, password: the-client-password-1 }
      responses:
        '200':
          description: A session that is not yet active.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewSession' }
              example:
                token: 9c1f5e0a7b3d48c2a6e4f8019d2b7c35e1a0f6d4b8c3927e5a1d0c4f7b6e2a38
                userId: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
                sessionState: pin_required
                expiresInSeconds: 1800
                idleTimeoutSeconds: 300
        default: { $ref: '#/components/responses/Error' }

  /auth/pin:
    post:
      operationId: submitPin
      tags: [Sign-in]
      summary: Set the first PIN, or verify a PIN or a temporary PIN
      description: |
        In the state `pin_setup_required` it sets the PIN, or refuses `pin` with the field error `repeated_digit`,
        `sequence` or `unchanged`. In `pin_required` and `active` it verifies the PIN; a temporary PIN leads to
        `pin_change_required`. A wrong PIN is 422 `incorrect_pin` with `attemptsRemaining`, and the fifth is 423
        `account_locked`. Any other state is 401 with that state as the code.
      security: [{ anySession: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinRequest' }
            example: { pin: '583920' }
      responses:
        '200': { $ref: '#/components/responses/SessionStatus' }
        default: { $ref: '#/components/responses/Error' }

  /auth/change-credential:
    post:
      operationId: changeCredential
      tags: [Sign-in]
      summary: Change the password or the PIN
      description: |
        An active session must send `currentCredential`. A wrong one is 422 `incorrect_password` or `incorrect_pin`
        with `attemptsRemaining`, and the fifth is 423 `account_locked`. A session in `password_change_required` or
        `pin_change_required` changes that kind without it. The client's other sessions are revoked.

        The field errors of `newCredential` are `too_short`, `missing_letter` and `missing_digit` for a password,
        `not_six_digits`, `repeated_digit` and `sequence` for a PIN, and `unchanged` when it equals the current or
        the temporary credential.
      security: [{ anySession: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CredentialChange' }
            example: { kind: pin, newCredential: '730158', currentCredential: '583920' }
      responses:
        '200': { $ref: '#/components/responses/SessionStatus' }
        default: { $ref: '#/components/responses/Error' }

  /auth/recover:
    post:
      operationId: requestRecovery
      tags: [Sign-in]
      summary: Ask for a temporary password or PIN by e-mail
      description: |
        The reply is the same whether or not the details match. At most 3 requests per client in 24 hours send mail.
        Too many requests from one address are 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecoveryRequest' }
            example: { externalId: j.whitcombe, dateOfBirth: '1971-09-14', kind: password }
      responses:
        '202':
          {
            description: 'If the details match, a temporary credential is queued for the registered e-mail address.',
          }
        default: { $ref: '#/components/responses/Error' }

  /auth/keep-alive:
    post:
      operationId: keepSessionAlive
      tags: [Sign-in]
      summary: Report activity that made no other request
      description: Restarts the idle timeout. A session that is already idle gets 401 `pin_required`.
      responses:
        '200': { $ref: '#/components/responses/SessionStatus' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [Sign-in]
      summary: End the session
      security: [{ anySession: [] }]
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getProfile
      tags: [Profile]
      summary: Get the client's name and settings, and the bank's date
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }

  /me/settings:
    put:
      operationId: updateSettings
      tags: [Profile]
      summary: Change the reporting currency
      description: A currency outside `availableCurrencies` has the field error `unsupported_currency`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Settings' }
            example: { reportingCurrency: GBP }
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }

  /me/security-events:
    get:
      operationId: listSecurityEvents
      tags: [Profile]
      summary: List the client's 50 latest security events, newest first
      responses:
        '200':
          description: Sign-ins, wrong attempts, credential changes and changes of access by staff.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SecurityEventList' }
              example:
                items: [{ id: '1042', type: signed_in, occurredAt: '2027-01-08T09:41:00Z' }]
        default: { $ref: '#/components/responses/Error' }

  /admin/clients:
    get:
      operationId: searchClients
      tags: ['Staff: clients']
      summary: Find clients, in order of client number
      description: Needs the role `support`.
      security: [{ staffToken: [support] }]
      parameters:
        - name: search
          in: query
          description: Part of a name, client number, user ID or e-mail address, in any case.
          allowReserved: true
          schema: { type: string, maxLength: 254 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of clients.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientPage' }
              example:
                items:
                  - id: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
                    externalId: j.whitcombe
                    clientNumber: '005130'
                    fullName: James Whitcombe
                    registeredEmail: james.whitcombe@example.com
                    dateOfBirth: '1971-09-14'
                    status: locked
                    failedPasswordCount: 5
                    failedPinCount: 0
                    suspendedAt: null
                    hasUnsentMail: false
                    lastSignInAt: '2027-01-06T20:14:00Z'
                    createdAt: '2026-11-02T10:30:00Z'
                nextCursor: null
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createClient
      tags: ['Staff: clients']
      summary: Create a client and e-mail their invitation
      description: |
        Needs the role `support`. The invitation holds a temporary password, which staff never see. It does not hold
        the user ID: give that to the client separately. A user ID or client number in use is 409 `conflict`.
        `dateOfBirth` is `YYYY-MM-DD`.
      security: [{ staffToken: [support] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewClient' }
            examples:
              blank:
                summary: Blank form
                value:
                  { externalId: '', clientNumber: '', fullName: '', registeredEmail: '', dateOfBirth: '' }
              completed:
                summary: A new client
                value:
                  {
                    externalId: j.whitcombe,
                    clientNumber: '005130',
                    fullName: James Whitcombe,
                    registeredEmail: james.whitcombe@example.com,
                    dateOfBirth: '1971-09-14',
                  }
      responses:
        '201': { $ref: '#/components/responses/Client' }
        default: { $ref: '#/components/responses/Error' }

  /admin/clients/{id}:
    get:
      operationId: getClient
      tags: ['Staff: clients']
      summary: View a client
      description: Needs the role `support`.
      security: [{ staffToken: [support] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/Client' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: correctClient
      tags: ['Staff: clients']
      summary: Correct a client's details
      description: |
        Needs the role `support`. Send only the fields to change. A new e-mail address voids the client's temporary
        credentials and queued mail, so send a new invitation to a client who has not yet signed in.
      security: [{ staffToken: [support] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClientCorrection' }
            examples:
              blank:
                summary: Blank form
                value: {}
              completed:
                summary: A new e-mail address
                value: { registeredEmail: james.whitcombe@example.com }
      responses:
        '200': { $ref: '#/components/responses/Client' }
        default: { $ref: '#/components/responses/Error' }

  /admin/clients/{id}/unlock:
    post:
      operationId: unlockClient
      tags: ['Staff: clients']
      summary: Clear a lockout and both attempt counters
      description: Needs the role `support`. The password and the PIN stay as they are, and so does a suspension.
      security: [{ staffToken: [support] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/Client' }
        default: { $ref: '#/components/responses/Error' }

  /admin/clients/{id}/suspend:
    post:
      operationId: suspendClient
      tags: ['Staff: clients']
      summary: Suspend a client's online access
      description: |
        Needs the role `support`. Revokes the client's sessions, and voids their temporary credentials and queued mail.
        Payments that they have already submitted stay in the queue.
      security: [{ staffToken: [support] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/Client' }
        default: { $ref: '#/components/responses/Error' }

  /admin/clients/{id}/reactivate:
    post:
      operationId: reactivateClient
      tags: ['Staff: clients']
      summary: End a suspension
      description: Needs the role `support`. A lockout stays as it is.
      security: [{ staffToken: [support] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/Client' }
        default: { $ref: '#/components/responses/Error' }

  /admin/clients/{id}/invite:
    post:
      operationId: inviteClient
      tags: ['Staff: clients']
      summary: E-mail a new invitation
      description: |
        Needs the role `support`. Its temporary password replaces the last one, and does not count towards the client's
        3 recovery requests. A suspended client is 409 `conflict`.
      security: [{ staffToken: [support] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '202': { $ref: '#/components/responses/Client' }
        default: { $ref: '#/components/responses/Error' }

  /admin/audit-events:
    get:
      operationId: searchAuditEvents
      tags: ['Staff: audit trail']
      summary: Search the audit trail, newest first
      description: Needs the role `support`. An event must match every filter that is given.
      security: [{ staffToken: [support] }]
      parameters:
        - name: clientNumber
          in: query
          description: The client whom the event concerns. An unknown number is 404.
          schema: { type: string, maxLength: 32 }
        - name: staffName
          in: query
          description: The name on the token of the member of staff who acted, in any case.
          allowReserved: true
          schema: { type: string, maxLength: 100 }
        - name: action
          in: query
          description: A whole action such as `client.unlocked`, or its subject such as `payment`.
          schema: { type: string, maxLength: 100 }
        - name: from
          in: query
          description: The first date to include.
          schema: { $ref: '#/components/schemas/CalendarDate' }
        - name: to
          in: query
          description: The last date to include.
          schema: { $ref: '#/components/schemas/CalendarDate' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEventPage' }
              example:
                items:
                  - id: '1043'
                    occurredAt: '2027-01-08T10:02:00Z'
                    action: client.unlocked
                    actorType: staff
                    staffName: Priya Shah
                    clientNumber: '005130'
                    details: {}
                nextCursor: null
        default: { $ref: '#/components/responses/Error' }

  /dashboard:
    get:
      operationId: getDashboard
      tags: [Portfolios]
      summary: Get the client's total wealth, performance, allocation and portfolios
      responses:
        '200':
          description: Everything that the Dashboard shows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
              example:
                clientName: Eleanor Hartley
                currentDate: '2027-01-08'
                reportingCurrency: GBP
                totalValue: '100000.00'
                asOf: '2027-01-07T18:00:00.000Z'
                staleValueCount: 0
                performance:
                  day: { valueChange: '210.00', returnPercent: '0.21' }
                  monthToDate: { valueChange: '1400.00', returnPercent: '1.42' }
                  yearToDate: { valueChange: '1400.00', returnPercent: '1.42' }
                sparkline:
                  - { date: '2026-12-31', value: '98600.00' }
                  - { date: '2027-01-07', value: '100000.00' }
                allocation:
                  - { assetClass: equity, value: '90000.00', percent: '90.0' }
                  - { assetClass: cash, value: '10000.00', percent: '10.0' }
                currencyHoldings: [{ currency: GBP, value: '100000.00', percent: '100.0' }]
                portfolios:
                  - id: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
                    name: Global Growth
                    mandate: discretionary
                    baseCurrency: GBP
                    value: '100000.00'
                    yearToDateReturnPercent: '1.42'
                    staleValueCount: 0
                nextMaturities: []
        default: { $ref: '#/components/responses/Error' }

  /portfolios/{id}/positions:
    get:
      operationId: listPositions
      tags: [Portfolios]
      summary: List a portfolio's positions and cash accounts, with its total and allocation
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Every position, largest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PositionList' }
              example:
                reportingCurrency: GBP
                asOf: '2027-01-07T18:00:00.000Z'
                portfolio:
                  id: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
                  name: Global Growth
                  mandate: discretionary
                  baseCurrency: GBP
                  value: '9995.37'
                  yearToDateReturnPercent: '1.42'
                  staleValueCount: 0
                allocation: [{ assetClass: equity, value: '9995.37', percent: '100.0' }]
                items:
                  - instrumentId: 8a6e0f34-2c1b-4d59-b7e8-51f3a9c4d602
                    name: Microsoft
                    isin: US5949181045
                    assetClass: equity
                    currency: USD
                    quantity: '25'
                    price: '508.00'
                    priceUnit: unit
                    priceDate: '2027-01-07'
                    value: '9995.37'
                    weightPercent: '100.0'
                    unrealisedGain: '2125.00'
                    unrealisedGainPercent: '27.00'
                    isPriceStale: false
                    isRateStale: false
                cashAccounts: []
        default: { $ref: '#/components/responses/Error' }

  /portfolios/{id}/positions/{instrumentId}:
    get:
      operationId: getPosition
      tags: [Portfolios]
      summary: Get one position with its instrument's facts and the exchange rate used
      description: '`listTransactions` with `instrumentId` gives its transactions.'
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: instrumentId, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: The position.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PositionDetail' }
              example:
                reportingCurrency: GBP
                portfolioName: Global Growth
                position:
                  instrumentId: 8a6e0f34-2c1b-4d59-b7e8-51f3a9c4d602
                  name: Microsoft
                  isin: US5949181045
                  assetClass: equity
                  currency: USD
                  quantity: '25'
                  price: '508.00'
                  priceUnit: unit
                  priceDate: '2027-01-07'
                  value: '9995.37'
                  weightPercent: '100.0'
                  unrealisedGain: '2125.00'
                  unrealisedGainPercent: '27.00'
                  isPriceStale: false
                  isRateStale: false
                marketValueLocal: '12700.00'
                costLocal: '10000.00'
                accruedInterestLocal: '0.00'
                unrealisedGainLocal: '2700.00'
                couponRate: null
                maturityDate: null
                exchangeRate: '0.787037'
                exchangeRateDate: '2027-01-07'
        default: { $ref: '#/components/responses/Error' }

  /portfolios/{id}/maturities:
    get:
      operationId: listPortfolioMaturities
      tags: [Portfolios]
      summary: List a portfolio's positions that mature today or later
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Maturities' }
        default: { $ref: '#/components/responses/Error' }

  /maturities:
    get:
      operationId: listMaturities
      tags: [Portfolios]
      summary: List the positions of all portfolios that mature today or later
      responses:
        '200': { $ref: '#/components/responses/Maturities' }
        default: { $ref: '#/components/responses/Error' }

  /portfolios/{id}/transactions:
    get:
      operationId: listTransactions
      tags: [Portfolios]
      summary: List a portfolio's transactions
      description: Cancelled transactions are left out. `from` after `to` gives 422, with the code `before_from` on `to`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TransactionFrom'
        - $ref: '#/components/parameters/TransactionTo'
        - $ref: '#/components/parameters/TransactionTypeFilter'
        - $ref: '#/components/parameters/TransactionSearch'
        - $ref: '#/components/parameters/TransactionInstrumentId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, latest trade date first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionPage' }
              example:
                items:
                  - id: c41d7e92-0b5a-4f36-8d27-9e6a1b3c5f70
                    reference: T-204817
                    type: dividend
                    tradeDate: '2026-12-10'
                    valueDate: '2026-12-10'
                    instrumentId: 8a6e0f34-2c1b-4d59-b7e8-51f3a9c4d602
                    instrumentName: Microsoft
                    isin: US5949181045
                    description: null
                    quantity: null
                    amount: '1228.50'
                    currency: USD
                nextCursor: null
        default: { $ref: '#/components/responses/Error' }

  /portfolios/{id}/transactions/export:
    get:
      operationId: exportTransactions
      tags: [Portfolios]
      summary: Download the filtered transactions as a CSV file
      description: Takes the filters of `listTransactions`. Text that a spreadsheet would run as a formula is prefixed with `'`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TransactionFrom'
        - $ref: '#/components/parameters/TransactionTo'
        - $ref: '#/components/parameters/TransactionTypeFilter'
        - $ref: '#/components/parameters/TransactionSearch'
        - $ref: '#/components/parameters/TransactionInstrumentId'
      responses:
        '200':
          description: Every matching transaction, in UTF-8 with a byte-order mark.
          content:
            text/csv:
              schema: { type: string }
              example: |
                Trade date,Value date,Type,Instrument,ISIN,Description,Quantity,Amount,Currency,Reference
                2027-01-04,2027-01-04,Fee,,,Management fee,,-5203.11,GBP,T-204990
        default: { $ref: '#/components/responses/Error' }

  /portfolios/{id}/snapshots:
    get:
      operationId: getPortfolioHistory
      tags: [Performance]
      summary: Get a portfolio's values and returns over a period
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/HistoryPeriodFilter'
      responses:
        '200': { $ref: '#/components/responses/History' }
        default: { $ref: '#/components/responses/Error' }

  /snapshots:
    get:
      operationId: getCombinedHistory
      tags: [Performance]
      summary: Get the values and returns of all portfolios together, closed ones included
      parameters:
        - $ref: '#/components/parameters/HistoryPeriodFilter'
      responses:
        '200': { $ref: '#/components/responses/History' }
        default: { $ref: '#/components/responses/Error' }

  /cash-accounts:
    get:
      operationId: listCashAccounts
      tags: [Payments]
      summary: List the open cash accounts, and the dates on which a payment can execute
      responses:
        '200':
          description: GBP accounts first, then by currency and by ledger balance, largest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashAccountList' }
              example:
                items:
                  - id: 7c1d5e90-2b3a-4f68-8d41-9e0a6b5c4d32
                    portfolioName: Global Growth
                    currency: GBP
                    accountEnding: '4417'
                    availableCash: '86420.15'
                    paymentCurrencies: [GBP, EUR, USD]
                earliestExecutionDate: '2027-01-08'
                latestExecutionDate: '2027-04-08'
        default: { $ref: '#/components/responses/Error' }

  /cash-accounts/{id}/available:
    get:
      operationId: getAvailableCash
      tags: [Payments]
      summary: Get an account's available cash and how it is made up
      description: The app polls this operation, so it does not extend the session.
      x-session-activity: false
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: '`availableCash` = `ledgerBalance` − `reservedAmount` − `openPaymentsAmount`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AvailableCash' }
              example:
                availableCash: '3500.00'
                currency: GBP
                ledgerBalance: '5000.00'
                reservedAmount: '500.00'
                openPaymentsAmount: '1000.00'
        default: { $ref: '#/components/responses/Error' }

  /beneficiaries:
    get:
      operationId: listBeneficiaries
      tags: [Payments]
      summary: List the saved beneficiaries
      responses:
        '200':
          description: Sorted by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BeneficiaryList' }
              example:
                items:
                  - {
                      id: 0b9e4a77-5c21-4d3e-a6f8-1d2c3b4a5e6f,
                      name: Orchard Gallery Ltd,
                      sortCode: '401276',
                      accountNumber: '31926819',
                      iban: null,
                      bic: null,
                    }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBeneficiary
      tags: [Payments]
      summary: Save a beneficiary
      description: Repeating the request returns the beneficiary that the first request saved.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BeneficiaryInput' }
            example: { name: Orchard Gallery Ltd, sortCode: 40-12-76, accountNumber: '31926819' }
      responses:
        '201': { $ref: '#/components/responses/Beneficiary' }
        default: { $ref: '#/components/responses/Error' }

  /beneficiaries/{id}:
    put:
      operationId: updateBeneficiary
      tags: [Payments]
      summary: Replace a beneficiary's details
      description: Existing payments keep their own copy. Details equal to another beneficiary's give `name` the code `duplicate`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BeneficiaryInput' }
            example: { name: Atelier Morel, iban: FR14 2004 1010 0505 0001 3M02 606 }
      responses:
        '200': { $ref: '#/components/responses/Beneficiary' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteBeneficiary
      tags: [Payments]
      summary: Delete a beneficiary
      description: Existing payments keep their own copy of its details.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The beneficiary is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /payments:
    get:
      operationId: listPayments
      tags: [Payments]
      summary: List the client's payments
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: Open payments, then completed ones, each by execution date, latest first. Drafts are not listed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentPage' }
              example:
                items:
                  - id: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
                    status: submitted
                    beneficiaryName: Orchard Gallery Ltd
                    amount: '12500.00'
                    currency: GBP
                    reference: INV 2291
                    executionDate: '2027-01-11'
                nextCursor: null
                currentDate: '2027-01-08'
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPayment
      tags: [Payments]
      summary: Create a draft payment
      description: A draft holds no cash, is not listed and expires after 30 minutes.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentInput' }
            example:
              cashAccountId: 7c1d5e90-2b3a-4f68-8d41-9e0a6b5c4d32
              beneficiaryId: 0b9e4a77-5c21-4d3e-a6f8-1d2c3b4a5e6f
              amount: '12500.00'
              currency: GBP
              reference: INV 2291
              executionDate: '2027-01-11'
      responses:
        '201': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /payments/{id}:
    get:
      operationId: getPayment
      tags: [Payments]
      summary: Get a payment or a draft
      description: The app polls this operation, so it does not extend the session.
      x-session-activity: false
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /payments/{id}/submit:
    post:
      operationId: submitPayment
      tags: [Payments]
      summary: Submit a draft with the PIN
      description: |
        Validates the draft again, with the field error codes of `PaymentInput`. An account that has closed or changed
        owner gives `cashAccountId` the code `account_unavailable`. Repeating the request returns the same payment.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentSubmission' }
            example: { pin: '582047' }
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /payments/{id}/cancel:
    post:
      operationId: cancelPayment
      tags: [Payments]
      summary: Cancel a submitted payment before its execution date
      description: Repeating the request returns the cancelled payment.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /payments/{id}/confirmation:
    get:
      operationId: getPaymentConfirmation
      tags: [Payments]
      summary: Download the confirmation of an executed payment
      description: A payment in any other status gives `conflict`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: A one-page PDF.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /me/payment-notice-seen:
    post:
      operationId: markPaymentNoticeSeen
      tags: [Payments]
      summary: Record that the client dismissed a payment notice
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentNoticeDismissal' }
            example: { version: 1 }
      responses:
        '204': { description: That version and earlier ones are not shown again. }
        default: { $ref: '#/components/responses/Error' }

  /admin/payments:
    get:
      operationId: listPaymentQueue
      tags: ['Staff: payments']
      summary: List payments by due date
      description: Needs the role `approver`.
      security: [{ staffToken: [approver] }]
      parameters:
        - name: status
          in: query
          description: '`submitted` lists the payments that are not due yet.'
          schema:
            type: string
            enum: [submitted, pending_approval, executed, rejected, cancelled]
            default: pending_approval
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: By execution date and then by submission time, earliest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPaymentPage' }
              example:
                items:
                  - id: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
                    status: pending_approval
                    flags: [first_payment]
                    clientNumber: '004217'
                    clientName: Eleanor Hartley
                    debitAccount: { accountId: A-1001-GBP, ibanOrAccount: '20004417' }
                    beneficiary:
                      {
                        name: Orchard Gallery Ltd,
                        sortCode: '401276',
                        accountNumber: '31926819',
                        iban: null,
                        bic: null,
                      }
                    amount: '12500.00'
                    currency: GBP
                    debitAmount: '12500.00'
                    debitCurrency: GBP
                    isDebitIndicative: false
                    reference: INV 2291
                    executionDate: '2027-01-11'
                    bookedAt: null
                    rejectReason: null
                    history:
                      - {
                          status: submitted,
                          occurredAt: '2027-01-08T09:41:00.000Z',
                          actorType: client,
                          staffName: null,
                        }
                      - {
                          status: pending_approval,
                          occurredAt: '2027-01-11T00:00:00.000Z',
                          actorType: system,
                          staffName: null,
                        }
                nextCursor: null
        default: { $ref: '#/components/responses/Error' }

  /admin/payments/{id}:
    get:
      operationId: getStaffPayment
      tags: ['Staff: payments']
      summary: Get a payment with its flags and history
      description: Needs the role `approver`.
      security: [{ staffToken: [approver] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/StaffPayment' }
        default: { $ref: '#/components/responses/Error' }

  /admin/payments/{id}/execute:
    post:
      operationId: executePayment
      tags: ['Staff: payments']
      summary: Record that a pending payment was booked in the booking system
      description: |
        Needs the role `approver`. It cannot be undone. Send `{}` for a payment that you have just booked, and `bookedAt`
        for one booked before the latest import was extracted. For a converted payment, add the final `debitAmount`.

        The same member of staff may repeat the same request. Anyone else, or other values, get `invalid_transition`,
        because the payment may have been booked twice.
      security: [{ staffToken: [approver] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentExecution' }
            examples:
              blank:
                summary: Booked just now
                value: {}
              bookedEarlier:
                summary: Booked earlier, in summer time
                value: { bookedAt: '2026-06-11T16:00:00+01:00' }
              converted:
                summary: With the final debit of a converted payment
                value: { debitAmount: '6812.40' }
      responses:
        '200': { $ref: '#/components/responses/StaffPayment' }
        default: { $ref: '#/components/responses/Error' }

  /admin/payments/{id}/reject:
    post:
      operationId: rejectPayment
      tags: ['Staff: payments']
      summary: Reject a pending payment
      description: Needs the role `approver`. It cannot be undone, and the client reads `reason`. The same member of staff may repeat the same request.
      security: [{ staffToken: [approver] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRejection' }
            examples:
              blank:
                summary: Blank form
                value: { reason: '' }
              completed:
                summary: A closed account
                value: { reason: The beneficiary's bank reports that this account is closed. }
      responses:
        '200': { $ref: '#/components/responses/StaffPayment' }
        default: { $ref: '#/components/responses/Error' }

  /admin/payment-notices:
    post:
      operationId: publishPaymentNotice
      tags: ['Staff: payments']
      summary: Publish a new version of the payment notice
      description: Needs the role `publisher`. Text equal to the latest version's returns that version.
      security: [{ staffToken: [publisher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentNoticeInput' }
            examples:
              blank:
                summary: Blank form
                value: { title: '', highlights: [{ icon: '', title: '', description: '' }] }
              completed:
                summary: A notice with one highlight
                value:
                  title: Payments have been updated
                  highlights:
                    [{ icon: calendar, title: Schedule ahead, description: Choose a date up to 90 days away }]
      responses:
        '201':
          description: Each client sees it once, on opening Payments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentNotice' }
              example:
                version: 2
                title: Payments have been updated
                highlights:
                  [{ icon: calendar, title: Schedule ahead, description: Choose a date up to 90 days away }]
        default: { $ref: '#/components/responses/Error' }

  /documents:
    get:
      operationId: listDocuments
      tags: [Documents]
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
      tags: [Documents]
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
      tags: [Documents]
      summary: Record that the client opened a document
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: '`readAt` holds the time of the first call.' }
        default: { $ref: '#/components/responses/Error' }

  /admin/documents:
    post:
      operationId: publishDocument
      tags: ['Staff: documents']
      summary: Publish a PDF to a client
      description: |
        Needs the role `publisher`. The file must be a complete PDF of at most 20 MB.

        Publishing the same file to the same client again changes nothing. If that file was withdrawn from the
        client, the reply is 409 unless `republish` is set.

        Field error codes: `unknown_client`, `unknown_portfolio`, `future_date`, `empty_file`, `not_pdf`,
        `truncated_pdf`.
      security: [{ staffToken: [publisher] }]
      x-max-upload-bytes: 20971520
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DocumentUpload' }
            example:
              {
                clientNumber: '004217',
                category: statement,
                title: December 2026 statement,
                issueDate: '2027-01-04',
                portfolioId: P-1001,
                file: statement.pdf,
              }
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
      tags: ['Staff: documents']
      summary: List documents, most recently published first
      description: Needs the role `publisher`.
      security: [{ staffToken: [publisher] }]
      parameters:
        - name: clientNumber
          in: query
          description: An unknown number is 404.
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
              example:
                items:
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
                nextCursor: null
        default: { $ref: '#/components/responses/Error' }

  /admin/documents/{id}/withdraw:
    post:
      operationId: withdrawDocument
      tags: ['Staff: documents']
      summary: Withdraw a document from its client
      description: |
        Needs the role `publisher`. The client can no longer list or download the document. `wasDownloaded`
        says whether they already have a copy. Repeating the call changes nothing.
      security: [{ staffToken: [publisher] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The withdrawn document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDocument' }
        default: { $ref: '#/components/responses/Error' }

  /admin/imports:
    post:
      operationId: createImport
      tags: ['Staff: imports']
      summary: Import booking files
      description: |
        Needs the role `importer`. Send one or more UTF-8 CSV files, 250 MB at most in total. All of them are
        loaded in one transaction, or none is. Repeating an import changes nothing; to correct one, import again.

        A refusal is 422 `import_rejected`, with the first 100 `rowErrors` and their total in `rowErrorCount`.
        A `businessDate` or `extractedAt` in the future is 422 `validation_failed` with the field code `in_future`.
      security: [{ staffToken: [importer] }]
      x-max-upload-bytes: 250000000
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportRequest' }
            example:
              businessDate: '2027-01-07'
              extractedAt: '2027-01-07T18:00:00Z'
              dryRun: 'true'
      responses:
        '200':
          description: What the import changed or, with `dryRun`, what it would change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
              example:
                id: 8c0f6a52-41d7-4b0e-9a3c-5e2d7f1b6c94
                status: applied
                businessDate: '2027-01-07'
                extractedAt: '2027-01-07T18:00:00.000Z'
                finishedAt: '2027-01-07T19:02:11.000Z'
                staffName: Priya Shah
                isForced: false
                files:
                  - {
                      file: positions,
                      rowCount: 61,
                      addedCount: 1,
                      changedCount: 59,
                      removedCount: 1,
                      ignoredColumns: [desk],
                    }
                largestMoves:
                  - portfolioId: P-1001
                    name: Global Growth
                    clientNumber: '004217'
                    currency: GBP
                    valueBefore: '1000000.00'
                    valueAfter: '1012500.00'
                    changePercent: '1.25'
                rowErrors: []
                rowErrorCount: 0
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listImports
      tags: ['Staff: imports']
      summary: List past imports, newest first
      description: Needs the role `importer`. Dry runs and rejected imports are listed too.
      security: [{ staffToken: [importer] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the import history.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPage' }
              example:
                items:
                  - id: 2b9e4d17-6c3a-4f58-8d01-7a5c9e3f2b46
                    status: rejected
                    businessDate: '2027-01-07'
                    extractedAt: '2027-01-07T18:00:00.000Z'
                    finishedAt: '2027-01-07T18:55:40.000Z'
                    staffName: Priya Shah
                    isForced: false
                    files:
                      - {
                          file: positions,
                          rowCount: 61,
                          addedCount: 0,
                          changedCount: 0,
                          removedCount: 0,
                          ignoredColumns: [],
                        }
                    largestMoves: []
                    rowErrors:
                      - {
                          file: positions,
                          line: 14,
                          column: price_date,
                          value: '2027-01-08',
                          message: price_date is after businessDate=2027-01-07,
                        }
                    rowErrorCount: 1
                nextCursor: null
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
    HistoryPeriodFilter:
      name: period
      in: query
      description: The period up to today. The default is `1Y`.
      schema: { $ref: '#/components/schemas/HistoryPeriod' }
    TransactionFrom:
      name: from
      in: query
      description: The first trade date.
      schema: { $ref: '#/components/schemas/CalendarDate' }
    TransactionTo:
      name: to
      in: query
      description: The last trade date.
      schema: { $ref: '#/components/schemas/CalendarDate' }
    TransactionTypeFilter:
      name: type
      in: query
      schema: { $ref: '#/components/schemas/TransactionType' }
    TransactionSearch:
      name: search
      in: query
      description: Text in the instrument's name or ISIN, the description or the reference, in any case.
      allowEmptyValue: true
      allowReserved: true
      schema: { type: string, maxLength: 100 }
    TransactionInstrumentId:
      name: instrumentId
      in: query
      schema: { $ref: '#/components/schemas/Uuid' }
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
    SessionStatus:
      description: The state of the session and the time that it has left.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SessionStatus' }
          example: { sessionState: active, expiresInSeconds: 1788, idleTimeoutSeconds: 300 }
    Profile:
      description: The signed-in client.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Profile' }
          example:
            fullName: James Whitcombe
            clientNumber: '005130'
            settings: { reportingCurrency: GBP }
            availableCurrencies: [GBP, CHF, EUR, USD]
            previousSignInAt: '2027-01-06T20:14:00Z'
            currentDate: '2027-01-08'
            paymentNotice: null
    Client:
      description: The client's details and the state of their access.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Client' }
          example:
            id: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
            externalId: j.whitcombe
            clientNumber: '005130'
            fullName: James Whitcombe
            registeredEmail: james.whitcombe@example.com
            dateOfBirth: '1971-09-14'
            status: active
            failedPasswordCount: 0
            failedPinCount: 0
            suspendedAt: null
            hasUnsentMail: false
            lastSignInAt: '2027-01-06T20:14:00Z'
            createdAt: '2026-11-02T10:30:00Z'
    Maturities:
      description: The maturities, earliest first.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/MaturityList' }
          example:
            reportingCurrency: GBP
            items:
              - portfolioId: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
                portfolioName: Global Growth
                instrumentId: 1b9c4a70-e3d2-4c86-a5f1-7d20e8b6c934
                name: UK Treasury 4.125% 2027
                maturityDate: '2027-01-29'
                daysToMaturity: 21
                isDueSoon: true
                currency: GBP
                amountLocal: '250000.00'
                amount: '250000.00'
            ladder: [{ year: 2027, amount: '250000.00' }]
    History:
      description: The history.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ValuationHistory' }
          example:
            period: YTD
            reportingCurrency: GBP
            returnPercent: '3.00'
            points:
              - { date: '2026-12-31', value: '100000.00' }
              - { date: '2027-01-07', value: '103000.00' }
            monthlyReturns:
              - { month: 2026-12, returnPercent: null }
              - { month: 2027-01, returnPercent: '3.00' }
            yearlyReturns: []
            changeBreakdown:
              openingDate: '2026-12-31'
              openingValue: '100000.00'
              netFlows: '0.00'
              income: '400.00'
              fees: '-150.00'
              marketsAndCurrencies: '2750.00'
              closingDate: '2027-01-07'
              closingValue: '103000.00'
    Beneficiary:
      description: The beneficiary, with its bank details in canonical form.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Beneficiary' }
          example:
            {
              id: 0b9e4a77-5c21-4d3e-a6f8-1d2c3b4a5e6f,
              name: Orchard Gallery Ltd,
              sortCode: '401276',
              accountNumber: '31926819',
              iban: null,
              bic: null,
            }
    Payment:
      description: The payment in its current status.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Payment' }
          example:
            id: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
            status: submitted
            cashAccountId: 7c1d5e90-2b3a-4f68-8d41-9e0a6b5c4d32
            portfolioName: Global Growth
            accountEnding: '4417'
            beneficiaryId: 0b9e4a77-5c21-4d3e-a6f8-1d2c3b4a5e6f
            beneficiary:
              {
                name: Orchard Gallery Ltd,
                sortCode: '401276',
                accountNumber: '31926819',
                iban: null,
                bic: null,
              }
            amount: '12500.00'
            currency: GBP
            debitAmount: '12500.00'
            debitCurrency: GBP
            isDebitIndicative: false
            exchangeRate: null
            reference: INV 2291
            executionDate: '2027-01-11'
            cancellableUntil: '2027-01-10'
            rejectReason: null
            warnings: []
            history: [{ status: submitted, occurredAt: '2027-01-08T09:41:00.000Z' }]
            createdAt: '2027-01-08T09:40:12.000Z'
            currentDate: '2027-01-08'
    StaffPayment:
      description: The payment in its current status.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/StaffPayment' }
          example:
            id: 3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61
            status: pending_approval
            flags: [first_payment]
            clientNumber: '004217'
            clientName: Eleanor Hartley
            debitAccount: { accountId: A-1001-GBP, ibanOrAccount: '20004417' }
            beneficiary:
              {
                name: Orchard Gallery Ltd,
                sortCode: '401276',
                accountNumber: '31926819',
                iban: null,
                bic: null,
              }
            amount: '12500.00'
            currency: GBP
            debitAmount: '12500.00'
            debitCurrency: GBP
            isDebitIndicative: false
            reference: INV 2291
            executionDate: '2027-01-11'
            bookedAt: null
            rejectReason: null
            history:
              - {
                  status: submitted,
                  occurredAt: '2027-01-08T09:41:00.000Z',
                  actorType: client,
                  staffName: null,
                }
              - {
                  status: pending_approval,
                  occurredAt: '2027-01-11T00:00:00.000Z',
                  actorType: system,
                  staffName: null,
                }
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

    SignInRequest:
      type: object
      additionalProperties: false
      required: [externalId, password]
      properties:
        externalId:
          type: string
          minLength: 1
          maxLength: 128
          description: The user ID. Case and surrounding spaces are ignored.
        password: { type: string, minLength: 1, maxLength: 128 }

    NewSession:
      type: object
      additionalProperties: false
      required: [token, userId, sessionState, expiresInSeconds, idleTimeoutSeconds]
      properties:
        token: { type: string, description: The bearer token of every later request. }
        userId:
          $ref: '#/components/schemas/Uuid'
          description: Identifies the client permanently, whereas staff can change `externalId`.
        sessionState: { $ref: '#/components/schemas/SessionState' }
        expiresInSeconds:
          { type: integer, description: 'The time until the session ends, whatever the activity.' }
        idleTimeoutSeconds: { type: integer, description: The time without activity that locks the session. }

    SessionStatus:
      type: object
      additionalProperties: false
      required: [sessionState, expiresInSeconds, idleTimeoutSeconds]
      properties:
        sessionState: { $ref: '#/components/schemas/SessionState' }
        expiresInSeconds:
          { type: integer, description: 'The time until the session ends, whatever the activity.' }
        idleTimeoutSeconds: { type: integer, description: The time without activity that locks the session. }

    PinRequest:
      type: object
      additionalProperties: false
      required: [pin]
      properties:
        pin: { type: string, pattern: '^\d{6}$', maxLength: 6 }

    CredentialChange:
      type: object
      additionalProperties: false
      required: [kind, newCredential]
      properties:
        kind: { $ref: '#/components/schemas/CredentialKind' }
        newCredential: { type: string, maxLength: 128 }
        currentCredential: { type: string, minLength: 1, maxLength: 128 }

    RecoveryRequest:
      type: object
      additionalProperties: false
      required: [externalId, dateOfBirth, kind]
      properties:
        externalId: { type: string, minLength: 1, maxLength: 128 }
        dateOfBirth: { $ref: '#/components/schemas/CalendarDate' }
        kind: { $ref: '#/components/schemas/CredentialKind' }

    Settings:
      type: object
      additionalProperties: false
      required: [reportingCurrency]
      properties:
        reportingCurrency: { $ref: '#/components/schemas/CurrencyCode' }

    Profile:
      type: object
      additionalProperties: false
      required:
        [fullName, clientNumber, settings, availableCurrencies, previousSignInAt, currentDate, paymentNotice]
      properties:
        fullName: { type: string }
        clientNumber: { type: string }
        settings: { $ref: '#/components/schemas/Settings' }
        availableCurrencies:
          type: array
          description: The currencies that can be chosen for reporting.
          items: { $ref: '#/components/schemas/CurrencyCode' }
        previousSignInAt:
          $ref: '#/components/schemas/NullableTimestamp'
          description: The sign-in before this session's, or `null` in the first session.
        currentDate: { $ref: '#/components/schemas/CalendarDate' }
        paymentNotice:
          description: The notice that the client has yet to dismiss, or `null`.
          oneOf: [{ $ref: '#/components/schemas/PaymentNotice' }, { type: 'null' }]

    SecurityEventType:
      type: string
      enum:
        - signed_in
        - signed_out
        - password_rejected
        - pin_rejected
        - password_changed
        - pin_created
        - pin_changed
        - temporary_password_requested
        - temporary_pin_requested
        - temporary_password_used
        - temporary_pin_used
        - locked
        - unlocked
        - suspended
        - reactivated
        - invited
        - details_corrected

    SecurityEvent:
      type: object
      additionalProperties: false
      required: [id, type, occurredAt]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/SecurityEventType' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }

    SecurityEventList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SecurityEvent' }

    ClientExternalId:
      type: string
      description: The user ID that the client types, of letters, digits and `._@+-`. Unique without regard to case.
      pattern: '^\s*[A-Za-z0-9][A-Za-z0-9._@+-]*\s*$'
      maxLength: 64

    ClientNumberInput:
      type: string
      description: The booking system's client number, with its leading zeros.
      pattern: '^\s*[A-Za-z0-9][A-Za-z0-9._/-]*\s*$'
      maxLength: 32

    ClientFullName:
      type: string
      pattern: '\S'
      maxLength: 140

    ClientEmail:
      type: string
      description: One e-mail address. Surrounding spaces are ignored.
      maxLength: 254

    NewClient:
      type: object
      additionalProperties: false
      required: [externalId, clientNumber, fullName, registeredEmail, dateOfBirth]
      properties:
        externalId: { $ref: '#/components/schemas/ClientExternalId' }
        clientNumber: { $ref: '#/components/schemas/ClientNumberInput' }
        fullName: { $ref: '#/components/schemas/ClientFullName' }
        registeredEmail: { $ref: '#/components/schemas/ClientEmail' }
        dateOfBirth: { $ref: '#/components/schemas/CalendarDate' }

    ClientCorrection:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        externalId: { $ref: '#/components/schemas/ClientExternalId' }
        clientNumber: { $ref: '#/components/schemas/ClientNumberInput' }
        fullName: { $ref: '#/components/schemas/ClientFullName' }
        registeredEmail: { $ref: '#/components/schemas/ClientEmail' }
        dateOfBirth: { $ref: '#/components/schemas/CalendarDate' }

    ClientStatus:
      type: string
      description: '`tempCredential` means that the client has yet to set a password, or to replace a voided credential.'
      enum: [active, locked, tempCredential]

    Client:
      type: object
      additionalProperties: false
      required:
        [
          id,
          externalId,
          clientNumber,
          fullName,
          registeredEmail,
          dateOfBirth,
          status,
          failedPasswordCount,
          failedPinCount,
          suspendedAt,
          hasUnsentMail,
          lastSignInAt,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        externalId: { type: string }
        clientNumber: { type: string }
        fullName: { type: string }
        registeredEmail: { type: string }
        dateOfBirth: { $ref: '#/components/schemas/CalendarDate' }
        status: { $ref: '#/components/schemas/ClientStatus' }
        failedPasswordCount: { type: integer }
        failedPinCount: { type: integer }
        suspendedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        hasUnsentMail:
          {
            type: boolean,
            description: The mail server has yet to accept an invitation or a temporary credential.,
          }
        lastSignInAt: { $ref: '#/components/schemas/NullableTimestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    ClientPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Client' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    AuditEvent:
      type: object
      additionalProperties: false
      required: [id, occurredAt, action, actorType, staffName, clientNumber, details]
      properties:
        id: { type: string }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        action: { type: string }
        actorType: { type: string, enum: [client, staff, system] }
        staffName: { type: [string, 'null'] }
        clientNumber: { type: [string, 'null'] }
        details: { type: object, additionalProperties: true }

    AuditEventPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AuditEvent' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    AssetClass:
      type: string
      enum: [equity, fixed_income, cash, fund, alternative, other]

    Mandate:
      type: string
      enum: [advisory, discretionary, execution]

    PriceUnit:
      type: string
      description: How a price is quoted. `percent` is of the nominal amount.
      enum: [unit, percent, pence]

    TransactionType:
      type: string
      enum: [buy, sell, dividend, coupon, fee, deposit, withdrawal, fx, maturity]

    HistoryPeriod:
      type: string
      enum: [1M, 3M, 6M, YTD, 1Y, 3Y, MAX]

    Dashboard:
      type: object
      additionalProperties: false
      required:
        - clientName
        - currentDate
        - reportingCurrency
        - totalValue
        - asOf
        - staleValueCount
        - performance
        - sparkline
        - allocation
        - currencyHoldings
        - portfolios
        - nextMaturities
      properties:
        clientName: { type: string }
        currentDate: { $ref: '#/components/schemas/CalendarDate' }
        reportingCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        totalValue: { $ref: '#/components/schemas/NullableDecimal' }
        asOf:
          $ref: '#/components/schemas/NullableTimestamp'
          description: The latest extraction time of the client's positions and cash, or `null` before the first import.
        staleValueCount:
          type: integer
          description: The number of positions and cash accounts with a stale price or rate.
        performance: { $ref: '#/components/schemas/PerformanceSummary' }
        sparkline:
          type: array
          description: Values over the last year, oldest first.
          items: { $ref: '#/components/schemas/ValuePoint' }
        allocation:
          type: array
          description: Largest first.
          items: { $ref: '#/components/schemas/AllocationSlice' }
        currencyHoldings:
          type: array
          description: Largest first.
          items: { $ref: '#/components/schemas/CurrencyHolding' }
        portfolios:
          type: array
          description: The open portfolios, largest first.
          items: { $ref: '#/components/schemas/PortfolioSummary' }
        nextMaturities:
          type: array
          description: The next three at most.
          items: { $ref: '#/components/schemas/Maturity' }

    PerformanceSummary:
      type: object
      additionalProperties: false
      required: [day, monthToDate, yearToDate]
      properties:
        day: { $ref: '#/components/schemas/PeriodPerformance' }
        monthToDate: { $ref: '#/components/schemas/PeriodPerformance' }
        yearToDate: { $ref: '#/components/schemas/PeriodPerformance' }

    PeriodPerformance:
      type: object
      additionalProperties: false
      required: [valueChange, returnPercent]
      properties:
        valueChange:
          $ref: '#/components/schemas/NullableDecimal'
          description: The closing value less the opening value, so it includes money paid in and out.
        returnPercent:
          $ref: '#/components/schemas/NullableDecimal'
          description: The time-weighted return, which money paid in and out does not affect.

    ValuePoint:
      type: object
      additionalProperties: false
      required: [date, value]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        value: { $ref: '#/components/schemas/Decimal' }

    AllocationSlice:
      type: object
      additionalProperties: false
      required: [assetClass, value, percent]
      properties:
        assetClass: { $ref: '#/components/schemas/AssetClass' }
        value: { $ref: '#/components/schemas/NullableDecimal' }
        percent:
          $ref: '#/components/schemas/NullableDecimal'
          description: Negative for a negative value, and `null` unless the total is above zero. The slices total 100.0.

    CurrencyHolding:
      type: object
      additionalProperties: false
      required: [currency, value, percent]
      properties:
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        value:
          $ref: '#/components/schemas/NullableDecimal'
          description: In the reporting currency.
        percent: { $ref: '#/components/schemas/NullableDecimal' }

    PortfolioSummary:
      type: object
      additionalProperties: false
      required: [id, name, mandate, baseCurrency, value, yearToDateReturnPercent, staleValueCount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        mandate: { $ref: '#/components/schemas/Mandate' }
        baseCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        value:
          $ref: '#/components/schemas/NullableDecimal'
          description: In the reporting currency.
        yearToDateReturnPercent: { $ref: '#/components/schemas/NullableDecimal' }
        staleValueCount: { type: integer }

    PositionList:
      type: object
      additionalProperties: false
      required: [reportingCurrency, asOf, portfolio, allocation, items, cashAccounts]
      properties:
        reportingCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        asOf: { $ref: '#/components/schemas/NullableTimestamp' }
        portfolio: { $ref: '#/components/schemas/PortfolioSummary' }
        allocation:
          type: array
          description: The subtotal of each asset class, largest first. `cash` includes the cash accounts.
          items: { $ref: '#/components/schemas/AllocationSlice' }
        items:
          type: array
          items: { $ref: '#/components/schemas/Position' }
        cashAccounts:
          type: array
          items: { $ref: '#/components/schemas/CashHolding' }

    Position:
      type: object
      additionalProperties: false
      required:
        - instrumentId
        - name
        - isin
        - assetClass
        - currency
        - quantity
        - price
        - priceUnit
        - priceDate
        - value
        - weightPercent
        - unrealisedGain
        - unrealisedGainPercent
        - isPriceStale
        - isRateStale
      properties:
        instrumentId: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        isin: { type: [string, 'null'] }
        assetClass: { $ref: '#/components/schemas/AssetClass' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        quantity: { $ref: '#/components/schemas/Decimal' }
        price: { $ref: '#/components/schemas/Decimal' }
        priceUnit: { $ref: '#/components/schemas/PriceUnit' }
        priceDate: { $ref: '#/components/schemas/CalendarDate' }
        value:
          $ref: '#/components/schemas/NullableDecimal'
          description: Market value plus accrued interest, in the reporting currency.
        weightPercent:
          $ref: '#/components/schemas/NullableDecimal'
          description: The share of the portfolio's value.
        unrealisedGain:
          $ref: '#/components/schemas/NullableDecimal'
          description: Market value less cost, in the reporting currency. A loss is negative.
        unrealisedGainPercent:
          $ref: '#/components/schemas/NullableDecimal'
          description: Of the cost, or `null` when the cost is zero.
        isPriceStale: { type: boolean, description: The price is more than 3 business days old. }
        isRateStale:
          { type: boolean, description: The rate is more than 3 business days older than the price. }

    CashHolding:
      type: object
      additionalProperties: false
      required: [id, ibanOrAccount, currency, ledgerBalance, value, weightPercent, isRateStale]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        ibanOrAccount: { type: string }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        ledgerBalance:
          $ref: '#/components/schemas/Decimal'
          description: In the account's currency.
        value:
          $ref: '#/components/schemas/NullableDecimal'
          description: In the reporting currency.
        weightPercent: { $ref: '#/components/schemas/NullableDecimal' }
        isRateStale: { type: boolean }

    PositionDetail:
      type: object
      additionalProperties: false
      required:
        - reportingCurrency
        - portfolioName
        - position
        - marketValueLocal
        - costLocal
        - accruedInterestLocal
        - unrealisedGainLocal
        - couponRate
        - maturityDate
        - exchangeRate
        - exchangeRateDate
      properties:
        reportingCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        portfolioName: { type: string }
        position: { $ref: '#/components/schemas/Position' }
        marketValueLocal: { $ref: '#/components/schemas/Decimal' }
        costLocal: { $ref: '#/components/schemas/Decimal' }
        accruedInterestLocal: { $ref: '#/components/schemas/Decimal' }
        unrealisedGainLocal: { $ref: '#/components/schemas/Decimal' }
        couponRate:
          $ref: '#/components/schemas/NullableDecimal'
          description: Percent per year.
        maturityDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        exchangeRate:
          $ref: '#/components/schemas/NullableDecimal'
          description: |
            Units of the reporting currency per unit of the position's currency, to 6 significant digits.
            `null` when the two currencies are the same or a rate is missing.
        exchangeRateDate: { $ref: '#/components/schemas/NullableCalendarDate' }

    MaturityList:
      type: object
      additionalProperties: false
      required: [reportingCurrency, items, ladder]
      properties:
        reportingCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        items:
          type: array
          items: { $ref: '#/components/schemas/Maturity' }
        ladder:
          type: array
          description: The total of each year that has a maturity, earliest first.
          items: { $ref: '#/components/schemas/MaturityYear' }

    Maturity:
      type: object
      additionalProperties: false
      required:
        - portfolioId
        - portfolioName
        - instrumentId
        - name
        - maturityDate
        - daysToMaturity
        - isDueSoon
        - currency
        - amountLocal
        - amount
      properties:
        portfolioId: { $ref: '#/components/schemas/Uuid' }
        portfolioName: { type: string }
        instrumentId: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        maturityDate: { $ref: '#/components/schemas/CalendarDate' }
        daysToMaturity: { type: integer, description: 0 on the maturity date. }
        isDueSoon: { type: boolean, description: It matures within 30 days. }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        amountLocal:
          $ref: '#/components/schemas/Decimal'
          description: The nominal amount of an instrument priced in percent, otherwise its market value.
        amount:
          $ref: '#/components/schemas/NullableDecimal'
          description: '`amountLocal` in the reporting currency.'

    MaturityYear:
      type: object
      additionalProperties: false
      required: [year, amount]
      properties:
        year: { type: integer }
        amount: { $ref: '#/components/schemas/NullableDecimal' }

    TransactionPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Transaction' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    Transaction:
      type: object
      additionalProperties: false
      required:
        - id
        - reference
        - type
        - tradeDate
        - valueDate
        - instrumentId
        - instrumentName
        - isin
        - description
        - quantity
        - amount
        - currency
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        reference: { type: string, description: The booking system's ID. }
        type: { $ref: '#/components/schemas/TransactionType' }
        tradeDate: { $ref: '#/components/schemas/CalendarDate' }
        valueDate: { $ref: '#/components/schemas/CalendarDate' }
        instrumentId: { type: [string, 'null'], format: uuid }
        instrumentName: { type: [string, 'null'] }
        isin: { type: [string, 'null'] }
        description: { type: [string, 'null'] }
        quantity: { $ref: '#/components/schemas/NullableDecimal' }
        amount:
          $ref: '#/components/schemas/Decimal'
          description: Positive when it adds to the portfolio's cash.
        currency: { $ref: '#/components/schemas/CurrencyCode' }

    ValuationHistory:
      type: object
      additionalProperties: false
      required:
        [period, reportingCurrency, returnPercent, points, monthlyReturns, yearlyReturns, changeBreakdown]
      properties:
        period: { $ref: '#/components/schemas/HistoryPeriod' }
        reportingCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        returnPercent:
          $ref: '#/components/schemas/NullableDecimal'
          description: The time-weighted return over every day of the period, or `null` without a snapshot at its start.
        points:
          type: array
          description: At most 400 daily values, oldest first. They include the first, last, highest and lowest.
          items: { $ref: '#/components/schemas/ValuePoint' }
        monthlyReturns:
          type: array
          description: |
            The calendar months that begin in the period, and at least the last 12, oldest first.
            Months before the first snapshot or after the latest are left out.
          items: { $ref: '#/components/schemas/MonthlyReturn' }
        yearlyReturns:
          type: array
          description: Every calendar year of the history for the period `MAX`, oldest first. Empty for other periods.
          items: { $ref: '#/components/schemas/YearlyReturn' }
        changeBreakdown:
          description: What changed between the first and last of `points`, or `null` with fewer than two.
          oneOf:
            - $ref: '#/components/schemas/ChangeBreakdown'
            - type: 'null'

    MonthlyReturn:
      type: object
      additionalProperties: false
      required: [month, returnPercent]
      properties:
        month: { type: string, pattern: '^\d{4}-\d{2}$' }
        returnPercent: { $ref: '#/components/schemas/NullableDecimal' }

    YearlyReturn:
      type: object
      additionalProperties: false
      required: [year, returnPercent]
      properties:
        year: { type: integer }
        returnPercent: { $ref: '#/components/schemas/NullableDecimal' }

    ChangeBreakdown:
      type: object
      description: '`openingValue + netFlows + income + fees + marketsAndCurrencies` is exactly `closingValue`.'
      additionalProperties: false
      required:
        [openingDate, openingValue, netFlows, income, fees, marketsAndCurrencies, closingDate, closingValue]
      properties:
        openingDate: { $ref: '#/components/schemas/CalendarDate' }
        openingValue: { $ref: '#/components/schemas/Decimal' }
        netFlows:
          $ref: '#/components/schemas/NullableDecimal'
          description: Money paid in less money paid out.
        income:
          $ref: '#/components/schemas/NullableDecimal'
          description: Dividends and coupons.
        fees:
          $ref: '#/components/schemas/NullableDecimal'
          description: Negative when fees were charged.
        marketsAndCurrencies: { $ref: '#/components/schemas/NullableDecimal' }
        closingDate: { $ref: '#/components/schemas/CalendarDate' }
        closingValue: { $ref: '#/components/schemas/Decimal' }

    CashAccount:
      type: object
      additionalProperties: false
      required: [id, portfolioName, currency, accountEnding, availableCash, paymentCurrencies]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        portfolioName: { type: string }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        accountEnding: { type: string, description: The last four characters of the account number or IBAN. }
        availableCash: { $ref: '#/components/schemas/Decimal' }
        paymentCurrencies:
          type: array
          description: The account's currency, then those that it has a fresh exchange rate with.
          items: { $ref: '#/components/schemas/CurrencyCode' }

    CashAccountList:
      type: object
      additionalProperties: false
      required: [items, earliestExecutionDate, latestExecutionDate]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CashAccount' } }
        earliestExecutionDate: { $ref: '#/components/schemas/CalendarDate' }
        latestExecutionDate: { $ref: '#/components/schemas/CalendarDate' }

    AvailableCash:
      type: object
      additionalProperties: false
      required: [availableCash, currency, ledgerBalance, reservedAmount, openPaymentsAmount]
      properties:
        availableCash: { $ref: '#/components/schemas/Decimal' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        ledgerBalance: { $ref: '#/components/schemas/Decimal' }
        reservedAmount: { $ref: '#/components/schemas/Decimal' }
        openPaymentsAmount:
          $ref: '#/components/schemas/Decimal'
          description: The debits of the account's `submitted` and `pending_approval` payments.

    BeneficiaryInput:
      type: object
      additionalProperties: false
      description: |
        Either `sortCode` and `accountNumber`, or `iban`. Bank details may have any separators and any case.

        | Field | Error codes |
        | --- | --- |
        | `name` | `required`, `too_long` (over 70 characters), `invalid_characters` (control characters) |
        | `sortCode`, `accountNumber` | `required`, `invalid` (not 6 and 8 digits) |
        | `iban` | `unknown_country`, `invalid_length`, `invalid` (structure or check digits), `conflicting` (given with a sort code or account number) |
        | `bic` | `required` (for an IBAN outside SEPA), `invalid` |
      required: [name]
      properties:
        name: { type: string, maxLength: 500 }
        sortCode: { type: [string, 'null'], maxLength: 100 }
        accountNumber: { type: [string, 'null'], maxLength: 100 }
        iban: { type: [string, 'null'], maxLength: 100 }
        bic: { type: [string, 'null'], maxLength: 100 }

    BeneficiaryDetails:
      type: object
      additionalProperties: false
      required: [name, sortCode, accountNumber, iban, bic]
      properties:
        name: { type: string }
        sortCode: { type: [string, 'null'] }
        accountNumber: { type: [string, 'null'] }
        iban: { type: [string, 'null'] }
        bic: { type: [string, 'null'] }

    Beneficiary:
      type: object
      additionalProperties: false
      required: [id, name, sortCode, accountNumber, iban, bic]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        sortCode: { type: [string, 'null'] }
        accountNumber: { type: [string, 'null'] }
        iban: { type: [string, 'null'] }
        bic: { type: [string, 'null'] }

    BeneficiaryList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Beneficiary' } }

    PaymentStatus:
      type: string
      enum: [draft, submitted, pending_approval, executed, rejected, cancelled]

    PaymentInput:
      type: object
      additionalProperties: false
      description: |
        Either `beneficiaryId` or `beneficiary`. A refusal names every field whose value is at fault. Its `code` is
        `insufficient_funds` when that is the only fault.

        | Field | Error codes |
        | --- | --- |
        | `beneficiaryId` | `required`, `conflicting` (given with `beneficiary`) |
        | `beneficiary.*` | those of `BeneficiaryInput` |
        | `amount` | `invalid`, `not_positive`, `too_many_decimals`, `insufficient_funds` |
        | `currency` | `invalid`, `rate_unavailable` |
        | `reference` | `required`, `too_long` (over 18 characters), `invalid_characters` |
        | `executionDate` | `invalid`, `in_past`, `too_far_ahead` (over 90 days) |
      required: [cashAccountId, amount, currency, reference, executionDate]
      properties:
        cashAccountId: { $ref: '#/components/schemas/Uuid' }
        beneficiaryId: { $ref: '#/components/schemas/Uuid' }
        beneficiary: { $ref: '#/components/schemas/BeneficiaryInput' }
        shouldSaveBeneficiary:
          { type: boolean, description: Saves `beneficiary` when the payment is submitted. }
        amount: { type: string, maxLength: 40, description: 'A decimal string, such as `8000.50`.' }
        currency: { type: string, maxLength: 40, description: An ISO 4217 code. }
        reference: { type: string, maxLength: 500, description: "Letters, digits, spaces and `/-?:().,'+&`." }
        executionDate: { type: string, maxLength: 40, description: '`YYYY-MM-DD`.' }

    PaymentSubmission:
      type: object
      additionalProperties: false
      required: [pin]
      properties:
        pin: { type: string, pattern: '^\d{6}$', maxLength: 6 }

    PaymentWarning:
      type: string
      description: |
        - `first_payment`: the client has no open or executed payment to these bank details.
        - `possible_duplicate`: the client submitted the same amount to them within 24 hours.
      enum: [first_payment, possible_duplicate]

    PaymentEvent:
      type: object
      additionalProperties: false
      required: [status, occurredAt]
      properties:
        status: { $ref: '#/components/schemas/PaymentStatus' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }

    Payment:
      type: object
      additionalProperties: false
      required:
        [
          id,
          status,
          cashAccountId,
          portfolioName,
          accountEnding,
          beneficiaryId,
          beneficiary,
          amount,
          currency,
          debitAmount,
          debitCurrency,
          isDebitIndicative,
          exchangeRate,
          reference,
          executionDate,
          cancellableUntil,
          rejectReason,
          warnings,
          history,
          createdAt,
          currentDate,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        cashAccountId: { $ref: '#/components/schemas/Uuid' }
        portfolioName:
          { type: [string, 'null'], description: '`null` once the account belongs to another client.' }
        accountEnding: { type: string }
        beneficiaryId:
          {
            type: [string, 'null'],
            format: uuid,
            description: '`null` if the beneficiary was never saved, or is deleted.',
          }
        beneficiary: { $ref: '#/components/schemas/BeneficiaryDetails' }
        amount: { $ref: '#/components/schemas/Decimal' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        debitAmount: { $ref: '#/components/schemas/Decimal' }
        debitCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        isDebitIndicative:
          { type: boolean, description: True for a converted debit until staff give the final one. }
        exchangeRate:
          $ref: '#/components/schemas/NullableDecimal'
          description: '`debitAmount` ÷ `amount` to five significant digits, or `null` without a conversion.'
        reference: { type: string }
        executionDate: { $ref: '#/components/schemas/CalendarDate' }
        cancellableUntil:
          $ref: '#/components/schemas/NullableCalendarDate'
          description: The last day on which the payment, or the draft once submitted, can be cancelled. `null` if it cannot.
        rejectReason: { type: [string, 'null'] }
        warnings:
          {
            type: array,
            description: Only a draft has warnings.,
            items: { $ref: '#/components/schemas/PaymentWarning' },
          }
        history:
          { type: array, description: Oldest first., items: { $ref: '#/components/schemas/PaymentEvent' } }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        currentDate: { $ref: '#/components/schemas/CalendarDate' }

    PaymentSummary:
      type: object
      additionalProperties: false
      required: [id, status, beneficiaryName, amount, currency, reference, executionDate]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        beneficiaryName: { type: string }
        amount: { $ref: '#/components/schemas/Decimal' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        reference: { type: string }
        executionDate: { $ref: '#/components/schemas/CalendarDate' }

    PaymentPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor, currentDate]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PaymentSummary' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        currentDate: { $ref: '#/components/schemas/CalendarDate' }

    PaymentFlag:
      type: string
      description: |
        - `first_payment`: the bank has executed no payment from this client to these bank details.
        - `possible_duplicate`: the client submitted the same amount to them within 24 hours of this payment.
        - `recent_recovery`: a credential was recovered, or a repeated invitation used, in the 72 hours before submission, or since.
        - `insufficient_funds`: the balance does not cover this payment after the account's payments that are due before it.
        - `account_unavailable`: the debit account has closed or belongs to another client.
        - `client_suspended`: staff have suspended the client.
      enum:
        [
          first_payment,
          possible_duplicate,
          recent_recovery,
          insufficient_funds,
          account_unavailable,
          client_suspended,
        ]

    StaffPaymentEvent:
      type: object
      additionalProperties: false
      required: [status, occurredAt, actorType, staffName]
      properties:
        status: { $ref: '#/components/schemas/PaymentStatus' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        actorType: { type: string, enum: [client, staff, system] }
        staffName: { type: [string, 'null'] }

    DebitAccount:
      type: object
      additionalProperties: false
      required: [accountId, ibanOrAccount]
      properties:
        accountId: { type: string, description: The booking system's ID. }
        ibanOrAccount: { type: string }

    StaffPayment:
      type: object
      additionalProperties: false
      required:
        [
          id,
          status,
          flags,
          clientNumber,
          clientName,
          debitAccount,
          beneficiary,
          amount,
          currency,
          debitAmount,
          debitCurrency,
          isDebitIndicative,
          reference,
          executionDate,
          bookedAt,
          rejectReason,
          history,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        flags:
          {
            type: array,
            description: Only an open payment has flags.,
            items: { $ref: '#/components/schemas/PaymentFlag' },
          }
        clientNumber: { type: string }
        clientName: { type: string }
        debitAccount: { $ref: '#/components/schemas/DebitAccount' }
        beneficiary: { $ref: '#/components/schemas/BeneficiaryDetails' }
        amount: { $ref: '#/components/schemas/Decimal' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        debitAmount: { $ref: '#/components/schemas/Decimal' }
        debitCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        isDebitIndicative: { type: boolean }
        reference: { type: string }
        executionDate: { $ref: '#/components/schemas/CalendarDate' }
        bookedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        rejectReason: { type: [string, 'null'] }
        history: { type: array, items: { $ref: '#/components/schemas/StaffPaymentEvent' } }

    StaffPaymentPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffPayment' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    PaymentExecution:
      type: object
      additionalProperties: false
      properties:
        bookedAt:
          $ref: '#/components/schemas/Timestamp'
          description: 'When the booking system debited the account; now by default. Error codes: `in_future`, `before_submission`, `before_execution_date`.'
        debitAmount:
          type: string
          maxLength: 40
          description: The final debit of a converted payment. Under half or over twice the indicative one has the code `out_of_range`. Without a conversion, any value but `amount` has the code `conflicting`.

    PaymentRejection:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, pattern: '\S', maxLength: 300, description: The client reads this text. }

    PaymentNoticeHighlight:
      type: object
      additionalProperties: false
      required: [icon, title, description]
      properties:
        icon: { type: string, enum: [balance, people, calendar, international, security, information] }
        title: { type: string, pattern: '\S', maxLength: 60 }
        description: { type: string, pattern: '\S', maxLength: 200 }

    PaymentNoticeInput:
      type: object
      additionalProperties: false
      required: [title, highlights]
      properties:
        title: { type: string, pattern: '\S', maxLength: 60 }
        highlights:
          {
            type: array,
            minItems: 1,
            maxItems: 4,
            items: { $ref: '#/components/schemas/PaymentNoticeHighlight' },
          }

    PaymentNotice:
      type: object
      additionalProperties: false
      required: [version, title, highlights]
      properties:
        version: { type: integer }
        title: { type: string }
        highlights: { type: array, items: { $ref: '#/components/schemas/PaymentNoticeHighlight' } }

    PaymentNoticeDismissal:
      type: object
      additionalProperties: false
      required: [version]
      properties:
        version: { type: integer, minimum: 1, maximum: 1000000 }

    DocumentCategory:
      type: string
      enum: [statement, advice, tax, report, other]

    TaxYear:
      type: string
      description: A UK tax year, from 6 April to 5 April.
      pattern: '^\d{4}/\d{2}$'
      examples: [2025/26]

    ClientDocument:
      type: object
      additionalProperties: false
      required: [id, category, title, issueDate, taxYear, coversTaxYear, portfolioName, sizeBytes, readAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        category: { $ref: '#/components/schemas/DocumentCategory' }
        title: { type: string }
        issueDate: { $ref: '#/components/schemas/CalendarDate' }
        taxYear:
          $ref: '#/components/schemas/TaxYear'
          description: The tax year that the document covers, or else the one that contains `issueDate`.
        coversTaxYear: { type: boolean, description: Whether the publisher named `taxYear`. }
        portfolioName: { type: [string, 'null'] }
        sizeBytes: { type: integer }
        readAt: { $ref: '#/components/schemas/NullableTimestamp' }

    ClientDocumentList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClientDocument' } }

    DocumentUpload:
      type: object
      additionalProperties: false
      required: [clientNumber, category, title, issueDate, file]
      properties:
        clientNumber:
          {
            type: string,
            minLength: 1,
            maxLength: 64,
            description: 'With its leading zeros, such as `004217`.',
            examples: [''],
          }
        category: { $ref: '#/components/schemas/DocumentCategory' }
        title:
          type: string
          maxLength: 150
          description: Line breaks and repeated spaces become one space.
          examples: ['']
        issueDate:
          $ref: '#/components/schemas/CalendarDate'
          description: Today or earlier, as `YYYY-MM-DD`.
          examples: ['']
        portfolioId:
          type: string
          maxLength: 200
          description: The booking system's ID of one of the client's portfolios. Empty means none.
          examples: ['']
        taxYear:
          type: string
          maxLength: 20
          description: The UK tax year that the document covers, such as `2025/26` or `2025-2026`. Empty means none.
          examples: ['']
        republish:
          type: string
          enum: ['false', 'true']
          description: Publishes a file that was withdrawn from this client.
        file: { type: string, format: binary }

    StaffDocument:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientNumber,
          portfolioId,
          category,
          title,
          issueDate,
          taxYear,
          fileKey,
          sizeBytes,
          publishedAt,
          publishedBy,
          wasDownloaded,
          firstDownloadedAt,
          readAt,
          withdrawnAt,
          withdrawnBy,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        clientNumber: { type: string }
        portfolioId: { type: [string, 'null'], description: The booking system's ID. }
        category: { $ref: '#/components/schemas/DocumentCategory' }
        title: { type: string }
        issueDate: { $ref: '#/components/schemas/CalendarDate' }
        taxYear: { type: [string, 'null'], description: The tax year that the publisher named. }
        fileKey: { type: string, description: 'The SHA-256 of the file, in hexadecimal.' }
        sizeBytes: { type: integer }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        publishedBy: { type: string }
        wasDownloaded: { type: boolean }
        firstDownloadedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        readAt: { $ref: '#/components/schemas/NullableTimestamp' }
        withdrawnAt: { $ref: '#/components/schemas/NullableTimestamp' }
        withdrawnBy: { type: [string, 'null'] }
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
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffDocument' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    ImportFileName:
      type: string
      enum: [portfolios, instruments, positions, cash_accounts, transactions, snapshots, fx_rates, ecb_rates]

    ImportRequest:
      type: object
      additionalProperties: false
      required: [businessDate, extractedAt]
      properties:
        businessDate:
          $ref: '#/components/schemas/CalendarDate'
          description: The day whose closing positions and balances the files hold, such as `2027-01-07`.
          examples: ['']
        extractedAt:
          $ref: '#/components/schemas/Timestamp'
          description: When the booking system wrote the files, such as `2027-01-07T18:00:00Z`. Payments booked later are deducted from their balances.
          examples: ['']
        dryRun:
          type: string
          enum: ['false', 'true']
          description: Check the files and report, but load nothing.
        force:
          type: string
          enum: ['false', 'true']
          description: Accept positions that vanish without a transaction, and changes of owner.
        portfolios:
          type: string
          format: binary
          description: 'portfolio_id, client_number, name, base_currency, mandate. Optional: closed_date.'
        instruments:
          type: string
          format: binary
          description: 'instrument_id, name, asset_class, currency. Optional: isin, price_unit, maturity_date, coupon_rate.'
        positions:
          type: string
          format: binary
          description: 'portfolio_id, instrument_id, quantity, price, price_date, market_value_local, cost_local. Optional: accrued_interest.'
        cash_accounts:
          type: string
          format: binary
          description: 'account_id, portfolio_id, currency, ledger_balance, iban_or_account. Optional: reserved_amount, closed_date.'
        transactions:
          type: string
          format: binary
          description: 'transaction_id, portfolio_id, type, trade_date, value_date, amount, currency. Optional: instrument_id, booking_date, quantity, description, is_cancelled.'
        snapshots:
          type: string
          format: binary
          description: portfolio_id, date, value_base, net_flows_base.
        fx_rates:
          type: string
          format: binary
          description: date, currency, per_eur.
        ecb_rates:
          type: string
          format: binary
          description: The European Central Bank's `eurofxref.csv` or `eurofxref-hist.csv`, as published.

    ImportFileReport:
      type: object
      additionalProperties: false
      required: [file, rowCount, addedCount, changedCount, removedCount, ignoredColumns]
      properties:
        file: { $ref: '#/components/schemas/ImportFileName' }
        rowCount: { type: integer, description: 'The rows read. For `ecb_rates`, the rates read.' }
        addedCount: { type: integer }
        changedCount: { type: integer }
        removedCount: { type: integer }
        ignoredColumns:
          type: array
          description: Headers that name no column of this file. Look here for a misspelt optional column.
          items: { type: string }

    PortfolioMove:
      type: object
      additionalProperties: false
      required: [portfolioId, name, clientNumber, currency, valueBefore, valueAfter, changePercent]
      properties:
        portfolioId: { type: string, description: The booking system's ID. }
        name: { type: string }
        clientNumber: { type: string }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        valueBefore: { $ref: '#/components/schemas/NullableDecimal' }
        valueAfter: { $ref: '#/components/schemas/Decimal' }
        changePercent: { $ref: '#/components/schemas/NullableDecimal' }

    ImportReport:
      type: object
      additionalProperties: false
      required:
        [
          id,
          status,
          businessDate,
          extractedAt,
          finishedAt,
          staffName,
          isForced,
          files,
          largestMoves,
          rowErrors,
          rowErrorCount,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { type: string, enum: [applied, dry_run, rejected] }
        businessDate: { $ref: '#/components/schemas/CalendarDate' }
        extractedAt: { $ref: '#/components/schemas/Timestamp' }
        finishedAt: { $ref: '#/components/schemas/Timestamp' }
        staffName: { type: string }
        isForced: { type: boolean }
        files:
          type: array
          items: { $ref: '#/components/schemas/ImportFileReport' }
        largestMoves:
          type: array
          description: The 10 portfolios whose latest value moves by the largest percentage.
          items: { $ref: '#/components/schemas/PortfolioMove' }
        rowErrors:
          type: array
          description: The first 100 errors of a rejected import. Otherwise, those that `force` overrode.
          items: { $ref: '#/components/schemas/RowError' }
        rowErrorCount: { type: integer }

    ImportPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ImportReport' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
