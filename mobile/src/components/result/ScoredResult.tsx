import { useEffect } from 'react';
import { PASSING_SCORE } from '../../domain/scoring/keywordScore';
import type { KeywordScore } from '../../domain/types';
import { useInDepthStatus } from '../../hooks/result/useInDepthStatus';
import { useIsPro, useTopic } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { playHaptic } from '../../services/feedback/haptics';
import type { CachedSession } from '../../store/sessionCacheStore';
import { ProgramsFinishedBy } from '../plan/ProgramEnding';
import { SessionComparison } from '../review/SessionComparison';
import { StorageNotice } from '../sync/StorageNotice';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { EarnedMedalCard } from './EarnedMedalCard';
import { ExplanationReview } from './ExplanationReview';
import { FallbackNotice } from './FallbackNotice';
import { FurtherTips } from './FurtherTips';
import { InDepthOffer } from './InDepthOffer';
import { InDepthScoreCard } from './InDepthScoreCard';
import { KeyPoints } from './KeyPoints';
import { KeywordLists } from './KeywordLists';
import { KeywordScoreCard } from './KeywordScoreCard';
import { PriorityFeedback } from './PriorityFeedback';
import { ProgressCard } from './ProgressCard';
import { ProUpsell } from './ProUpsell';
import { FeedbackSkeleton } from './ResultSkeleton';

interface ScoredResultProps {
  entry: CachedSession;
  keywordScore: KeywordScore;
  isNew: boolean;
}

export function ScoredResult({ entry, keywordScore, isNew }: ScoredResultProps) {
  const { session } = entry;
  const { inDepthScore } = session;
  const isPro = useIsPro();
  const topic = useTopic(session.topicId);
  const status = useInDepthStatus(entry);
  const isFallback = status === 'queued' || status === 'failed';
  const isScorePassing = (inDepthScore?.overall ?? keywordScore.score) >= PASSING_SCORE;
  const isNewPass = isNew && isScorePassing && status !== 'waiting';

  useEffect(() => {
    if (isNewPass) playHaptic('success');
  }, [isNewPass]);

  if (status === 'waiting') {
    return (
      <>
        <InDepthScoreCard score={null} />
        <AppText role="status" color="textSecondary" align="center">
          {t('result.inDepth.waiting')}
        </AppText>
        <FeedbackSkeleton />
      </>
    );
  }

  return (
    <>
      <StorageNotice />
      {inDepthScore ? (
        <InDepthScoreCard score={inDepthScore} />
      ) : (
        <KeywordScoreCard
          keywordScore={keywordScore}
          transcript={session.transcript}
          isFallback={isFallback}
        />
      )}
      {isPro && topic && status === 'notRequested' && <InDepthOffer session={session} />}
      {isFallback && <FallbackNotice session={session} isQueued={status === 'queued'} />}
      {session.isPassed && !isScorePassing && (
        <Notice message={t('result.inDepth.passedOnKeywords', { score: keywordScore.score })} />
      )}
      {inDepthScore && <PriorityFeedback score={inDepthScore} />}
      <ProgramsFinishedBy sessionId={session.id} />
      <EarnedMedalCard session={session} />
      {inDepthScore && <KeyPoints keyPoints={inDepthScore.keyPoints} />}
      {isNew && <ProgressCard session={session} />}
      <SessionComparison session={session} />
      {inDepthScore && <FurtherTips score={inDepthScore} />}
      <KeywordLists keywordScore={keywordScore} />
      {isNew && topic && !session.isPassed && (
        <Notice icon="refresh-outline" message={t('result.reviewHint')} />
      )}
      <ExplanationReview entry={entry} topic={topic} />
      {!isPro && <ProUpsell />}
    </>
  );
}
