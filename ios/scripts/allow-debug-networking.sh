#!/bin/sh
# Lets a debug build reach Metro and the development API over HTTP. It edits the
# built Info.plist, so that release builds carry no such exception.
set -eu

if [ "$CONFIGURATION" != Debug ]; then
  exit 0
fi

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist_path"
plutil -replace NSLocalNetworkUsageDescription \
  -string "Debug builds connect to the development server on your computer." "$plist_path"
