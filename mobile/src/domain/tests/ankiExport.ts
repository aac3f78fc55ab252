import type { MemorizationTest } from '../types';

export const ANKI_MIME_TYPE = 'text/plain';

const HEADER_LINES = ['#separator:tab', '#html:true'];
const MAX_FILE_STEM_LENGTH = 50;
/**
 * Markup, Anki's `[sound:]` tags, separators and quotes; and a first character that starts a
 * comment in Anki or a formula in a spreadsheet.
 */
const SPECIAL_CHARACTER = /[&<>"[\t]|^[#=+\-@]/g;

function escapeField(text: string): string {
  return text
    .trim()
    .replace(SPECIAL_CHARACTER, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\r\n?|\n/g, '<br>');
}

export function formatAnkiFile({ items }: MemorizationTest): string {
  const rows = items.map(({ q, a }) => `${escapeField(q)}\t${escapeField(a)}`);
  return `${[...HEADER_LINES, ...rows].join('\n')}\n`;
}

export function getAnkiFileName({ title }: MemorizationTest): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['test'];
  return `${[...words.join('-')].slice(0, MAX_FILE_STEM_LENGTH).join('')}.txt`;
}
