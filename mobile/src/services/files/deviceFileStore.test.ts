import { File, Paths } from 'expo-file-system';
import { deviceFileStore as files } from './deviceFileStore';

const BYTES = Uint8Array.from([0, 255, 13, 10, 128]);
const readBytes = async (name: string) => [...new Uint8Array(await files.readBytes(name))];

function createSource(uri: string) {
  const source = new File(uri);
  source.create({ intermediates: true, overwrite: true });
  source.write(BYTES);
  return source;
}

it('reads back the bytes that were written', async () => {
  await files.writeBytes('written.wav', BYTES.buffer);
  expect(await readBytes('written.wav')).toEqual([...BYTES]);
});

it('keeps files in the document directory, which the system never purges', async () => {
  await files.writeBytes('kept.wav', BYTES.buffer);
  expect(await files.getUri('kept.wav')).toContain(Paths.document.uri);
});

it('copies identical bytes from a content:// URI', async () => {
  const uri = 'content://com.android.providers.downloads.documents/document/msf%3A42';
  createSource(uri);
  await files.moveFrom(uri, 'notes.pdf');
  expect(await readBytes('notes.pdf')).toEqual([...BYTES]);
});

it('keeps the document behind a content:// URI', async () => {
  const source = createSource('content://com.android.providers.downloads.documents/document/7');
  await files.moveFrom(source.uri, 'document.pdf');
  expect(source.exists).toBe(true);
});

it('deletes a temporary source file', async () => {
  const source = createSource(`${Paths.cache.uri}picked.jpg`);
  await files.moveFrom(source.uri, 'picked.jpg');
  expect(source.exists).toBe(false);
});

it('replaces a file of the same name when moving', async () => {
  await files.writeBytes('page.jpg', new ArrayBuffer(1));
  await files.moveFrom(createSource(`${Paths.cache.uri}page.jpg`).uri, 'page.jpg');
  expect(await readBytes('page.jpg')).toEqual([...BYTES]);
});

it('has no URI for a deleted file', async () => {
  await files.writeBytes('deleted.wav', BYTES.buffer);
  await files.deleteFile('deleted.wav');
  expect(await files.getUri('deleted.wav')).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('missing.wav')).resolves.toBeUndefined();
});

it('rejects reading a missing file', async () => {
  await expect(files.readBytes('missing.wav')).rejects.toThrow();
});
