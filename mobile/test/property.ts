/** The same cases on every run, and few enough to stay quick. */
export const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 200 };
