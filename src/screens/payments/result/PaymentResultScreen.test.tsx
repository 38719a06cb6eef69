import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { createAvailableCash, createPayment, createPaymentPage } from '../../../../test/paymentFactories';
import {
  AVAILABLE_CASH_ROUTE,
  confirmWithPin,
  openReview,
  pressControl,
  SUBMIT_ROUTE,
} from '../../../../test/paymentsDriver';

async function openResult() {
  await openReview();
  await confirmWithPin();
}

/** Changes the stubs at the moment of submission. */
function stubSubmission(changeStubs) {
  fakeApi.stubResponse(SUBMIT_ROUTE, () => {
    changeStubs();
    return createPayment();
  });
}

describe('PaymentResultScreen', () => {
  it('says until when the payment can be cancelled', async () => {
    await openResult();

    expect(screen.getByText('You can cancel it until the end of Sun 10 Jan.')).toBeOnTheScreen();
  });

  it('shows the cash that is left', async () => {
    stubSubmission(() =>
      fakeApi.stubResponse(AVAILABLE_CASH_ROUTE, createAvailableCash({ availableCash: '2250.00' })),
    );

    await openResult();

    expect(await screen.findByText('£2,250.00')).toBeOnTheScreen();
  });

  it('shows n/a, not the earlier cash, when the refresh fails', async () => {
    stubSubmission(() => fakeApi.stubError(AVAILABLE_CASH_ROUTE));

    await openResult();

    expect(await screen.findByText('n/a')).toBeOnTheScreen();
  });

  it('has the payment in the list before Done is pressed', async () => {
    fakeApi.stubResponse('GET /payments', createPaymentPage([]));
    stubSubmission(() => fakeApi.stubResponse('GET /payments', createPaymentPage()));
    await openResult();
    fakeApi.stubPending('GET /payments');

    await pressControl('Done');

    expect(screen.getByRole('button', { name: /Orchard/ })).toBeOnTheScreen();
  });

  it('leaves neither the form nor Review for a back button or gesture to return to', async () => {
    await openResult();

    expect(screen.queryAllByText(/^(Next|Review)$/, { includeHiddenElements: true })).toHaveLength(0);
  });

  it.each([
    ['Done', 'Payments'],
    ['View payment', 'Progress'],
  ])('on "%s" shows %s', async (buttonName, name) => {
    await openResult();

    await pressControl(buttonName);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});
