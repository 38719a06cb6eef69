import { fireEvent, screen } from '@testing-library/react-native';

import { createDocument, createDocuments } from '../../../test/documentFactories';
import { fakeApi } from '../../../test/fakeApi';
import { pullToRefresh } from '../../../test/pullToRefresh';
import { renderDocumentsTab } from '../../../test/renderDocumentsTab';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { pressButton, pressControl } from '../../../test/userActions';
import { DocumentsNavigator } from '../../navigation/DocumentsNavigator';

const statement = createDocument({ title: 'Statement', readAt: null });
const certificate = createDocument({
  category: 'tax',
  title: 'Certificate',
  issueDate: '2026-05-29',
  taxYear: '2025/26',
  coversTaxYear: true,
});

function listRowTitles() {
  return screen.queryAllByText(/^(Statement|Certificate)( \d+)?$/).map(({ props }) => props.children);
}

describe('states', () => {
  it('shows a skeleton while loading', () => {
    fakeApi.stubPending('GET /documents');

    renderWithProviders(<DocumentsNavigator />);

    expect(screen.getByRole('progressbar', { name: 'Loading documents' })).toBeOnTheScreen();
  });

  it('describes an unread document in its label', async () => {
    renderDocumentsTab([statement]);

    expect(
      await screen.findByRole('button', { name: 'Statement, unread, 4 Jan 2027, Global Growth, 214 KB' }),
    ).toBeOnTheScreen();
  });

  it('says when there are no documents', async () => {
    renderDocumentsTab([]);

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a server error', async () => {
    fakeApi.stubError('GET /documents');
    renderWithProviders(<DocumentsNavigator />);
    await screen.findByText('We couldn’t load your documents');
    fakeApi.stubResponse('GET /documents', { items: [statement] });

    await pressButton('Retry');

    expect(await screen.findByText('Statement')).toBeOnTheScreen();
  });

  it.each([
    ['a list', [statement], 'Statement'],
    ['the empty state', [], 'No documents yet'],
  ])('shows a new document after a pull on %s', async (_description, documents, initialText) => {
    renderDocumentsTab(documents);
    await screen.findByText(initialText);
    fakeApi.stubResponse('GET /documents', { items: [certificate] });

    await pullToRefresh();

    expect(await screen.findByText('Certificate')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 2,000 documents', async () => {
    renderDocumentsTab(createDocuments(2000));

    await screen.findByText('Statement 1');

    expect(listRowTitles().length).toBeLessThan(40);
  });
});

describe('filters', () => {
  it.each([
    [/^Category, All/, 'Tax'],
    ['Year, Any year', '2026'],
    ['Year, Any year', '2025/26'],
  ])('filters through "%s" by %s', async (chipName, optionName) => {
    renderDocumentsTab([statement, certificate]);
    await pressButton(chipName);

    await pressControl(optionName, 'radio');

    expect(listRowTitles()).toEqual(['Certificate']);
  });

  it('filters by unread', async () => {
    renderDocumentsTab([statement, certificate]);

    await pressControl('Unread, 1', 'checkbox');

    expect(listRowTitles()).toEqual(['Statement']);
  });

  it('says when nothing is unread', async () => {
    renderDocumentsTab([certificate]);

    await pressControl('Unread', 'checkbox');

    expect(screen.getByText('You’re up to date')).toBeOnTheScreen();
  });

  it('searches as the client types', async () => {
    renderDocumentsTab([statement, certificate]);
    await pressButton('Search');

    fireEvent.changeText(screen.getByLabelText('Search documents'), 'cert');

    expect(listRowTitles()).toEqual(['Certificate']);
  });

  it('clears the filters and the search from the no-matches state', async () => {
    renderDocumentsTab([statement, certificate]);
    await pressControl('Unread, 1', 'checkbox');
    await pressButton('Search');
    fireEvent.changeText(screen.getByLabelText('Search documents'), 'mortgage');

    await pressButton('Show all documents');

    expect(listRowTitles()).toEqual(['Statement', 'Certificate']);
  });

  it('shows a whole category on "See all"', async () => {
    renderDocumentsTab([...createDocuments(6), certificate]);

    await pressButton('See all 6, Statements');

    expect(screen.getByText('Statement 6')).toBeOnTheScreen();
  });

  it('opens filtered by the category in its route', async () => {
    const initialState = { routes: [{ name: 'Documents', params: { category: 'statement' } }] };

    renderDocumentsTab([statement, certificate], { initialState });

    await screen.findByText('1 document');
    expect(listRowTitles()).toEqual(['Statement']);
  });
});

describe('offline', () => {
  async function renderOfflineList() {
    const { setOffline } = renderDocumentsTab([statement, certificate]);
    await screen.findByText('Statement');
    await setOffline(true);
  }

  it('shows the banner', async () => {
    await renderOfflineList();

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  it('still filters the list', async () => {
    await renderOfflineList();

    await pressControl('Unread, 1', 'checkbox');

    expect(listRowTitles()).toEqual(['Statement']);
  });

  it('offers no download', async () => {
    await renderOfflineList();

    expect(screen.queryByRole('button', { name: /^Statement,/ })).toBeNull();
  });

  it('asks for a connection when nothing is cached', async () => {
    renderDocumentsTab([statement], { isOffline: true });

    expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
  });
});
