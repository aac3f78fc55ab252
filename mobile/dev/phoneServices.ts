import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { DeviceTimePicker } from '../src/components/settings/DeviceTimePicker';
import { MS_PER_DAY } from '../src/domain/time/localDate';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/types';
import { createAdjustableClock } from './adjustableClock';
import { createFakeAds } from './ads.fake';
import { createFakeBilling } from './billing.fake';
import { getDevApiUrl } from './devApiUrl';
import { createFakePush } from './push.fake';

const MS_PER_MINUTE = 60_000;

export function createPhoneServices(): Services {
  const clock = createAdjustableClock();
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const deviceServices = createDeviceServices(getDevApiUrl(hostname), clock);

  void registerDevMenuItems([
    { name: 'Skip 5 minutes', callback: () => clock.advance(5 * MS_PER_MINUTE) },
    { name: 'Skip a day', callback: () => clock.advance(MS_PER_DAY) },
  ]);

  return {
    ...deviceServices,
    TimePicker: DeviceTimePicker,
    billing: createFakeBilling({ clock }),
    ads: createFakeAds(),
    push: process.env.EXPO_PUBLIC_REAL_PUSH ? deviceServices.push : createFakePush(),
  };
}
