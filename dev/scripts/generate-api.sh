#!/usr/bin/env bash
# Writes server/openapi.yaml and the app's types. With --check, fails if either is out of date.
source "$(dirname "$0")/environment.sh"

generate_schema() { python server/manage.py spectacular --lang en --validate --fail-on-warn; }
types_options=(server/openapi.yaml --output src/api/schema.d.ts --default-non-nullable false)

if [ "${1:-}" = --check ]; then
  generate_schema | diff server/openapi.yaml -
  openapi-typescript "${types_options[@]}" --check
else
  schema="$(generate_schema)"
  printf '%s\n' "$schema" >server/openapi.yaml
  openapi-typescript "${types_options[@]}"
fi
