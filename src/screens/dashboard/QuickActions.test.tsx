import { fireEvent, screen } from '@testing-library/react-native';

import { renderLoadedDashboard } from '../../../test/renderDashboard';

it.each([
  ['New payment', 'PaymentsTab', expect.objectContaining({ screen: 'PaymentForm' })],
  ['Performance', 'Performance', undefined],
  ['Maturities', 'Maturities', undefined],
  ['Statements', 'DocumentsTab', expect.objectContaining({ params: { category: 'statement' } })],
])('%s opens %s', async (label, expectedRoute, expectedParams) => {
  const { onOpenRoute } = await renderLoadedDashboard();

  fireEvent.press(screen.getByRole('button', { name: label }));

  expect(onOpenRoute).toHaveBeenLastCalledWith(expectedRoute, expectedParams);
});

describe('offline', () => {
  it.each(['New payment', 'Performance', 'Maturities'])('disables %s', async (label) => {
    const { setOffline } = await renderLoadedDashboard();

    await setOffline(true);

    expect(screen.getByRole('button', { name: label })).toBeDisabled();
  });

  it('keeps Statements, whose list is cached', async () => {
    const { setOffline } = await renderLoadedDashboard();

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Statements' })).toBeEnabled();
  });

  it('says why actions are disabled', async () => {
    const { setOffline } = await renderLoadedDashboard();

    await setOffline(true);

    expect(screen.getByText('Payments, performance and maturities need a connection.')).toBeOnTheScreen();
  });
});
