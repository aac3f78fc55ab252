import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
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
import { useTheme } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Ring } from '../ui/Ring';
import { ImportFrame } from './ImportFrame';
import { SourceSummary } from './SourceSummary';

const RING_HEIGHT_SHARE = 0.17;
const STATUS_ICON_SIZE = 24;
const ICON_BY_STATUS = {
  done: { name: 'checkmark-circle', color: 'success' },
  paused: { name: 'pause-circle', color: 'warning' },
  waiting: { name: 'ellipse-outline', color: 'inputBorder' },
} as const;

type PhaseStatus = keyof typeof ICON_BY_STATUS | 'running';

function PhaseRow({
  label,
  status,
  detail,
}: {
  label: string;
  status: PhaseStatus;
  detail: string;
}) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={status === 'done' ? t('imports.progress.done', { step: label }) : undefined}
      style={layout.row}
    >
      <View style={[layout.center, { width: STATUS_ICON_SIZE, height: STATUS_ICON_SIZE }]}>
        {status === 'running' ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon {...ICON_BY_STATUS[status]} size={STATUS_ICON_SIZE} />
        )}
      </View>
      <AppText
        variant="bodyStrong"
        color={status === 'waiting' ? 'textSecondary' : 'text'}
        style={layout.fill}
      >
        {label}
      </AppText>
      {status === 'running' && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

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

  function getPhaseStatus(phaseIndex: number): PhaseStatus {
    const currentIndex = IMPORT_PHASES.indexOf(phase);
    if (phaseIndex === currentIndex) return isPaused ? 'paused' : 'running';
    return phaseIndex < currentIndex ? 'done' : 'waiting';
  }

  const footer = (
    <>
      {isOnline && upload.error !== null && (
        <Button label={t('common.retry')} onPress={() => void resumeUpload(account)} />
      )}
      <Button
        label={t('imports.progress.cancel')}
        variant="plain"
        onPress={() => cancelImport(account)}
      />
    </>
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

        {IMPORT_PHASES.map((name, index) => (
          <PhaseRow
            key={name}
            label={t(`imports.progress.${name}`)}
            status={getPhaseStatus(index)}
            detail={detailByPhase[name]}
          />
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('imports.progress.leave')}
      </AppText>
    </ImportFrame>
  );
}
