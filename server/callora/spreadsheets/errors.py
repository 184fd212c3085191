class SpreadsheetError(Exception):
    """The file as a whole cannot be used."""
