import { randomUUID } from 'node:crypto';
import { createAdjustableClock } from '../../dev/adjustableClock';
import { findCurrentStep } from '../../src/domain/plan/programProgress';
import { getMedalGrid, getMedals } from '../../src/domain/progress/medals';
import { calculateStreak, getActiveDates } from '../../src/domain/progress/streak';
import type { LocalDate } from '../../src/domain/time/localDate';
import type { Services } from '../../src/services/types';
import type { Account } from '../../src/store/account';
import { loadAppStore, type AppStore } from '../../src/store/appStore';
import { completeSignIn } from '../../src/store/authActions';
import {
  createMemoryFileStore,
  createMemoryStorage,
  createMemoryTokenStorage,
} from '../../test/memoryServices';
import type { TestUser } from '../support';
import type { FaultyConnection } from './faultyConnection';

/** The app's real stores and sync, without its screens. Storage and files survive a restart. */
export class SimulatedDevice {
  readonly clock = createAdjustableClock();
  private readonly storage = createMemoryStorage();
  private readonly tokenStorage = createMemoryTokenStorage();
  private readonly files = createMemoryFileStore();
  private launchCount = 0;
  private app!: AppStore;

  constructor(
    private readonly connection: FaultyConnection,
    private readonly user: TestUser,
  ) {}

  get account(): Account {
    return this.app.runtime.getState().account!;
  }

  /** Kills the running app, whose requests and writes then have no effect, and starts it again. */
  async restart(): Promise<void> {
    const launchNumber = ++this.launchCount;
    const isAlive = () => launchNumber === this.launchCount;
    const { storage, files } = this;
    const services: Partial<Services> = {
      http: this.connection.createClient(isAlive),
      clock: this.clock,
      createId: randomUUID,
      tokenStorage: this.tokenStorage,
      files: {
        ...files,
        deleteFile: async (name) => (isAlive() ? files.deleteFile(name) : undefined),
      },
      keyValueStorage: {
        ...storage,
        multiSet: async (entries) => (isAlive() ? storage.multiSet(entries) : undefined),
        multiRemove: async (keys) => (isAlive() ? storage.multiRemove(keys) : undefined),
      },
    };
    this.app = await loadAppStore(services as Services);
    if (launchNumber === 1) await this.signIn();
  }

  signIn(): Promise<void> {
    const { token, api: _, ...user } = this.user;
    return completeSignIn(this.app, { token, user, isNewUser: false });
  }

  /** Returns everything that the user sees of their progress on `today`. */
  describeProgress(today: LocalDate) {
    const { sessions } = this.account.history.getState();
    const { programs } = this.account.plan.getState();
    const { user } = this.account.profile.getState();
    return {
      user,
      sessions,
      programs,
      streak: calculateStreak(getActiveDates(sessions), today, user.skippedDates),
      medals: getMedalGrid(sessions).flatMap(({ cells }) => cells.flatMap(getMedals)),
      currentStep: findCurrentStep(programs, sessions),
    };
  }
}
