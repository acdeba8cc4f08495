"""Development commands, run through dev/scripts/python.sh. Importing the package sets up Django."""

import django

django.setup()
