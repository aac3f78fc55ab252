import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds `image`, 96 px and white on transparent, as the Android drawable `notification_icon`. */
const withNotificationIcon: ConfigPlugin<{ image: string }> = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.resolve(projectRoot, image), path.join(platformProjectRoot, RESOURCE_PATH));
      return modConfig;
    },
  ]);

export default withNotificationIcon;
