import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { CATEGORIES, type Category } from '../../domain/types';
import { t } from '../../locales/i18n';
import { spacing } from '../../styles/theme';
import { useStyles } from '../../styles/ui/CategoryPills.styles';
import { ICON_BY_CATEGORY } from './CategoryIcon';
import { Pill } from './Pill';

interface CategoryPillsProps {
  /** Null selects the first pill, which stands for every category. */
  selected: Category | null;
  onSelect: (category: Category | null) => void;
}

export function CategoryPills({ selected, onSelect }: CategoryPillsProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  /** A category that was selected on an earlier day may lie beyond the right edge. */
  function revealPill({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: nativeEvent.layout.x - 2 * spacing.xxxl,
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {[null, ...CATEGORIES].map((category) => (
        <View key={category} onLayout={category && category === selected ? revealPill : undefined}>
          <Pill
            label={t(category ? `common.category.${category}` : 'common.anyCategory')}
            icon={category ? ICON_BY_CATEGORY[category] : undefined}
            isSelected={category === selected}
            onPress={() => onSelect(category)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
