import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildTopic } from '../../test/factories';
import {
  buildImport,
  buildMemorizationTest,
  buildProposal,
  FOOD_ITEMS,
} from '../../test/importFactories';
import { openPlanTab } from '../../test/planNavigation';
import { advanceTime, pressButton, relaunchApp, renderApp } from '../../test/renderApp';
import { buildErrorReply } from '../../test/stubServer';
import type { TestDevice } from '../../test/testDevice';
import type { Import } from '../services/api/generated';

const PDF = { name: 'pdf', mimeType: 'application/pdf', displayName: 'notes.pdf', byteCount: 9 };
const TOPIC_PROPOSAL = buildProposal({ classification: 'topic', topics: [buildTopic()] });

async function openEmptyImport(): Promise<TestDevice> {
  const device = await renderApp();
  await openPlanTab();
  await pressButton('Import notes');
  return device;
}

async function openImport(overrides: Partial<Import> = {}): Promise<TestDevice> {
  const job = buildImport(overrides);
  const device = await renderApp({
    arrange({ drafts }, { server }) {
      drafts.import.source.setState({ pdf: PDF, importId: job.id });
      drafts.import.analysis.setState({ job });
      server.handle('GET /imports/*', () => ({ body: job }));
      server.handle('POST /imports/*/accept', () => ({
        body: { program: null, topics: [], test: buildMemorizationTest() },
      }));
    },
  });
  await openPlanTab();
  await pressButton(/^notes\.pdf/);
  return device;
}

function listBodies(device: TestDevice, routeSuffix: string): unknown[] {
  const requests = device.server.requests.filter(({ route }) => route.endsWith(routeSuffix));
  return requests.map(({ body }) => body);
}

