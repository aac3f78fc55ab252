import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { Button } from '../ui/Button';

interface MoveButtonsProps {
  index: number;
  count: number;
  onMove: (toIndex: number) => void;
}

export function MoveButtons({ index, count, onMove }: MoveButtonsProps) {
  const moves = [
    { label: t('imports.order.earlier'), toIndex: index - 1 },
    { label: t('imports.order.later'), toIndex: index + 1 },
  ];
  return (
    <View style={layout.tightRow}>
      {moves.map(({ label, toIndex }) => (
        <View key={label} style={layout.fill}>
          <Button
            label={label}
            variant="outline"
            isCompact
            isDisabled={toIndex < 0 || toIndex >= count}
            onPress={() => onMove(toIndex)}
          />
        </View>
      ))}
    </View>
  );
}
