import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins'

/** Sets the maximum size of AsyncStorage's database on Android. The default is 6 MB. */
const withAsyncStorageLimit: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    )
    return gradleConfig
  })

export default withAsyncStorageLimit
