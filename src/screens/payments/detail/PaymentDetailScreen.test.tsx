import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { createPayment, createPaymentPage, createPaymentSummary } from '../../../../test/paymentFactories';
import { openPayments, pressControl } from '../../../../test/paymentsDriver';

const CANCEL_ROUTE = 'POST /payments/payment-1/cancel';
const EXECUTED = { status: 'executed', cancellableUntil: null };

async function openDetail(overrides = {}) {
  fakeApi.stubResponse('GET /payments/{id}', createPayment(overrides));
  const view = await openPayments();
  await pressControl(/Orchard Gallery Ltd/);
  return view;
}

async function cancelPayment() {
  await pressControl('Cancel payment');
  await pressControl('Yes, cancel it');
}

describe('PaymentDetailScreen', () => {
  beforeEach(() => {
    fakeApi.stubResponse(CANCEL_ROUTE, createPayment({ status: 'cancelled', cancellableUntil: null }));
  });

  it('shows the reason for a rejection', async () => {
    await openDetail({ status: 'rejected', cancellableUntil: null, rejectReason: 'The account is closed.' });

    expect(screen.getByRole('alert')).toHaveTextContent(/The account is closed\./);
  });

  it('offers no Cancel once the server allows none', async () => {
    await openDetail({ cancellableUntil: null });

    expect(screen.queryByRole('button', { name: 'Cancel payment' })).not.toBeOnTheScreen();
  });

  it('sends nothing when the client keeps the payment', async () => {
    await openDetail();
    await pressControl('Cancel payment');

    await pressControl('Keep payment');

    expect(fakeApi.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  it('shows a confirmed cancellation in the timeline', async () => {
    await openDetail();

    await cancelPayment();

    expect(screen.getByText('Cancelled by you')).toBeOnTheScreen();
  });

  it('shows the cancellation in the list after going back', async () => {
    await openDetail();
    await cancelPayment();
    fakeApi.stubResponse('GET /payments', createPaymentPage([createPaymentSummary({ status: 'cancelled' })]));

    await pressControl('Back');

    expect(screen.getByRole('button', { name: /Orchard/ })).toHaveTextContent(/Cancelled/);
  });

  it('says when it is too late to cancel', async () => {
    fakeApi.stubError(CANCEL_ROUTE, 409, { code: 'invalid_transition' });
    await openDetail();

    await cancelPayment();

    expect(screen.getByText(/too late to cancel/)).toBeOnTheScreen();
  });

  it('shares the confirmation of an executed payment', async () => {
    fakeApi.stubResponse('GET /payments/payment-1/confirmation', '%PDF-1.3');
    const { adapters } = await openDetail(EXECUTED);

    await pressControl('Share confirmation');

    expect(adapters.files.sharedFiles).toEqual([
      { fileName: 'Payment confirmation 2027-01-11.pdf', fileType: 'pdf', text: '%PDF-1.3' },
    ]);
  });

  it('repeats a payment with today as its date', async () => {
    await openDetail(EXECUTED);
    await pressControl('Pay again');

    await pressControl('Next');

    expect(fakeApi.getRequests('POST /payments')[0].body).toEqual({
      cashAccountId: 'account-1',
      beneficiaryId: 'beneficiary-1',
      amount: '1250.00',
      currency: 'GBP',
      reference: 'INV 2291',
      executionDate: '2027-01-08',
    });
  });

  it('repeats the bank details of a beneficiary that is not saved', async () => {
    await openDetail({ beneficiaryId: null });

    await pressControl('Pay again');

    expect(screen.getByLabelText('Sort code')).toHaveDisplayValue('40-12-76');
  });

  it.each([
    ['Cancel payment', {}],
    ['Pay again', {}],
    ['Share confirmation', EXECUTED],
  ])('disables %s offline', async (name, overrides) => {
    const { setOffline } = await openDetail(overrides);

    await setOffline(true);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
