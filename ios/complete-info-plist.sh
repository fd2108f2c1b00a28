#!/bin/sh
# A build phase. It changes the built app's Info.plist, never the one in the repository.
set -eu

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$("$NODE_BINARY" -p 'require(process.argv[1]).version' "$SRCROOT/../package.json")

plutil -replace CFBundleShortVersionString -string "$version" "$plist"
plutil -replace CFBundleVersion -string "$version" "$plist"

# Metro and the development server speak plain HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$plist"
fi
