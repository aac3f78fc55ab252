import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ProgramProgress } from '../../domain/plan/programProgress';
import { getBestScores } from '../../domain/progress/sessionSummary';
import type { ReviewQueue } from '../../domain/review/reviewQueue';
import type { MemorizationTest, Topic } from '../../domain/types';
import { t } from '../../locales/i18n';
import { useHasImportDraft } from '../imports/useHasImportDraft';
import { useReviewQueue } from '../review/useReviewQueue';
import { useAccount, useSessions } from '../useAccount';
import { useProgramProgress } from './usePrograms';

export type PlanItem = { key: string } & (
  | { kind: 'importDraft' | 'goalDraft' | 'prompt' }
  | { kind: 'program' | 'finishedProgram'; progress: ProgramProgress }
  | { kind: 'reviews'; queue: ReviewQueue }
  | { kind: 'test'; test: MemorizationTest }
  | { kind: 'topic'; topic: Topic; bestScore: number | undefined }
);

export interface PlanSection {
  key: string;
  title?: string;
  data: PlanItem[];
}

function createProgramItem(progress: ProgramProgress): PlanItem {
  const kind = progress.finishingSession ? 'finishedProgram' : 'program';
  return { key: progress.program.id, kind, progress };
}

function useDraftItems(): PlanItem[] {
  const hasImportDraft = useHasImportDraft();
  const goalStatus = useStore(useAccount().drafts.goal, ({ outcome }) => outcome.status);
  const items: PlanItem[] = [];
  if (hasImportDraft) items.push({ key: 'importDraft', kind: 'importDraft' });
  if (goalStatus !== 'idle' && goalStatus !== 'notCovered') {
    items.push({ key: 'goalDraft', kind: 'goalDraft' });
  }
  return items;
}

function useTopicItems(): PlanItem[] {
  const topics = useStore(useAccount().plan, (state) => state.topics);
  const sessions = useSessions();
  return useMemo(() => {
    const savedTopics = topics.filter(({ isStandalone }) => isStandalone);
    const scoreByTopicId = getBestScores(savedTopics.length > 0 ? sessions : []);
    return savedTopics.map((topic) => ({
      key: topic.id,
      kind: 'topic',
      topic,
      bestScore: scoreByTopicId.get(topic.id),
    }));
  }, [sessions, topics]);
}

/** Returns the sections that have items. With nothing to study, the prompt follows the reviews. */
export function usePlanSections(): PlanSection[] {
  const tests = useStore(useAccount().plan, (state) => state.tests);
  const queue = useReviewQueue();
  const draftItems = useDraftItems();
  const topicItems = useTopicItems();
  const programItems = useProgramProgress().map(createProgramItem);
  const testItems = tests.map((test): PlanItem => ({ key: test.id, kind: 'test', test })).reverse();
  const currentItems = [...draftItems, ...programItems.filter(({ kind }) => kind === 'program')];
  const isEmpty = currentItems.length + testItems.length + topicItems.length === 0;
  const hasReviews = queue.due.length > 0 || queue.upcoming !== undefined;
  const hasHistory = hasReviews || programItems.length > 0;

  const sections: PlanSection[] = [
    { key: 'current', data: currentItems },
    { key: 'tests', title: t('plan.sections.tests'), data: testItems },
    {
      key: 'reviews',
      title: t('plan.review.title'),
      data: hasReviews ? [{ key: 'queue', kind: 'reviews', queue }] : [],
    },
    { key: 'prompt', data: isEmpty && hasHistory ? [{ key: 'prompt', kind: 'prompt' }] : [] },
    { key: 'topics', title: t('plan.sections.topics'), data: topicItems },
    {
      key: 'finished',
      title: t('plan.sections.finished'),
      data: programItems.filter(({ kind }) => kind === 'finishedProgram'),
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
