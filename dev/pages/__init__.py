"""The static pages of the mail sink and the fake gateway."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles

from dev.paths import FONT_DIRECTORY

STATIC_DIRECTORY = Path(__file__).parent / "static"


def create_page_app(page_file_name: str) -> FastAPI:
    """Return an app that serves the page at /, with the scripts, styles and fonts that it loads."""
    app = FastAPI(openapi_url=None)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.mount("/fonts", StaticFiles(directory=FONT_DIRECTORY))

    @app.get("/")
    async def get_page() -> FileResponse:
        return FileResponse(STATIC_DIRECTORY / page_file_name)

    return app
