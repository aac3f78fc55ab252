import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import type { Account } from '../src/store/account';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock without running the timers in between, as time in the background does. */
export async function skipTime(device: TestDevice, durationMs: number): Promise<void> {
  const tickMs = 500;
  device.services.clock.advance(durationMs - tickMs);
  await advanceTime(tickMs);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Launches the whole app on `device`, with whatever its storage holds. */
export async function launchApp(device: TestDevice): Promise<void> {
  // A new process builds a new services object.
  render(<App services={{ ...device.services }} />);
  await advanceTime();
  await advanceTime();
}

export async function relaunchApp(device: TestDevice): Promise<void> {
  screen.unmount();
  await launchApp(device);
}

interface RenderOptions extends TestDeviceOptions {
  /** Prepares the stored data and the fakes before the launch. */
  arrange?: (account: Account, device: TestDevice) => void;
}

/** Launches the app on Today, for a signed-in user who has finished the setup. */
export async function renderApp({ arrange, ...options }: RenderOptions = {}): Promise<TestDevice> {
  const device = createTestDevice(options);
  const account = await device.openAccount();
  account.profile.setState({ isSetupComplete: true });
  arrange?.(account, device);
  await account.partition.close();
  await launchApp(device);
  return device;
}
