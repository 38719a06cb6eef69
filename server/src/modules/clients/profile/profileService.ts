import { getBankDate } from '../../../calendar/calendarDates.js';
import type { ServerContext } from '../../../context.js';
import { createValidationError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import type { ClientSession } from '../../../http/caller.js';
import { findUnseenPaymentNotice } from '../../payments/notices/noticeRepository.js';
import { listReportingCurrencies } from '../../rates/currencyLists.js';
import { getProfileRow, updateReportingCurrency } from './profileRepository.js';

export async function getProfile(
  { pool, clock }: ServerContext,
  session: ClientSession,
): Promise<Schemas['Profile']> {
  const today = getBankDate(clock.now());
  const [row, availableCurrencies, paymentNotice] = await Promise.all([
    getProfileRow(pool, session),
    listReportingCurrencies(pool, session.userId, today),
    findUnseenPaymentNotice(pool, session.userId),
  ]);
  return {
    fullName: row.fullName,
    clientNumber: row.clientNumber,
    settings: { reportingCurrency: row.reportingCurrency },
    availableCurrencies,
    previousSignInAt: row.previousSignInAt?.toISOString() ?? null,
    currentDate: today,
    paymentNotice,
  };
}

export async function updateSettings(
  context: ServerContext,
  session: ClientSession,
  { reportingCurrency }: Schemas['Settings'],
): Promise<Schemas['Profile']> {
  const today = getBankDate(context.clock.now());
  const availableCurrencies = await listReportingCurrencies(context.pool, session.userId, today);
  if (!availableCurrencies.includes(reportingCurrency)) {
    const message = `reportingCurrency=${reportingCurrency} lacks an exchange rate that this client needs`;
    throw createValidationError([{ field: 'reportingCurrency', code: 'unsupported_currency', message }]);
  }
  await updateReportingCurrency(context.pool, session.userId, reportingCurrency);
  return getProfile(context, session);
}
