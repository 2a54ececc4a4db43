from datetime import timedelta
from io import BytesIO

from fanlight.core.clock import get_uk_today
from tests.support.files import PDF_CONTENT, build_image


def set_status(client, home, status, **fields):
    return client.put(f"/homes/{home.id}/status", json={"status": status, **fields})


def upload_photo(client, home, content=None, **fields):
    file = (BytesIO(build_image() if content is None else content), "photo.jpg", "image/jpg")
    return client.post(f"/homes/{home.id}/photos", data={"file": file, **fields})


def upload_document(client, home, content=PDF_CONTENT, file_name="epc.pdf", **fields):
    form = {"file": (BytesIO(content), file_name), "title": "EPC", **fields}
    return client.post(f"/homes/{home.id}/documents", data=form)


def build_slot_body(start_time="10:00", days_ahead=7, duration_min=30):
    day = get_uk_today() + timedelta(days=days_ahead)
    return {"date": day.isoformat(), "startTime": start_time, "durationMin": duration_min}
