import { act, fireEvent, screen } from '@testing-library/react-native';

import { PaymentsNavigator } from '../src/navigation/PaymentsNavigator';
import { advanceTime, enterPin, fillField } from './appDriver';
import { fakeApi } from './fakeApi';
import {
  createAvailableCash,
  createBeneficiary,
  createCashAccountList,
  createDraft,
  createPayment,
  createPaymentPage,
} from './paymentFactories';
import { renderWithProviders } from './renderWithProviders';

export const AVAILABLE_CASH_ROUTE = 'GET /cash-accounts/{id}/available';
export const SUBMIT_ROUTE = 'POST /payments/payment-1/submit';

beforeEach(() => {
  fakeApi.stubResponse('GET /me', { paymentNotice: null });
  fakeApi.stubResponse('GET /payments', createPaymentPage());
  fakeApi.stubResponse('GET /payments/{id}', createPayment());
  fakeApi.stubResponse('GET /beneficiaries', { items: [createBeneficiary()] });
  fakeApi.stubResponse('GET /cash-accounts', createCashAccountList());
  fakeApi.stubResponse(AVAILABLE_CASH_ROUTE, createAvailableCash());
  fakeApi.stubResponse('POST /payments', createDraft());
  fakeApi.stubResponse(SUBMIT_ROUTE, createPayment());
});

export function stubFieldErrors(route, codeByField, error = {}) {
  const fieldErrors = Object.entries(codeByField).map(([field, code]) => ({ field, code, message: code }));
  fakeApi.stubError(route, 422, { code: 'validation_failed', fieldErrors, ...error });
}

/** Lets the requests in flight settle, along with the requests and renders that they cause. */
async function waitForRequests() {
  await advanceTime(50);
  await advanceTime(50);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForRequests();
}

export async function blurField(label) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

export function listErrorMessages() {
  return screen.getAllByRole('alert').map(({ children }) => children[0]);
}

export async function openPayments(options = {}) {
  const view = renderWithProviders(<PaymentsNavigator />, options);
  await waitForRequests();
  return view;
}

export async function openPaymentForm(options = {}) {
  const view = await openPayments(options);
  await pressControl('New payment');
  return view;
}

export async function openFilledPaymentForm(options = {}) {
  const view = await openPaymentForm(options);
  await pressControl(/^Pay to/);
  await pressControl(/Orchard Gallery Ltd/, 'radio');
  await fillField('Amount', '1250');
  await fillField('Reference', 'INV 2291');
  return view;
}

export async function openReview(options = {}) {
  const view = await openFilledPaymentForm(options);
  await pressControl('Next');
  return view;
}

export async function confirmWithPin() {
  await enterPin();
  await waitForRequests();
}

export async function openPaymentDetail(overrides = {}) {
  fakeApi.stubResponse('GET /payments/{id}', createPayment(overrides));
  const view = await openPayments();
  await pressControl(/Orchard Gallery Ltd/);
  return view;
}
