/** Converts `HH:mm` to a Date in the device's zone, on a day that has no clock change. */
export function parseTimeOfDay(time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2026, 0, 15, hour, minute);
}

export function serializeTimeOfDay(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** Uses the 12-hour or 24-hour clock of the device's locale. */
export function formatTimeOfDay(time: string): string {
  return parseTimeOfDay(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
