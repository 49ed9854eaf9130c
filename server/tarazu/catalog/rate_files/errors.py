class RateFileError(Exception):
    """The file was refused as a whole. Each problem is a sentence for the operator."""

    def __init__(self, *problems: str) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems
