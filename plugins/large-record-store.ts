import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB in all would not hold a month of history. */
const largeRecordStore: ConfigPlugin = (config) =>
  withGradleProperties(config, (properties) => {
    const others = properties.modResults.filter(
      (item) => item.type !== 'property' || item.key !== KEY,
    );
    properties.modResults = [...others, { type: 'property', key: KEY, value: '1024' }];
    return properties;
  });

export default largeRecordStore;
