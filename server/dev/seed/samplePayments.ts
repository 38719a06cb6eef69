import type { Schemas } from '../../src/http/apiTypes.js';

export interface SamplePayment extends Pick<
  Schemas['PaymentInput'],
  'beneficiary' | 'amount' | 'currency' | 'reference'
> {
  status: Schemas['PaymentStatus'];
  submittedDaysAgo: number;
  dueAfterDays: number;
}

const THOMAS_HARTLEY = { name: 'Thomas Hartley', sortCode: '20-45-77', accountNumber: '70318842' };

export const UNPAID_BENEFICIARY = {
  name: 'Orchard Gallery Ltd',
  sortCode: '40-12-76',
  accountNumber: '31926819',
};

/** Oldest first. */
export const SAMPLE_PAYMENTS: SamplePayment[] = [
  {
    beneficiary: THOMAS_HARTLEY,
    amount: '1850.00',
    currency: 'GBP',
    reference: 'RENT',
    status: 'cancelled',
    submittedDaysAgo: 42,
    dueAfterDays: 4,
  },
  {
    beneficiary: { name: 'Harbour Yard Ltd', sortCode: '30-96-26', accountNumber: '18440275' },
    amount: '6480.00',
    currency: 'GBP',
    reference: 'MOORING',
    status: 'rejected',
    submittedDaysAgo: 30,
    dueAfterDays: 0,
  },
  {
    beneficiary: THOMAS_HARTLEY,
    amount: '3000.00',
    currency: 'GBP',
    reference: 'BIRTHDAY',
    status: 'executed',
    submittedDaysAgo: 18,
    dueAfterDays: 0,
  },
  {
    beneficiary: { name: 'St Cedd’s School', sortCode: '60-05-13', accountNumber: '44102937' },
    amount: '14250.00',
    currency: 'GBP',
    reference: 'TERM FEES',
    status: 'executed',
    submittedDaysAgo: 9,
    dueAfterDays: 0,
  },
  {
    beneficiary: { name: 'Pell & Wyatt LLP', sortCode: '16-00-38', accountNumber: '10577364' },
    amount: '25000.00',
    currency: 'GBP',
    reference: 'CASE 4471',
    status: 'submitted',
    submittedDaysAgo: 1,
    dueAfterDays: 8,
  },
  {
    beneficiary: { name: 'Atelier Morel', iban: 'FR14 2004 1010 0505 0001 3M02 606', bic: 'PSSTFRPP' },
    amount: '8000.00',
    currency: 'EUR',
    reference: 'FACTURE 208',
    status: 'pending_approval',
    submittedDaysAgo: 0,
    dueAfterDays: 0,
  },
];
