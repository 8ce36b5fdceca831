import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins'

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>

const COLOR_NAME = 'colorAccent'

/** Colors Android's own controls: dialog buttons, date and time pickers, and selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) =>
  withPlugins(config, [
    [withAndroidColors, defineColor(colors.light)],
    [withAndroidColorsNight, defineColor(colors.dark)],
    [withAndroidStyles, addColorToTheme],
  ])

function defineColor(value: string): ResourceMod {
  return (config) => {
    AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value })
    return config
  }
}

const addColorToTheme: ResourceMod = (config) => {
  AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  })
  return config
}

export default withAndroidAccentColor
