#!/bin/bash
# Copies the built web extension to the root of the extension bundle, where Safari expects manifest.json.
set -euo pipefail

destination="${TARGET_BUILD_DIR:?}/${UNLOCALIZED_RESOURCES_FOLDER_PATH:?}"
mkdir -p "$destination"
for source_path in "$SRCROOT/../dist/extension/safari-mv3/"*; do
  # Chunk names contain content hashes, so an incremental build would otherwise keep stale ones.
  rm -rf "${destination:?}/$(basename "$source_path")"
  cp -R "$source_path" "$destination/"
done
