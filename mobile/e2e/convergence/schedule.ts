import { isAxiosError } from 'axios';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { encodeWav } from '../../src/services/speech/wav';
import { deleteHistory } from '../../src/store/accountActions';
import { deleteProgram, saveProgram } from '../../src/store/planActions';
import {
  finishPracticeStudy,
  savePracticeRecording,
  startPractice,
  submitPractice,
} from '../../src/store/practiceActions';
import { switchTimeZone } from '../../src/store/profileActions';
import { VACCINES_TOPIC, VACCINES_TRANSCRIPT, type TestUser } from '../support';
import { FAULTS, FaultyConnection } from './faultyConnection';
import { SimulatedDevice } from './simulatedDevice';

const MS_PER_HOUR = 3_600_000;
const TIME_ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'];

/** Two devices of one user, and a record of what the user has done on them. */
class Simulation {
  readonly connection: FaultyConnection;
  readonly devices: [SimulatedDevice, SimulatedDevice];
  readonly submittedSessionIds = new Set<string>();
  readonly savedProgramIds = new Set<string>();
  readonly deletedIds = new Set<string>();

  constructor(
    readonly user: TestUser,
    faults: Schedule['faults'],
  ) {
    this.connection = new FaultyConnection([...faults]);
    this.devices = [
      new SimulatedDevice(this.connection, user),
      new SimulatedDevice(this.connection, user),
    ];
  }

  async listServerSessionIds(): Promise<string[]> {
    return (await this.user.api.getChanges()).data.sessions.map(({ id }) => id);
  }

  /** Ends the faults and syncs until each device has seen the other's changes. */
  async syncUntilConverged(): Promise<void> {
    this.connection.clearFaults();
    await this.connection.waitUntilIdle();
    for (const device of this.devices) {
      await device.signIn();
      await device.account.sync.run();
    }
    await this.connection.deliverDelayedRequests();
    for (const device of this.devices) await device.account.sync.run();
  }
}

/** `value` varies the action: it selects a score, a program, an offset or a time zone. */
type Action = (device: SimulatedDevice, value: number, simulation: Simulation) => unknown;

function selectProgram({ account }: SimulatedDevice, value: number) {
  const { programs } = account.plan.getState();
  return programs[value % programs.length];
}

const ACTIONS = {
  async submitSession({ account }, value, { submittedSessionIds }) {
    const audio = { name: `${randomUUID()}.wav`, mimeType: 'audio/wav' };
    await account.services.files.writeBytes(audio.name, encodeWav([new Uint8Array(320)]));
    startPractice(account, VACCINES_TOPIC, true);
    finishPracticeStudy(account);
    const transcript = value % 4 === 0 ? 'too short to pass' : VACCINES_TRANSCRIPT;
    savePracticeRecording(account, { transcript, audio, durationSec: 40, longPauseCount: 0 });
    submittedSessionIds.add((await submitPractice(account))!);
  },
  createProgram({ account, clock }, value, { savedProgramIds }) {
    const id = randomUUID();
    saveProgram(account, {
      id,
      title: `Program ${value}`,
      origin: 'goal',
      importId: null,
      steps: ['t001', 't002'].map((topicId) => ({ topicId, title: topicId })),
      books: [],
      createdAt: new Date(clock.now()).toISOString(),
    });
    savedProgramIds.add(id);
  },
  renameProgram(device, value) {
    const program = selectProgram(device, value);
    if (program) saveProgram(device.account, { ...program, title: `Renamed ${value}` });
  },
  deleteProgram(device, value, { deletedIds }) {
    const program = selectProgram(device, value);
    if (!program) return;
    deleteProgram(device.account, program.id);
    deletedIds.add(program.id);
  },
  async deleteHistory({ account }, _, simulation) {
    await simulation.connection.waitUntilIdle();
    const knownIds = [
      ...(await simulation.listServerSessionIds()),
      ...account.history.getState().sessions.map(({ id }) => id),
    ];
    const deletionCount = simulation.connection.historyDeletionCount;
    await deleteHistory(account).catch((error: unknown) => {
      if (!isAxiosError(error)) throw error;
    });
    if (simulation.connection.historyDeletionCount === deletionCount) return;
    for (const id of knownIds) simulation.deletedIds.add(id);
  },
  sync: ({ account }) => account.sync.run(),
  startSync: ({ account }) => void account.sync.run(),
  restart: (device) => device.restart(),
  signIn: (device) => device.signIn(),
  changeClock: ({ clock }, value) => clock.advance((value - 30) * MS_PER_HOUR),
  switchTimeZone: ({ account }, value) =>
    switchTimeZone(account, TIME_ZONES[value % TIME_ZONES.length]!),
  deliverDelayedRequests: (_, __, { connection }) => connection.deliverDelayedRequests(),
} satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;
const FREQUENT_ACTIONS: ActionName[] = [
  'submitSession',
  'submitSession',
  'submitSession',
  'sync',
  'sync',
  'startSync',
];

export const schedules = fc.record({
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[]), ...FREQUENT_ACTIONS),
      deviceIndex: fc.constantFrom(0, 1),
      value: fc.nat(99),
    }),
    { minLength: 10, maxLength: 30, size: 'max' },
  ),
  faults: fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), {
    minLength: 30,
    maxLength: 60,
  }),
});

export type Schedule = typeof schedules extends fc.Arbitrary<infer Value> ? Value : never;

export async function runSchedule(
  user: TestUser,
  { steps, faults }: Schedule,
): Promise<Simulation> {
  const simulation = new Simulation(user, faults);
  for (const device of simulation.devices) await device.restart();
  for (const { action, deviceIndex, value } of steps) {
    const device = simulation.devices[deviceIndex];
    await (ACTIONS[action] as Action)(device, value, simulation);
    await device.account.partition.flush();
  }
  await simulation.syncUntilConverged();
  return simulation;
}
