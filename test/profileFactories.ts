import type { Profile, SecurityEvent } from '../src/services/api/api.generated';

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    fullName: 'Eleanor Hartley',
    clientNumber: '004217',
    settings: { reportingCurrency: 'GBP' },
    availableCurrencies: ['GBP', 'EUR', 'USD'],
    previousSignInAt: new Date(2027, 0, 6, 20, 14).toISOString(),
    currentDate: '2027-01-08',
    paymentNotice: null,
    ...overrides,
  };
}

export function createSecurityEvent(overrides: Partial<SecurityEvent> = {}): SecurityEvent {
  return { id: '1', type: 'signed_in', occurredAt: new Date(2027, 0, 8, 9, 41).toISOString(), ...overrides };
}
