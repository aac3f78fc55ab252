export * from './fixtures';
export * from './phone';
export * from './seeding';
export * from './topics';
export * from './users';
