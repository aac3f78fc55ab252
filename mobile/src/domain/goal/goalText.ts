export const MIN_GOAL_LENGTH = 5;
export const MAX_GOAL_LENGTH = 200;

/** Collapses the line breaks and repeated spaces of pasted text. */
export function normalizeGoalText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Counts code points, as the server does. */
export function getGoalLength(text: string): number {
  return [...normalizeGoalText(text)].length;
}

export function findGoalTextError(text: string): 'tooShort' | 'tooLong' | null {
  const length = getGoalLength(text);
  if (length < MIN_GOAL_LENGTH) return 'tooShort';
  return length > MAX_GOAL_LENGTH ? 'tooLong' : null;
}
