import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/Pill.styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
}

export function Pill({ label, onPress, isSelected, icon }: PillProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAction' : 'text';
  return (
    <Touchable label={label} onPress={onPress} aria-selected={isSelected} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="captionStrong" color={color} style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
