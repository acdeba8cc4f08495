import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { files } from '../../src/services/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);
    uri: string;
    size = 2048;
    create() {}
    write() {}
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
  },
}));

const DOWNLOAD = {
  url: 'https://api.invalid/report',
  headers: { Authorization: 'Bearer token' },
  fileName: 'report.csv',
};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['pickDocument', getDocumentAsync],
  ['pickImage', launchImageLibraryAsync],
] as const)('%s returns null when the user cancels', async (methodName, openPicker) => {
  (openPicker as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

  expect(await files[methodName]()).toBeNull();
});

test('a document without a MIME type is uploaded with the type that Android requires', async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'horas.csv' };
  (getDocumentAsync as jest.Mock).mockResolvedValue({ assets: [asset] });
  const append = jest.fn();

  (await files.pickDocument())?.appendTo({ append } as unknown as FormData, 'file');

  expect(append).toHaveBeenCalledWith('file', { ...asset, type: 'application/octet-stream' });
});

test('an image without metadata gets a name and its size on disk', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: 'file:///1.jpg' }] });

  expect(await files.pickImage()).toMatchObject({ name: 'image', size: 2048 });
});

test("a download sends the session's headers and replaces an earlier copy", async () => {
  await files.shareDownload(DOWNLOAD);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(DOWNLOAD.url, expect.anything(), {
    headers: DOWNLOAD.headers,
    idempotent: true,
  });
});

test('a download with an error status is not shared', async () => {
  jest.mocked(File.downloadFileAsync).mockRejectedValueOnce(new Error('response has status 403'));

  await expect(files.shareDownload(DOWNLOAD)).rejects.toThrow('403');
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['Relatório de março.csv', 'Relatorio-de-marco.csv'],
  ['../fatura 1/2027.txt', '..-fatura-1-2027.txt'],
])('%s is shared from the cache directory as %s', async (fileName, expectedName) => {
  await files.shareText({ text: 'text', fileName });

  expect(shareAsync).toHaveBeenCalledWith(`file:///cache/${expectedName}`);
});
