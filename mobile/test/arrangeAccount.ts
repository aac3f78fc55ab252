import { createTestDevice } from './testDevice';

/** A signed-in account on a new test device, for store tests that render nothing. */
export async function arrangeAccount() {
  const device = createTestDevice();
  return { device, server: device.server, account: await device.openAccount() };
}
