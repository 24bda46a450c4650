"""Starts and stops the real server and what surrounds it, for the launcher and for tests."""
