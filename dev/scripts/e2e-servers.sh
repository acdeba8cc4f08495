#!/usr/bin/env bash
# Starts the API, the worker, an SMTP server and the exported preview for Playwright.
# With --sample, the database holds the test logins and the sample data.
source "$(dirname "$0")/environment.sh"

python -m devtools.database --reset
if [ "${1:-}" = --sample ]; then dev/scripts/sample.sh; fi
copy_canvaskit
(cd dev/preview && expo export --platform web --no-minify >/dev/null)
rm -rf "$MAIL_DIRECTORY"
mkdir -p "$(dirname "$MAIL_DIRECTORY")"

exec concurrently --kill-others --names api,worker,smtp,preview \
  "python -m uvicorn config.asgi:application --port $API_PORT --workers 2 --timeout-graceful-shutdown 1 --lifespan off --no-access-log" \
  "python -m celery --quiet --app config worker --pool solo --without-mingle --without-gossip" \
  "python -m aiosmtpd --nosetuid --listen 127.0.0.1:$SMTP_PORT --class aiosmtpd.handlers.Mailbox $MAIL_DIRECTORY" \
  "python -m http.server --bind 127.0.0.1 --directory dev/preview/dist $PREVIEW_PORT 2>/dev/null"
