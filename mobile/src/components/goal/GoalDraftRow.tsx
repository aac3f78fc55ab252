import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useGoalDraft, useGoalUpdates } from '../../hooks/goal/useGoalDraft';
import { t } from '../../locales/i18n';
import type { GoalOutcome } from '../../store/goalDraftStore';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const COLOR_BY_STAGE = { planning: 'accent', preview: 'success', failed: 'warning' } as const;

function getStage({ status }: GoalOutcome): keyof typeof COLOR_BY_STAGE {
  if (status === 'ready') return 'preview';
  return status === 'failed' || status === 'notCovered' ? 'failed' : 'planning';
}

export function GoalDraftRow() {
  const navigation = useNavigation();
  const { text, outcome } = useGoalDraft();
  useGoalUpdates(useIsFocused());
  const stage = getStage(outcome);
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="flag-outline" color={COLOR_BY_STAGE[stage]} size={44} />}
        title={outcome.status === 'ready' ? outcome.program.title : text}
        subtitle={t(`goal.row.${stage}`)}
        onPress={() => navigation.navigate('Goal')}
      />
    </Card>
  );
}
