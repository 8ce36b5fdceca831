import type { ExpoConfig } from 'expo/config'

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests']

// Keep equal to the Privacy screen and to the store answers in docs/release.md.
const COLLECTED_DATA = [
  { type: 'ProductInteraction', purpose: 'Analytics', isLinked: false },
  { type: 'CrashData', purpose: 'AppFunctionality', isLinked: false },
  { type: 'OtherDiagnosticData', purpose: 'AppFunctionality', isLinked: false },
  // Crashlytics' installation id.
  { type: 'DeviceID', purpose: 'AppFunctionality', isLinked: false },
  // A submission and its optional contact, which identifies the sender.
  { type: 'OtherUserContent', purpose: 'AppFunctionality', isLinked: true },
  { type: 'EmailAddress', purpose: 'AppFunctionality', isLinked: true },
  { type: 'PhoneNumber', purpose: 'AppFunctionality', isLinked: true },
  // An editor's covers and banners.
  { type: 'PhotosorVideos', purpose: 'AppFunctionality', isLinked: false },
]

// The reason codes that the native dependencies declare in their PrivacyInfo.xcprivacy files.
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
}

export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, purpose, isLinked }) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
}
