import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { createBeneficiary } from '../../../../test/paymentFactories';
import { confirmWithPin, openPayments, openReview, pressControl } from '../../../../test/paymentsDriver';

async function openBeneficiaries() {
  await openPayments();
  await pressControl('Beneficiaries');
}

describe('BeneficiariesScreen', () => {
  it.each([
    [{}, '40-12-76 · 31926819'],
    [{ sortCode: null, accountNumber: null, iban: 'GB29NWBK60161331926819' }, 'GB29 NWBK 6016 1331 9268 19'],
  ])('formats the bank details %j', async (overrides, expectedText) => {
    fakeApi.stubResponse('GET /beneficiaries', { items: [createBeneficiary(overrides)] });

    await openBeneficiaries();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the form from the empty state', async () => {
    fakeApi.stubResponse('GET /beneficiaries', { items: [] });
    await openBeneficiaries();

    await pressControl('Add a beneficiary');

    expect(screen.getByRole('heading', { name: 'New beneficiary' })).toBeOnTheScreen();
  });

  it('shows a beneficiary that a payment has just saved', async () => {
    await openReview();
    await confirmWithPin();
    await pressControl('Done');
    fakeApi.stubResponse('GET /beneficiaries', { items: [createBeneficiary({ name: 'Harbour Yard' })] });

    await pressControl('Beneficiaries');

    expect(screen.getByText('Harbour Yard')).toBeOnTheScreen();
  });

  it('offers Retry after a server error', async () => {
    fakeApi.stubError('GET /beneficiaries');

    await openBeneficiaries();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
