import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({ url: `/auth/sign-in`, method: 'POST', body: queryArg }),
    }),
    submitPin: build.mutation<SubmitPinApiResponse, SubmitPinApiArg>({
      query: (queryArg) => ({ url: `/auth/pin`, method: 'POST', body: queryArg }),
    }),
    changeCredential: build.mutation<ChangeCredentialApiResponse, ChangeCredentialApiArg>({
      query: (queryArg) => ({ url: `/auth/change-credential`, method: 'POST', body: queryArg }),
    }),
    requestRecovery: build.mutation<RequestRecoveryApiResponse, RequestRecoveryApiArg>({
      query: (queryArg) => ({ url: `/auth/recover`, method: 'POST', body: queryArg }),
    }),
    keepSessionAlive: build.mutation<KeepSessionAliveApiResponse, KeepSessionAliveApiArg>({
      query: () => ({ url: `/auth/keep-alive`, method: 'POST' }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateSettings: build.mutation<UpdateSettingsApiResponse, UpdateSettingsApiArg>({
      query: (queryArg) => ({ url: `/me/settings`, method: 'PUT', body: queryArg }),
    }),
    listSecurityEvents: build.query<ListSecurityEventsApiResponse, ListSecurityEventsApiArg>({
      query: () => ({ url: `/me/security-events` }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: () => ({ url: `/dashboard` }),
    }),
    listPositions: build.query<ListPositionsApiResponse, ListPositionsApiArg>({
      query: (queryArg) => ({ url: `/portfolios/${queryArg}/positions` }),
    }),
    getPosition: build.query<GetPositionApiResponse, GetPositionApiArg>({
      query: (queryArg) => ({ url: `/portfolios/${queryArg.id}/positions/${queryArg.instrumentId}` }),
    }),
    listPortfolioMaturities: build.query<ListPortfolioMaturitiesApiResponse, ListPortfolioMaturitiesApiArg>({
      query: (queryArg) => ({ url: `/portfolios/${queryArg}/maturities` }),
    }),
    listMaturities: build.query<ListMaturitiesApiResponse, ListMaturitiesApiArg>({
      query: () => ({ url: `/maturities` }),
    }),
    listTransactions: build.query<ListTransactionsApiResponse, ListTransactionsApiArg>({
      query: (queryArg) => ({
        url: `/portfolios/${queryArg.id}/transactions`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          type: queryArg['type'],
          search: queryArg.search,
          instrumentId: queryArg.instrumentId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    exportTransactions: build.query<ExportTransactionsApiResponse, ExportTransactionsApiArg>({
      query: (queryArg) => ({
        url: `/portfolios/${queryArg.id}/transactions/export`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          type: queryArg['type'],
          search: queryArg.search,
          instrumentId: queryArg.instrumentId,
        },
      }),
    }),
    getPortfolioHistory: build.query<GetPortfolioHistoryApiResponse, GetPortfolioHistoryApiArg>({
      query: (queryArg) => ({
        url: `/portfolios/${queryArg.id}/snapshots`,
        params: {
          period: queryArg.period,
        },
      }),
    }),
    getCombinedHistory: build.query<GetCombinedHistoryApiResponse, GetCombinedHistoryApiArg>({
      query: (queryArg) => ({
        url: `/snapshots`,
        params: {
          period: queryArg,
        },
      }),
    }),
    listCashAccounts: build.query<ListCashAccountsApiResponse, ListCashAccountsApiArg>({
      query: () => ({ url: `/cash-accounts` }),
    }),
    getAvailableCash: build.query<GetAvailableCashApiResponse, GetAvailableCashApiArg>({
      query: (queryArg) => ({ url: `/cash-accounts/${queryArg}/available` }),
    }),
    listBeneficiaries: build.query<ListBeneficiariesApiResponse, ListBeneficiariesApiArg>({
      query: () => ({ url: `/beneficiaries` }),
    }),
    createBeneficiary: build.mutation<CreateBeneficiaryApiResponse, CreateBeneficiaryApiArg>({
      query: (queryArg) => ({ url: `/beneficiaries`, method: 'POST', body: queryArg }),
    }),
    updateBeneficiary: build.mutation<UpdateBeneficiaryApiResponse, UpdateBeneficiaryApiArg>({
      query: (queryArg) => ({
        url: `/beneficiaries/${queryArg.id}`,
        method: 'PUT',
        body: queryArg.beneficiaryInput,
      }),
    }),
    deleteBeneficiary: build.mutation<DeleteBeneficiaryApiResponse, DeleteBeneficiaryApiArg>({
      query: (queryArg) => ({ url: `/beneficiaries/${queryArg}`, method: 'DELETE' }),
    }),
    listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
      query: (queryArg) => ({
        url: `/payments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createPayment: build.mutation<CreatePaymentApiResponse, CreatePaymentApiArg>({
      query: (queryArg) => ({ url: `/payments`, method: 'POST', body: queryArg }),
    }),
    getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
      query: (queryArg) => ({ url: `/payments/${queryArg}` }),
    }),
    submitPayment: build.mutation<SubmitPaymentApiResponse, SubmitPaymentApiArg>({
      query: (queryArg) => ({
        url: `/payments/${queryArg.id}/submit`,
        method: 'POST',
        body: queryArg.paymentSubmission,
      }),
    }),
    cancelPayment: build.mutation<CancelPaymentApiResponse, CancelPaymentApiArg>({
      query: (queryArg) => ({ url: `/payments/${queryArg}/cancel`, method: 'POST' }),
    }),
    getPaymentConfirmation: build.query<GetPaymentConfirmationApiResponse, GetPaymentConfirmationApiArg>({
      query: (queryArg) => ({ url: `/payments/${queryArg}/confirmation` }),
    }),
    markPaymentNoticeSeen: build.mutation<MarkPaymentNoticeSeenApiResponse, MarkPaymentNoticeSeenApiArg>({
      query: (queryArg) => ({ url: `/me/payment-notice-seen`, method: 'POST', body: queryArg }),
    }),
    listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>({
      query: () => ({ url: `/documents` }),
    }),
    downloadDocument: build.query<DownloadDocumentApiResponse, DownloadDocumentApiArg>({
      query: (queryArg) => ({ url: `/documents/${queryArg}/file` }),
    }),
    markDocumentRead: build.mutation<MarkDocumentReadApiResponse, MarkDocumentReadApiArg>({
      query: (queryArg) => ({ url: `/documents/${queryArg}/read`, method: 'POST' }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type SignInApiResponse = /** status 200 A session that is not yet active. */ NewSession;
export type SignInApiArg = SignInRequest;
export type SubmitPinApiResponse =
  /** status 200 The state of the session and the time that it has left. */ SessionStatus;
export type SubmitPinApiArg = PinRequest;
export type ChangeCredentialApiResponse =
  /** status 200 The state of the session and the time that it has left. */ SessionStatus;
export type ChangeCredentialApiArg = CredentialChange;
export type RequestRecoveryApiResponse = unknown;
export type RequestRecoveryApiArg = RecoveryRequest;
export type KeepSessionAliveApiResponse =
  /** status 200 The state of the session and the time that it has left. */ SessionStatus;
export type KeepSessionAliveApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetProfileApiResponse = /** status 200 The signed-in client. */ Profile;
export type GetProfileApiArg = void;
export type UpdateSettingsApiResponse = /** status 200 The signed-in client. */ Profile;
export type UpdateSettingsApiArg = Settings;
export type ListSecurityEventsApiResponse =
  /** status 200 Sign-ins, wrong attempts, credential changes and changes of access by staff. */ SecurityEventList;
export type ListSecurityEventsApiArg = void;
export type GetDashboardApiResponse = /** status 200 Everything that the Dashboard shows. */ Dashboard;
export type GetDashboardApiArg = void;
export type ListPositionsApiResponse = /** status 200 Every position, largest first. */ PositionList;
export type ListPositionsApiArg = Uuid;
export type GetPositionApiResponse = /** status 200 The position. */ PositionDetail;
export type GetPositionApiArg = {
  id: Uuid;
  instrumentId: Uuid;
};
export type ListPortfolioMaturitiesApiResponse =
  /** status 200 The maturities, earliest first. */ MaturityList;
export type ListPortfolioMaturitiesApiArg = Uuid;
export type ListMaturitiesApiResponse = /** status 200 The maturities, earliest first. */ MaturityList;
export type ListMaturitiesApiArg = void;
export type ListTransactionsApiResponse =
  /** status 200 One page, latest trade date first. */ TransactionPage;
export type ListTransactionsApiArg = {
  id: Uuid;
  /** The first trade date. */
  from?: CalendarDate;
  /** The last trade date. */
  to?: CalendarDate;
  type?: TransactionType;
  /** Text in the instrument's name or ISIN, the description or the reference, in any case. */
  search?: string;
  instrumentId?: Uuid;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. */
  limit?: number;
};
export type ExportTransactionsApiResponse =
  /** status 200 Every matching transaction, in UTF-8 with a byte-order mark. */ string;
export type ExportTransactionsApiArg = {
  id: Uuid;
  /** The first trade date. */
  from?: CalendarDate;
  /** The last trade date. */
  to?: CalendarDate;
  type?: TransactionType;
  /** Text in the instrument's name or ISIN, the description or the reference, in any case. */
  search?: string;
  instrumentId?: Uuid;
};
export type GetPortfolioHistoryApiResponse = /** status 200 The history. */ ValuationHistory;
export type GetPortfolioHistoryApiArg = {
  id: Uuid;
  /** The period up to today. The default is `1Y`. */
  period?: HistoryPeriod;
};
export type GetCombinedHistoryApiResponse = /** status 200 The history. */ ValuationHistory;
export type GetCombinedHistoryApiArg =
  /** The period up to today. The default is `1Y`. */ HistoryPeriod | undefined;
export type ListCashAccountsApiResponse =
  /** status 200 GBP accounts first, then by currency and by ledger balance, largest first. */ CashAccountList;
export type ListCashAccountsApiArg = void;
export type GetAvailableCashApiResponse =
  /** status 200 `availableCash` = `ledgerBalance` − `reservedAmount` − `openPaymentsAmount`. */ AvailableCash;
export type GetAvailableCashApiArg = Uuid;
export type ListBeneficiariesApiResponse = /** status 200 Sorted by name. */ BeneficiaryList;
export type ListBeneficiariesApiArg = void;
export type CreateBeneficiaryApiResponse =
  /** status 201 The beneficiary, with its bank details in canonical form. */ Beneficiary;
export type CreateBeneficiaryApiArg = BeneficiaryInput;
export type UpdateBeneficiaryApiResponse =
  /** status 200 The beneficiary, with its bank details in canonical form. */ Beneficiary;
export type UpdateBeneficiaryApiArg = {
  id: Uuid;
  beneficiaryInput: BeneficiaryInput;
};
export type DeleteBeneficiaryApiResponse = unknown;
export type DeleteBeneficiaryApiArg = Uuid;
export type ListPaymentsApiResponse =
  /** status 200 Open payments, then completed ones, each by execution date, latest first. Drafts are not listed. */ PaymentPage;
export type ListPaymentsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. */
  limit?: number;
};
export type CreatePaymentApiResponse = /** status 201 The payment in its current status. */ Payment;
export type CreatePaymentApiArg = PaymentInput;
export type GetPaymentApiResponse = /** status 200 The payment in its current status. */ Payment;
export type GetPaymentApiArg = Uuid;
export type SubmitPaymentApiResponse = /** status 200 The payment in its current status. */ Payment;
export type SubmitPaymentApiArg = {
  id: Uuid;
  paymentSubmission: PaymentSubmission;
};
export type CancelPaymentApiResponse = /** status 200 The payment in its current status. */ Payment;
export type CancelPaymentApiArg = Uuid;
export type GetPaymentConfirmationApiResponse = /** status 200 A one-page PDF. */ Blob;
export type GetPaymentConfirmationApiArg = Uuid;
export type MarkPaymentNoticeSeenApiResponse = unknown;
export type MarkPaymentNoticeSeenApiArg = PaymentNoticeDismissal;
export type ListDocumentsApiResponse =
  /** status 200 Every document that has not been withdrawn. */ ClientDocumentList;
export type ListDocumentsApiArg = void;
export type DownloadDocumentApiResponse = /** status 200 The uploaded bytes. */ Blob;
export type DownloadDocumentApiArg = Uuid;
export type MarkDocumentReadApiResponse = unknown;
export type MarkDocumentReadApiArg = Uuid;
export type ErrorCode =
  | 'malformed_request'
  | 'unauthenticated'
  | 'invalid_credentials'
  | 'pin_required'
  | 'pin_setup_required'
  | 'password_change_required'
  | 'pin_change_required'
  | 'forbidden'
  | 'not_found'
  | 'method_not_allowed'
  | 'conflict'
  | 'invalid_transition'
  | 'draft_expired'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'validation_failed'
  | 'incorrect_pin'
  | 'incorrect_password'
  | 'insufficient_funds'
  | 'import_rejected'
  | 'account_locked'
  | 'account_suspended'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';
export type FieldError = {
  /** The path of the field, such as `beneficiary.iban`. */
  field: string;
  /** `required`, `invalid`, or a code that the operation describes. */
  code: string;
  message: string;
};
export type CredentialKind = 'password' | 'pin';
export type Decimal = string;
export type RowError = {
  file: string;
  line: number | null;
  column: string | null;
  value: string | null;
  message: string;
};
export type ErrorResponse = {
  code: ErrorCode;
  /** A technical description. The app has its own words for each code. */
  message: string;
  /** Finds the request in the server log. */
  requestId: string;
  fieldErrors?: FieldError[];
  /** The wrong attempts left before a lockout. */
  attemptsRemaining?: number;
  /** With `account_locked`, the kind of credential to recover. */
  lockoutKind?: CredentialKind;
  /** With `insufficient_funds`, in the cash account's currency. */
  availableCash?: Decimal;
  /** With `import_rejected`, the first 100 errors. */
  rowErrors?: RowError[];
  /** With `import_rejected`, the total number of errors. */
  rowErrorCount?: number;
};
export type Uuid = string;
export type SessionState =
  'pin_setup_required' | 'pin_required' | 'password_change_required' | 'pin_change_required' | 'active';
export type NewSession = {
  /** The bearer token of every later request. */
  token: string;
  /** Identifies the client permanently, whereas staff can change `externalId`. */
  userId: Uuid;
  sessionState: SessionState;
  /** The time until the session ends, whatever the activity. */
  expiresInSeconds: number;
  /** The time without activity that locks the session. */
  idleTimeoutSeconds: number;
};
export type SignInRequest = {
  /** The user ID. Case and surrounding spaces are ignored. */
  externalId: string;
  password: string;
};
export type SessionStatus = {
  sessionState: SessionState;
  /** The time until the session ends, whatever the activity. */
  expiresInSeconds: number;
  /** The time without activity that locks the session. */
  idleTimeoutSeconds: number;
};
export type PinRequest = {
  pin: string;
};
export type CredentialChange = {
  kind: CredentialKind;
  newCredential: string;
  currentCredential?: string;
};
export type CalendarDate = string;
export type RecoveryRequest = {
  externalId: string;
  dateOfBirth: CalendarDate;
  kind: CredentialKind;
};
export type CurrencyCode = string;
export type Settings = {
  reportingCurrency: CurrencyCode;
};
export type NullableTimestamp = string | null;
export type PaymentNoticeHighlight = {
  icon: 'balance' | 'people' | 'calendar' | 'international' | 'security' | 'information';
  title: string;
  description: string;
};
export type PaymentNotice = {
  version: number;
  title: string;
  highlights: PaymentNoticeHighlight[];
};
export type Profile = {
  fullName: string;
  clientNumber: string;
  settings: Settings;
  /** The currencies that can be chosen for reporting. */
  availableCurrencies: CurrencyCode[];
  /** The sign-in before this session's, or `null` in the first session. */
  previousSignInAt: NullableTimestamp;
  currentDate: CalendarDate;
  /** The notice that the client has yet to dismiss, or `null`. */
  paymentNotice: PaymentNotice | null;
};
export type SecurityEventType =
  | 'signed_in'
  | 'signed_out'
  | 'password_rejected'
  | 'pin_rejected'
  | 'password_changed'
  | 'pin_created'
  | 'pin_changed'
  | 'temporary_password_requested'
  | 'temporary_pin_requested'
  | 'temporary_password_used'
  | 'temporary_pin_used'
  | 'locked'
  | 'unlocked'
  | 'suspended'
  | 'reactivated'
  | 'invited'
  | 'details_corrected';
export type Timestamp = string;
export type SecurityEvent = {
  id: string;
  type: SecurityEventType;
  occurredAt: Timestamp;
};
export type SecurityEventList = {
  items: SecurityEvent[];
};
export type NullableDecimal = string | null;
export type PeriodPerformance = {
  /** The closing value less the opening value, so it includes money paid in and out. */
  valueChange: NullableDecimal;
  /** The time-weighted return, which money paid in and out does not affect. */
  returnPercent: NullableDecimal;
};
export type PerformanceSummary = {
  day: PeriodPerformance;
  monthToDate: PeriodPerformance;
  yearToDate: PeriodPerformance;
};
export type ValuePoint = {
  date: CalendarDate;
  value: Decimal;
};
export type AssetClass = 'equity' | 'fixed_income' | 'cash' | 'fund' | 'alternative' | 'other';
export type AllocationSlice = {
  assetClass: AssetClass;
  value: NullableDecimal;
  /** Negative for a negative value, and `null` unless the total is above zero. The slices total 100.0. */
  percent: NullableDecimal;
};
export type CurrencyHolding = {
  currency: CurrencyCode;
  /** In the reporting currency. */
  value: NullableDecimal;
  percent: NullableDecimal;
};
export type Mandate = 'advisory' | 'discretionary' | 'execution';
export type PortfolioSummary = {
  id: Uuid;
  name: string;
  mandate: Mandate;
  baseCurrency: CurrencyCode;
  /** In the reporting currency. */
  value: NullableDecimal;
  yearToDateReturnPercent: NullableDecimal;
  staleValueCount: number;
};
export type Maturity = {
  portfolioId: Uuid;
  portfolioName: string;
  instrumentId: Uuid;
  name: string;
  maturityDate: CalendarDate;
  /** 0 on the maturity date. */
  daysToMaturity: number;
  /** It matures within 30 days. */
  isDueSoon: boolean;
  currency: CurrencyCode;
  /** The nominal amount of an instrument priced in percent, otherwise its market value. */
  amountLocal: Decimal;
  /** `amountLocal` in the reporting currency. */
  amount: NullableDecimal;
};
export type Dashboard = {
  clientName: string;
  currentDate: CalendarDate;
  reportingCurrency: CurrencyCode;
  totalValue: NullableDecimal;
  /** The latest extraction time of the client's positions and cash, or `null` before the first import. */
  asOf: NullableTimestamp;
  /** The number of positions and cash accounts with a stale price or rate. */
  staleValueCount: number;
  performance: PerformanceSummary;
  /** Values over the last year, oldest first. */
  sparkline: ValuePoint[];
  /** Largest first. */
  allocation: AllocationSlice[];
  /** Largest first. */
  currencyHoldings: CurrencyHolding[];
  /** The open portfolios, largest first. */
  portfolios: PortfolioSummary[];
  /** The next three at most. */
  nextMaturities: Maturity[];
};
export type PriceUnit = 'unit' | 'percent' | 'pence';
export type Position = {
  instrumentId: Uuid;
  name: string;
  isin: string | null;
  assetClass: AssetClass;
  currency: CurrencyCode;
  quantity: Decimal;
  price: Decimal;
  priceUnit: PriceUnit;
  priceDate: CalendarDate;
  /** Market value plus accrued interest, in the reporting currency. */
  value: NullableDecimal;
  /** The share of the portfolio's value. */
  weightPercent: NullableDecimal;
  /** Market value less cost, in the reporting currency. A loss is negative. */
  unrealisedGain: NullableDecimal;
  /** Of the cost, or `null` when the cost is zero. */
  unrealisedGainPercent: NullableDecimal;
  /** The price is more than 3 business days old. */
  isPriceStale: boolean;
  /** The rate is more than 3 business days older than the price. */
  isRateStale: boolean;
};
export type CashHolding = {
  id: Uuid;
  ibanOrAccount: string;
  currency: CurrencyCode;
  /** In the account's currency. */
  ledgerBalance: Decimal;
  /** In the reporting currency. */
  value: NullableDecimal;
  weightPercent: NullableDecimal;
  isRateStale: boolean;
};
export type PositionList = {
  reportingCurrency: CurrencyCode;
  asOf: NullableTimestamp;
  portfolio: PortfolioSummary;
  /** The subtotal of each asset class, largest first. `cash` includes the cash accounts. */
  allocation: AllocationSlice[];
  items: Position[];
  cashAccounts: CashHolding[];
};
export type NullableCalendarDate = string | null;
export type PositionDetail = {
  reportingCurrency: CurrencyCode;
  portfolioName: string;
  position: Position;
  marketValueLocal: Decimal;
  costLocal: Decimal;
  accruedInterestLocal: Decimal;
  unrealisedGainLocal: Decimal;
  /** Percent per year. */
  couponRate: NullableDecimal;
  maturityDate: NullableCalendarDate;
  /** Units of the reporting currency per unit of the position's currency, to 6 significant digits.
    `null` when the two currencies are the same or a rate is missing.
     */
  exchangeRate: NullableDecimal;
  exchangeRateDate: NullableCalendarDate;
};
export type MaturityYear = {
  year: number;
  amount: NullableDecimal;
};
export type MaturityList = {
  reportingCurrency: CurrencyCode;
  items: Maturity[];
  /** The total of each year that has a maturity, earliest first. */
  ladder: MaturityYear[];
};
export type TransactionType =
  'buy' | 'sell' | 'dividend' | 'coupon' | 'fee' | 'deposit' | 'withdrawal' | 'fx' | 'maturity';
export type Transaction = {
  id: Uuid;
  /** The booking system's ID. */
  reference: string;
  type: TransactionType;
  tradeDate: CalendarDate;
  valueDate: CalendarDate;
  instrumentId: string | null;
  instrumentName: string | null;
  isin: string | null;
  description: string | null;
  quantity: NullableDecimal;
  /** Positive when it adds to the portfolio's cash. */
  amount: Decimal;
  currency: CurrencyCode;
};
export type NextCursor = string | null;
export type TransactionPage = {
  items: Transaction[];
  nextCursor: NextCursor;
};
export type HistoryPeriod = '1M' | '3M' | '6M' | 'YTD' | '1Y' | '3Y' | 'MAX';
export type MonthlyReturn = {
  month: string;
  returnPercent: NullableDecimal;
};
export type YearlyReturn = {
  year: number;
  returnPercent: NullableDecimal;
};
export type ChangeBreakdown = {
  openingDate: CalendarDate;
  openingValue: Decimal;
  /** Money paid in less money paid out. */
  netFlows: NullableDecimal;
  /** Dividends and coupons. */
  income: NullableDecimal;
  /** Negative when fees were charged. */
  fees: NullableDecimal;
  marketsAndCurrencies: NullableDecimal;
  closingDate: CalendarDate;
  closingValue: Decimal;
};
export type ValuationHistory = {
  period: HistoryPeriod;
  reportingCurrency: CurrencyCode;
  /** The time-weighted return over every day of the period, or `null` without a snapshot at its start. */
  returnPercent: NullableDecimal;
  /** At most 400 daily values, oldest first. They include the first, last, highest and lowest. */
  points: ValuePoint[];
  /** The calendar months that begin in the period, and at least the last 12, oldest first.
    Months before the first snapshot or after the latest are left out.
     */
  monthlyReturns: MonthlyReturn[];
  /** Every calendar year of the history for the period `MAX`, oldest first. Empty for other periods. */
  yearlyReturns: YearlyReturn[];
  /** What changed between the first and last of `points`, or `null` with fewer than two. */
  changeBreakdown: ChangeBreakdown | null;
};
export type CashAccount = {
  id: Uuid;
  portfolioName: string;
  currency: CurrencyCode;
  /** The last four characters of the account number or IBAN. */
  accountEnding: string;
  availableCash: Decimal;
  /** The account's currency, then those that it has a fresh exchange rate with. */
  paymentCurrencies: CurrencyCode[];
};
export type CashAccountList = {
  items: CashAccount[];
  earliestExecutionDate: CalendarDate;
  latestExecutionDate: CalendarDate;
};
export type AvailableCash = {
  availableCash: Decimal;
  currency: CurrencyCode;
  ledgerBalance: Decimal;
  reservedAmount: Decimal;
  /** The debits of the account's `submitted` and `pending_approval` payments. */
  openPaymentsAmount: Decimal;
};
export type Beneficiary = {
  id: Uuid;
  name: string;
  sortCode: string | null;
  accountNumber: string | null;
  iban: string | null;
  bic: string | null;
};
export type BeneficiaryList = {
  items: Beneficiary[];
};
export type BeneficiaryInput = {
  name: string;
  sortCode?: string | null;
  accountNumber?: string | null;
  iban?: string | null;
  bic?: string | null;
};
export type PaymentStatus =
  'draft' | 'submitted' | 'pending_approval' | 'executed' | 'rejected' | 'cancelled';
export type PaymentSummary = {
  id: Uuid;
  status: PaymentStatus;
  beneficiaryName: string;
  amount: Decimal;
  currency: CurrencyCode;
  reference: string;
  executionDate: CalendarDate;
};
export type PaymentPage = {
  items: PaymentSummary[];
  nextCursor: NextCursor;
  currentDate: CalendarDate;
};
export type BeneficiaryDetails = {
  name: string;
  sortCode: string | null;
  accountNumber: string | null;
  iban: string | null;
  bic: string | null;
};
export type PaymentWarning = 'first_payment' | 'possible_duplicate';
export type PaymentEvent = {
  status: PaymentStatus;
  occurredAt: Timestamp;
};
export type Payment = {
  id: Uuid;
  status: PaymentStatus;
  cashAccountId: Uuid;
  /** `null` once the account belongs to another client. */
  portfolioName: string | null;
  accountEnding: string;
  /** `null` if the beneficiary was never saved, or is deleted. */
  beneficiaryId: string | null;
  beneficiary: BeneficiaryDetails;
  amount: Decimal;
  currency: CurrencyCode;
  debitAmount: Decimal;
  debitCurrency: CurrencyCode;
  /** True for a converted debit until staff give the final one. */
  isDebitIndicative: boolean;
  /** `debitAmount` ÷ `amount` to five significant digits, or `null` without a conversion. */
  exchangeRate: NullableDecimal;
  reference: string;
  executionDate: CalendarDate;
  /** The last day on which the payment, or the draft once submitted, can be cancelled. `null` if it cannot. */
  cancellableUntil: NullableCalendarDate;
  rejectReason: string | null;
  /** Only a draft has warnings. */
  warnings: PaymentWarning[];
  /** Oldest first. */
  history: PaymentEvent[];
  createdAt: Timestamp;
  currentDate: CalendarDate;
};
export type PaymentInput = {
  cashAccountId: Uuid;
  beneficiaryId?: Uuid;
  beneficiary?: BeneficiaryInput;
  /** Saves `beneficiary` when the payment is submitted. */
  shouldSaveBeneficiary?: boolean;
  /** A decimal string, such as `8000.50`. */
  amount: string;
  /** An ISO 4217 code. */
  currency: string;
  /** Letters, digits, spaces and `/-?:().,'+&`. */
  reference: string;
  /** `YYYY-MM-DD`. */
  executionDate: string;
};
export type PaymentSubmission = {
  pin: string;
};
export type PaymentNoticeDismissal = {
  version: number;
};
export type DocumentCategory = 'statement' | 'advice' | 'tax' | 'report' | 'other';
export type TaxYear = string;
export type ClientDocument = {
  id: Uuid;
  category: DocumentCategory;
  title: string;
  issueDate: CalendarDate;
  /** The tax year that the document covers, or else the one that contains `issueDate`. */
  taxYear: TaxYear;
  /** Whether the publisher named `taxYear`. */
  coversTaxYear: boolean;
  portfolioName: string | null;
  sizeBytes: number;
  readAt: NullableTimestamp;
};
export type ClientDocumentList = {
  items: ClientDocument[];
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useSignInMutation,
  useSubmitPinMutation,
  useChangeCredentialMutation,
  useRequestRecoveryMutation,
  useKeepSessionAliveMutation,
  useSignOutMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateSettingsMutation,
  useListSecurityEventsQuery,
  useLazyListSecurityEventsQuery,
  useGetDashboardQuery,
  useLazyGetDashboardQuery,
  useListPositionsQuery,
  useLazyListPositionsQuery,
  useGetPositionQuery,
  useLazyGetPositionQuery,
  useListPortfolioMaturitiesQuery,
  useLazyListPortfolioMaturitiesQuery,
  useListMaturitiesQuery,
  useLazyListMaturitiesQuery,
  useListTransactionsQuery,
  useLazyListTransactionsQuery,
  useExportTransactionsQuery,
  useLazyExportTransactionsQuery,
  useGetPortfolioHistoryQuery,
  useLazyGetPortfolioHistoryQuery,
  useGetCombinedHistoryQuery,
  useLazyGetCombinedHistoryQuery,
  useListCashAccountsQuery,
  useLazyListCashAccountsQuery,
  useGetAvailableCashQuery,
  useLazyGetAvailableCashQuery,
  useListBeneficiariesQuery,
  useLazyListBeneficiariesQuery,
  useCreateBeneficiaryMutation,
  useUpdateBeneficiaryMutation,
  useDeleteBeneficiaryMutation,
  useListPaymentsQuery,
  useLazyListPaymentsQuery,
  useCreatePaymentMutation,
  useGetPaymentQuery,
  useLazyGetPaymentQuery,
  useSubmitPaymentMutation,
  useCancelPaymentMutation,
  useGetPaymentConfirmationQuery,
  useLazyGetPaymentConfirmationQuery,
  useMarkPaymentNoticeSeenMutation,
  useListDocumentsQuery,
  useLazyListDocumentsQuery,
  useDownloadDocumentQuery,
  useLazyDownloadDocumentQuery,
  useMarkDocumentReadMutation,
} = injectedRtkApi;
