import { fireEvent, screen } from '@testing-library/react-native';

import { adjustChart } from '../../../test/chartGestures';
import {
  createDashboard,
  createMonthlyReturns,
  createValuationHistory,
} from '../../../test/dashboardFactories';
import { fakeApi } from '../../../test/fakeApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PerformanceScreen } from './PerformanceScreen';

const ONE_YEAR_RETURN = '+3.00% over 1 year, time-weighted';

const navigation = { goBack: jest.fn() };

function renderScreen(options = {}) {
  fakeApi.stubResponse('GET /dashboard', createDashboard());
  return renderWithProviders(<PerformanceScreen navigation={navigation} />, options);
}

async function renderLoadedScreen(overrides = {}) {
  fakeApi.stubResponse('GET /snapshots', ({ params }) =>
    createValuationHistory({ period: params.period, ...overrides }),
  );
  renderScreen();
  await screen.findByRole('img', { name: /^Asset allocation/ });
}

function pressPeriod(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('the figures', () => {
  it('start with the return over one year', async () => {
    await renderLoadedScreen();

    expect(screen.getByText(ONE_YEAR_RETURN)).toBeOnTheScreen();
  });

  it('show n/a for a period without a start value', async () => {
    await renderLoadedScreen({ returnPercent: null });

    expect(screen.getByText(/^n\/a over 1 year/)).toBeOnTheScreen();
  });

  it('show the date and value of the selected point', async () => {
    await renderLoadedScreen();

    adjustChart(screen.getByRole('adjustable', { name: /^Value over time/ }), 'decrement');

    expect(screen.root).toHaveTextContent(/All portfolios · 2 Jan 2027£102,000.00/);
  });

  it.each([
    ['Value on 1 Jan 2027', '£100,000.00'],
    ['Money in and out', '+£5,000.00'],
    ['Income', '+£400.00'],
    ['Fees', '−£150.00'],
    ['Markets and currencies', '+£2,750.00'],
    ['Value on 3 Jan 2027', '£108,000.00'],
  ])('list "%s" as %s under What changed', async (label, expectedAmount) => {
    await renderLoadedScreen();

    expect(screen.root).toHaveTextContent(label + expectedAmount, { exact: false });
  });

  it('include the allocation of all portfolios', async () => {
    await renderLoadedScreen();

    expect(await screen.findByRole('img', { name: /^Asset allocation. Equity 60.0%/ })).toBeOnTheScreen();
  });

  it('include yearly bars beyond three years', async () => {
    await renderLoadedScreen({
      monthlyReturns: createMonthlyReturns(Array(38).fill('0.50')),
      yearlyReturns: [{ year: 2027, returnPercent: '0.50' }],
    });

    expect(screen.getByRole('heading', { name: 'Yearly performance' })).toBeOnTheScreen();
  });

  it('omit the monthly bars until a month has a return', async () => {
    await renderLoadedScreen({ monthlyReturns: createMonthlyReturns([null]) });

    expect(screen.queryByRole('heading', { name: 'Monthly performance' })).toBeNull();
  });
});

describe('another period', () => {
  it('shows its return', async () => {
    await renderLoadedScreen();

    pressPeriod('3M');

    expect(await screen.findByText(/over 3 months/)).toBeOnTheScreen();
  });

  it('keeps the previous figures, under their own label, while it loads', async () => {
    await renderLoadedScreen();
    fakeApi.stubPending('GET /snapshots');

    pressPeriod('3M');

    await screen.findByLabelText('Loading the period');
    expect(screen.getByText(ONE_YEAR_RETURN)).toBeOnTheScreen();
  });

  it('can be left after it fails', async () => {
    await renderLoadedScreen();
    fakeApi.stubError('GET /snapshots');
    pressPeriod('3M');
    await screen.findByRole('button', { name: 'Retry' });

    pressPeriod('1Y');

    expect(await screen.findByText(ONE_YEAR_RETURN)).toBeOnTheScreen();
  });
});

describe('without figures', () => {
  it('shows a skeleton while loading', async () => {
    fakeApi.stubPending('GET /snapshots');

    renderScreen();

    expect(await screen.findByRole('progressbar', { name: 'Loading charts' })).toBeOnTheScreen();
  });

  it('says that the period has no values', async () => {
    await renderLoadedScreen({ points: [], monthlyReturns: [], changeBreakdown: null });

    expect(screen.getByRole('heading', { name: 'No values in this period' })).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    fakeApi.stubError('GET /snapshots');
    renderScreen();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    fakeApi.stubResponse('GET /snapshots', createValuationHistory());

    fireEvent.press(retryButton);

    expect(await screen.findByText(ONE_YEAR_RETURN)).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    renderScreen({ isOffline: true });

    expect(await screen.findByRole('heading', { name: 'This needs a connection' })).toBeOnTheScreen();
  });
});

it('goes back on Back', async () => {
  await renderLoadedScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});
