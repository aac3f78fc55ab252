import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DIFFICULTIES } from '../../domain/types';
import type { LibraryFilter } from '../../hooks/library/useLibrary';
import { useIsPro } from '../../hooks/useAccount';
import { formatDifficulty } from '../../locales/format';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { CategoryPills } from '../ui/CategoryPills';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';

interface LibraryFiltersProps {
  filter: LibraryFilter;
  hasResults: boolean;
  onChange: (changes: Partial<LibraryFilter>) => void;
}

export function LibraryFilters({ filter, hasResults, onChange }: LibraryFiltersProps) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <View style={layout.tightStack}>
      <CategoryPills selected={filter.category} onSelect={(category) => onChange({ category })} />
      <View style={layout.wrap}>
        {DIFFICULTIES.map((difficulty) => (
          <Pill
            key={difficulty}
            label={formatDifficulty(difficulty)}
            isSelected={difficulty === filter.difficulty}
            onPress={() =>
              onChange({ difficulty: difficulty === filter.difficulty ? null : difficulty })
            }
          />
        ))}
      </View>
      {!isPro && hasResults && (
        <Notice
          icon="lock-closed-outline"
          message={t('library.readOnly')}
          actions={[{ label: t('library.seePro'), onPress: () => navigation.navigate('Paywall') }]}
        />
      )}
    </View>
  );
}
