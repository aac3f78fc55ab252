import { useState } from 'react';
import { View } from 'react-native';
import type { RecommendedBook } from '../../domain/types';
import { t } from '../../locales/i18n';
import type { EditedStep } from '../../services/api/generated';
import { useStyles } from '../../styles/imports/Preview.styles';
import { AppText } from '../ui/AppText';
import { BookSection } from '../ui/Books';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { StepSheet } from './StepSheet';

interface ProgramPreviewProps {
  steps: EditedStep[];
  books: RecommendedBook[];
  onChange: (steps: EditedStep[]) => void;
}

export function ProgramPreview({ steps, books, onChange }: ProgramPreviewProps) {
  const styles = useStyles();
  const [editedTopicIndex, setEditedTopicIndex] = useState<number | null>(null);
  const editedStep = steps.find(({ topicIndex }) => topicIndex === editedTopicIndex);
  return (
    <>
      <Section
        title={t('imports.preview.heading')}
        detail={t('plan.program.stepCount', { count: steps.length })}
      >
        <ListCard>
          {steps.map(({ topicIndex, title }, index) => (
            <ListRow
              key={topicIndex}
              title={title}
              label={t('imports.step.edit', { number: index + 1, title })}
              leading={
                <View style={styles.stepNumber}>
                  <AppText variant="label" maxFontSizeMultiplier={1.4}>
                    {index + 1}
                  </AppText>
                </View>
              }
              trailing={<Icon name="create-outline" size={18} color="textSecondary" />}
              onPress={() => setEditedTopicIndex(topicIndex)}
            />
          ))}
        </ListCard>
      </Section>
      <BookSection books={books} />
      {editedStep && (
        <StepSheet
          step={editedStep}
          steps={steps}
          onChange={onChange}
          onClose={() => setEditedTopicIndex(null)}
        />
      )}
    </>
  );
}
