import { View } from 'react-native';
import { t } from '../../locales/i18n';
import type { Classification } from '../../services/api/generated';
import { useStyles } from '../../styles/imports/Preview.styles';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const IMPORT_TYPES: readonly { type: Classification; icon: IconName }[] = [
  { type: 'topic', icon: 'chatbubble-outline' },
  { type: 'program', icon: 'map-outline' },
  { type: 'test', icon: 'albums-outline' },
];

interface TypePickerProps {
  selectedType: Classification | null;
  isDisabled: boolean;
  onSelect: (type: Classification) => void;
}

export function TypePicker({ selectedType, isDisabled, onSelect }: TypePickerProps) {
  const styles = useStyles();
  const color = isDisabled ? 'textSecondary' : 'text';
  return (
    <View role="radiogroup" aria-label={t('imports.preview.typeLabel')} style={layout.tightRow}>
      {IMPORT_TYPES.map(({ type, icon }) => (
        <Touchable
          key={type}
          role="radio"
          label={t(`imports.preview.type.${type}`)}
          aria-checked={type === selectedType}
          disabled={isDisabled}
          onPress={() => onSelect(type)}
          style={[styles.typeTile, type === selectedType && styles.selectedTypeTile]}
        >
          <Icon name={icon} color={color} />
          <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
            {t(`imports.preview.type.${type}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
