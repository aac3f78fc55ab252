import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { t } from '../../locales/i18n';
import type { EditedItem, EditedStep, ImportProposal } from '../../services/api/generated';
import { playHaptic } from '../../services/feedback/haptics';
import { showToast } from '../../services/feedback/toast';
import { acceptImport } from '../../store/importActions';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';

/** The server's proposal with the user's edits applied. */
export function useProposal(proposal: ImportProposal) {
  const account = useAccount();
  const navigation = useNavigation();
  const { edits } = account.drafts.import;
  const { title, items, steps, classification } = useStore(edits);

  const accept = useAsyncAction(async () => {
    await acceptImport(account);
    playHaptic('success');
    showToast(t(`imports.preview.accepted.${proposal.classification}`));
    if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  });

  return {
    title: title ?? proposal.title,
    items: items ?? proposal.items,
    steps:
      steps ?? proposal.topics.map((topic, topicIndex) => ({ topicIndex, title: topic.title })),
    isTypeChosen: classification === proposal.classification,
    setTitle: (value: string) => edits.setState({ title: value }),
    setItems: (value: EditedItem[]) => edits.setState({ items: value }),
    setSteps: (value: EditedStep[]) => edits.setState({ steps: value }),
    accept,
  };
}
