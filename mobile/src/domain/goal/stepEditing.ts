/** Inserts at the end when `index` is past it. */
export function insertStep<Step>(steps: readonly Step[], index: number, step: Step): Step[] {
  return [...steps.slice(0, index), step, ...steps.slice(index)];
}

export function removeStep<Step>(steps: readonly Step[], index: number): Step[] {
  return steps.filter((_, stepIndex) => stepIndex !== index);
}

/** Keeps the order when `fromIndex` or `toIndex` is out of range. */
export function moveStep<Step>(steps: readonly Step[], fromIndex: number, toIndex: number): Step[] {
  const step = steps[fromIndex];
  if (step === undefined || toIndex < 0 || toIndex >= steps.length) return [...steps];
  return insertStep(removeStep(steps, fromIndex), toIndex, step);
}
