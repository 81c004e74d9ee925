#!/bin/sh
# The `unlatch` command. It runs under sudo, so it must not find node through the user's PATH.
exec /Library/Unlatch/node /Library/Unlatch/unlatch.js "$@"
