from io import BytesIO
from uuid import uuid4

from PIL import Image

TODAY = "2027-01-09"
ITEMS = [
    {"label": "Mains lamp lit", "result": "pass"},
    {"label": "Battery test", "result": "fail"},
    {"label": "Hot work supervised", "result": "na"},
]


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (80, 60), "gray")).save(output, image_format, **options)
    return output.getvalue()


class InspectionClient:
    """Calls the inspection routes of one site as one user."""

    def __init__(self, client, site, user):
        self.client = client
        self.site_id = str(site.id)
        self.user = user

    async def send_request(self, method, path, **options):
        return await self.client.request(
            method, f"/inspections{path}", headers=self.user.headers, **options
        )

    async def post_record(self, **fields):
        defaults = {"id": str(uuid4()), "siteId": self.site_id, "date": TODAY, "items": ITEMS}
        return await self.send_request("POST", "", json=defaults | fields)

    async def create_record(self, **fields):
        return (await self.post_record(**fields)).raise_for_status().json()

    async def put_record(self, record, **fields):
        body = {"date": TODAY, "items": ITEMS} | fields
        return await self.send_request("PUT", f"/{record['id']}", json=body)

    async def delete_record(self, record):
        return await self.send_request("DELETE", f"/{record['id']}")

    async def reload_record(self, record):
        return (await self.send_request("GET", f"/{record['id']}")).raise_for_status().json()

    async def get_page(self, **parameters):
        response = await self.send_request("GET", "", params={"siteId": self.site_id} | parameters)
        return response.raise_for_status().json()

    async def put_photo(self, record, content=None, photo_id=None):
        files = {"file": ("photo.jpg", content or encode_image(), "image/jpeg")}
        path = f"/{record['id']}/photos/{photo_id or uuid4()}"
        return await self.send_request("PUT", path, files=files)

    async def add_photos(self, record, photo_count):
        photo_ids = [str(uuid4()) for _ in range(photo_count)]
        for photo_id in photo_ids:
            (await self.put_photo(record, photo_id=photo_id)).raise_for_status()
        return photo_ids

    async def delete_photo(self, record, photo_id):
        return await self.send_request("DELETE", f"/{record['id']}/photos/{photo_id}")

    async def get_photo_ids(self, record):
        return [photo["id"] for photo in (await self.reload_record(record))["photoDetails"]]
