import type { Program, RecommendedBook, UserTopic } from '../src/domain/types';
import { buildTopic, createTestId } from './factories';

export const STEP_TOPICS = [
  'Cells',
  'Germs',
  'Immunity',
  'Antibodies',
  'Vaccines',
  'Epidemics',
].map((title, index) => buildTopic({ id: `t${index + 1}`, title }));

export function buildBook(overrides: Partial<RecommendedBook> = {}): RecommendedBook {
  return {
    title: 'Immune',
    author: 'Philipp Dettmer',
    note: '',
    source: 'catalogue',
    ...overrides,
  };
}

/** Has one step for each of `STEP_TOPICS`. */
export function buildProgram(overrides: Partial<Program> = {}): Program {
  return {
    id: createTestId(),
    title: 'Defences',
    origin: 'goal',
    importId: null,
    steps: STEP_TOPICS.map(({ id, title }) => ({ topicId: id, title })),
    books: [buildBook()],
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildUserTopic(overrides: Partial<UserTopic> = {}): UserTopic {
  return {
    ...buildTopic({ id: createTestId(), title: 'Sourdough', source: 'user' }),
    ownerId: createTestId(),
    importId: null,
    isStandalone: false,
    ...overrides,
  };
}
