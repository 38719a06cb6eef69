export const TEST_PASSWORD = 'wrenfield2027';
export const TEST_PIN = '240719';
export const TEST_DATE_OF_BIRTH = '1968-04-23';
export const TEST_STAFF_NAME = 'Priya Shah';
export const TEST_STAFF_TOKEN = 'wrenfield-dev-staff-token';

export interface TestLogin {
  externalId: string;
  clientNumber: string;
  fullName: string;
  description: string;
}

export const TEST_LOGINS = {
  established: {
    externalId: 'ehartley',
    clientNumber: '004217',
    fullName: 'Eleanor Hartley',
    description: 'three portfolios, documents and payments',
  },
  firstSignIn: {
    externalId: 'jokafor',
    clientNumber: '004388',
    fullName: 'James Okafor',
    description: 'first sign-in: the password is temporary',
  },
  locked: {
    externalId: 'mlindqvist',
    clientNumber: '003951',
    fullName: 'Margit Lindqvist',
    description: 'locked: recover the password',
  },
  cashOnly: {
    externalId: 'rmehta',
    clientNumber: '004102',
    fullName: 'Rohan Mehta',
    description: 'cash only',
  },
} satisfies Record<string, TestLogin>;
