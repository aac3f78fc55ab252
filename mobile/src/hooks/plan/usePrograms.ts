import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listProgramProgress, type ProgramProgress } from '../../domain/plan/programProgress';
import type { Program } from '../../domain/types';
import { useAccount, useSessions } from '../useAccount';

export function usePrograms(): Program[] {
  return useStore(useAccount().plan, (state) => state.programs);
}

/** The most recently active program comes first. */
export function useProgramProgress(): ProgramProgress[] {
  const programs = usePrograms();
  const sessions = useSessions();
  return useMemo(() => listProgramProgress(programs, sessions), [programs, sessions]);
}
