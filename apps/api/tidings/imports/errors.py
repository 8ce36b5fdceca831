class SourceError(Exception):
    """A whole file or feed cannot be imported. The message is shown to the editor."""
