// @ts-check
const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

/**
 * Offers the widget on the lock screen. react-native-android-widget hard-codes `home_screen`.
 * @type {import('expo/config-plugins').ConfigPlugin<{ widgetName: string }>}
 */
module.exports = function withKeyguardWidget(config, { widgetName }) {
  return withFinalizedMod(config, [
    'android',
    async (mod) => {
      const providerPath = path.join(
        mod.modRequest.platformProjectRoot,
        `app/src/main/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
      );
      const xml = await readFile(providerPath, 'utf8');
      await writeFile(
        providerPath,
        xml.replace('widgetCategory="home_screen"', 'widgetCategory="home_screen|keyguard"'),
      );
      return mod;
    },
  ]);
};
