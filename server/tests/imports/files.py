import csv
import io
import re
from zipfile import ZipFile

from openpyxl import Workbook
from openpyxl.xml.constants import SHARED_STRINGS, SHEET_MAIN_NS

DEFAULT_DOCTOR = {"Name": "Dr. Mira Test", "Specialty": "Cardiology", "Class": "A"}


def build_csv(rows, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def build_doctor_rows(*doctors):
    """Each doctor maps a header to its value, and overrides DEFAULT_DOCTOR."""
    doctors = [DEFAULT_DOCTOR | doctor for doctor in doctors]
    headers = list(dict.fromkeys(header for doctor in doctors for header in doctor))
    return [headers, *([doctor.get(header, "") for header in headers] for doctor in doctors)]


def build_doctor_csv(*doctors):
    return build_csv(build_doctor_rows(*doctors))


def build_numbered_csv(row_count):
    return build_doctor_csv(*({"Name": f"Dr. Test {index}"} for index in range(row_count)))


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def serialize_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(**rows_by_sheet):
    return serialize_workbook(build_workbook(**rows_by_sheet))


def build_shared_string_xlsx(**rows_by_sheet):
    """Excel stores text in a shared string table, whereas openpyxl writes it inline."""
    items = []

    def move_to_table(match):
        items.append(f"<si>{match[1]}</si>")
        return f't="s"><v>{len(items) - 1}</v>'

    content_type = f'<Override PartName="/xl/sharedStrings.xml" ContentType="{SHARED_STRINGS}"/>'
    output = io.BytesIO()
    with ZipFile(io.BytesIO(build_xlsx(**rows_by_sheet))) as source, ZipFile(output, "w") as target:
        for name in source.namelist():
            xml = re.sub('t="inlineStr"><is>(.*?)</is>', move_to_table, source.read(name).decode())
            target.writestr(name, xml.replace("</Types>", f"{content_type}</Types>"))
        target.writestr("xl/sharedStrings.xml", f'<sst xmlns="{SHEET_MAIN_NS}">{"".join(items)}</sst>')
    return output.getvalue()


def post_file(client, path, content, **fields):
    return client.post(f"/imports/{path}", data={"file": (io.BytesIO(content), "list"), **fields})
