import { ScrollView } from 'react-native';
import { CATEGORIES, type Category } from '../../domain/types';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { chooseCategory } from '../../store/dailyTopicActions';
import { useStyles } from '../../styles/today/CategoryPicker.styles';
import { ICON_BY_CATEGORY } from '../ui/CategoryIcon';
import { Pill } from '../ui/Pill';

export function CategoryPicker({ category }: { category: Category | null }) {
  const account = useAccount();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      aria-label={t('today.category.title')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {[null, ...CATEGORIES].map((option) => (
        <Pill
          key={option}
          label={option ? t(`common.category.${option}`) : t('today.category.any')}
          icon={option ? ICON_BY_CATEGORY[option] : 'shuffle'}
          isSelected={option === category}
          onPress={() => chooseCategory(account, option)}
        />
      ))}
    </ScrollView>
  );
}
