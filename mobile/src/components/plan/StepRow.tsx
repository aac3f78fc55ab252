import { View } from 'react-native';
import type { StepProgress } from '../../domain/plan/programProgress';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/plan/StepRow.styles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface StepRowProps {
  step: StepProgress;
  isCurrent: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** Shown at the end of the row. */
  actionLabel?: string;
  onPress: () => void;
}

function describeStep({ bestScore, isDone }: StepProgress, isCurrent: boolean): string | undefined {
  if (bestScore === undefined) return isCurrent ? t('plan.step.current') : undefined;
  return t(isDone ? 'plan.step.passed' : 'plan.step.attempted', { score: bestScore });
}

function StepMarker({ isDone, isCurrent }: { isDone: boolean; isCurrent: boolean }) {
  const styles = useStyles();
  if (!isDone && !isCurrent) return <View style={styles.dot} />;
  return (
    <View style={[styles.marker, isDone ? styles.done : styles.current]}>
      {isDone ? (
        <Icon name="checkmark" size={17} color="success" />
      ) : (
        <Icon name="play" size={13} color="onAction" />
      )}
    </View>
  );
}

function StepAction({ label }: { label: string }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // A pill would leave large text too little width.
  if (isLargeText) return <Icon name="chevron-forward" size={18} />;
  return (
    <View style={styles.action}>
      <AppText variant="bodyStrong" color="onAction">
        {label}
      </AppText>
    </View>
  );
}

/** One step of a program, connected by a line to the rows above and below it. */
export function StepRow({ step, isCurrent, isFirst, isLast, actionLabel, onPress }: StepRowProps) {
  const styles = useStyles();
  const subtitle = describeStep(step, isCurrent);
  const name = t('plan.step.label', { number: step.number, title: step.title });
  return (
    <ListRow
      title={step.title}
      titleColor={isCurrent || step.isDone ? 'text' : 'textSecondary'}
      subtitle={subtitle}
      label={[name, subtitle, actionLabel].filter(Boolean).join(', ')}
      leading={
        <View style={styles.rail}>
          <View style={[styles.connector, !isFirst && styles.drawnConnector]} />
          <StepMarker isDone={step.isDone} isCurrent={isCurrent} />
          <View style={[styles.connector, !isLast && styles.drawnConnector]} />
        </View>
      }
      trailing={actionLabel !== undefined && <StepAction label={actionLabel} />}
      onPress={onPress}
    />
  );
}
