import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { changeGoalText } from '../../store/goalActions';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoTopicsFound({ query, onReset }: { query: string; onReset: () => void }) {
  const account = useAccount();
  const navigation = useNavigation();

  /** The query becomes the goal's text, unless that would discard a path or its request. */
  function openGoal(): void {
    const { status } = account.drafts.goal.getState().outcome;
    if (query !== '' && (status === 'idle' || status === 'notCovered')) {
      changeGoalText(account, query);
    }
    navigation.navigate('Goal');
  }

  return (
    <EmptyState
      icon="search-outline"
      title={t('library.noResults.title')}
      message={t('library.noResults.message')}
    >
      <Button label={t('library.noResults.reset')} variant="outline" onPress={onReset} />
      <Button label={t('library.noResults.goal')} variant="plain" onPress={openGoal} />
    </EmptyState>
  );
}
