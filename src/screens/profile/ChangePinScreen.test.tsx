import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { renderProfileTab } from '../../../test/renderProfileTab';
import { enterPin, pressButton } from '../../../test/userActions';
import { createSessionStatus } from '../../../test/sessionFactories';
import { checkPinHash } from '../../services/storage/pinHash';

const CURRENT_PIN = '240719';
const NEW_PIN = '730158';

async function openPinChange() {
  const view = await renderProfileTab();
  await pressButton('Change PIN');
  return view;
}

async function changePin() {
  await enterPin(CURRENT_PIN);
  await enterPin(NEW_PIN);
  await enterPin(NEW_PIN);
}

beforeEach(() => {
  fakeApi.stubResponse('POST /auth/pin', createSessionStatus('active'));
  fakeApi.stubResponse('POST /auth/change-credential', createSessionStatus('active'));
});

it('reports a wrong current PIN before it asks for a new one', async () => {
  await openPinChange();
  fakeApi.stubError('POST /auth/pin', 422, { code: 'incorrect_pin', attemptsRemaining: 4 });

  await enterPin('918273');

  expect(await screen.findByRole('alert')).toHaveTextContent('Incorrect PIN. 4 attempts remaining.');
});

it('sends the current and the new PIN', async () => {
  await openPinChange();

  await changePin();

  expect(fakeApi.getRequests('POST /auth/change-credential')).toMatchObject([
    { body: { kind: 'pin', currentCredential: CURRENT_PIN, newCredential: NEW_PIN } },
  ]);
});

it('returns to Profile after the change', async () => {
  await openPinChange();

  await changePin();

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

it('makes the new PIN pass the offline check', async () => {
  const { adapters } = await openPinChange();

  await changePin();

  expect(await checkPinHash(adapters.secureStorage, NEW_PIN)).toMatchObject({ isCorrect: true });
});

it('keeps the current PIN for the offline check when the change fails', async () => {
  const { adapters } = await openPinChange();
  fakeApi.stubError('POST /auth/change-credential');

  await changePin();

  expect(await checkPinHash(adapters.secureStorage, CURRENT_PIN)).toMatchObject({ isCorrect: true });
});

it('returns to Profile on Cancel', async () => {
  await openPinChange();

  await pressButton('Cancel');

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

describe('a change that is not confirmed', () => {
  it('is complete if the new PIN works', async () => {
    await openPinChange();
    fakeApi.stubTimeout('POST /auth/change-credential');
    await changePin();

    await enterPin(NEW_PIN);

    expect(await screen.findByText('Your PIN has been changed')).toBeOnTheScreen();
  });

  it('starts again if the old PIN works', async () => {
    await openPinChange();
    fakeApi.stubTimeout('POST /auth/change-credential');
    await changePin();

    await enterPin(CURRENT_PIN);

    expect(await screen.findByRole('heading', { name: 'Choose a new PIN' })).toBeOnTheScreen();
  });

  it('stops sending an old PIN that the server refuses, which would end in a lockout', async () => {
    await openPinChange();
    fakeApi.stubError('POST /auth/change-credential', 422, { code: 'incorrect_pin', attemptsRemaining: 4 });

    await changePin();

    expect(await screen.findByRole('heading', { name: 'Check your PIN' })).toBeOnTheScreen();
  });
});
