import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/appDriver';
import { fakeApi } from '../../../../test/fakeApi';
import { createAvailableCash, createDraft, createPayment } from '../../../../test/paymentFactories';
import {
  AVAILABLE_CASH_ROUTE,
  confirmWithPin,
  openReview,
  pressControl,
  SUBMIT_ROUTE,
} from '../../../../test/paymentsDriver';

const STATUS_ROUTE = 'GET /payments/{id}';

/** Longer than one interval of the status poll. */
const STATUS_CHECK_DELAY_MS = 4000;

async function submitWithoutAnswer() {
  fakeApi.stubTimeout(SUBMIT_ROUTE);
  await openReview();
  await confirmWithPin();
}

async function submitWithoutArrival() {
  fakeApi.stubResponse(STATUS_ROUTE, createDraft());
  await submitWithoutAnswer();
  await advanceTime(STATUS_CHECK_DELAY_MS);
}

describe('a submission that gets no answer', () => {
  it.each(['stubTimeout', 'stubNetworkFailure', 'stubError'])(
    'is being checked after %s',
    async (stubName) => {
      fakeApi[stubName](SUBMIT_ROUTE);
      fakeApi.stubPending(STATUS_ROUTE);
      await openReview();

      await confirmWithPin();

      expect(screen.getByRole('heading', { name: 'Checking your payment' })).toBeOnTheScreen();
    },
  );

  it('ends in Result if it reached the bank', async () => {
    await submitWithoutAnswer();

    expect(await screen.findByText('Payment submitted')).toBeOnTheScreen();
  });

  it('is never repeated without the client', async () => {
    fakeApi.stubResponse(STATUS_ROUTE, createDraft());
    await submitWithoutAnswer();

    await advanceTime(STATUS_CHECK_DELAY_MS);

    expect(fakeApi.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
  });

  it('can be confirmed again, even if its late arrival has emptied the account', async () => {
    await submitWithoutArrival();
    fakeApi.stubResponse(AVAILABLE_CASH_ROUTE, createAvailableCash({ availableCash: '0.00' }));
    fakeApi.stubResponse(SUBMIT_ROUTE, createPayment());

    await confirmWithPin();

    expect(screen.getByText('Payment submitted')).toBeOnTheScreen();
  });

  it('leads back to the list, not to the form that could send it again', async () => {
    fakeApi.stubPending(STATUS_ROUTE);
    await submitWithoutAnswer();
    await pressControl('Back');

    await pressControl('Go to payments');

    expect(screen.getByRole('heading', { name: 'Payments' })).toBeOnTheScreen();
  });

  it('removes the filled form from the stack', async () => {
    fakeApi.stubPending(STATUS_ROUTE);

    await submitWithoutAnswer();

    expect(screen.queryByLabelText('Reference', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('still asks before leaving after a check has not found it', async () => {
    await submitWithoutArrival();

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'We’re still checking' })).toBeOnTheScreen();
  });

  it('can be edited, with its date, once the bank has refused it', async () => {
    await submitWithoutArrival();
    fakeApi.stubError(SUBMIT_ROUTE, 409, { code: 'draft_expired' });
    await confirmWithPin();
    await pressControl('Edit payment');

    await pressControl('Next');

    expect(fakeApi.getRequests('POST /payments')[1].body).toMatchObject({
      amount: '1250.00',
      executionDate: '2027-01-11',
    });
  });
});
