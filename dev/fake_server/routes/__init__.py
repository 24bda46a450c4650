"""The fake server's routes. Each takes and returns the real server's schemas and errors."""
