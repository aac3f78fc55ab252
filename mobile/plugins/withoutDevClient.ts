import { createRunOncePlugin } from 'expo/config-plugins';

/**
 * Expo applies the expo-dev-client plugin whenever it resolves, as it does from the workspace's
 * shared node_modules. That adds a local network permission and a launcher URL scheme. The plugin
 * runs once by name, so this no-op under the same name keeps it out of the production build.
 */
export default createRunOncePlugin((config) => config, 'expo-dev-client');
