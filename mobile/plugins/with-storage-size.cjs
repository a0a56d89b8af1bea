const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

// Android's default of 6 MB is shared by all keys, so a large query cache would leave no room for the upload queue.
const STORAGE_SIZE_MB = '256'

/** Raises the size limit of AsyncStorage's database on Android. */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_SIZE_MB,
    ),
  }))
