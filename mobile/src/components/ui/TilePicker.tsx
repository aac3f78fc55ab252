import { View } from 'react-native';
import { useStyles } from '../../styles/ui/TilePicker.styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TilePickerProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon: IconName }[];
  selectedValue: Value | null;
  isDisabled?: boolean;
  onSelect: (value: Value) => void;
}

export function TilePicker<Value extends string>({
  label,
  options,
  selectedValue,
  isDisabled = false,
  onSelect,
}: TilePickerProps<Value>) {
  const styles = useStyles();
  const color = isDisabled ? 'textSecondary' : 'text';
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === selectedValue}
          disabled={isDisabled}
          onPress={() => onSelect(option.value)}
          style={[styles.tile, option.value === selectedValue && styles.selectedTile]}
        >
          <Icon name={option.icon} color={color} />
          <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
