import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { advanceTime, findHeading, MINUTE_MS, openDashboard, pressButton } from '../../test/appDriver';

let backHandlers = [];

/** Like Android, calls the newest handler first and stops at the first that returns true. */
function pressBackButton() {
  return act(async () => void backHandlers.findLast((handler) => handler()));
}

beforeEach(async () => {
  await openDashboard();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
  await advanceTime(5 * MINUTE_MS);
});

it('leaves the app when Android’s back button is pressed on PIN entry', async () => {
  await pressBackButton();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

it('returns from recovery to PIN entry on Android’s back button', async () => {
  await pressButton('Forgot PIN');

  await pressBackButton();

  expect(await findHeading('Enter your PIN')).toBeOnTheScreen();
});
