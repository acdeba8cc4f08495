#!/usr/bin/env bash
# Fills the first test company with a month of work.
source "$(dirname "$0")/environment.sh"

python -m devtools.database
python -m devtools.logins
python -m devtools.sample
