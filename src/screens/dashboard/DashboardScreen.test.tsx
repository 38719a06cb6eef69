import { fireEvent, screen } from '@testing-library/react-native';

import { createDashboard } from '../../../test/dashboardFactories';
import { fakeApi } from '../../../test/fakeApi';
import { pullToRefresh } from '../../../test/pullToRefresh';
import { renderDashboard, renderLoadedDashboard } from '../../../test/renderDashboard';

describe('loading', () => {
  it('shows a skeleton until the response arrives', async () => {
    fakeApi.stubPending('GET /dashboard');

    renderDashboard();

    expect(await screen.findByRole('progressbar', { name: 'Loading your dashboard' })).toBeOnTheScreen();
  });

  // The fake API fails a test that sends any other request.
  it('takes one request', async () => {
    await renderLoadedDashboard();

    expect(fakeApi.getRequests('GET /dashboard')).toHaveLength(1);
  });
});

describe('without portfolios', () => {
  beforeEach(() => renderLoadedDashboard({ portfolios: [], totalValue: '0.00' }));

  it('says that there are none', () => {
    expect(screen.getByRole('heading', { name: 'No portfolios yet' })).toBeOnTheScreen();
  });

  it('shows no total', () => {
    expect(screen.queryByTestId('total-wealth')).toBeNull();
  });
});

describe('after a server error', () => {
  it('shows no amount', async () => {
    fakeApi.stubError('GET /dashboard');

    renderDashboard();

    await screen.findByRole('heading', { name: 'We couldn’t load your dashboard' });
    expect(screen.queryByText(/£/)).toBeNull();
  });

  it('loads on Retry', async () => {
    fakeApi.stubError('GET /dashboard');
    renderDashboard();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    fakeApi.stubResponse('GET /dashboard', createDashboard());

    fireEvent.press(retryButton);

    expect(await screen.findByTestId('total-wealth')).toHaveTextContent('£100,000.00');
  });
});

describe('pull-to-refresh', () => {
  it('shows the new figures', async () => {
    await renderLoadedDashboard();
    fakeApi.stubResponse('GET /dashboard', createDashboard({ totalValue: '123456.78' }));

    await pullToRefresh();

    expect(await screen.findByText('£123,456.78')).toBeOnTheScreen();
  });

  it('keeps the old figures while it loads', async () => {
    await renderLoadedDashboard();
    fakeApi.stubPending('GET /dashboard');

    await pullToRefresh();

    expect(screen.getByTestId('total-wealth')).toHaveTextContent('£100,000.00');
  });

  it('keeps the old figures when it fails', async () => {
    await renderLoadedDashboard();
    fakeApi.stubError('GET /dashboard');

    await pullToRefresh();

    await screen.findByText(/We couldn’t refresh this/);
    expect(screen.getByTestId('total-wealth')).toHaveTextContent('£100,000.00');
  });
});

describe('offline', () => {
  it('keeps the figures under the banner', async () => {
    const { setOffline } = await renderLoadedDashboard();

    await setOffline(true);

    await screen.findByText(/^Offline – figures as of/);
    expect(screen.getByTestId('total-wealth')).toHaveTextContent('£100,000.00');
  });

  it('asks for a connection when nothing is cached', async () => {
    renderDashboard({ isOffline: true });

    expect(await screen.findByRole('heading', { name: 'This needs a connection' })).toBeOnTheScreen();
  });
});

describe('Hide amounts', () => {
  it('leaves no amount in any text', async () => {
    await renderLoadedDashboard();

    fireEvent.press(screen.getByRole('button', { name: 'Hide amounts' }));

    expect(screen.queryByText(/£\d/)).toBeNull();
  });

  it('leaves no amount in any accessibility label', async () => {
    await renderLoadedDashboard();

    fireEvent.press(screen.getByRole('button', { name: 'Hide amounts' }));

    expect(screen.queryByLabelText(/£\d/)).toBeNull();
  });

  it('keeps percentages', async () => {
    await renderLoadedDashboard();

    fireEvent.press(screen.getByRole('button', { name: 'Hide amounts' }));

    expect(screen.getByText('+0.90%')).toBeOnTheScreen();
  });

  it('is undone by Show amounts', async () => {
    await renderLoadedDashboard({}, { areAmountsHidden: true });

    fireEvent.press(screen.getByRole('button', { name: 'Show amounts' }));

    expect(screen.getByTestId('total-wealth')).toHaveTextContent('£100,000.00');
  });
});

it.each([
  ['Open your profile', 'ProfileTab', undefined],
  [/^Value trend/, 'Performance', undefined],
  [/Global Growth/, 'PortfolioDetail', { portfolioId: 'portfolio-1' }],
  ['See all upcoming maturities', 'Maturities', undefined],
  [/UK Treasury/, 'HoldingDetail', { portfolioId: 'portfolio-1', instrumentId: 'instrument-1' }],
])('the button %s opens %s', async (buttonName, expectedRoute, expectedParams) => {
  const { onOpenRoute } = await renderLoadedDashboard();

  fireEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(onOpenRoute).toHaveBeenLastCalledWith(expectedRoute, expectedParams);
});
