import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDocument } from '../../../test/documentFactories';
import { fakeApi } from '../../../test/fakeApi';
import { createFakeFiles } from '../../../test/fakeFiles';
import { renderDocumentsTab } from '../../../test/renderDocumentsTab';
import { pressButton } from '../../../test/userActions';

const FILE_ROUTE = 'GET /documents/{id}/file';
const READ_ROUTE = 'POST /documents/{id}/read';
const PDF_TEXT = '%PDF-1.7 statement';
const FOUR_MINUTES_MS = 240_000;

const document = createDocument({ title: 'Certificate 2025/26', readAt: null });

const findPages = () => screen.findByLabelText('Document pages');

async function openViewer(options) {
  const result = renderDocumentsTab([document], options);
  await pressButton(/^Certificate/);
  return result;
}

function scrollAfterFourMinutes(pages) {
  jest.setSystemTime(Date.now() + FOUR_MINUTES_MS);
  return act(async () => fireEvent(pages, 'activity'));
}

beforeEach(() => {
  fakeApi.stubResponse(FILE_ROUTE, PDF_TEXT);
  fakeApi.stubResponse(READ_ROUTE);
});

describe('downloading', () => {
  it('shows progress', async () => {
    fakeApi.stubPending(FILE_ROUTE);

    await openViewer();

    expect(screen.getByRole('progressbar', { name: 'Downloading' })).toHaveTextContent(/0 KB of 214 KB/);
  });

  it('disables Share', async () => {
    fakeApi.stubPending(FILE_ROUTE);

    await openViewer();

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('shows the pages on Retry after a server error', async () => {
    fakeApi.stubError(FILE_ROUTE);
    await openViewer();
    fakeApi.stubResponse(FILE_ROUTE, PDF_TEXT);

    await pressButton('Retry');

    expect(await findPages()).toBeOnTheScreen();
  });

  it('restarts by itself after a lost connection returns', async () => {
    fakeApi.stubNetworkFailure(FILE_ROUTE);
    const { setOffline } = await openViewer();
    await screen.findByText('This needs a connection');
    fakeApi.stubResponse(FILE_ROUTE, PDF_TEXT);

    await setOffline(false);

    expect(await findPages()).toBeOnTheScreen();
  });

  it('says when the phone has no space', async () => {
    const files = createFakeFiles();
    jest.spyOn(files, 'writeFile').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await openViewer({ adapters: { files } });

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  });

  it('removes a withdrawn document from the list', async () => {
    fakeApi.stubError(FILE_ROUTE, 404, { code: 'not_found' });
    renderDocumentsTab([document]);
    await screen.findByText(document.title);
    fakeApi.stubResponse('GET /documents', { items: [] });
    await pressButton(/^Certificate/);

    await pressButton('Back to documents');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});

describe('reading', () => {
  it('does not mark the document read before it has opened', async () => {
    await openViewer();

    await findPages();

    expect(fakeApi.getRequests(READ_ROUTE)).toEqual([]);
  });

  it('shows the document as read once it has opened', async () => {
    await openViewer();
    fakeApi.stubResponse('GET /documents', { items: [{ ...document, readAt: '2027-01-08T10:00:00Z' }] });

    fireEvent(await findPages(), 'open');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Certificate 2025\/26, 4 Jan/ })).toBeOnTheScreen();
  });

  it('keeps the session alive while the client reads for 8 minutes', async () => {
    await openViewer();
    const pages = await findPages();

    await scrollAfterFourMinutes(pages);
    await scrollAfterFourMinutes(pages);

    expect(fakeApi.getRequests('POST /auth/keep-alive')).toHaveLength(2);
  });

  it('keeps the pages on screen when the connection is lost', async () => {
    const { setOffline } = await openViewer();
    await findPages();

    await setOffline(true);

    expect(await findPages()).toBeOnTheScreen();
  });

  it('offers Share when the PDF cannot be displayed', async () => {
    const { adapters } = await openViewer();
    fireEvent(await findPages(), 'error');

    await pressButton('Share document');

    expect(adapters.files.sharedFiles).toHaveLength(1);
  });

  it('reports a failure when the PDF view stays silent for 30 seconds', async () => {
    await openViewer();
    await findPages();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByText('We couldn’t display this document')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('shares the downloaded bytes under a readable name', async () => {
    const { adapters } = await openViewer();

    await pressButton('Share');

    expect(adapters.files.sharedFiles).toEqual([
      { fileName: 'Certificate 2025-26.pdf', text: PDF_TEXT, fileType: 'pdf' },
    ]);
  });

  it('disables Share while the share sheet is open', async () => {
    const { adapters } = await openViewer();
    jest.spyOn(adapters.files, 'shareFile').mockReturnValue(new Promise(() => undefined));

    await pressButton('Share');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});

describe('file clean-up', () => {
  it('deletes the file when the viewer closes', async () => {
    const { adapters } = await openViewer();
    await findPages();

    await pressButton('Back');

    expect(adapters.files.listFiles()).toEqual([]);
  });

  it('writes no file when the download ends after the viewer has closed', async () => {
    let finishDownload;
    fakeApi.stubResponse(FILE_ROUTE, () => new Promise((resolve) => (finishDownload = resolve)));
    const { adapters } = await openViewer();
    await pressButton('Back');

    await act(async () => finishDownload(PDF_TEXT));

    expect(adapters.files.listFiles()).toEqual([]);
  });

  it('deletes the file when a refresh shows that the open document was withdrawn', async () => {
    const { adapters, setOffline } = await openViewer();
    await findPages();
    fakeApi.stubResponse('GET /documents', { items: [] });
    await setOffline(true);

    await setOffline(false);

    await waitFor(() => expect(adapters.files.listFiles()).toEqual([]));
  });
});
