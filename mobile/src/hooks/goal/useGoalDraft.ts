import { useStore } from 'zustand';
import { failGoal, receiveGoal } from '../../store/goalActions';
import type { GoalDraft } from '../../store/goalDraftStore';
import { useAccount } from '../useAccount';
import { useJobUpdates } from '../useJobUpdates';

export function useGoalDraft(): GoalDraft {
  return useStore(useAccount().drafts.goal);
}

/** Follows the draft's job while the server is planning it and `isEnabled` is true. */
export function useGoalUpdates(isEnabled = true): void {
  const account = useAccount();
  const pendingId = useStore(account.drafts.goal, ({ request, outcome }) =>
    request && (outcome.status === 'queued' || outcome.status === 'running') ? request.id : null,
  );
  useJobUpdates('goal', isEnabled ? pendingId : null, {
    onUpdate: (goal) => receiveGoal(account, goal),
    onRefusal(_, message) {
      if (pendingId) failGoal(account, pendingId, message);
    },
  });
}
