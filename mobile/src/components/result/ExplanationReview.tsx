import { useMemo } from 'react';
import { calculateWordsPerMinute } from '../../domain/practice/delivery';
import type { Topic } from '../../domain/types';
import { useAccount } from '../../hooks/useAccount';
import { formatDuration } from '../../locales/format';
import { t } from '../../locales/i18n';
import { loadRecordingUri } from '../../store/sessionActions';
import type { CachedSession } from '../../store/sessionCacheStore';
import { Card } from '../ui/Card';
import { PlaybackButton } from '../ui/PlaybackButton';
import { Section } from '../ui/Section';
import { StatRow } from '../ui/StatRow';
import { HighlightedText } from './HighlightedText';

interface ExplanationReviewProps {
  entry: CachedSession;
  /** Undefined when the topic has been deleted. */
  topic: Topic | undefined;
}

/** The transcript, the delivery figures, and the model answer with the missed terms marked. */
export function ExplanationReview({ entry: { session, audio }, topic }: ExplanationReviewProps) {
  const account = useAccount();
  const { transcript, durationSec, longPauseCount, keywordScore } = session;
  const keywords = useMemo(() => topic?.keywords ?? [], [topic]);
  const missedKeywords = useMemo(
    () => keywords.filter(({ term }) => keywordScore?.missed.includes(term)),
    [keywordScore, keywords],
  );
  const wordsPerMinute =
    session.inDepthScore?.deliveryMetrics.wordsPerMinute ??
    calculateWordsPerMinute(transcript, durationSec);

  return (
    <>
      <Section
        title={t('result.transcript')}
        trailing={
          (audio ?? session.hasRecording) && (
            <PlaybackButton
              idleText={formatDuration(durationSec)}
              loadUri={() => loadRecordingUri(account, session)}
            />
          )
        }
      >
        <HighlightedText text={transcript} keywords={keywords} tone="success" />
      </Section>
      <StatRow
        stats={[
          { value: String(wordsPerMinute), label: t('result.pace') },
          { value: String(longPauseCount), label: t('result.pauses', { count: longPauseCount }) },
          {
            value: t('result.seconds', { seconds: Math.round(durationSec) }),
            label: t('result.used'),
          },
        ]}
      />
      {topic && (
        <Section
          title={t('result.modelAnswer')}
          detail={missedKeywords.length > 0 ? t('result.modelAnswerHint') : undefined}
        >
          <Card>
            <HighlightedText
              text={topic.referenceSummary}
              keywords={missedKeywords}
              tone="accent"
            />
          </Card>
        </Section>
      )}
    </>
  );
}
