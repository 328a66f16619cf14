#!/usr/bin/env bash
# The EAS post-install hook. The pack and the map data are not in Git, so EAS uploads neither.
set -euo pipefail
cd "$(dirname "$0")/../.."

if [ -n "${MAP_DATA_URL:-}" ]; then
  MAP_DATA_DIR="$(mktemp -d)"
  export MAP_DATA_DIR
  trap 'rm -rf "$MAP_DATA_DIR"' EXIT
  curl --fail --silent --show-error --location "$MAP_DATA_URL" | tar -xzf - -C "$MAP_DATA_DIR"
fi

npm run content:build
