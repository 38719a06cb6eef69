import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { createProfile } from '../../../test/profileFactories';
import { renderProfileTab } from '../../../test/renderProfileTab';
import { pressButton, pressControl } from '../../../test/userActions';

async function chooseCurrency(name: string) {
  await pressButton('Reporting currency, GBP');
  await pressControl(name, 'radio');
}

beforeEach(() => {
  fakeApi.stubResponse('PUT /me/settings', createProfile({ settings: { reportingCurrency: 'USD' } }));
});

it('marks the current currency', async () => {
  await renderProfileTab();

  await pressButton('Reporting currency, GBP');

  expect(screen.getByRole('radio', { name: 'Pound sterling' })).toBeChecked();
});

it('lists the main currencies first', async () => {
  await renderProfileTab(createProfile({ availableCurrencies: ['GBP', 'AUD', 'USD', 'XAU'] }));

  await pressButton('Reporting currency, GBP');

  const currencies = screen.getAllByText(/^[A-Z]{3}$/).map((text) => text.props.children);
  expect(currencies).toEqual(['GBP', 'USD', 'AUD', 'XAU']);
});

it('saves the chosen currency', async () => {
  await renderProfileTab();

  await chooseCurrency('USD');

  expect(fakeApi.getRequests('PUT /me/settings')).toMatchObject([{ body: { reportingCurrency: 'USD' } }]);
});

it('shows the saved currency before the profile has reloaded', async () => {
  await renderProfileTab();
  fakeApi.stubPending('GET /me');

  await chooseCurrency('USD');

  expect(await screen.findByRole('button', { name: 'Reporting currency, USD' })).toBeOnTheScreen();
});

it('sends nothing when the current currency is chosen', async () => {
  await renderProfileTab();

  await chooseCurrency('GBP');

  expect(fakeApi.getRequests('PUT /me/settings')).toEqual([]);
});

it('is disabled while it saves', async () => {
  await renderProfileTab();
  fakeApi.stubPending('PUT /me/settings');

  await chooseCurrency('USD');

  expect(await screen.findByRole('button', { name: 'Reporting currency, Saving…' })).toBeDisabled();
});

it('reports a failed save', async () => {
  await renderProfileTab();
  fakeApi.stubError('PUT /me/settings');

  await chooseCurrency('USD');

  expect(await screen.findByText(/We couldn’t change your currency/)).toBeOnTheScreen();
});
