import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CategoryIcon } from '../ui/CategoryIcon';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';

const EXAMPLES = [
  { key: 'vaccines', category: 'health' },
  { key: 'prices', category: 'economics' },
  { key: 'blackHoles', category: 'science' },
  { key: 'internet', category: 'technology' },
  { key: 'rome', category: 'history' },
] as const;

export function ExampleGoals({ onChoose }: { onChoose: (text: string) => void }) {
  return (
    <Section title={t('goal.examplesTitle')}>
      <ListCard>
        {EXAMPLES.map(({ key, category }) => (
          <ListRow
            key={key}
            leading={<CategoryIcon category={category} size={32} />}
            title={t(`goal.examples.${key}`)}
            onPress={() => onChoose(t(`goal.examples.${key}`))}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const OUTLINE_ROWS = [
  { key: 'steps', icon: 'footsteps-outline' },
  { key: 'books', icon: 'book-outline' },
  { key: 'editing', icon: 'create-outline' },
] as const;

export function GoalOutline() {
  return (
    <Section title={t('goal.outline.title')}>
      <Card variant="list">
        {OUTLINE_ROWS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} color="accent" />}
            title={t(`goal.outline.${key}.title`)}
            subtitle={t(`goal.outline.${key}.detail`)}
          />
        ))}
      </Card>
    </Section>
  );
}

interface NotCoveredCardProps {
  nearestSubjects: string[];
  onChoose: (subject: string) => void;
}

export function NotCoveredCard({ nearestSubjects, onChoose }: NotCoveredCardProps) {
  const navigation = useNavigation();
  const hasSubjects = nearestSubjects.length > 0;
  useAnnouncement(t('goal.notCovered.title'));
  return (
    <Card>
      <View role="alert" style={layout.tightStack}>
        <AppText variant="section">{t('goal.notCovered.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(hasSubjects ? 'goal.notCovered.withSubjects' : 'goal.notCovered.withoutSubjects')}
        </AppText>
      </View>
      {hasSubjects && (
        <View style={[layout.wrap, { rowGap: 0 }]}>
          {nearestSubjects.map((subject) => (
            <Pill key={subject} label={subject} onPress={() => onChoose(subject)} />
          ))}
        </View>
      )}
      <Button
        label={t('goal.notCovered.import')}
        icon="document-text-outline"
        variant="outline"
        isCompact
        onPress={() => navigation.navigate('Import')}
      />
    </Card>
  );
}
