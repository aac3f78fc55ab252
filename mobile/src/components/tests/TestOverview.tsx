import { useState } from 'react';
import { ANKI_MIME_TYPE, formatAnkiFile, getAnkiFileName } from '../../domain/tests/ankiExport';
import { getRoundSize } from '../../domain/tests/testProgress';
import type { MemorizationTest } from '../../domain/types';
import { useSpokenLanguage } from '../../hooks/tests/useSpokenLanguage';
import { useTestProgress } from '../../hooks/tests/useTestProgress';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales/i18n';
import { startRound } from '../../store/testRunActions';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatRow } from '../ui/StatRow';
import { DirectionPicker } from './DirectionPicker';
import { LanguagePicker } from './LanguagePicker';
import { TestSummaryCard } from './TestSummaryCard';

export function TestOverview({ test }: { test: MemorizationTest }) {
  const account = useAccount();
  const progress = useTestProgress(test);
  const [isReversed, setIsReversed] = useState(false);
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  const { language } = useSpokenLanguage(test, isReversed);
  const share = useAsyncAction(
    () =>
      account.services.fileSharer.shareText(
        getAnkiFileName(test),
        ANKI_MIME_TYPE,
        formatAnkiFile(test),
      ),
    () => t('tests.overview.shareFailed'),
  );
  const roundSize = getRoundSize(test.items.length);
  const startLabel =
    roundSize === test.items.length
      ? t('tests.overview.start')
      : t('tests.overview.startRound', { count: roundSize });

  const footer = (
    <>
      {progress.missedCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
          {t('tests.overview.missedFirst')}
        </AppText>
      )}
      <Button label={startLabel} onPress={() => startRound(account, test, isReversed)} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('tests.title')} />} footer={footer}>
      <TestSummaryCard test={test} progress={progress} />
      {progress.score !== null && (
        <StatRow
          stats={[
            { value: String(progress.knownCount), label: t('tests.overview.known') },
            { value: String(progress.missedCount), label: t('tests.overview.missed') },
            { value: String(progress.unseenCount), label: t('tests.overview.unseen') },
          ]}
        />
      )}
      {test.isReversible && (
        <DirectionPicker test={test} isReversed={isReversed} onChange={setIsReversed} />
      )}
      <ListCard>
        <ListRow
          title={t('tests.language.title')}
          subtitle={t(`tests.language.names.${language}`)}
          leading={<IconTile icon="mic-outline" />}
          onPress={() => setIsPickingLanguage(true)}
        />
        <ListRow
          title={t('tests.overview.share')}
          subtitle={t('tests.overview.shareDetail')}
          leading={<IconTile icon="share-outline" />}
          onPress={share.run}
        />
      </ListCard>
      {share.error && <Notice tone="danger" message={share.error} />}
      <BottomSheet
        isVisible={isPickingLanguage}
        title={t('tests.language.title')}
        onClose={() => setIsPickingLanguage(false)}
      >
        <LanguagePicker
          test={test}
          isReversed={isReversed}
          onPicked={() => setIsPickingLanguage(false)}
        />
      </BottomSheet>
    </Screen>
  );
}
