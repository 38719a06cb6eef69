import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { createPaymentPage, createPaymentSummary } from '../../../../test/paymentFactories';
import { openPayments, pressControl } from '../../../../test/paymentsDriver';

const OLDER_PAGE = createPaymentPage([
  createPaymentSummary({ id: 'payment-2', beneficiaryName: 'Harbour Yard' }),
]);

function stubPages(getOlderPage) {
  fakeApi.stubResponse('GET /payments', ({ params }) =>
    params.cursor ? getOlderPage() : createPaymentPage(undefined, 'cursor-1'),
  );
}

describe('PaymentsScreen', () => {
  it('shows a payment with its date, reference, amount and status', async () => {
    await openPayments();

    expect(screen.getByRole('button', { name: /Orchard/ })).toHaveTextContent(
      /11 Jan · INV 2291£1,250.00Submitted/,
    );
  });

  it.each([
    ['pending_approval', 'In progress'],
    ['rejected', 'Completed'],
  ])('lists a %s payment under "%s"', async (status, name) => {
    fakeApi.stubResponse('GET /payments', createPaymentPage([createPaymentSummary({ status })]));

    await openPayments();

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    stubPages(() => OLDER_PAGE);
    await openPayments();

    fireEvent(screen.getByTestId('payment-list'), 'endReached');

    expect(await screen.findByText('Harbour Yard')).toBeOnTheScreen();
  });

  it('loads a failed page on Retry', async () => {
    stubPages(jest.fn(() => OLDER_PAGE).mockRejectedValueOnce(new Error('stubbed failure')));
    await openPayments();
    await screen.findByRole('alert');

    await pressControl('Retry');

    expect(await screen.findByText('Harbour Yard')).toBeOnTheScreen();
  });

  it('masks amounts while they are hidden', async () => {
    await openPayments({ areAmountsHidden: true });

    expect(screen.getByText('£••••')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    fakeApi.stubPending('GET /payments');

    await openPayments();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it.each(['New payment', 'Beneficiaries'])('opens %s from the empty list', async (name) => {
    fakeApi.stubResponse('GET /payments', createPaymentPage([]));
    await openPayments();

    await pressControl(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('loads the list on Retry after a server error', async () => {
    fakeApi.stubError('GET /payments');
    await openPayments();
    fakeApi.stubResponse('GET /payments', createPaymentPage());

    await pressControl('Retry');

    expect(screen.getByText('Orchard Gallery Ltd')).toBeOnTheScreen();
  });

  it.each([
    ['has payments', createPaymentPage()],
    ['is empty', createPaymentPage([])],
  ])('disables New payment offline when the list %s', async (_description, page) => {
    fakeApi.stubResponse('GET /payments', page);
    const { setOffline } = await openPayments();

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'New payment' })).toBeDisabled();
  });

  it('says why New payment is disabled', async () => {
    await openPayments({ isOffline: true });

    expect(screen.getByText('Payments need a connection.')).toBeOnTheScreen();
  });
});
