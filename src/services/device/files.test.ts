import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(0, 37, 255);

describe('files', () => {
  it('writes the bytes unchanged', async () => {
    const fileUri = files.writeFile('Statement.pdf', BYTES);

    expect(await new File(fileUri).bytes()).toEqual(BYTES);
  });

  it('writes to the cache directory under the given name', () => {
    const fileUri = files.writeFile('May statement.pdf', BYTES);

    expect(fileUri).toMatch(new RegExp(`^${Paths.cache.uri}.+/May%20statement.pdf$`));
  });

  it('shares a file with the type that each platform needs', async () => {
    const fileUri = files.writeFile('Statement.pdf', BYTES);

    await files.shareFile(fileUri, 'pdf');

    expect(shareAsync).toHaveBeenCalledWith(fileUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  });

  it('deletes one of two files with the same name', () => {
    const fileUris = [files.writeFile('Statement.pdf', BYTES), files.writeFile('Statement.pdf', BYTES)];

    files.deleteFile(fileUris[0]);

    expect(fileUris.map((fileUri) => new File(fileUri).exists)).toEqual([false, true]);
  });

  it('deletes every download', () => {
    const fileUris = [files.writeFile('Statement.pdf', BYTES), files.writeFile('Fees.csv', BYTES)];

    files.deleteAllFiles();

    expect(fileUris.map((fileUri) => new File(fileUri).exists)).toEqual([false, false]);
  });

  it('leaves the rest of the cache directory', () => {
    const font = new File(Paths.cache, 'font.ttf');
    font.create();

    files.deleteAllFiles();

    expect(font.exists).toBe(true);
  });

  it('ignores a file that sign-out has already deleted', () => {
    const fileUri = files.writeFile('Statement.pdf', BYTES);
    files.deleteAllFiles();

    expect(() => files.deleteFile(fileUri)).not.toThrow();
  });
});
