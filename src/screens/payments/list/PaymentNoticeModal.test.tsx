import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { openPayments, pressControl } from '../../../../test/paymentsDriver';

const TITLE = 'Payments have been updated';
const SEEN_ROUTE = 'POST /me/payment-notice-seen';

beforeEach(() => {
  const highlights = [{ icon: 'calendar', title: 'Schedule ahead', description: 'Choose a later date' }];
  fakeApi.stubResponse('GET /me', { paymentNotice: { version: 3, title: TITLE, highlights } });
  fakeApi.stubResponse(SEEN_ROUTE);
});

describe('PaymentNoticeModal', () => {
  it('shows the text that staff published', async () => {
    await openPayments();

    expect(screen.getByText('Choose a later date')).toBeOnTheScreen();
  });

  it('stores the version on Dismiss', async () => {
    await openPayments();

    await pressControl('Dismiss');

    expect(fakeApi.getRequests(SEEN_ROUTE)).toMatchObject([{ body: { version: 3 } }]);
  });

  it('closes on Dismiss even if the request fails', async () => {
    fakeApi.stubError(SEEN_ROUTE);
    await openPayments();

    await pressControl('Dismiss');

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  it('is withdrawn behind PIN entry', async () => {
    const { lockSession } = await openPayments();

    await lockSession();

    expect(screen.queryByText(TITLE, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
