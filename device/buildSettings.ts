export interface BuildSettings {
  API_URL: string;
  /** `on` once the server accepts the app's bundle id. */
  APPLE_SIGN_IN: string;
  GOOGLE_WEB_CLIENT_ID: string;
  GOOGLE_IOS_CLIENT_ID: string;
}

// scripts/build-settings/inline.js writes the values here while bundling.
declare const BUILD_SETTINGS: BuildSettings;

/** A setting that was not given is empty. */
export const buildSettings = BUILD_SETTINGS;
