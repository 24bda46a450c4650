"""The server's Celery app with a prefix on every Redis key, so that stacks can share a broker."""

import os

from bongsu.worker import app

app.conf.broker_transport_options = {
    **app.conf.broker_transport_options,
    "global_keyprefix": os.environ["BROKER_KEY_PREFIX"],
}
