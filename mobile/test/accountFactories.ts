import type { MemorizationTest, Program } from '../src/domain/types';
import type { IdentityProvider, ImportSummary } from '../src/services/api/generated';
import { createTestId } from './factories';
import { buildMemorizationTest } from './importFactories';
import { buildProgram } from './planFactories';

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
    createdAt: '2027-01-10T10:00:00.000Z',
    ...overrides,
  };
}

export function buildSavedProgram(importId: string | null = null): Program {
  return buildProgram({
    title: 'Immunity',
    origin: importId ? 'import' : 'goal',
    importId,
    steps: [{ topicId: 't001', title: 'Vaccines' }],
    books: [],
  });
}

export function buildDerivedTest(importId: string): MemorizationTest {
  const items = [{ q: 'bread', a: 'pan' }];
  return buildMemorizationTest({ id: createTestId(), importId, title: 'Food words', items });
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
