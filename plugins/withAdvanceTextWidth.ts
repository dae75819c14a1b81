import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

const { Styles } = AndroidConfig;

/**
 * React Native measures text by glyph advances, while Android 15 and later wrap it by glyph bounds.
 * Readex Pro's glyphs overhang their advances, so a label's last word would wrap out of its box.
 */
const withAdvanceTextWidth: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return modConfig;
  });

export default withAdvanceTextWidth;
