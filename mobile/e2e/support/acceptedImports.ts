import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './users';

const VOCABULARY = Object.entries({
  'el pan': 'bread',
  'la leche': 'milk',
  'el queso': 'cheese',
  'la manzana': 'apple',
  'el huevo': 'egg',
  'el arroz': 'rice',
  'la cebolla': 'onion',
  'el pescado': 'fish',
  'la mantequilla': 'butter',
  'el ajo': 'garlic',
});

export const VOCABULARY_HTML =
  '<h1>Spanish food words</h1>' +
  VOCABULARY.map(([word, meaning]) => `<p>${word} - ${meaning}</p>`).join('');

/** Prints `html` as a PDF in a new tab of `page`, imports it and accepts it under `title`. */
export async function seedAcceptedImport(
  page: Page,
  { api }: TestUser,
  title: string,
  html: string,
): Promise<void> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const file = new File([new Uint8Array(await printPage.pdf())], 'notes.pdf');
  await printPage.close();

  const path = { importId: randomUUID() };
  await api.createImport({ body: { id: path.importId, files: [file] } });
  await expect
    .poll(async () => (await api.getImport({ path })).data.status, { timeout: 60_000 })
    .toBe('ready');
  await api.acceptImport({ path, body: { title } });
}
