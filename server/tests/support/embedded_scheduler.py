"""Runs Celery beat and a worker in one process. The argument is the path of beat's state file."""

import sys
from threading import Thread

from celery.beat import Service

from bongsu.worker import app

if __name__ == "__main__":
    Thread(target=Service(app, schedule_filename=sys.argv[1]).start, daemon=True).start()
    app.worker_main(["--quiet", "worker", "--pool=solo"])
