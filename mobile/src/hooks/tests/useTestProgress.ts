import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getTestProgress, type TestProgress } from '../../domain/tests/testProgress';
import type { MemorizationTest } from '../../domain/types';
import { useAccount } from '../useAccount';

export function useTestProgress(test: MemorizationTest): TestProgress {
  const testAttempts = useStore(useAccount().plan, (state) => state.testAttempts);
  return useMemo(() => {
    const attempts = testAttempts.filter(({ testId }) => testId === test.id);
    return getTestProgress(test, attempts);
  }, [test, testAttempts]);
}
