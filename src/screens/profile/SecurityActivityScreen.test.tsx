import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { createSecurityEvent } from '../../../test/profileFactories';
import { renderProfileTab } from '../../../test/renderProfileTab';
import { pressButton } from '../../../test/userActions';
import type { SecurityEvent } from '../../services/api/api.generated';

function stubEvents(...items: SecurityEvent[]) {
  fakeApi.stubResponse('GET /me/security-events', { items });
}

async function openActivity() {
  await renderProfileTab();
  await pressButton('Recent activity');
}

it('describes an event with its date and time', async () => {
  stubEvents(createSecurityEvent({ type: 'pin_rejected' }));

  await openActivity();

  expect(await screen.findByLabelText('Wrong PIN entered, 8 Jan 2027, 09:41')).toBeOnTheScreen();
});

it('puts the events of a day under one heading', async () => {
  stubEvents(createSecurityEvent({ id: '2' }), createSecurityEvent({ id: '1' }));

  await openActivity();

  expect(await screen.findAllByRole('heading', { name: 'Fri 8 Jan 2027' })).toHaveLength(1);
});

it('reloads each time it opens', async () => {
  stubEvents(createSecurityEvent());
  await openActivity();
  await pressButton('Back');
  stubEvents(createSecurityEvent({ type: 'pin_changed' }));

  await pressButton('Recent activity');

  expect(await screen.findByText('PIN changed')).toBeOnTheScreen();
});

it('leads to the password change', async () => {
  stubEvents(createSecurityEvent());
  await openActivity();

  await pressButton('Change password');

  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
});

it('shows a skeleton while it loads', async () => {
  fakeApi.stubPending('GET /me/security-events');

  await openActivity();

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

it('says when there is no activity', async () => {
  stubEvents();

  await openActivity();

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

it('offers Retry after a server error', async () => {
  fakeApi.stubError('GET /me/security-events');

  await openActivity();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
