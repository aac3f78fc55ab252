import { getOverallScore } from '../../domain/progress/sessionSummary';
import { PASSING_SCORE } from '../../domain/scoring/keywordScore';
import type { PracticeSessionSummary } from '../../domain/types';
import { t } from '../../locales/i18n';

export function describeOutcome(session: PracticeSessionSummary): string {
  if (session.state === 'failed') return t('today.done.failed');
  const score = getOverallScore(session);
  if (score === null) return t('today.done.waiting');
  return t(score >= PASSING_SCORE ? 'today.done.passed' : 'today.done.notPassed', { score });
}
