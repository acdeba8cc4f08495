#!/usr/bin/env bash
# Usage: dev.sh preview|phone|server. Starts the API, the worker, the scheduler and (unless `server`) Metro.
source "$(dirname "$0")/environment.sh"

python -m devtools.database
python -m devtools.logins
echo "API: http://localhost:$API_PORT"

commands=(
  "python -m uvicorn config.asgi:application --host ${API_HOST:-127.0.0.1} --port $API_PORT --reload --reload-dir server/prumo --reload-dir server/config --timeout-graceful-shutdown 1 --lifespan off --no-access-log"
  "python -m celery --quiet --app config worker --pool solo --without-mingle --without-gossip"
  "python -m celery --quiet --app config beat --schedule server/celerybeat-schedule"
)
if [ "$1" = preview ]; then
  copy_canvaskit
  export EXPO_PUBLIC_API_URL="http://localhost:$API_PORT"
  echo "Preview: http://localhost:$PREVIEW_PORT"
  commands+=("expo start dev/preview --web --localhost --port $PREVIEW_PORT")
elif [ "$1" = phone ]; then
  export EXPO_PUBLIC_API_URL="http://${API_HOST:-localhost}:$API_PORT"
  metro_host=localhost
  if [ -n "${API_HOST:-}" ]; then metro_host=lan; fi
  echo "Open in the development build: http://${API_HOST:-localhost}:$PREVIEW_PORT"
  commands+=("expo start dev/phone --dev-client --scheme prumo --host $metro_host --port $PREVIEW_PORT")
fi
exec concurrently --kill-others --names api,worker,scheduler,metro "${commands[@]}"
