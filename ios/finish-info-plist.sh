#!/bin/bash
# Adds to the built Info.plist what depends on the build settings and the configuration.
set -euo pipefail
cd "$SRCROOT/.."
plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# Google's SDK stops the app unless its client id, reversed, is a URL scheme.
scheme=$("$NODE_BINARY" -p "require('./scripts/build-settings').loadBuildSettings().GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.')")
if [ -n "$scheme" ]; then
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\": [\"$scheme\"]}]" "$plist"
fi

# Metro and the dev API speak plain http.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
fi
