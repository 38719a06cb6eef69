import type { LegalNotice, LegalNoticeId } from '../../types/legalNotice';
import { FONT_LICENCES } from './fontLicences';

const TERMS: LegalNotice = {
  title: 'Terms of use',
  summary: 'Using this app and making payments',
  sections: [
    {
      heading: 'About these terms',
      paragraphs: [
        'This app is for clients of Wrenfield who have been given online access. These terms add to your client agreement with us. Where the two differ, your client agreement applies.',
      ],
    },
    {
      heading: 'Keeping your access safe',
      paragraphs: [
        'Keep your password and PIN to yourself, and protect your phone and your registered e-mail account. We will never ask you to share your password or PIN.',
        'Tell your relationship manager straight away if you lose your phone, think someone else knows your details, or see activity that you do not recognise.',
        'We lock your access after five wrong passwords or PINs, and may suspend it to protect you.',
      ],
    },
    {
      heading: 'Payments',
      paragraphs: [
        'Confirming a payment with your PIN instructs us to make it. We review each instruction and may decline it. A payment has not been made until it is shown as executed.',
        'Check the beneficiary’s details carefully. The app does not check that the name matches the account, and money sent to the wrong account may not be recoverable.',
        'You can cancel a payment in the app until the end of the day before its execution date, UK time. An exchange rate shown for a payment is indicative, so the final amount may differ.',
      ],
    },
    {
      heading: 'Information and availability',
      paragraphs: [
        'The figures in the app are for information. Your statements and contract notes are the formal record, so please tell us if they differ.',
        'The app may sometimes be unavailable. If an instruction is urgent, contact your relationship manager.',
      ],
    },
  ],
};

const PRIVACY: LegalNotice = {
  title: 'Privacy',
  summary: 'What we hold about you, and why',
  sections: [
    {
      heading: 'What we hold',
      paragraphs: [
        'To provide this service we hold your name, date of birth, e-mail address, client number and user ID, together with your portfolios, documents, beneficiaries and payments.',
        'To protect you, we record sign-ins, wrong attempts, changes to your access, payment instructions and document downloads, and the internet address from which the app connects.',
        'Your password and PIN are stored in a scrambled form. Our staff cannot look them up.',
      ],
    },
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'The app keeps your display preferences, the details of your current sign-in, and an encrypted copy of your latest dashboard and list of documents, so that you can read them offline with your PIN. Signing out removes the copy.',
        'A document that you open is deleted when you close it. A copy that you share with another app is outside our control.',
      ],
    },
    {
      heading: 'What the app does not do',
      paragraphs: [
        'It connects only to Wrenfield. It has no advertising or analytics, and does not ask for your location, contacts, camera or photos.',
      ],
    },
    {
      heading: 'Questions and requests',
      paragraphs: [
        'Contact your relationship manager to see or correct the information that we hold, to ask how long we keep it or who receives it, or to raise a concern.',
      ],
    },
  ],
};

const RISK: LegalNotice = {
  title: 'Investment risk',
  summary: 'Values can fall as well as rise',
  sections: [
    {
      heading: 'Your capital is at risk',
      paragraphs: [
        'The value of investments, and the income from them, can fall as well as rise. You may get back less than you invested. Past performance is not a reliable guide to future results.',
      ],
    },
    {
      heading: 'Particular risks',
      paragraphs: [
        'Exchange rates change the value of anything held in another currency, even when its price stays the same.',
        'Bond prices usually fall when interest rates rise, and an issuer may fail to pay interest or to repay you at maturity.',
        'Some funds and alternative investments are valued infrequently and can be hard to sell. You may not receive the value shown.',
      ],
    },
    {
      heading: 'This is not advice',
      paragraphs: [
        'Nothing in the app is a recommendation to buy or sell, or tax or legal advice. Tax depends on your circumstances and can change. Speak to your relationship manager before acting on what you see here.',
      ],
    },
  ],
};

const CALCULATIONS: LegalNotice = {
  title: 'How values are calculated',
  summary: 'Prices, exchange rates and returns',
  sections: [
    {
      heading: 'Values',
      paragraphs: [
        'Figures come from our records at the “as of” time shown, and are not live market prices. A holding’s value is its market value plus accrued interest. A price or exchange rate more than three business days old is marked.',
        'Unrealised profit or loss is market value less cost, without accrued interest. It is not a figure for tax purposes.',
      ],
    },
    {
      heading: 'Currencies',
      paragraphs: [
        'Each holding is converted to your reporting currency at the latest exchange rate on or before the date of its price. Past values use the rate of their own day. These are reference rates, not rates at which you can deal.',
      ],
    },
    {
      heading: 'Performance',
      paragraphs: [
        'Returns are time-weighted: we link each day’s return after removing deposits and withdrawals, so moving money in or out does not count as a gain or a loss. A return covers its whole period and is not an annual rate.',
        'Where we lack the history to work out a figure, the app shows “n/a”.',
      ],
    },
    {
      heading: 'Available cash',
      paragraphs: [
        'This is an account’s balance, less any amount that we have reserved and any payments that you have submitted and we have yet to make.',
      ],
    },
    {
      heading: 'Rounding',
      paragraphs: [
        'Amounts are rounded only for display, so a total can differ slightly from the sum of its rows. Allocation percentages have one decimal place, and the largest is adjusted so that they add up to 100%.',
      ],
    },
  ],
};

/** The text under Profile → Legal notices, for the bank to edit. */
export const LEGAL_NOTICES: Record<LegalNoticeId, LegalNotice> = {
  terms: TERMS,
  privacy: PRIVACY,
  risk: RISK,
  calculations: CALCULATIONS,
  fonts: FONT_LICENCES,
};
