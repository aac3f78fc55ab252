import { useServices } from './useApp';
import { useClockValue } from './useClockValue';

const CHECK_INTERVAL_MS = 60_000;

export function useDeviceTimeZone(): string {
  const { clock } = useServices();
  return useClockValue(() => clock.getTimeZone(), CHECK_INTERVAL_MS);
}
