"""Defaults for `gunicorn purlbook.wsgi:app`. WEB_CONCURRENCY sets the number of processes."""

# Threads keep a process responsive while one request waits for an upload or for SMTP.
worker_class = "gthread"
threads = 4
