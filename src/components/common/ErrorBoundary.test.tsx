import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { ErrorBoundary } from './ErrorBoundary';

const Content = jest.fn();

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  Content.mockImplementation(() => {
    throw new Error('render failed');
  });
  renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

it('replaces content that fails to render', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('mounts the content again on Reload', () => {
  Content.mockImplementation(() => <Text>Dashboard</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});
