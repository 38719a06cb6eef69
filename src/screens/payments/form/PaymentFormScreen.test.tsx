import { screen } from '@testing-library/react-native';

import { fillField } from '../../../../test/appDriver';
import { fakeApi } from '../../../../test/fakeApi';
import { createCashAccount, createCashAccountList } from '../../../../test/paymentFactories';
import {
  blurField,
  listErrorMessages,
  openFilledPaymentForm,
  openPaymentForm,
  pressControl,
  stubFieldErrors,
} from '../../../../test/paymentsDriver';

const getDraftRequestBody = () => fakeApi.getRequests('POST /payments')[0].body;

function stubGbpAndUsdAccounts() {
  const accounts = [createCashAccount(), createCashAccount({ id: 'account-2', currency: 'USD' })];
  fakeApi.stubResponse('GET /cash-accounts', createCashAccountList(accounts));
}

describe('PaymentFormScreen', () => {
  it('shows an error under each empty field', async () => {
    await openPaymentForm();

    await pressControl('Next');

    expect(listErrorMessages()).toEqual(['Choose who to pay', 'Enter an amount', 'Enter a reference']);
  });

  it('shows the amount as it was read when the field loses the focus', async () => {
    await openPaymentForm();
    await fillField('Amount', '8000,50');

    await blurField('Amount');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('8,000.50');
  });

  it('sends the chosen currency', async () => {
    await openFilledPaymentForm();
    await pressControl('Currency, GBP');
    await pressControl(/^JPY/, 'radio');

    await pressControl('Next');

    expect(getDraftRequestBody()).toMatchObject({ amount: '1250', currency: 'JPY' });
  });

  it('sends a pasted reference with plain punctuation', async () => {
    await openFilledPaymentForm();
    await fillField('Reference', '\u202aO’NEIL\u00a0INV–22\u202c ');

    await pressControl('Next');

    expect(getDraftRequestBody().reference).toBe("O'NEIL INV-22");
  });

  it('sends the chosen execution date', async () => {
    await openFilledPaymentForm();
    await pressControl(/^Execution date/);
    await fillField('Calendar', '2027-02-01');
    await pressControl('Done');

    await pressControl('Next');

    expect(getDraftRequestBody().executionDate).toBe('2027-02-01');
  });

  it('sends a new beneficiary, to be saved by default', async () => {
    await openFilledPaymentForm();
    await pressControl(/^Pay to/);
    await pressControl(/^New beneficiary/, 'radio');
    await fillField('Name', 'Harbour Yard');
    await fillField('Sort code', '30-96-26');
    await fillField('Account number', '18440275');

    await pressControl('Next');

    expect(getDraftRequestBody()).toMatchObject({
      beneficiary: { name: 'Harbour Yard', sortCode: '30-96-26', accountNumber: '18440275' },
      shouldSaveBeneficiary: true,
    });
  });

  it.each([
    ['', 'USD'],
    ['500', 'GBP'],
  ])(
    'with the amount %j has the currency %s after a change to a USD account',
    async (amount, expectedCurrency) => {
      stubGbpAndUsdAccounts();
      await openPaymentForm();
      await fillField('Amount', amount);
      await pressControl(/^Pay from/);

      await pressControl(/USD/, 'radio');

      expect(screen.getByRole('button', { name: `Currency, ${expectedCurrency}` })).toBeOnTheScreen();
    },
  );

  it('shows each error from the server under its field', async () => {
    stubFieldErrors(
      'POST /payments',
      { amount: 'insufficient_funds', executionDate: 'in_past' },
      { availableCash: '900.00' },
    );
    await openFilledPaymentForm();

    await pressControl('Next');

    expect(listErrorMessages()).toEqual(['Enter £900.00 or less', 'Choose today or a later date']);
  });

  it('drops the limit of one account when another is chosen', async () => {
    stubGbpAndUsdAccounts();
    stubFieldErrors('POST /payments', { amount: 'insufficient_funds' }, { availableCash: '900.00' });
    await openFilledPaymentForm();
    await pressControl('Next');
    await pressControl(/^Pay from/);

    await pressControl(/USD/, 'radio');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('says that the chosen beneficiary has been deleted', async () => {
    await openFilledPaymentForm();
    fakeApi.stubError('POST /payments', 404, { code: 'not_found' });
    fakeApi.stubResponse('GET /beneficiaries', { items: [] });

    await pressControl('Next');

    expect(screen.getByText(/^That beneficiary has been deleted/)).toBeOnTheScreen();
  });

  it('shows a server failure above Next', async () => {
    fakeApi.stubError('POST /payments');
    await openFilledPaymentForm();

    await pressControl('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  });

  it('disables Next offline', async () => {
    const { setOffline } = await openPaymentForm();

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('keeps the input when the connection is lost on Next', async () => {
    await openFilledPaymentForm();
    fakeApi.setReachable(false);

    await pressControl('Next');

    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('INV 2291');
  });

  it('closes without a question while it is untouched', async () => {
    await openPaymentForm();

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Payments' })).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', 'New payment'],
    ['Discard', 'Payments'],
  ])('after Back and "%s" shows %s', async (answer, name) => {
    await openFilledPaymentForm();
    await pressControl('Back');

    await pressControl(answer);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('explains that a client without a cash account cannot pay', async () => {
    fakeApi.stubResponse('GET /cash-accounts', createCashAccountList([]));

    await openPaymentForm();

    expect(screen.getByText('No cash accounts')).toBeOnTheScreen();
  });
});
