import { useStore } from 'zustand';
import type { TestRun } from '../../domain/tests/testRun';
import { useAccount } from '../useAccount';

export function useTestRun(testId: string): TestRun | undefined {
  return useStore(useAccount().drafts.testRuns, ({ runByTestId }) => runByTestId[testId]);
}
