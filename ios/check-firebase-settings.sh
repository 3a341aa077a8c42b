#!/bin/sh
# Xcode build phase: fails a release build whose .env lacks a Firebase setting.
[ "$CONFIGURATION" = "Release" ] || exit 0

env_file="${ENVFILE:-.env}"
cd "$SRCROOT/.." || exit 1
for name in FIREBASE_PROJECT_ID FIREBASE_API_KEY FIREBASE_APP_ID; do
  if ! grep -Eqs "^(export +)?$name *= *[\"']?[[:alnum:]]" "$env_file"; then
    echo "error: A release build requires $name in $env_file." >&2
    exit 1
  fi
done
