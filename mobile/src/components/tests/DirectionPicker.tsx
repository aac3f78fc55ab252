import { View } from 'react-native';
import { getFlashcard } from '../../domain/tests/testRun';
import type { MemorizationTest } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/ListRow.styles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

interface DirectionPickerProps {
  test: MemorizationTest;
  isReversed: boolean;
  onChange: (isReversed: boolean) => void;
}

export function DirectionPicker({ test, isReversed, onChange }: DirectionPickerProps) {
  const styles = useStyles();
  return (
    <Section title={t('tests.overview.direction')}>
      <ListCard>
        {[false, true].map((option) => {
          const label = t(option ? 'tests.overview.reversed' : 'tests.overview.forward');
          const { question, answer } = getFlashcard(test, 0, option);
          const isSelected = option === isReversed;
          return (
            <Touchable
              key={label}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={styles.row}
            >
              <View style={layout.fill}>
                <AppText variant="bodyStrong">{label}</AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                  {question} → {answer}
                </AppText>
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'text' : 'inputBorder'}
              />
            </Touchable>
          );
        })}
      </ListCard>
    </Section>
  );
}
