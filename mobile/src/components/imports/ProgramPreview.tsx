import { Fragment, useState } from 'react';
import { View } from 'react-native';
import type { RecommendedBook } from '../../domain/types';
import { t } from '../../locales/i18n';
import type { EditedStep } from '../../services/api/generated';
import { useStyles } from '../../styles/imports/Preview.styles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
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
        detail={t('imports.preview.stepCount', { count: steps.length })}
      >
        <Card variant="list">
          {steps.map(({ topicIndex, title }, index) => (
            <Fragment key={topicIndex}>
              {index > 0 && <Divider />}
              <ListRow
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
            </Fragment>
          ))}
        </Card>
      </Section>
      {books[0] && (
        <Section title={t(`imports.preview.books.${books[0].source}`)}>
          <Card variant="list">
            {books.map(({ title, author }, index) => (
              <Fragment key={index}>
                {index > 0 && <Divider />}
                <ListRow
                  title={title}
                  subtitle={author}
                  leading={<IconTile icon="book-outline" />}
                />
              </Fragment>
            ))}
          </Card>
        </Section>
      )}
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
