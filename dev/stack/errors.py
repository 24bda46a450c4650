class StackError(Exception):
    """A failure that the developer can fix. Its one-line message is printed without a traceback."""
