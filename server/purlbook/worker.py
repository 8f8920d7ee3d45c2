"""Production entry point of the scheduled jobs: `python -m purlbook.worker`."""

from purlbook.scheduler import create_scheduler
from purlbook.wsgi import app

if __name__ == "__main__":
    create_scheduler(app).start()
