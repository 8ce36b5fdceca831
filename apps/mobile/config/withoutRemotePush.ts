import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins'

/** expo-notifications also prepares an app for remote push. Reminders are local. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutMessagingRegistration])

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment']
    return entitlementsConfig
  })

// By default, Firebase Cloud Messaging sends an installation id to Google at the first launch.
const withoutMessagingRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    )
    return manifestConfig
  })

export default withoutRemotePush
