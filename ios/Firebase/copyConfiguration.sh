#!/bin/sh
# An Xcode build phase: puts the build configuration's Firebase file into the app, and stops a
# release build that lacks a setting.
set -eu

source_path="$SRCROOT/Firebase/$CONFIGURATION/GoogleService-Info.plist"
if [ ! -f "$source_path" ]; then
  echo "error: $source_path is missing. See docs/deployment.md." >&2
  exit 1
fi

if [ "$CONFIGURATION" = Release ]; then
  for name in FIREBASE_PROJECT_ID FIREBASE_API_KEY GOOGLE_MAPS_IOS_API_KEY; do
    if ! grep -qs "^$name=." "$SRCROOT/../.env"; then
      echo "error: Setting $name is missing from .env. See docs/deployment.md." >&2
      exit 1
    fi
  done
fi

output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$output_directory"
cp "$source_path" "$output_directory/"
