const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

/** Sets the color of the text cursor, the selection handles and the date dialog, which is teal by default. */
module.exports = function withAndroidAccentColor(config, { color }) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: color,
    });
    return stylesConfig;
  });
};
