import { ActivityIndicator, View } from 'react-native';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const STATUS_ICON_SIZE = 24;
const ICON_BY_STATUS = {
  done: { name: 'checkmark-circle', color: 'success' },
  paused: { name: 'pause-circle', color: 'warning' },
  waiting: { name: 'ellipse-outline', color: 'inputBorder' },
} as const;

type PhaseStatus = keyof typeof ICON_BY_STATUS | 'running';

interface Phase {
  name: string;
  /** Shown while the phase is running. */
  detail?: string;
}

function PhaseRow({ name, detail, status }: Phase & { status: PhaseStatus }) {
  const { colors } = useTheme();
  const isRunning = status === 'running';
  return (
    <View
      accessible
      aria-busy={isRunning}
      aria-label={status === 'done' ? t('plan.phaseDone', { name }) : undefined}
      style={layout.row}
    >
      <View style={[layout.center, { width: STATUS_ICON_SIZE, height: STATUS_ICON_SIZE }]}>
        {isRunning ? (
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
        {name}
      </AppText>
      {isRunning && detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

interface PhaseListProps {
  phases: Phase[];
  currentIndex: number;
  isPaused: boolean;
}

/** The phases of a server job, each with its status. */
export function PhaseList({ phases, currentIndex, isPaused }: PhaseListProps) {
  function getPhaseStatus(index: number): PhaseStatus {
    if (index === currentIndex) return isPaused ? 'paused' : 'running';
    return index < currentIndex ? 'done' : 'waiting';
  }

  return phases.map((phase, index) => (
    <PhaseRow key={phase.name} {...phase} status={getPhaseStatus(index)} />
  ));
}
