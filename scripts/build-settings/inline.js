// @ts-check
const path = require('node:path');
const { settingsInEnvironment } = require('.');

const TARGET = path.join(__dirname, '../../device/buildSettings.ts');

const isHttps = (/** @type {string} */ address) =>
  address.startsWith('https://') && URL.canParse(address);

/**
 * The Babel plugin that writes the build settings into the app.
 * @param {typeof import('@babel/core') & import('@babel/core').ConfigAPI} babel
 * @returns {import('@babel/core').PluginObj}
 */
module.exports = ({ env, types }) => {
  const isRelease = env('production');
  return {
    name: 'inline-build-settings',
    visitor: {
      VariableDeclarator({ node }, { filename }) {
        if (
          filename !== TARGET ||
          !types.isIdentifier(node.init, { name: 'BUILD_SETTINGS' })
        ) {
          return;
        }
        const settings = settingsInEnvironment();
        if (isRelease && !isHttps(settings.API_URL)) {
          throw new Error(
            'A release build needs API_URL to be an https address. Set it in .env.phone or in the environment (docs/phones.md).',
          );
        }
        node.init = types.valueToNode(settings);
      },
    },
  };
};
