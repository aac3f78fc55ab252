import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { DeviceTimePicker } from './src/components/settings/DeviceTimePicker';
import { systemClock } from './src/services/clock/clock';
import { createDeviceServices } from './src/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the API when building.');

const services = { ...createDeviceServices(apiUrl, systemClock), TimePicker: DeviceTimePicker };

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
