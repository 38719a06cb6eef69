import { screen } from '@testing-library/react-native';

import { advanceTime, fillField } from '../../../../test/appDriver';
import { fakeApi } from '../../../../test/fakeApi';
import { createAvailableCash } from '../../../../test/paymentFactories';
import { AVAILABLE_CASH_ROUTE, openPaymentForm, pressControl } from '../../../../test/paymentsDriver';

const POLL_INTERVAL_MS = 10_000;

const getAvailableRow = () => screen.getByRole('button', { name: /^Available/ });

describe('the available cash on the payment form', () => {
  it('shows even while amounts are hidden', async () => {
    await openPaymentForm({ areAmountsHidden: true });

    expect(getAvailableRow()).toHaveTextContent(/Live£3,500.00/);
  });

  it('expands to show how it is made up', async () => {
    await openPaymentForm();

    await pressControl(/^Available/);

    expect(screen.getAllByText(/^£\d/).map(({ children }) => children[0])).toEqual([
      '£3,500.00',
      '£5,000.00',
      '£500.00',
      '£1,000.00',
    ]);
  });

  it('refreshes every 10 seconds', async () => {
    await openPaymentForm();
    fakeApi.stubResponse(AVAILABLE_CASH_ROUTE, createAvailableCash({ availableCash: '900.00' }));

    await advanceTime(POLL_INTERVAL_MS + 100);

    expect(getAvailableRow()).toHaveTextContent(/£900.00/);
  });

  it('keeps the last figure, marked as not live, when a refresh fails', async () => {
    await openPaymentForm();
    fakeApi.stubError(AVAILABLE_CASH_ROUTE);

    await advanceTime(POLL_INTERVAL_MS + 100);

    expect(getAvailableRow()).toHaveTextContent(/Not live£3,500.00/);
  });

  it('reads n/a, never zero, when the first request fails', async () => {
    fakeApi.stubError(AVAILABLE_CASH_ROUTE);

    await openPaymentForm();

    expect(getAvailableRow()).toHaveTextContent(/n\/a/);
  });

  it.each([
    ['3500.00', 0],
    ['3500.01', 1],
  ])('gives the typed amount %s %i errors', async (amount, expectedCount) => {
    await openPaymentForm();

    await fillField('Amount', amount);

    expect(screen.queryAllByText('Enter £3,500.00 or less')).toHaveLength(expectedCount);
  });
});
