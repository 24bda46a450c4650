import asyncio
import inspect

TIMEOUT_SEC = 60


async def wait_until(condition):
    """Return the first truthy result of `condition`, which may be a coroutine function."""
    async with asyncio.timeout(TIMEOUT_SEC):
        while True:
            result = condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(0.02)
