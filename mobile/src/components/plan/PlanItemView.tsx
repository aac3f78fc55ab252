import type { PlanItem } from '../../hooks/plan/usePlanSections';
import { GoalDraftRow } from '../goal/GoalDraftRow';
import { ImportDraftRow } from '../imports/ImportDraftRow';
import { ReviewCard } from '../review/ReviewCard';
import { TestRow } from '../tests/TestRow';
import { EmptyPlanPrompt } from './AddToPlan';
import { ProgramCard } from './ProgramCard';
import { FinishedProgramRow } from './ProgramEnding';
import { SavedTopicRow } from './SavedTopicRow';

export function PlanItemView({ item }: { item: PlanItem }) {
  switch (item.kind) {
    case 'prompt':
      return <EmptyPlanPrompt />;
    case 'importDraft':
      return <ImportDraftRow />;
    case 'goalDraft':
      return <GoalDraftRow />;
    case 'program':
      return <ProgramCard progress={item.progress} />;
    case 'finishedProgram':
      return <FinishedProgramRow progress={item.progress} />;
    case 'reviews':
      return <ReviewCard queue={item.queue} />;
    case 'test':
      return <TestRow test={item.test} />;
    case 'topic':
      return <SavedTopicRow topic={item.topic} bestScore={item.bestScore} />;
  }
}
