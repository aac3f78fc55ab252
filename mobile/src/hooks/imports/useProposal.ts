import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { t } from '../../locales/i18n';
import type { EditedItem, EditedStep, ImportProposal } from '../../services/api/generated';
import { playHaptic } from '../../services/feedback/haptics';
import { showToast } from '../../services/feedback/toast';
import { acceptImport } from '../../store/importActions';
import type { PlanState } from '../../store/planStore';
import { useOpenPlanAtItem } from '../plan/useAddedItem';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';

/** A program's topics have its `importId` too, so programs are searched first. */
function findAcceptedId({ programs, tests, topics }: PlanState, importId: string) {
  return [...programs, ...tests, ...topics].find((record) => record.importId === importId)?.id;
}

/** The server's proposal with the user's edits applied. */
export function useProposal(importId: string, proposal: ImportProposal) {
  const account = useAccount();
  const navigation = useNavigation();
  const openPlanAtItem = useOpenPlanAtItem();
  const { edits } = account.drafts.import;
  const { title, items, steps, classification } = useStore(edits);

  const accept = useAsyncAction(async () => {
    await acceptImport(account);
    playHaptic('success');
    showToast(t('plan.add.done'));
    if (navigation.isFocused()) openPlanAtItem(findAcceptedId(account.plan.getState(), importId));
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
