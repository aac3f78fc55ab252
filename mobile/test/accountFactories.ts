import type { MemorizationTest, Program } from '../src/domain/types';
import type { IdentityProvider, ImportSummary } from '../src/services/api/generated';
import { createTestId } from './factories';

const CREATED_AT = '2027-01-10T10:00:00.000Z';

export function buildImportSummary(overrides: Partial<ImportSummary> = {}): ImportSummary {
  return {
    id: createTestId(),
    kind: 'pdf',
    status: 'accepted',
    title: 'Biology notes',
    classification: 'program',
    fileCount: 1,
    pageCount: 3,
    error: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSavedProgram(importId: string | null = null): Program {
  return {
    id: createTestId(),
    title: 'Immunity',
    origin: importId ? 'import' : 'goal',
    importId,
    steps: [{ topicId: 't001', title: 'Vaccines' }],
    books: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

export function buildDerivedTest(importId: string): MemorizationTest {
  return {
    id: createTestId(),
    importId,
    title: 'Food words',
    items: [{ q: 'bread', a: 'pan' }],
    isReversible: true,
    questionLanguage: null,
    answerLanguage: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

export function buildProvider(overrides: Partial<IdentityProvider> = {}): IdentityProvider {
  return {
    id: 'example',
    name: 'Example',
    issuer: 'https://issuer.test',
    clientId: 'client',
    scopes: ['openid'],
    responseType: 'code',
    redirectUri: 'saygist://sign-in',
    platform: null,
    ...overrides,
  };
}
