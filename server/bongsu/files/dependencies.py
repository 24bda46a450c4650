from typing import Annotated

from fastapi import Depends

from bongsu.dependencies import Context
from bongsu.files.signing import UrlSigner
from bongsu.files.storage import FileStorage


async def get_storage(context: Context) -> FileStorage:
    return FileStorage(context.settings.storage_directory)


async def get_signer(context: Context) -> UrlSigner:
    return UrlSigner(context.settings, context.clock.now())


Storage = Annotated[FileStorage, Depends(get_storage)]
Signer = Annotated[UrlSigner, Depends(get_signer)]
