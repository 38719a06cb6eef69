import { expect, it } from 'vitest';

import { composeCredentialMail } from './composeCredentialMail.js';

function composeMail(overrides) {
  return composeCredentialMail({
    recipient: { fullName: 'Eleanor Hartley', registeredEmail: 'eleanor@example.com' },
    kind: 'password',
    isInvitation: false,
    secret: '583920',
    lifetimeHours: 24,
    ...overrides,
  });
}

it.each([
  [{ kind: 'password' }, 'Temporary password: 583920'],
  [{ isInvitation: true }, 'Temporary password: 583920'],
  [{ kind: 'pin' }, 'Temporary PIN: 583920'],
])('gives the secret of %j a line of its own', (overrides, expectedLine) => {
  expect(composeMail(overrides).text.split('\n')).toContain(expectedLine);
});

it.each([
  ['password', 'On the Sign in screen'],
  ['pin', 'When the app asks for your PIN'],
])('says where to type a temporary %s', (kind, expectedText) => {
  expect(composeMail({ kind }).text).toContain(expectedText);
});

it('escapes markup in the name', () => {
  const recipient = { fullName: '<a href="x">Eleanor</a>', registeredEmail: 'eleanor@example.com' };

  expect(composeMail({ recipient }).html).toContain('&#60;a href=&#34;x&#34;&#62;Eleanor&#60;/a&#62;');
});
