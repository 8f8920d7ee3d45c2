#!/usr/bin/env bash
# `npm run release:ios`: builds and signs build/Purlbook.xcarchive.
set -euo pipefail
cd "$(dirname "$0")"

: "${APPLE_TEAM_ID:?A release build requires this environment variable}"
: "${BUILD_NUMBER:?A release build requires this environment variable}"

pod install
xcodebuild archive \
  -workspace Purlbook.xcworkspace \
  -scheme Purlbook \
  -destination generic/platform=iOS \
  -archivePath ../build/Purlbook.xcarchive \
  -allowProvisioningUpdates \
  DEVELOPMENT_TEAM="$APPLE_TEAM_ID" \
  CURRENT_PROJECT_VERSION="$BUILD_NUMBER"
