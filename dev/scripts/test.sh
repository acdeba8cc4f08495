#!/usr/bin/env bash
# Every check and test of the app and the server.
source "$(dirname "$0")/environment.sh"

# Fails at once when PostgreSQL or Redis is unreachable.
use_separate_database test
python -m devtools.database --reset

concurrently --group --timings --max-processes 2 \
  --names e2e,pytest,jest,bundles,mypy,tsc,eslint,prettier,knip,madge,ruff,layers,migrations,openapi \
  "dev/scripts/e2e.sh" \
  "cd server && pytest --quiet --numprocesses 2 --ds config.settings.test" \
  "jest --ci --maxWorkers 2 --reporters summary" \
  "node dev/scripts/check-bundles.js" \
  "cd server && mypy" \
  "tsc --noEmit" \
  "eslint --max-warnings 0 ." \
  "prettier --check ." \
  "knip" \
  "madge --circular --no-spinner --extensions ts,tsx src" \
  "ruff check server dev/server && ruff format --check server dev/server" \
  "cd server && lint-imports" \
  "python server/manage.py makemigrations --check --dry-run" \
  "dev/scripts/generate-api.sh --check"
