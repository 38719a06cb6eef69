import { screen } from '@testing-library/react-native';

import { fillField } from '../../../../test/appDriver';
import { fakeApi } from '../../../../test/fakeApi';
import { createBeneficiary } from '../../../../test/paymentFactories';
import {
  blurField,
  listErrorMessages,
  openPayments,
  pressControl,
  stubFieldErrors,
} from '../../../../test/paymentsDriver';

async function openForm(buttonName) {
  await openPayments();
  await pressControl('Beneficiaries');
  await pressControl(buttonName);
}

async function enterIban(iban) {
  await pressControl('International', 'tab');
  await fillField('IBAN', iban);
}

describe('BeneficiaryFormScreen', () => {
  it('shows an error under each empty field', async () => {
    await openForm('Add beneficiary');

    await pressControl('Save');

    expect(listErrorMessages()).toEqual([
      'Enter the name on their account',
      'Enter a 6-digit sort code',
      'Enter an 8-digit account number',
    ]);
  });

  it.each([
    ['Sort code', '40 12 76', '40-12-76', 'UK account'],
    ['Account number', ' 3192 6819 ', '31926819', 'UK account'],
    ['IBAN', 'IBAN: gb29nwbk60161331926819', 'GB29 NWBK 6016 1331 9268 19', 'International'],
    ['BIC', 'psst fr pp', 'PSSTFRPP', 'International'],
  ])('shows the pasted %s %j as %s', async (label, pastedText, expectedText, tabName) => {
    await openForm('Add beneficiary');
    await pressControl(tabName, 'tab');
    await fillField(label, pastedText);

    await blurField(label);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  });

  it('returns to a list that shows the new beneficiary', async () => {
    const beneficiary = createBeneficiary({ name: 'Atelier Morel' });
    fakeApi.stubResponse('POST /beneficiaries', beneficiary);
    await openForm('Add beneficiary');
    await fillField('Name', 'Atelier Morel');
    await enterIban('FR14 2004 1010 0505 0001 3M02 606');
    fakeApi.stubResponse('GET /beneficiaries', { items: [beneficiary] });

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Atelier Morel/ })).toBeOnTheScreen();
  });

  it('sends only the fields of the selected account type', async () => {
    fakeApi.stubResponse('PUT /beneficiaries/beneficiary-1', createBeneficiary());
    await openForm(/Orchard Gallery Ltd/);
    await enterIban('GB29NWBK60161331926819');

    await pressControl('Save');

    expect(fakeApi.getRequests('PUT /beneficiaries/{id}')[0].body).toEqual({
      name: 'Orchard Gallery Ltd',
      iban: 'GB29NWBK60161331926819',
      bic: '',
    });
  });

  it('shows an error from the server under its field', async () => {
    stubFieldErrors('PUT /beneficiaries/{id}', { bic: 'required' });
    await openForm(/Orchard Gallery Ltd/);
    await enterIban('AE070331234567890123456');

    await pressControl('Save');

    expect(screen.getByLabelText('BIC')).toHaveProp(
      'accessibilityHint',
      'Enter the BIC. Banks in this country need one',
    );
  });

  it('returns to a list without the deleted beneficiary', async () => {
    fakeApi.stubResponse('DELETE /beneficiaries/beneficiary-1');
    await openForm(/Orchard Gallery Ltd/);
    await pressControl('Delete beneficiary');
    fakeApi.stubResponse('GET /beneficiaries', { items: [] });

    await pressControl('Delete');

    expect(screen.getByText('No beneficiaries yet')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await openForm('Add beneficiary');
    await fillField('Name', 'Atelier');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
