import { Interstitial } from '../components/result/Interstitial';
import { NextTopicCard } from '../components/result/NextTopicCard';
import { ResultSkeleton } from '../components/result/ResultSkeleton';
import { ScoredResult } from '../components/result/ScoredResult';
import { FailedResult, TranscribingResult } from '../components/result/UnscoredResult';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useInterstitial } from '../hooks/result/useInterstitial';
import { useSessionDetails } from '../hooks/result/useSessionDetails';
import { useIsPro } from '../hooks/useAccount';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';

export function ResultScreen({ route }: ScreenProps<'Result'>) {
  const { sessionId, isNew = false } = route.params;
  const isPro = useIsPro();
  const isLargeText = useIsLargeText();
  const { entry, summary, error, reload } = useSessionDetails(sessionId);
  const keywordScore = entry?.session.keywordScore;
  const interstitial = useInterstitial(isNew && !isPro && !!keywordScore);

  if (interstitial.ad) return <Interstitial ad={interstitial.ad} onClose={interstitial.closeAd} />;
  const header = <ScreenHeader leaveAction="close" title={summary?.topicTitle} />;

  if (!entry && error) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('result.unavailable.title')}
          message={error}
        >
          <Button label={t('common.retry')} onPress={() => reload()} />
        </EmptyState>
      </Screen>
    );
  }
  if (!entry || interstitial.isLoading) {
    return (
      <Screen header={header}>
        <ResultSkeleton />
      </Screen>
    );
  }
  if (!keywordScore) {
    return (
      <Screen header={header}>
        {entry.session.state === 'failed' ? (
          <FailedResult session={entry.session} />
        ) : (
          <TranscribingResult />
        )}
      </Screen>
    );
  }
  const nextTopicCard = <NextTopicCard session={entry.session} />;
  // The key returns a user who has just bought Pro to the top, where the in-depth score is offered.
  return (
    <Screen key={String(isPro)} header={header} footer={!isLargeText && nextTopicCard}>
      <ScoredResult entry={entry} keywordScore={keywordScore} isNew={isNew} />
      {isLargeText && nextTopicCard}
    </Screen>
  );
}
