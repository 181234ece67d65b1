const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '128' };

/** Raises Android's AsyncStorage limit from its default of 6 MB. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key);
    gradleConfig.modResults = [...otherProperties, PROPERTY];
    return gradleConfig;
  });
};
