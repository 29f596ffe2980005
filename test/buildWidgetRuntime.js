const { execFileSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const PACKAGE_DIRECTORY = path.dirname(require.resolve('expo-widgets/package.json'));
const WIDGET_RUNTIME_PATH = path.join(PACKAGE_DIRECTORY, 'bundle/build/ExpoWidgets.bundle');

/** Jest's global setup. Builds the JavaScript runtime of the iOS widget extension, as Xcode would. */
module.exports = async function buildWidgetRuntime() {
  if (existsSync(WIDGET_RUNTIME_PATH)) return;
  execFileSync(process.execPath, [path.join(PACKAGE_DIRECTORY, 'scripts/build-bundle.mjs'), '.'], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
};
module.exports.WIDGET_RUNTIME_PATH = WIDGET_RUNTIME_PATH;
