const { getConfig } = require('expo/config')

const hasFirebaseFiles = getConfig(__dirname).exp.ios.googleServicesFile !== undefined

// Crashlytics' Xcode build phase uploads debug symbols, and fails without the Firebase files.
module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
}
