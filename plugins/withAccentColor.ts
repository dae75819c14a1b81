import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const NAME = 'colorAccent';

/** Sets the colour of Android's date and time dialogs, alert buttons and text selection handles. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  config = withAndroidColors(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: NAME, value: light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: NAME, value: dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: NAME,
      value: `@color/${NAME}`,
    });
    return modConfig;
  });
};

export default withAccentColor;
