import { expect, type Browser } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { EditedItem, ImportEdits } from '../../src/services/api/generated';
import type { Phone } from './phone';
import type { TestUser } from './users';

export const ANALYSIS_TIMEOUT = { timeout: 60_000 };

export interface NotesFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const VOCABULARY: EditedItem[] = `la manzana:apple,el queso:cheese,la cebolla:onion,
  el desayuno:breakfast,la cuchara:spoon,el azúcar:sugar,la leche:milk,el pan:bread,el huevo:egg,
  la fresa:strawberry,el tenedor:fork,la zanahoria:carrot,el pollo:chicken,el arroz:rice,
  la mantequilla:butter,el cuchillo:knife,la naranja:orange,el pescado:fish`
  .split(/,\s*/)
  .map((pair) => {
    const [q = '', a = ''] = pair.split(':');
    return { q, a };
  });

export const WATER_CYCLE_HTML = `<h1>The water cycle</h1>
  <p>The sun heats the oceans, and water rises into the air as vapour. This evaporation moves huge
  amounts of water every day. Plants add more vapour through transpiration from their leaves.</p>
  <p>High in the atmosphere the vapour cools, and condensation turns it into the droplets that form
  clouds. When the droplets grow heavy, they fall as precipitation, such as rain or snow.</p>
  <p>Some precipitation flows over the land as runoff into rivers. The rest soaks into the soil and
  becomes groundwater, which slowly returns to the oceans.</p>`;

export const GEOLOGY_COURSE_HTML = `<h1>Introduction to geology</h1>
  <h2>Week 1: Minerals</h2>
  <p>A mineral is a natural solid with a crystal structure and a fixed chemical composition.
  Geologists identify minerals by hardness, lustre, cleavage and streak. Silicates such as quartz
  and feldspar make up most of the crust.</p>
  <h2>Week 2: Igneous rocks</h2>
  <p>Igneous rocks form when magma cools. Slow cooling underground grows the large crystals of
  granite. Fast cooling of lava at the surface gives fine basalt or glassy obsidian.</p>
  <h2>Week 3: Sedimentary rocks</h2>
  <p>Weathering breaks rock into sediment, which rivers carry and deposit in layers. Compaction and
  cementation turn the layers into sandstone, shale and limestone, which often hold fossils.</p>
  <h2>Week 4: Plate tectonics</h2>
  <p>The lithosphere is broken into plates that move over the mantle. Plates spread apart at ocean
  ridges and sink at subduction zones. Their boundaries produce earthquakes and volcanoes.</p>`;

/** One page for every six of `VOCABULARY`. */
export const VOCABULARY_HTML = [0, 6, 12]
  .map((start) => {
    const lines = VOCABULARY.slice(start, start + 6).map(({ q, a }) => `<p>${q} – ${a}</p>`);
    const heading = start === 0 ? '<h1>Spanish food</h1>' : '';
    return `<section style="break-before: page">${heading}${lines.join('')}</section>`;
  })
  .join('');

/** Prints `html` to a PDF, or renders it as a slightly crooked photo that needs downscaling. */
export async function createNotesFile(
  browser: Browser,
  name: `${string}.pdf` | `${string}.jpg`,
  html: string,
): Promise<NotesFile> {
  const page = await browser.newPage({
    viewport: { width: 700, height: 900 },
    deviceScaleFactor: 3,
  });
  const isPdf = name.endsWith('.pdf');
  const photoStyle = isPdf ? '' : 'margin: 70px; rotate: 1.5deg; background: #eee8dc';
  await page.setContent(`<body style="font: 20px/1.5 sans-serif; ${photoStyle}">${html}</body>`);
  const buffer = isPdf ? await page.pdf() : await page.screenshot({ type: 'jpeg' });
  await page.close();
  return { name, mimeType: isPdf ? 'application/pdf' : 'image/jpeg', buffer };
}

/** From any tab. */
export async function openImport(phone: Phone): Promise<void> {
  await phone.openTab('Plan');
  await phone.pressButton('Add to your Plan');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Import notes/ })
    .click();
}

export async function chooseFiles(
  phone: Phone,
  buttonName: string | RegExp,
  files: NotesFile[],
): Promise<void> {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressButton(buttonName),
  ]);
  await chooser.setFiles(files);
}

/** From any tab to the start of the upload. */
export async function submitPdf(phone: Phone, pdf: NotesFile): Promise<void> {
  await openImport(phone);
  await chooseFiles(phone, /^Attach a PDF/, [pdf]);
  await phone.pressButton('Read my notes');
}

/** Restarts the app and opens the Plan row whose name matches `rowName`. */
export async function reopenFromPlan(phone: Phone, rowName: RegExp): Promise<void> {
  await phone.reload();
  await phone.openTab('Plan');
  await phone.pressButton(rowName);
}

/** Imports `html` as a PDF through the API, and resolves to the id once the import is ready. */
export async function seedImport(
  browser: Browser,
  { api }: TestUser,
  html: string,
): Promise<string> {
  const { buffer } = await createNotesFile(browser, 'seed.pdf', html);
  const importId = randomUUID();
  await api.createImport({ body: { id: importId, files: [new Blob([new Uint8Array(buffer)])] } });
  await expect
    .poll(async () => (await api.getImport({ path: { importId } })).data.status, ANALYSIS_TIMEOUT)
    .toBe('ready');
  return importId;
}

/** Imports `html`, which defaults to a vocabulary test, and accepts it with `edits`. */
export async function seedAcceptedImport(
  browser: Browser,
  user: TestUser,
  edits: ImportEdits,
  html = VOCABULARY_HTML,
): Promise<void> {
  const importId = await seedImport(browser, user, html);
  await user.api.acceptImport({ path: { importId }, body: edits });
}

export async function typeAnswer(phone: Phone, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: 'Your answer' }).fill(text);
  await phone.pressButton('Check');
}

/** Returns the item whose question is on the screen, since a round is shuffled. */
export async function findShownItem(phone: Phone, items: EditedItem[]): Promise<EditedItem> {
  await expect(phone.getButton('Check')).toBeVisible();
  const question = await phone.page.getByRole('heading').last().textContent();
  const item = items.find(({ q }) => q === question);
  if (!item) throw new Error(`No item has the question "${question}".`);
  return item;
}
