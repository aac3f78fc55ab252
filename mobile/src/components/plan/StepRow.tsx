import { View } from 'react-native';
import type { StepProgress } from '../../domain/plan/programProgress';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/plan/StepRow.styles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface StepRowProps {
  step: StepProgress;
  isCurrent: boolean;
  isFirst: boolean;
  isLast: boolean;
  subtitle?: string;
  /** Shown as a pill at the end of the row. */
  actionLabel?: string;
  onPress: () => void;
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

/** One step of a program, connected by a line to the rows above and below it. */
export function StepRow({
  step,
  isCurrent,
  isFirst,
  isLast,
  subtitle,
  actionLabel,
  onPress,
}: StepRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = t('plan.step.label', { number: step.number, title: step.title });
  return (
    <Touchable
      label={[name, subtitle, actionLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.rail}>
        <View style={[styles.connector, !isFirst && styles.drawnConnector]} />
        <StepMarker isDone={step.isDone} isCurrent={isCurrent} />
        <View style={[styles.connector, !isLast && styles.drawnConnector]} />
      </View>
      <View style={styles.content}>
        <View style={[styles.text, isLargeText && styles.fullWidthText]}>
          <AppText variant={isCurrent ? 'bodyStrong' : 'body'}>{step.title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actionLabel ? (
          <View style={styles.action}>
            <AppText variant="bodyStrong" color="onAction">
              {actionLabel}
            </AppText>
          </View>
        ) : null}
      </View>
    </Touchable>
  );
}
