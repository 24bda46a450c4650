import gc
import logging.config

import uvicorn
from fastapi import FastAPI

from bongsu.app import create_app
from bongsu.settings import Settings

logger = logging.getLogger(__name__)

LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    # At INFO, uvicorn logs the query string of every WebSocket.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"bongsu": {"level": "INFO"}},
}


def create_worker_app() -> FastAPI:
    app = create_app()
    # A full garbage collection pauses every alarm, so make it smaller and less frequent.
    gc.collect()
    gc.freeze()
    gc.set_threshold(10_000)
    return app


def run_server(settings: Settings, *, host: str, port: int, workers: int) -> None:
    """Serve until a signal arrives. Each worker reads its settings from the environment."""
    logging.config.dictConfig(LOG_CONFIG)
    logger.info("Serving on %s port %d with %d worker(s)", host, port, workers)
    uvicorn.run(
        "bongsu.server:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOG_CONFIG,
        # Query strings contain signed tokens.
        access_log=False,
        server_header=False,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=settings.trusted_proxies,
        # Longer than the 30 s heartbeat interval, so that a gateway reuses its connection.
        timeout_keep_alive=75,
        # A waiting long poll would otherwise delay the shutdown by its full duration.
        timeout_graceful_shutdown=3,
        # Compression doubles the memory per socket, and Engine.IO sends its own pings.
        ws_per_message_deflate=False,
        ws_ping_interval=None,
        # A client sends nothing but its handshake.
        ws_max_size=16 * 1024,
    )