async function selectType(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

describe('choosing files', () => {
  test('offers the system settings when the camera is denied', async () => {
    const { services } = await openEmptyImport();
    services.notesPicker.script.cameraPermission = 'denied';

    await pressButton(/^Take photos/);
    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test.each([true, false])(
    'names the language model before sending: %s',
    async (usesLanguageModel) => {
      await renderApp({
        arrange: (_, { server }) => Object.assign(server.config, { usesLanguageModel }),
      });
      await openPlanTab();
      await pressButton('Import notes');

      await pressButton(/^Choose photos/);

      expect(screen.queryByText(/^Your notes will be sent to the AI model/) !== null).toBe(
        usesLanguageModel,
      );
    },
  );

  test('keeps the first 20 photos and says so', async () => {
    const { services } = await openEmptyImport();
    services.notesPicker.script.libraryPhotoCount = 22;

    await pressButton(/^Choose photos/);

    expect(screen.getByText(/holds 20 photos/)).toBeOnTheScreen();
    expect(services.files.bytesByName.size).toBe(20);
  });

  test('removes the photo that a move has put first', async () => {
    const { services } = await openEmptyImport();
    await pressButton(/^Choose photos/);
    const [firstName] = services.files.bytesByName.keys();

    await pressButton('Page 1');
    await pressButton('Move later');
    await pressButton('Done');
    await pressButton('Remove page 1');

    expect([...services.files.bytesByName.keys()]).toEqual([firstName]);
  });

  test('adds the pending camera result after Android has killed the app', async () => {
    const device = await openEmptyImport();
    await pressButton(/^Take photos/);
    await pressButton('Camera');
    await pressButton('Camera');

    device.services.notesPicker.script.pendingPhotoCount = 1;
    await relaunchApp(device);
    await openPlanTab();

    expect(screen.getByText('4 photos')).toBeOnTheScreen();
  });

  test.each([
    [{ content: '%PDF-1.7', byteCount: 20 * 1024 * 1024 + 1 }, /larger than 20 MB/],
    [{ content: 'PK', byteCount: 2 }, /isn’t a PDF/],
  ])('refuses the PDF %j before uploading', async (pdf, message) => {
    const { services } = await openEmptyImport();
    services.notesPicker.script.pdf = { displayName: 'notes.pdf', ...pdf };

    await pressButton(/^Attach a PDF/);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.files.bytesByName.size).toBe(0);
  });

  test('says that it is offline and does not upload', async () => {
    const device = await openEmptyImport();
    act(() => device.setOnline(false));

    await pressButton(/^Attach a PDF/);

    expect(screen.getByText(/Your notes are saved on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Read my notes' })).toBeDisabled();
  });
});

describe('analysis', () => {
  const ANALYZING = { status: 'analyzing', proposal: null, extractedText: null } as const;

  test('shows the progress by page', async () => {
    const { sockets } = await openImport(ANALYZING);

    act(() => sockets.at(-1)!.receive(buildImport({ ...ANALYZING, finishedPageCount: 2 })));

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('shows the preview when the job finished while the socket was down', async () => {
    const { sockets } = await openImport(ANALYZING);

    sockets.at(-1)!.disconnect(1006);
    await advanceTime(500);
    act(() => sockets.at(-1)!.receive(buildImport()));

    expect(screen.getByText('This looks like a test')).toBeOnTheScreen();
  });

  test('deletes a cancelled import from the server and keeps its file', async () => {
    const device = await openImport(ANALYZING);

    await pressButton('Cancel import');
    await advanceTime(1000);

    expect(listBodies(device, 'DELETE /imports/import-1')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Read my notes' })).toBeEnabled();
  });

  test('retries a failed import', async () => {
    const error = { code: 'unreadable_pages', message: 'We couldn’t read page 2.' };
    const { server } = await openImport({ ...ANALYZING, status: 'failed', error });
    server.handle('POST /imports/*/retry', () => ({ body: buildImport(ANALYZING) }));
    expect(screen.getByText(error.message)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByText('Working on your notes')).toBeOnTheScreen();
  });

  test('tells a screen reader why an import failed', async () => {
    const error = { code: 'unreadable_pages', message: 'We couldn’t read page 3.' };

    await openImport({ ...ANALYZING, status: 'failed', error });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(error.message);
  });

  test('replaces a failed PDF in one tap', async () => {
    const { services } = await openImport({ ...ANALYZING, status: 'failed' });
    services.notesPicker.script.pdf = { displayName: 'part.pdf', content: '%PDF-', byteCount: 5 };

    await pressButton('Choose another PDF');

    expect(screen.getByText('part.pdf')).toBeOnTheScreen();
  });

  test('offers photos when the replacement of a failed PDF is cancelled', async () => {
    const { services } = await openImport({ ...ANALYZING, status: 'failed' });
    services.notesPicker.script.pdf = null;

    await pressButton('Choose another PDF');

    expect(screen.getByRole('button', { name: /^Take photos/ })).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test('accepts once, with the edits, however often the button is tapped', async () => {
    const device = await openImport();
    fireEvent.changeText(screen.getByLabelText('Title'), ' Food ');
    await pressButton('Edit la manzana, apple');
    fireEvent.changeText(screen.getByLabelText('Answer'), 'an apple');
    await pressButton('Save');

    const button = screen.getByRole('button', { name: 'Add to Plan' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    const items = [{ q: 'la manzana', a: 'an apple' }, ...FOOD_ITEMS.slice(1)];
    expect(listBodies(device, '/accept')).toEqual([{ title: 'Food', items, steps: null }]);
    expect(screen.getByRole('button', { name: /^Spanish food, 3 items/ })).toBeOnTheScreen();
  });

  test('labels each book of a program with its own source', async () => {
    const books = [
      { title: 'Course reader', author: '', note: '', source: 'notes' as const },
      { title: 'Rocks', author: '', note: '', source: 'suggestion' as const },
    ];

    await openImport({ proposal: { ...TOPIC_PROPOSAL, classification: 'program', books } });

    expect(screen.getByText('From your notes')).toBeOnTheScreen();
    expect(screen.getByText(/^AI suggestion/)).toBeOnTheScreen();
  });

  test('returns to Plan after discarding', async () => {
    await openImport();

    await pressButton('Discard');
    await pressButton('Discard import');

    expect(screen.getByText('Import notes or set a goal')).toBeOnTheScreen();
  });

  test('keeps the edits when accepting fails', async () => {
    const { server } = await openImport();
    server.handle('POST /imports/*/accept', () => buildErrorReply(503, 'unavailable', 'Busy.'));
    fireEvent.changeText(screen.getByLabelText('Title'), 'Food');

    await pressButton('Add to Plan');

    expect(screen.getByText('Busy.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Food');
  });

  test('asks before a change of type replaces edited items', async () => {
    const device = await openImport();
    device.server.handle('POST /imports/*/rebuild', () => ({
      body: buildImport({ proposal: TOPIC_PROPOSAL }),
    }));
    await pressButton('Edit la manzana, apple');
    await pressButton('Remove item');

    await selectType('Topic');
    await pressButton('Rebuild');

    expect(listBodies(device, '/rebuild')).toEqual([{ classification: 'topic' }]);
    expect(screen.getByText('Your notes as a topic')).toBeOnTheScreen();
  });

  test('selects the tapped type while it rebuilds', async () => {
    const { server } = await openImport();
    server.handle('POST /imports/*/rebuild', () => new Promise(() => {}));

    await selectType('Topic');

    expect(screen.getByRole('radio', { name: 'Topic' })).toBeChecked();
  });

  test('discards a new item that has no answer', async () => {
    await openImport();
    await pressButton('Add an item');
    fireEvent.changeText(screen.getByLabelText('Question'), 'el pan');

    await pressButton('Discard item');

    expect(screen.queryByLabelText('Question')).toBeNull();
    expect(screen.getByText('3 items')).toBeOnTheScreen();
  });

  test('going back from the correction returns to the preview', async () => {
    await openImport();
    await pressButton(/^Correct the text/);

    await pressButton('Back');

    expect(screen.getByText('This looks like a test')).toBeOnTheScreen();
  });

  test('asks before going back discards a correction', async () => {
    await openImport();
    await pressButton(/^Correct the text/);
    fireEvent.changeText(screen.getByLabelText('Text of your notes'), 'el pan: bread');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Text of your notes')).toHaveDisplayValue('el pan: bread');
  });

  test('keeps the previous proposal when a change of type fails', async () => {
    const { server } = await openImport();
    const error = { code: 'no_steps', message: 'These notes are too short.' };
    server.handle('POST /imports/*/rebuild', () => ({
      body: buildImport({ status: 'failed', error }),
    }));

    await selectType('Program');

    expect(screen.getByText(error.message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to Plan' })).toBeEnabled();
  });

  test('keeps a correction of the text across a restart', async () => {
    const device = await openImport();
    await pressButton(/^Correct the text/);
    fireEvent.changeText(screen.getByLabelText('Text of your notes'), 'el pan: bread');
    await advanceTime();

    await relaunchApp(device);
    await openPlanTab();
    await pressButton(/^notes\.pdf/);

    expect(screen.getByLabelText('Text of your notes')).toHaveDisplayValue('el pan: bread');
  });

  test('returns to the file when the import was deleted on another device', async () => {
    const { server } = await openImport();
    server.handle('POST /imports/*/accept', () => buildErrorReply(404, 'not_found'));

    await pressButton('Add to Plan');

    expect(screen.getByText(/This import was deleted/)).toBeOnTheScreen();
  });
});
