import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { getImportProgress, IMPORT_PHASES } from '../../domain/imports/importProgress';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import type { Import } from '../../services/api/generated';
import { cancelImport } from '../../store/importActions';
import { resumeUpload } from '../../store/importUpload';
import { useStyles } from '../../styles/imports/Progress.styles';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FooterActions } from '../ui/FooterActions';
import { PhaseList } from '../ui/PhaseList';
import { Ring } from '../ui/Ring';
import { ImportFrame } from './ImportFrame';
import { SourceSummary } from './SourceSummary';

const RING_HEIGHT_SHARE = 0.17;

export function ImportProgress({ job }: { job: Import | null }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const account = useAccount();
  const isOnline = useIsOnline();
  const upload = useStore(account.drafts.import.upload);
  const { phase, progress } = getImportProgress(job, upload.progress);
  const percentage = Math.round(progress * 100);
  const isPaused = !isOnline || upload.error !== null;
  const detailByPhase = {
    upload: t('imports.progress.percentage', { percentage: Math.round(upload.progress * 100) }),
    read: job?.pageCount
      ? t('imports.progress.readDetail', { finished: job.finishedPageCount, total: job.pageCount })
      : '',
    build: '',
  };

  const cancelButton = (
    <Button
      label={t('imports.progress.cancel')}
      variant="plain"
      onPress={() => cancelImport(account)}
    />
  );
  const footer =
    isOnline && upload.error !== null ? (
      <FooterActions
        primary={<Button label={t('common.retry')} onPress={() => void resumeUpload(account)} />}
        secondary={cancelButton}
      />
    ) : (
      cancelButton
    );

  return (
    <ImportFrame footer={footer} error={upload.error}>
      <SourceSummary />
      <Card variant="hero" style={styles.card}>
        <View style={layout.center}>
          <Ring
            progress={progress}
            size={height * RING_HEIGHT_SHARE}
            strokeWidth={9}
            color="accent"
            label={t('imports.progress.label', { percentage })}
          >
            <AppText variant="heading" maxFontSizeMultiplier={1.2}>
              {t('imports.progress.percentage', { percentage })}
            </AppText>
          </Ring>
        </View>
        <AppText role="heading" variant="heading" align="center">
          {t(isPaused ? 'imports.progress.paused' : 'imports.progress.heading')}
        </AppText>
        <PhaseList
          phases={IMPORT_PHASES.map((name) => ({
            name: t(`imports.progress.${name}`),
            detail: detailByPhase[name],
          }))}
          currentIndex={IMPORT_PHASES.indexOf(phase)}
          isPaused={isPaused}
        />
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('imports.progress.leave')}
      </AppText>
    </ImportFrame>
  );
}
