import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getTestProgress, type TestProgress } from '../../domain/tests/testProgress';
import type { MemorizationTest, TestAttempt } from '../../domain/types';
import { useAccount } from '../useAccount';

/** Sorted from oldest to newest. */
export function useTestAttempts(testId: string): TestAttempt[] {
  return useStore(
    useAccount().plan,
    useShallow(({ testAttempts }) => testAttempts.filter((attempt) => attempt.testId === testId)),
  );
}

export function useTestProgress(test: MemorizationTest): TestProgress {
  const attempts = useTestAttempts(test.id);
  return useMemo(() => getTestProgress(test, attempts), [attempts, test]);
}
