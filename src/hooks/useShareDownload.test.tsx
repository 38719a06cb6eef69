import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '../../test/fakeApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { Button } from '../components/common/Button';
import { useShareDownload } from './useShareDownload';

const ROUTE = 'GET /export';

function ExportButton() {
  const { shareDownload, isSharing } = useShareDownload();
  const request = { path: '/export', params: { type: 'fee' }, fileName: 'Fees 2025/26', fileType: 'csv' };
  return <Button label="Export" isDisabled={isSharing} onPress={() => void shareDownload(request)} />;
}

const pressExport = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Export' })));

beforeEach(() => fakeApi.stubResponse(ROUTE, ({ params }) => `type\n${params.type}`));

describe('useShareDownload', () => {
  it('shares the response as a file', async () => {
    const { adapters } = renderWithProviders(<ExportButton />);

    await pressExport();

    expect(adapters.files.sharedFiles).toEqual([
      { fileName: 'Fees 2025-26.csv', text: 'type\nfee', fileType: 'csv' },
    ]);
  });

  it('reports isSharing during the download', async () => {
    fakeApi.stubPending(ROUTE);
    renderWithProviders(<ExportButton />);

    await pressExport();

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  it('shows why a download failed', async () => {
    fakeApi.stubTimeout(ROUTE);
    renderWithProviders(<ExportButton />);

    await pressExport();

    expect(await screen.findByText(/taking longer than usual/)).toBeOnTheScreen();
  });

  it('says when the share sheet could not open', async () => {
    const { adapters } = renderWithProviders(<ExportButton />);
    jest.spyOn(adapters.files, 'shareFile').mockRejectedValue(new Error('no activity'));

    await pressExport();

    expect(await screen.findByText(/couldn’t share the file/)).toBeOnTheScreen();
  });

  it('keeps the file after the share sheet closes', async () => {
    const { adapters } = renderWithProviders(<ExportButton />);

    await pressExport();

    expect(adapters.files.listFiles()).toHaveLength(1);
  });

  it('deletes every file on unmount', async () => {
    const { adapters } = renderWithProviders(<ExportButton />);
    await pressExport();
    await pressExport();

    screen.unmount();

    expect(adapters.files.listFiles()).toEqual([]);
  });
});
