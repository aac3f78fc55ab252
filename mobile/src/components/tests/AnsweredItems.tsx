import { View } from 'react-native';
import { getFlashcard } from '../../domain/tests/testRun';
import type { MemorizationTest } from '../../domain/types';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/tests/TestRunner.styles';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const ICON_BY_KIND = {
  missed: { name: 'refresh-circle', color: 'textSecondary' },
  known: { name: 'checkmark-circle', color: 'success' },
} as const;

interface AnsweredItemsProps {
  kind: keyof typeof ICON_BY_KIND;
  test: MemorizationTest;
  itemIndexes: number[];
  isReversed: boolean;
}

export function AnsweredItems({ kind, test, itemIndexes, isReversed }: AnsweredItemsProps) {
  const styles = useStyles();
  if (itemIndexes.length === 0) return null;
  return (
    <Section title={t(`tests.result.${kind}`)} detail={String(itemIndexes.length)}>
      <ListCard>
        {itemIndexes.map((itemIndex) => {
          const { question, answer } = getFlashcard(test, itemIndex, isReversed);
          return (
            <ListRow
              key={itemIndex}
              title={question}
              subtitle={answer}
              leading={
                <View style={styles.itemIcon}>
                  <Icon {...ICON_BY_KIND[kind]} size={24} />
                </View>
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
