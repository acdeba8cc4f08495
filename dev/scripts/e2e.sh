#!/usr/bin/env bash
# Runs Playwright on a database, Redis keys and ports of its own.
source "$(dirname "$0")/environment.sh"

use_separate_database e2e
export API_PORT="${E2E_API_PORT:-18000}" PREVIEW_PORT="${E2E_PREVIEW_PORT:-18081}" SMTP_PORT="${E2E_SMTP_PORT:-18025}"
export EMAIL_URL="smtp://127.0.0.1:$SMTP_PORT" MAIL_DIRECTORY="$PWD/dist/mail"
export CHROMIUM_PATH="${CHROMIUM_PATH:-$(command -v chromium || command -v chromium-browser || command -v google-chrome)}"
exec playwright test "$@"
