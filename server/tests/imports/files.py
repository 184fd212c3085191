import csv
import io

from openpyxl import Workbook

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


def post_file(client, path, content, **fields):
    return client.post(f"/imports/{path}", data={"file": (io.BytesIO(content), "list"), **fields})
