#!/bin/bash
# Copies the built web extension to the root of the extension bundle, where Safari expects manifest.json.
set -euo pipefail

destination="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$destination"
# With a glob as the source, --delete removes stale files only inside the copied directories.
rsync --archive --delete "$SRCROOT/../dist/extension/safari-mv3/"* "$destination/"
