from typing import BinaryIO

import click
from flask.cli import with_appcontext

from callora.registry.extract import parse_extract
from callora.registry.service import replace_entries
from callora.spreadsheets.errors import SpreadsheetError

MAX_PRINTED_ERROR_COUNT = 50


class LoadError(click.ClickException):
    def __init__(self, reason: str) -> None:
        super().__init__(f"{reason}. The registry is unchanged.")


@click.command("load")
@click.argument("extract_file", type=click.File("rb"))
@click.option("--skip-invalid", is_flag=True, help="Load the valid rows even if other rows are invalid.")
@with_appcontext
def load_registry(extract_file: BinaryIO, skip_invalid: bool) -> None:
    """Replace the registry with the doctors in EXTRACT_FILE, a CSV or XLSX file.

    Required columns: Registry ID, and Name or First name and Last name.
    Optional columns: Specialty, Clinic, Address, Phone.
    """
    try:
        extract = parse_extract(extract_file.read())
    except SpreadsheetError as error:
        raise LoadError(str(error)) from error
    for message in extract.row_errors[:MAX_PRINTED_ERROR_COUNT]:
        click.echo(message, err=True)
    if extract.row_errors and not skip_invalid:
        raise LoadError(f"Invalid rows: {len(extract.row_errors)}. Correct them or pass --skip-invalid")
    if not extract.records:
        raise LoadError("The file has no valid data rows")
    replace_entries(extract.records)
    click.echo(f"Doctors loaded: {len(extract.records)}. Invalid rows skipped: {len(extract.row_errors)}.")
