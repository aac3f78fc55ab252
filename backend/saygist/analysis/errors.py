class AnalysisError(Exception):
    """An expected failure. `code` is stable, and `message` is shown to the user."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
