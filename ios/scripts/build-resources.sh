#!/bin/bash
# Builds the lexicon, the dictionary and the Safari extension's web resources.
set -eo pipefail

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi
# Xcode does not inherit the shell's PATH.
PATH="$(dirname "${NODE_BINARY:?must be set in ios/.xcode.env.local}"):$PATH"

cd "$SRCROOT/.."
npm run build:extension
