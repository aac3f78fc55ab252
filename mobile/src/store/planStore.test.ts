import { buildProgram } from '../../test/planFactories';
import { createTestDevice } from '../../test/testDevice';

const program = buildProgram();

test('keeps the later of two versions of a program', async () => {
  const { plan } = await createTestDevice().openAccount();
  const renamed = { ...program, title: 'Renamed', updatedAt: '2027-01-02T00:00:00.000Z' };
  plan.mergeRecords({ programs: [renamed] });

  plan.mergeRecords({ programs: [program] });

  expect(plan.getState().programs).toEqual([renamed]);
});

test('does not restore a removed program from a pull in flight', async () => {
  const { plan } = await createTestDevice().openAccount();
  plan.removeRecords(new Set([program.id]));

  plan.mergeRecords({ programs: [program] });

  expect(plan.getState().programs).toEqual([]);
});

test('does not restore a program whose deletion is queued', async () => {
  const { outbox, plan } = await createTestDevice().openAccount();
  outbox.records.enqueue(program.id, { kind: 'deleteProgram' });

  plan.mergeRecords({ programs: [program] });

  expect(plan.getState().programs).toEqual([]);
});
