import { useState } from 'react';
import { GoalForm } from '../components/goal/GoalForm';
import { GoalPlanning } from '../components/goal/GoalPlanning';
import { GoalPreview } from '../components/goal/GoalPreview';
import { useGoalDraft, useGoalUpdates } from '../hooks/goal/useGoalDraft';
import { useOpenPlanAtItem } from '../hooks/plan/useAddedItem';
import { useAccount } from '../hooks/useAccount';
import { t } from '../locales/i18n';
import { playHaptic } from '../services/feedback/haptics';
import { showToast } from '../services/feedback/toast';
import { saveGoalProgram } from '../store/goalActions';
import type { GoalDraft } from '../store/goalDraftStore';

export function GoalScreen() {
  const account = useAccount();
  const openPlanAtItem = useOpenPlanAtItem();
  const draft = useGoalDraft();
  // Saving clears the draft, and the preview must stay while the screen animates out.
  const [savedDraft, setSavedDraft] = useState<GoalDraft | null>(null);
  const { text, outcome } = savedDraft ?? draft;
  useGoalUpdates();

  function saveAndOpenPlan(): void {
    if (savedDraft) return;
    setSavedDraft(draft);
    saveGoalProgram(account);
    playHaptic('success');
    showToast(t('plan.add.done'));
    openPlanAtItem(account.plan.getState().programs.at(-1)?.id);
  }

  if (outcome.status === 'ready') {
    return <GoalPreview program={outcome.program} onSave={saveAndOpenPlan} />;
  }
  if (outcome.status === 'queued' || outcome.status === 'running') {
    return <GoalPlanning text={text} status={outcome.status} />;
  }
  return <GoalForm />;
}
