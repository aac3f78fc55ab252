import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/Notice.styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Pill } from './Pill';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  tone?: 'neutral' | 'warning' | 'danger';
  icon?: IconName;
  actions?: NoticeAction[];
}

/** An inline status or error, with what the user can do about it. */
export function Notice({ message, tone = 'neutral', icon, actions = [] }: NoticeProps) {
  const styles = useStyles();
  const isNeutral = tone === 'neutral';
  const isLargeText = useIsLargeText();
  useAnnouncement(isNeutral ? null : message);
  return (
    <View role={isNeutral ? undefined : 'alert'} style={[styles.notice, styles[tone]]}>
      {!isLargeText && (
        <Icon
          name={icon ?? (isNeutral ? 'information-circle-outline' : 'alert-circle-outline')}
          size={18}
          color={isNeutral ? 'textSecondary' : tone}
        />
      )}
      <View style={layout.fill}>
        <AppText variant="caption">{message}</AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Pill key={label} label={label} onPress={onPress} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
