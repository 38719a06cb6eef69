import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { BottomSheet } from './BottomSheet';

const onClose = jest.fn();

function ScreenWithSheet() {
  return (
    <>
      <Text>Screen content</Text>
      <BottomSheet isOpen title="Dividend" onClose={onClose}>
        <Text>Sheet content</Text>
      </BottomSheet>
    </>
  );
}

it('shows its content', () => {
  renderWithProviders(<ScreenWithSheet />);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

it('hides the screen behind it from a screen reader', () => {
  renderWithProviders(<ScreenWithSheet />);

  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

it('closes on a tap outside', () => {
  renderWithProviders(<ScreenWithSheet />);

  fireEvent.press(screen.getByTestId('backdrop'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes on Android’s back button', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderWithProviders(<ScreenWithSheet />);
  platform.restore();

  act(() => void addListener.mock.lastCall[1]());

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('leaves the view tree while the session is locked', async () => {
  const { lockSession } = renderWithProviders(<ScreenWithSheet />);

  await lockSession();

  expect(screen.queryByText('Sheet content', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('stays hidden while another screen is in front', () => {
  const Stack = createNativeStackNavigator();

  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="First" component={ScreenWithSheet} />
      <Stack.Screen name="Second">{() => null}</Stack.Screen>
    </Stack.Navigator>,
    { initialState: { routes: [{ name: 'First' }, { name: 'Second' }] } },
  );

  expect(screen.queryByText('Sheet content', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
