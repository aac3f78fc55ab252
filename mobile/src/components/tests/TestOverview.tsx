import { useState } from 'react';
import { getRoundSize } from '../../domain/tests/testProgress';
import type { MemorizationTest } from '../../domain/types';
import { useTestAttempts, useTestProgress } from '../../hooks/tests/useTestProgress';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { updateTest } from '../../store/planActions';
import { startRound } from '../../store/testRunActions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { RenameSheet } from '../ui/RenameSheet';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatRow } from '../ui/StatRow';
import { DirectionPicker } from './DirectionPicker';
import { TestOptions } from './TestOptions';
import { TestSummaryCard } from './TestSummaryCard';

export function TestOverview({ test }: { test: MemorizationTest }) {
  const account = useAccount();
  const progress = useTestProgress(test);
  const lastAttempt = useTestAttempts(test.id).at(-1);
  const [isReversed, setIsReversed] = useState(lastAttempt?.isReversed ?? false);
  const [isRenaming, setIsRenaming] = useState(false);
  const roundSize = getRoundSize(test.items.length);
  const startLabel =
    roundSize === test.items.length
      ? t('tests.overview.start')
      : t('tests.overview.startRound', { count: roundSize });

  const renameButton = (
    <IconButton
      icon="create-outline"
      label={t('tests.overview.rename')}
      onPress={() => setIsRenaming(true)}
    />
  );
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
    <Screen
      header={<ScreenHeader title={t('tests.title')} trailing={renameButton} />}
      footer={footer}
    >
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
      <TestOptions test={test} isReversed={isReversed} />
      {isRenaming && (
        <RenameSheet
          heading={t('tests.overview.rename')}
          label={t('tests.overview.name')}
          initialTitle={test.title}
          onRename={(title) => updateTest(account, { ...test, title })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
