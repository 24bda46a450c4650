"""Streams alarms into a private deployment while its parts fail, and counts what goes wrong."""
