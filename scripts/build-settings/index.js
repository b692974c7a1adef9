// @ts-check
// Plain JavaScript, because Metro, Babel and Xcode load it with Node alone.
const fs = require('node:fs');
const path = require('node:path');

const FILE = path.join(__dirname, '../../.env.phone');

/** @returns {import('../../device/buildSettings').BuildSettings} */
const settingsInEnvironment = () => {
  const {
    API_URL = '',
    APPLE_SIGN_IN = '',
    GOOGLE_WEB_CLIENT_ID = '',
    GOOGLE_IOS_CLIENT_ID = '',
  } = process.env;
  return { API_URL, APPLE_SIGN_IN, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID };
};

/** Fills the environment's gaps from the file, since Xcode and Android Studio start outside a shell. */
const loadBuildSettings = () => {
  if (fs.existsSync(FILE)) {
    process.loadEnvFile(FILE);
  }
  return settingsInEnvironment();
};

module.exports = { loadBuildSettings, settingsInEnvironment };
