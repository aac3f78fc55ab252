import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const SIZE_PROPERTY = {
  type: 'property',
  key: 'AsyncStorage_db_size_in_MB',
  value: '100',
} as const;

/** Android's default of 6 MB is too small for years of sessions, imported topics and tests. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const otherItems = mod.modResults.filter(
      (item) => item.type !== 'property' || item.key !== SIZE_PROPERTY.key,
    );
    return { ...mod, modResults: [...otherItems, SIZE_PROPERTY] };
  });

export default withStorageLimit;
