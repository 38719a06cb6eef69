import { fireEvent, screen } from '@testing-library/react-native';

import { PIN } from '../../../../test/appDriver';
import { fakeApi } from '../../../../test/fakeApi';
import { createAvailableCash, createDraft } from '../../../../test/paymentFactories';
import {
  AVAILABLE_CASH_ROUTE,
  confirmWithPin,
  openReview,
  pressControl,
  SUBMIT_ROUTE,
} from '../../../../test/paymentsDriver';

function shrinkReview() {
  fireEvent(screen.getByTestId('review'), 'layout', { nativeEvent: { layout: { height: 300 } } });
}

describe('PaymentReviewScreen', () => {
  it.each([
    [{ warnings: ['first_payment'] }, /^First payment to these details/],
    [{ warnings: ['possible_duplicate'] }, /^This may be a duplicate/],
    [{ cancellableUntil: null }, 'A payment for today can’t be cancelled.'],
    [{ currency: 'EUR', exchangeRate: '0.85', isDebitIndicative: true }, 'Indicative'],
  ])('for a draft with %j says %s', async (overrides, expectedText) => {
    fakeApi.stubResponse('POST /payments', createDraft(overrides));

    await openReview();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the amount even while amounts are hidden', async () => {
    await openReview({ areAmountsHidden: true });

    expect(screen.getByText('£1,250.00')).toBeOnTheScreen();
  });

  it('keeps the keypad closed where it would cover the details', async () => {
    await openReview();

    shrinkReview();

    expect(screen.getByRole('button', { name: 'Confirm with PIN' })).toBeOnTheScreen();
  });

  it('keeps a touched keypad open when a banner takes its height', async () => {
    await openReview();
    fireEvent(screen.getByRole('button', { name: '1' }), 'touchStart');

    shrinkReview();

    expect(screen.getByRole('button', { name: '1' })).toBeOnTheScreen();
  });

  it('goes back to the filled form', async () => {
    await openReview();

    await pressControl('Back');

    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('INV 2291');
  });

  it('submits once, on the sixth digit', async () => {
    await openReview();

    await confirmWithPin();

    expect(fakeApi.getRequests(SUBMIT_ROUTE)).toMatchObject([{ body: { pin: PIN } }]);
  });

  it('says how many attempts remain after a wrong PIN', async () => {
    fakeApi.stubError(SUBMIT_ROUTE, 422, { code: 'incorrect_pin', attemptsRemaining: 4 });
    await openReview();

    await confirmWithPin();

    expect(screen.getByRole('alert')).toHaveTextContent('Incorrect PIN. 4 attempts remaining.');
  });

  it('refreshes the available cash just before submitting', async () => {
    await openReview();
    fakeApi.stubResponse(AVAILABLE_CASH_ROUTE, createAvailableCash({ availableCash: '900.00' }));

    await confirmWithPin();

    expect(screen.getByRole('alert')).toHaveTextContent(/available cash is now £900.00/);
  });

  it.each([
    [409, { code: 'draft_expired' }, /review has expired/],
    [422, { code: 'insufficient_funds', availableCash: '12.00' }, /now £12.00/],
    [422, { code: 'validation_failed', fieldErrors: [{ field: 'executionDate' }] }, /date has now passed/],
    [422, { code: 'validation_failed', fieldErrors: [{ field: 'cashAccountId' }] }, /no longer open/],
  ])('explains the refusal %i %j', async (status, error, expectedText) => {
    fakeApi.stubError(SUBMIT_ROUTE, status, error);
    await openReview();

    await confirmWithPin();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('disables the keypad offline', async () => {
    const { setOffline } = await openReview();

    await setOffline(true);

    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });
});
