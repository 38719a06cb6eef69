import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { createTransaction } from '../../../../test/portfolioFactories';
import {
  enterSearch,
  pressControl,
  renderPortfolioScreen,
  TRANSACTIONS_ROUTE,
} from '../../../../test/renderPortfolioScreen';

async function openTransactions() {
  const app = renderPortfolioScreen('PortfolioDetail');
  await pressControl('tab', 'Transactions');
  await screen.findByText('ASML Holding');
  return app;
}

async function pickOption(chipName, optionName) {
  await pressControl('button', chipName);
  await pressControl('radio', optionName);
}

async function pickCustomEndDate(date) {
  await pickOption(/^Date range/, 'Custom range');
  await pressControl('button', /^To,/);
  fireEvent.changeText(screen.getByLabelText('Calendar'), date);
  await pressControl('button', 'Done');
}

function expectLastParams(expectedParams) {
  return waitFor(() =>
    expect(fakeApi.getRequests(TRANSACTIONS_ROUTE).at(-1).params).toMatchObject(expectedParams),
  );
}

it.each(['January 2027', 'Buy 60 · 5 Jan', '−€56,112.00'])(
  'lists a purchase with "%s"',
  async (expectedText) => {
    await openTransactions();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('opens a transaction’s details', async () => {
  await openTransactions();

  await pressControl('button', /ASML Holding/);

  expect(screen.getByText('T-204817')).toBeOnTheScreen();
});

describe('filters', () => {
  beforeEach(openTransactions);

  it('requests the picked type', async () => {
    await pickOption(/^Type/, 'Fee');

    await expectLastParams({ type: 'fee' });
  });

  it('counts a preset range from the server’s date', async () => {
    await pickOption(/^Date range/, /Last 3 months/);

    await expectLastParams({ from: '2026-10-08' });
  });

  it('requests a custom range', async () => {
    await pickCustomEndDate('2026-12-31');

    await pressControl('button', 'Show transactions');

    await expectLastParams({ from: '2026-12-08', to: '2026-12-31' });
  });

  it('refuses a reversed range', async () => {
    await pickCustomEndDate('2026-12-07');

    expect(screen.getByRole('button', { name: 'Show transactions' })).toBeDisabled();
  });

  it('requests the trimmed search', async () => {
    await enterSearch('Search transactions', ' asml ');

    await expectLastParams({ search: 'asml' });
  });

  it('restores the list when filters without a match are cleared', async () => {
    fakeApi.stubResponse(TRANSACTIONS_ROUTE, { items: [], nextCursor: null });
    await pickOption(/^Type/, 'Fee');

    await pressControl('button', 'Clear filters');

    expect(await screen.findByText('ASML Holding')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  const FIRST_PAGE = { items: [createTransaction()], nextCursor: 'page-2' };
  const SECOND_PAGE = {
    items: [createTransaction({ id: 'transaction-2', instrumentName: 'Shell', tradeDate: '2026-12-18' })],
    nextCursor: null,
  };

  function stubPages(getSecondPage) {
    fakeApi.stubResponse(TRANSACTIONS_ROUTE, ({ params }) =>
      params.cursor === 'page-2' ? getSecondPage() : FIRST_PAGE,
    );
  }

  it('loads the next page when the end of the list is near', async () => {
    stubPages(() => SECOND_PAGE);

    await openTransactions();

    expect(await screen.findByText('December 2026')).toBeOnTheScreen();
  });

  it('loads a failed page on Retry', async () => {
    stubPages(jest.fn(() => SECOND_PAGE).mockRejectedValueOnce(new Error('stubbed failure')));
    await openTransactions();
    await screen.findByText('We couldn’t load earlier transactions.');

    await pressControl('button', 'Retry');

    expect(await screen.findByText('Shell')).toBeOnTheScreen();
  });

  it('loads a failed page by itself after reconnecting', async () => {
    stubPages(jest.fn(() => SECOND_PAGE).mockRejectedValueOnce(new Error('stubbed failure')));
    const { setOffline } = await openTransactions();
    await screen.findByText('We couldn’t load earlier transactions.');
    await setOffline(true);

    await setOffline(false);

    expect(await screen.findByText('Shell')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the filtered transactions as a CSV file', async () => {
    fakeApi.stubResponse(`${TRANSACTIONS_ROUTE}/export`, ({ params }) => `type=${params.type}`);
    const { adapters } = await openTransactions();
    await pickOption(/^Type/, 'Buy');
    await screen.findByText('ASML Holding');

    await pressControl('button', 'Export as CSV');

    await waitFor(() =>
      expect(adapters.files.sharedFiles).toMatchObject([
        { fileName: 'Global Growth transactions.csv', text: 'type=buy' },
      ]),
    );
  });

  it('is disabled while offline', async () => {
    const { setOffline } = await openTransactions();

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();
  });
});
