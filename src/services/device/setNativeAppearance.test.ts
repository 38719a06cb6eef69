import { Appearance } from 'react-native';

import { setNativeAppearance } from './setNativeAppearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes the appearance %s as the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
