import type { PracticeSession, PracticeSessionSummary } from '../types';

export interface ScoreChange {
  kind: 'inDepth' | 'keyword';
  previous: number;
  current: number;
}

export interface CoverageChange {
  gained: string[];
  lost: string[];
}

interface Coverage {
  covered: string[];
  missed: string[];
}

/** Compares in-depth scores when both sessions have one, and keyword scores otherwise. */
export function compareScores(
  previous: PracticeSessionSummary,
  current: PracticeSessionSummary,
): ScoreChange | undefined {
  if (previous.inDepth && current.inDepth) {
    return {
      kind: 'inDepth',
      previous: previous.inDepth.overall,
      current: current.inDepth.overall,
    };
  }
  if (previous.keywordScore === null || current.keywordScore === null) return undefined;
  return { kind: 'keyword', previous: previous.keywordScore, current: current.keywordScore };
}

/** An item that only one of the sessions was scored on is neither gained nor lost. */
function compareCoverage(previous: Coverage | null, current: Coverage | null): CoverageChange {
  if (!previous || !current) return { gained: [], lost: [] };
  return {
    gained: current.covered.filter((item) => previous.missed.includes(item)),
    lost: current.missed.filter((item) => previous.covered.includes(item)),
  };
}

function getPointCoverage({ inDepthScore }: PracticeSession): Coverage | null {
  if (!inDepthScore) return null;
  const { keyPoints } = inDepthScore;
  return {
    covered: keyPoints.filter(({ quote }) => quote !== null).map(({ label }) => label),
    missed: keyPoints.filter(({ quote }) => quote === null).map(({ label }) => label),
  };
}

export function compareContent(
  previous: PracticeSession,
  current: PracticeSession,
): { terms: CoverageChange; points: CoverageChange } {
  return {
    terms: compareCoverage(previous.keywordScore, current.keywordScore),
    points: compareCoverage(getPointCoverage(previous), getPointCoverage(current)),
  };
}
