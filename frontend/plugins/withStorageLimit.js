const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises the size limit of AsyncStorage on Android, which defaults to 6 MiB. */
module.exports = function withStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(megabytes) },
    ];
    return gradleConfig;
  });
};
