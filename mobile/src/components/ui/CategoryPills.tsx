import { ScrollView } from 'react-native';
import { CATEGORIES, type Category } from '../../domain/types';
import { t } from '../../locales/i18n';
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
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {[null, ...CATEGORIES].map((category) => (
        <Pill
          key={category}
          label={t(category ? `common.category.${category}` : 'common.anyCategory')}
          icon={category ? ICON_BY_CATEGORY[category] : undefined}
          isSelected={category === selected}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollView>
  );
}
