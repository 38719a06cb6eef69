import { getBusinessDayOnOrBefore } from '../../../src/calendar/businessDays.js';
import { addCalendarMonths, type CalendarDate } from '../../../src/calendar/calendarDates.js';
import type { ClientRecords } from './clientRecords.js';
import type { DocumentContent, Section } from './documentContent.js';

interface Letter {
  title: string;
  subtitle: string;
  ageMonths: number;
  introduction: string;
  textByHeading: Record<string, string>;
}

const LETTERS: Letter[] = [
  {
    title: 'Protecting you from fraud',
    subtitle: 'Three habits that keep your money safe',
    ageMonths: 2,
    introduction:
      'Criminals increasingly pose as banks, solicitors and suppliers, and their messages can be very convincing. The next page sets out three habits that defeat most of them. Please share them with anyone who helps with your affairs.',
    textByHeading: {
      'Keep your credentials to yourself':
        'We will never ask for your password or PIN, or tell you to move money to a safe account. End any call that does.',
      'Confirm new bank details':
        'Before you pay someone for the first time, or after they tell you that their details have changed, call them on a number that you already trust.',
      'Take your time':
        'Urgency is the commonest sign of fraud. A genuine request can wait while you speak to your private banker.',
    },
  },
  {
    title: 'Changes to our terms of business',
    subtitle: 'What is changing, and what it means for you',
    ageMonths: 11,
    introduction:
      'We are updating our terms of business, with effect from two months after the date of this letter. The changes are summarised on the next page. Our charges stay the same, and there is nothing that you need to do.',
    textByHeading: {
      'Scheduled payments':
        'You may choose an execution date up to 90 days ahead, and cancel the payment at any time before that day.',
      'Documents in the app':
        'Statements, contract notes and tax certificates are delivered through the app. Paper copies remain available at no charge.',
      'If you do not agree':
        'You may close or transfer your portfolios without charge before the changes take effect.',
    },
  },
  {
    title: 'How we use your information',
    subtitle: 'A summary of our privacy notice',
    ageMonths: 27,
    introduction:
      'Looking after your wealth means looking after information about you. We have rewritten our privacy notice to make it clearer, and the next page has its main points.',
    textByHeading: {
      'What we hold':
        'Your identity and contact details, your portfolios and payments, and a record of when you sign in.',
      'Who sees it':
        'The staff who serve you, the custodians and payment systems that carry out your instructions, and authorities where the law requires. We never sell it.',
      'Your rights':
        'You may ask for a copy of your information, or for it to be corrected. We reply within one month.',
    },
  },
];

export function createLetters({ fullName }: ClientRecords, today: CalendarDate): DocumentContent[] {
  return LETTERS.map(({ title, subtitle, ageMonths, introduction, textByHeading }) => {
    const paragraphs = [
      `Dear ${fullName},`,
      introduction,
      'If you have any questions, your private banker will be glad to answer them.',
      'Yours sincerely,\nClient Services, Wrenfield',
    ];
    const detailsPage = Object.entries(textByHeading).map(([heading, text]): Section => ({
      kind: 'text',
      heading,
      text,
    }));
    return {
      category: 'other',
      title,
      subtitle,
      issueDate: getBusinessDayOnOrBefore(addCalendarMonths(today, -ageMonths)),
      pages: [[{ kind: 'text', text: paragraphs.join('\n\n') }], detailsPage],
    };
  });
}
