import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import type { ColorName } from '../../styles/palettes';
import { useStyles } from '../../styles/ui/ListRow.styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  overline?: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  /** Defaults to the row's texts. */
  label?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  overline,
  subtitle,
  titleColor,
  leading,
  trailing,
  label = [overline, title, subtitle].filter(Boolean).join(', '),
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        {overline ? (
          <AppText variant="overline" color="textSecondary">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}
