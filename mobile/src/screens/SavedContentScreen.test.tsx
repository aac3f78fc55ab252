import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildDerivedTest,
  buildImportSummary,
  buildSavedProgram,
} from '../../test/accountFactories';
import { buildImport } from '../../test/importFactories';
import { buildUserTopic } from '../../test/planFactories';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';
import { buildErrorReply } from '../../test/stubServer';
import type { ImportSummary } from '../services/api/generated';
import type { PlanState } from '../store/planStore';

const notes = buildImportSummary();

async function openSavedContent(imports: ImportSummary[] | null, records: Partial<PlanState> = {}) {
  const device = await renderApp({ arrange: ({ plan }) => plan.mergeRecords(records) });
  device.server.isReachable = imports !== null;
  device.server.handle('GET /imports', () => ({ body: imports }));
  await pressButton('Settings');
  await pressButton(/^Imports and programs/);
  return device;
}

test('offers an import when nothing is saved', async () => {
  await openSavedContent([]);

  expect(screen.getByRole('button', { name: 'Import notes' })).toBeOnTheScreen();
});

test('deletes the derived test with its import', async () => {
  const device = await openSavedContent([notes], { tests: [buildDerivedTest(notes.id)] });

  await pressButton('Delete Biology notes');
  await pressButton('Delete import');

  expect(screen.getByText('Nothing added yet')).toBeOnTheScreen();
  expect((await device.openAccount()).plan.getState().tests).toEqual([]);
});

test('keeps the accepted program by default', async () => {
  await openSavedContent([notes], { programs: [buildSavedProgram(notes.id)] });

  await pressButton('Delete Biology notes');
  await pressButton('Delete import');

  expect(screen.queryByText('Biology notes')).not.toBeOnTheScreen();
  expect(screen.getByText('Immunity')).toBeOnTheScreen();
});

test('deletes the accepted program when the user asks for it', async () => {
  await openSavedContent([notes], { programs: [buildSavedProgram(notes.id)] });

  await pressButton('Delete Biology notes');
  fireEvent.press(screen.getByRole('switch', { name: 'Also delete its program' }));
  await pressButton('Delete import');

  expect(screen.getByText('Nothing added yet')).toBeOnTheScreen();
});

test('keeps the import and shows the reason when the deletion fails', async () => {
  const { server } = await openSavedContent([notes]);
  server.handle('DELETE /imports/*', () => buildErrorReply(503, 'unavailable', 'Try later.'));

  await pressButton('Delete Biology notes');
  await pressButton('Delete import');

  expect(screen.getByText('Try later.')).toBeOnTheScreen();
  expect(screen.getByText('Biology notes')).toBeOnTheScreen();
});

test('deletes a program offline and sends the deletion later', async () => {
  const program = buildSavedProgram();
  const { server } = await openSavedContent(null, { programs: [program] });
  expect(screen.getByText(/Your imports need a connection/)).toBeOnTheScreen();

  await pressButton('Delete Immunity');
  await pressButton('Delete');
  server.isReachable = true;
  await advanceTime(2000);

  expect(server.requests.map(({ route }) => route)).toContain(`DELETE /programs/${program.id}`);
});

test('loads the imports when the connection returns', async () => {
  const device = await openSavedContent(null);
  act(() => device.setOnline(false));
  device.server.handle('GET /imports', () => ({ body: [notes] }));

  act(() => device.setOnline(true));
  await advanceTime();

  expect(screen.getByText('Biology notes')).toBeOnTheScreen();
});

test('deletes a saved topic', async () => {
  await openSavedContent([], { topics: [buildUserTopic({ isStandalone: true })] });

  await pressButton('Delete Sourdough');
  await pressButton('Delete topic');

  expect(screen.getByText('Nothing added yet')).toBeOnTheScreen();
});

describe('an unfinished import without a draft on this phone', () => {
  const job = buildImport();

  test('opens its preview', async () => {
    const { server } = await openSavedContent([job]);
    server.handle('GET /imports/*', () => ({ body: job }));

    await pressButton(/^Spanish food, Ready/);

    expect(screen.getByText('This looks like a test')).toBeOnTheScreen();
  });

  test('does not replace the draft of another import', async () => {
    const photos = [{ name: 'page', mimeType: 'image/jpeg' }];
    const { server } = await renderApp({
      arrange: ({ drafts }) => drafts.import.source.setState({ photos }),
    });
    server.handle('GET /imports', () => ({ body: [job] }));
    await pressButton('Settings');
    await pressButton(/^Imports and programs/);

    await pressButton(/^Spanish food, Ready/);
    await pressButton('Open that import');

    expect(screen.getByText('Your pages')).toBeOnTheScreen();
  });
});
