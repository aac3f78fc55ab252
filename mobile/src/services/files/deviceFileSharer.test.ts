import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFileSharer } from './deviceFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_URL = 'https://api.example.test/me/export';
const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');

beforeEach(() => jest.clearAllMocks());

it('shares a named file that holds the text', async () => {
  await deviceFileSharer.shareText('cards.csv', 'text/csv', 'țară,country');
  expect(getSharedFile().name).toBe('cards.csv');
  expect(await getSharedFile().text()).toBe('țară,country');
});

it('deletes the previously shared file', async () => {
  await deviceFileSharer.shareText('first.csv', 'text/csv', 'a');
  const firstFile = getSharedFile();
  await deviceFileSharer.shareText('second.csv', 'text/csv', 'b');
  expect(firstFile.exists).toBe(false);
});

it('deletes the latest shared file on request', async () => {
  await deviceFileSharer.shareText('cards.csv', 'text/csv', 'a');
  await deviceFileSharer.deleteSharedFiles();
  expect(getSharedFile().exists).toBe(false);
});

it('downloads with the token in a header and shares the result', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  await deviceFileSharer.shareDownload('data.zip', 'application/zip', EXPORT_URL, 'secret');
  expect(download).toHaveBeenCalledWith(EXPORT_URL, expect.anything(), {
    headers: { Authorization: 'Bearer secret' },
  });
  expect(getSharedFile().name).toBe('data.zip');
});

it('shares nothing when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Status 401.'));
  await expect(
    deviceFileSharer.shareDownload('data.zip', 'application/zip', EXPORT_URL, 'secret'),
  ).rejects.toThrow('Status 401.');
  expect(shareAsync).not.toHaveBeenCalled();
});
