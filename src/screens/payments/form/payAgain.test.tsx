import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { createBeneficiary } from '../../../../test/paymentFactories';
import { openPaymentDetail, pressControl } from '../../../../test/paymentsDriver';

const EXECUTED = { status: 'executed', cancellableUntil: null };

describe('Pay again', () => {
  it('repeats a payment with today as its date', async () => {
    await openPaymentDetail(EXECUTED);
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
    await openPaymentDetail({ beneficiaryId: null });

    await pressControl('Pay again');

    expect(screen.getByLabelText('Sort code')).toHaveDisplayValue('40-12-76');
  });

  it('gives no warning for an executed payment to unchanged details', async () => {
    await openPaymentDetail(EXECUTED);

    await pressControl('Pay again');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each(['submitted', 'pending_approval'])(
    'warns that a %s payment is still in progress',
    async (status) => {
      await openPaymentDetail({ status });

      await pressControl('Pay again');

      expect(screen.getByRole('alert')).toHaveTextContent(/^This will be a second payment/);
    },
  );

  it('warns that the beneficiary now has other bank details', async () => {
    fakeApi.stubResponse('GET /beneficiaries', { items: [createBeneficiary({ accountNumber: '18440275' })] });
    await openPaymentDetail(EXECUTED);

    await pressControl('Pay again');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The bank details have changed/);
  });

  it('says that the debit account has closed', async () => {
    await openPaymentDetail({ ...EXECUTED, cashAccountId: 'closed-account' });

    await pressControl('Pay again');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That account is no longer open/);
  });
});
