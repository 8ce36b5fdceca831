const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

// NativeWind's default rem on a phone is 14.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  inlineRem: 16,
})
