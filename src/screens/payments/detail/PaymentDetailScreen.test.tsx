import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { createPayment, createPaymentPage, createPaymentSummary } from '../../../../test/paymentFactories';
import { AVAILABLE_CASH_ROUTE, openPaymentDetail, pressControl } from '../../../../test/paymentsDriver';

const CANCEL_ROUTE = 'POST /payments/payment-1/cancel';
const EXECUTED = { status: 'executed', cancellableUntil: null };

async function cancelPayment() {
  await pressControl('Cancel payment');
  await pressControl('Yes, cancel it');
}

describe('PaymentDetailScreen', () => {
  beforeEach(() => {
    fakeApi.stubResponse(CANCEL_ROUTE, createPayment({ status: 'cancelled', cancellableUntil: null }));
  });

  it('shows the reason for a rejection', async () => {
    await openPaymentDetail({
      status: 'rejected',
      cancellableUntil: null,
      rejectReason: 'The account is closed.',
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/The account is closed\./);
  });

  it('offers no Cancel once the server allows none', async () => {
    await openPaymentDetail({ cancellableUntil: null });

    expect(screen.queryByRole('button', { name: 'Cancel payment' })).not.toBeOnTheScreen();
  });

  it('says who can stop a payment that the bank is checking', async () => {
    await openPaymentDetail({ status: 'pending_approval', cancellableUntil: null });

    expect(screen.getByText(/Contact your relationship manager/)).toBeOnTheScreen();
  });

  it('sends nothing when the client keeps the payment', async () => {
    await openPaymentDetail();
    await pressControl('Cancel payment');

    await pressControl('Keep payment');

    expect(fakeApi.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  it('shows a confirmed cancellation in the timeline', async () => {
    await openPaymentDetail();

    await cancelPayment();

    expect(screen.getByText('Cancelled by you')).toBeOnTheScreen();
  });

  it('shows the cancellation in the list after going back', async () => {
    await openPaymentDetail();
    await cancelPayment();
    fakeApi.stubResponse('GET /payments', createPaymentPage([createPaymentSummary({ status: 'cancelled' })]));

    await pressControl('Back');

    expect(screen.getByRole('button', { name: /Orchard/ })).toHaveTextContent(/Cancelled/);
  });

  it('never shows the cash from before a cancellation as live', async () => {
    await openPaymentDetail();
    await pressControl('Pay again');
    await pressControl('Back');
    fakeApi.stubPending(AVAILABLE_CASH_ROUTE);
    await cancelPayment();

    await pressControl('Pay again');

    expect(screen.getByRole('button', { name: /^Available/ })).not.toHaveTextContent(/£/);
  });

  it('says when it is too late to cancel', async () => {
    fakeApi.stubError(CANCEL_ROUTE, 409, { code: 'invalid_transition' });
    await openPaymentDetail();

    await cancelPayment();

    expect(screen.getByText(/too late to cancel/)).toBeOnTheScreen();
  });

  it('shares the confirmation of an executed payment', async () => {
    fakeApi.stubResponse('GET /payments/payment-1/confirmation', '%PDF-1.3');
    const { adapters } = await openPaymentDetail(EXECUTED);

    await pressControl('Share confirmation');

    expect(adapters.files.sharedFiles).toEqual([
      { fileName: 'Payment confirmation 2027-01-11.pdf', fileType: 'pdf', text: '%PDF-1.3' },
    ]);
  });

  it.each([
    ['Cancel payment', {}],
    ['Pay again', {}],
    ['Share confirmation', EXECUTED],
  ])('disables %s offline', async (name, overrides) => {
    const { setOffline } = await openPaymentDetail(overrides);

    await setOffline(true);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
