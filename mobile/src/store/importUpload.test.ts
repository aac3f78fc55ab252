import { buildImport } from '../../test/importFactories';
import { buildErrorReply } from '../../test/stubServer';
import { createTestDevice } from '../../test/testDevice';
import { cancelImport, discardImport } from './importActions';
import { choosePdf, choosePhotos } from './importSourceActions';
import { resumeUpload, submitImport } from './importUpload';

async function submitDraft(pick = choosePhotos) {
  const device = createTestDevice();
  const account = await device.openAccount();
  await pick(account);
  submitImport(account);
  const draft = account.drafts.import;
  const importId = draft.source.getState().importId!;
  device.server.handle('POST /imports', () => ({ body: buildImport({ id: importId }) }));
  return { device, account, draft, importId };
}

afterEach(() => jest.restoreAllMocks());

test('sends each photo by URI with the phone’s reading, empty where that failed', async () => {
  const { device, account, draft, importId } = await submitDraft();
  device.services.textRecognizer.recognizeText
    .mockRejectedValueOnce(new Error('The model is unavailable.'))
    .mockResolvedValueOnce('el queso\tcheese');
  const append = jest.spyOn(FormData.prototype, 'append');
  const parts = draft.source
    .getState()
    .photos.map(({ name }) => ({ uri: `file:///${name}`, name, type: 'image/jpeg' }));

  await resumeUpload(account);

  expect(append.mock.calls).toEqual([
    ['id', importId],
    ['files', parts[0]],
    ['deviceTexts', ''],
    ['files', parts[1]],
    ['deviceTexts', 'el queso\tcheese'],
  ]);
  expect(device.server.requests.at(-1)?.body).toBeInstanceOf(FormData);
});

test('uploads once when resumed twice', async () => {
  const { device, account } = await submitDraft(choosePdf);

  await Promise.all([resumeUpload(account), resumeUpload(account)]);

  expect(device.server.requests.filter(({ route }) => route === 'POST /imports')).toHaveLength(1);
});

test('keeps the files and the id when the server is unavailable', async () => {
  const { device, account, draft, importId } = await submitDraft();
  device.server.handle('POST /imports', () => buildErrorReply(503, 'unavailable', 'Try later.'));

  await resumeUpload(account);

  expect(draft.upload.getState().error).toBe('Try later.');
  expect(draft.source.getState()).toMatchObject({ importId, photos: { length: 2 } });
});

test('returns to the files when the server refuses their size', async () => {
  const { device, account, draft } = await submitDraft();
  device.server.handle('POST /imports', () => buildErrorReply(413, 'too_large', 'Too large.'));

  await resumeUpload(account);

  expect(draft.upload.getState().error).toBe('Too large.');
  expect(draft.source.getState()).toMatchObject({ importId: null, photos: { length: 2 } });
});

test('ignores the response to a cancelled upload', async () => {
  const { device, account, draft, importId } = await submitDraft();
  device.server.handle('POST /imports', () => {
    cancelImport(account);
    return { body: buildImport({ id: importId }) };
  });

  await resumeUpload(account);

  expect(draft.analysis.getState().job).toBeNull();
  expect(draft.upload.getState().error).toBeNull();
});

test('deletes the local files on discard and queues the deletion on the server', async () => {
  const { device, account, importId } = await submitDraft();

  discardImport(account);

  expect(device.services.files.bytesByName.size).toBe(0);
  expect(account.outbox.records.findEntry(importId)?.task).toEqual({ kind: 'deleteImport' });
});
