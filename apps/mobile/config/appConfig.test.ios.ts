import {
  DEVELOPMENT_ENVIRONMENT,
  listBuildPhases,
  RELEASE_ENVIRONMENT,
  resolveAppConfig,
} from '@tests/resolveAppConfig'

const CRASHLYTICS_PACKAGE = '@react-native-firebase/crashlytics'

describe('a release build', () => {
  const { config, nativeFiles } = resolveAppConfig(RELEASE_ENVIRONMENT)
  const { infoPlist, entitlements } = nativeFiles.ios

  it('declares only the permissions that the app uses, with its own purpose text', () => {
    const purposes = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))

    expect(Object.fromEntries(purposes)).toEqual({
      NSCalendarsUsageDescription: expect.stringMatching(/^Tidings adds/),
      NSCalendarsWriteOnlyAccessUsageDescription: expect.stringMatching(/^Tidings adds/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tidings uploads/),
      // An Xcode build phase of expo-dev-client matches this text and removes it from a release.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    })
  })

  it('has the link domain as its only entitlement', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:tidings.example'],
    })
  })

  it('opens tidings:// URLs', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('tidings')
  })

  it('supports iPad multitasking', () => {
    expect(config.ios.supportsTablet).toBe(true)
    expect(infoPlist.UIRequiresFullScreen).toBe(false)
  })

  it('adopts the scene life cycle', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest')
  })

  it('supports all four orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4)
  })

  it('declares no tracking in the privacy manifest', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false)
  })

  it.each(['ProductInteraction', 'CrashData'])('declares %s as not linked to the user', (type) => {
    expect(config.ios.privacyManifests.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: false,
      }),
    )
  })

  it('has no sitemap route', () => {
    expect(config.extra.router.sitemap).toBe(false)
  })

  it('uploads debug symbols to Crashlytics', () => {
    expect(listBuildPhases(CRASHLYTICS_PACKAGE, RELEASE_ENVIRONMENT)).toEqual([
      '[RNFB] Crashlytics Configuration',
    ])
  })
})

describe('a development build without Firebase files', () => {
  it('applies no Firebase plugin', () => {
    const { config } = resolveAppConfig(DEVELOPMENT_ENVIRONMENT)

    expect(JSON.stringify(config.plugins)).not.toContain('firebase')
  })

  it('uploads no debug symbols', () => {
    expect(listBuildPhases(CRASHLYTICS_PACKAGE, DEVELOPMENT_ENVIRONMENT)).toEqual([])
  })
})
