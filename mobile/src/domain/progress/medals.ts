import { CATEGORIES, DIFFICULTIES, type Category, type PracticeSessionSummary } from '../types';

export const MEDAL_TIERS = ['bronze', 'silver', 'gold'] as const;
export type MedalTier = (typeof MEDAL_TIERS)[number];

export const PASS_COUNT_BY_TIER: Record<MedalTier, number> = { bronze: 3, silver: 10, gold: 25 };

/** One category at one difficulty. */
export interface MedalCell {
  category: Category;
  difficulty: number;
  /** Sorted by submission time. */
  passes: PracticeSessionSummary[];
}

export interface Medal {
  category: Category;
  difficulty: number;
  tier: MedalTier;
  /** The pass that earned it, which gives the medal its date. */
  session: PracticeSessionSummary;
}

export function getMedalCell(
  sessions: readonly PracticeSessionSummary[],
  category: Category,
  difficulty: number,
): MedalCell {
  const passes = sessions.filter(
    (session) =>
      session.isPassed && session.category === category && session.difficulty === difficulty,
  );
  return { category, difficulty, passes };
}

/** Returns one row a category, with one cell a difficulty. */
export function getMedalGrid(sessions: readonly PracticeSessionSummary[]) {
  return CATEGORIES.map((category) => {
    const categorySessions = sessions.filter((session) => session.category === category);
    const cells = DIFFICULTIES.map((difficulty) =>
      getMedalCell(categorySessions, category, difficulty),
    );
    return { category, cells };
  });
}

/** Returns the cell's medals, from bronze upward. */
export function getMedals({ category, difficulty, passes }: MedalCell): Medal[] {
  return MEDAL_TIERS.flatMap((tier) => {
    const session = passes[PASS_COUNT_BY_TIER[tier] - 1];
    return session ? [{ category, difficulty, tier, session }] : [];
  });
}

export function getNextTier({ passes }: MedalCell): MedalTier | undefined {
  return MEDAL_TIERS.find((tier) => passes.length < PASS_COUNT_BY_TIER[tier]);
}

export function findMedalEarnedBy(
  sessions: readonly PracticeSessionSummary[],
  { id, category, difficulty }: Pick<PracticeSessionSummary, 'id' | 'category' | 'difficulty'>,
): Medal | undefined {
  return getMedals(getMedalCell(sessions, category, difficulty)).find(
    ({ session }) => session.id === id,
  );
}
