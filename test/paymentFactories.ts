const BANK_DETAILS = {
  name: 'Orchard Gallery Ltd',
  sortCode: '401276',
  accountNumber: '31926819',
  iban: null,
  bic: null,
};

export function createBeneficiary(overrides = {}) {
  return { id: 'beneficiary-1', ...BANK_DETAILS, ...overrides };
}

export function createCashAccount(overrides = {}) {
  return {
    id: 'account-1',
    portfolioName: 'Global Growth',
    currency: 'GBP',
    accountEnding: '4417',
    availableCash: '3500.00',
    paymentCurrencies: ['GBP', 'EUR', 'JPY'],
    ...overrides,
  };
}

export function createCashAccountList(items = [createCashAccount()]) {
  return { items, earliestExecutionDate: '2027-01-08', latestExecutionDate: '2027-04-08' };
}

export function createAvailableCash(overrides = {}) {
  return {
    availableCash: '3500.00',
    currency: 'GBP',
    ledgerBalance: '5000.00',
    reservedAmount: '500.00',
    openPaymentsAmount: '1000.00',
    ...overrides,
  };
}

/** A submitted payment of £1,250, which can still be cancelled. */
export function createPayment(overrides = {}) {
  return {
    id: 'payment-1',
    status: 'submitted',
    cashAccountId: 'account-1',
    portfolioName: 'Global Growth',
    accountEnding: '4417',
    beneficiaryId: 'beneficiary-1',
    beneficiary: BANK_DETAILS,
    amount: '1250.00',
    currency: 'GBP',
    debitAmount: '1250.00',
    debitCurrency: 'GBP',
    isDebitIndicative: false,
    exchangeRate: null,
    reference: 'INV 2291',
    executionDate: '2027-01-11',
    cancellableUntil: '2027-01-10',
    rejectReason: null,
    warnings: [],
    history: [{ status: 'submitted', occurredAt: '2027-01-08T09:41:00' }],
    createdAt: '2027-01-08T09:40:00',
    currentDate: '2027-01-08',
    ...overrides,
  };
}

export function createDraft(overrides = {}) {
  return createPayment({ status: 'draft', history: [], ...overrides });
}

export function createPaymentSummary(overrides = {}) {
  const { id, status, beneficiary, amount, currency, reference, executionDate } = createPayment();
  return {
    id,
    status,
    beneficiaryName: beneficiary.name,
    amount,
    currency,
    reference,
    executionDate,
    ...overrides,
  };
}

export function createPaymentPage(items = [createPaymentSummary()], nextCursor = null) {
  return { items, nextCursor, currentDate: '2027-01-08' };
}
