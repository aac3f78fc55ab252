/** Returns `part / total` as a percentage with halves rounded up, in integer arithmetic. */
export function getRoundedPercentage(part: number, total: number): number {
  return total === 0 ? 0 : Math.floor((200 * part + total) / (2 * total));
}
