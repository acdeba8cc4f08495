#!/usr/bin/env bash
# Runs the server's Python with the development settings and dev/server on its path.
source "$(dirname "$0")/environment.sh"
exec python "$@"
