import { setFormErrors } from './setFormErrors';

const FIELD_MESSAGES = { reference: 'Enter a reference', amount: { too_large: 'Enter a smaller amount' } };

function collectMessages(fieldErrors) {
  const messages = {};
  const setError = (name, { message }) => (messages[name] = message);
  setFormErrors(setError, { code: 'validation_failed', fieldErrors }, FIELD_MESSAGES);
  return messages;
}

it('puts each field error under its field', () => {
  const messages = collectMessages([
    { field: 'reference', code: 'required' },
    { field: 'amount', code: 'too_large' },
  ]);

  expect(messages).toEqual({ reference: 'Enter a reference', amount: 'Enter a smaller amount' });
});

it.each([
  ['field', { field: 'currency', code: 'invalid' }],
  ['code', { field: 'amount', code: 'invalid' }],
])('reports an unknown %s on the whole form', (_part, fieldError) => {
  expect(collectMessages([fieldError])).toEqual({ root: 'Check the details and try again.' });
});
