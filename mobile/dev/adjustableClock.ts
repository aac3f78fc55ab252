import { systemClock, type Clock } from '../src/services/clock/clock';

export interface ClockAdjustment {
  offsetMs: number;
  timeZone: string | null;
}

export interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
  setTime(timestampMs: number): void;
  setTimeZone(timeZone: string): void;
}

/** A running clock that can be moved. `onChange` lets the caller keep it across a reload. */
export function createAdjustableClock(
  initial: ClockAdjustment = { offsetMs: 0, timeZone: null },
  onChange?: (adjustment: ClockAdjustment) => void,
): AdjustableClock {
  let adjustment = initial;

  function adjustClock(changes: Partial<ClockAdjustment>): void {
    adjustment = { ...adjustment, ...changes };
    onChange?.(adjustment);
  }

  return {
    now: () => systemClock.now() + adjustment.offsetMs,
    getTimeZone: () => adjustment.timeZone ?? systemClock.getTimeZone(),
    advance: (durationMs) => adjustClock({ offsetMs: adjustment.offsetMs + durationMs }),
    setTime: (timestampMs) => adjustClock({ offsetMs: timestampMs - systemClock.now() }),
    setTimeZone: (timeZone) => adjustClock({ timeZone }),
  };
}
