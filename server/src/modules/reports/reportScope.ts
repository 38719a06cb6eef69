import type { Locals } from 'express';

import { getBankDate, type CalendarDate } from '../../calendar/calendarDates.js';
import type { Clock } from '../../calendar/clock.js';
import { ApiError } from '../../http/ApiError.js';
import { getSession } from '../../http/caller.js';

/** The portfolios that a response covers, and the currency and date that it values them in. */
export interface ReportScope {
  userId: string;
  /** Null for all of the user's portfolios. */
  portfolioId: string | null;
  reportingCurrency: string;
  today: CalendarDate;
}

export function createReportScope(
  response: { locals: Locals },
  clock: Clock,
  portfolioId: string | null = null,
): ReportScope {
  const { userId, reportingCurrency } = getSession(response);
  return { userId, portfolioId, reportingCurrency, today: getBankDate(clock.now()) };
}

export function createPortfolioNotFoundError({ portfolioId }: ReportScope): ApiError {
  return new ApiError('not_found', `portfolioId=${portfolioId} is not an open portfolio of this client`);
}
