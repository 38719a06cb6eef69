import { createTestStore } from '../../test/createTestStore';
import { fakeApi } from '../../test/fakeApi';
import { createFakeSecureStorage } from '../../test/fakeSecureStorage';
import { createSessionStatus } from '../../test/sessionFactories';
import { api } from '../services/api/api.generated';
import { checkPinHash } from '../services/storage/pinHash';
import { signOut } from './authThunks';

const OLD_PIN = '240719';
const NEW_PIN = '583920';
const { changeCredential, submitPin } = api.endpoints;

let secureStorage;
let store;

async function dispatchAndSettle(action) {
  await store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

async function isAcceptedOffline(pin) {
  return (await checkPinHash(secureStorage, pin)).isCorrect;
}

function changePin() {
  return dispatchAndSettle(
    changeCredential.initiate({ kind: 'pin', currentCredential: OLD_PIN, newCredential: NEW_PIN }),
  );
}

beforeEach(async () => {
  secureStorage = createFakeSecureStorage();
  store = createTestStore(secureStorage);
  fakeApi.stubResponse('POST /auth/pin', createSessionStatus('active'));
  fakeApi.stubResponse('POST /auth/change-credential', createSessionStatus('active'));
  await dispatchAndSettle(submitPin.initiate({ pin: OLD_PIN }));
});

it('accepts the new PIN offline after a change', async () => {
  await changePin();

  expect(await isAcceptedOffline(NEW_PIN)).toBe(true);
});

it('keeps the old PIN when the change is refused', async () => {
  fakeApi.stubError('POST /auth/change-credential', 422, { code: 'incorrect_pin' });

  await changePin();

  expect(await isAcceptedOffline(OLD_PIN)).toBe(true);
});

it('keeps the PIN when the password changes', async () => {
  await dispatchAndSettle(changeCredential.initiate({ kind: 'password', newCredential: 'orchard lane 42' }));

  expect(await isAcceptedOffline(OLD_PIN)).toBe(true);
});

it.each([
  ['voided', OLD_PIN],
  ['temporary', NEW_PIN],
])('refuses the %s PIN after a temporary PIN was used', async (_kind, pin) => {
  fakeApi.stubResponse('POST /auth/pin', createSessionStatus('pin_change_required'));

  await dispatchAndSettle(submitPin.initiate({ pin: NEW_PIN }));

  expect(await isAcceptedOffline(pin)).toBe(false);
});

it('removes the hash at a sign-out that reaches no server', async () => {
  fakeApi.setReachable(false);

  await dispatchAndSettle(signOut());

  expect(await isAcceptedOffline(OLD_PIN)).toBe(false);
});
