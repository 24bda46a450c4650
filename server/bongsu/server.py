import uvicorn

from bongsu.settings import Settings

LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"bongsu": {"level": "INFO"}, "uvicorn.error": {"level": "INFO"}},
}


def run_server(settings: Settings, *, host: str, port: int, workers: int) -> None:
    """Serve until a signal arrives. Each worker reads its settings from the environment."""
    uvicorn.run(
        "bongsu.app:create_app",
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
