#!/bin/sh
# Xcode's "Bundle React Native code and images" phase. With SENTRY_AUTH_TOKEN it also uploads the source map.
set -e

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  exec /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh"
fi
exec "$SRCROOT/../node_modules/react-native/scripts/react-native-xcode.sh"
