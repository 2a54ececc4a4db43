#!/bin/sh
# Runs before react-native-config reads its settings file. When that file is
# missing, the library compiles in .env, which holds the server's secrets.
set -eu

settings_path="$(dirname "$0")/../../.env.app"

fail_build() {
  echo "error: $1" >&2
  exit 1
}

if [ -e /tmp/envfile ]; then
  fail_build "Delete /tmp/envfile: react-native-config reads the file that it names instead of .env.app."
fi

# Debug builds need no settings, so an empty file is enough.
touch "$settings_path"
if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

grep -Eq "^API_URL=[\"']?https://[^\"']" "$settings_path" ||
  fail_build "A release build needs an https API_URL in .env.app. See .env.app.example."
grep -Eq "^SUPPORT_EMAIL=.+@.+" "$settings_path" ||
  fail_build "A release build needs SUPPORT_EMAIL in .env.app. See .env.app.example."
