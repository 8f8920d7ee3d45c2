"""One log line per request, and the request id on every line that a request logs."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

LOG_FORMAT = "%(asctime)s %(levelname)s request_id=%(request_id)s %(name)s: %(message)s"
EMAIL_ADDRESS = re.compile(r"[^\s@]{1,64}@[\w.-]+")

logger = logging.getLogger(__name__)


class RequestFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__(LOG_FORMAT)

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.get("request_id", "-") if has_request_context() else "-"
        # The message of an unexpected exception can quote the values of a request.
        return EMAIL_ADDRESS.sub("[email]", super().format(record))


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RequestFormatter())
    logging.basicConfig(level=level, handlers=[handler])


def register_request_logging(app: Flask) -> None:
    @app.before_request
    def start_request() -> None:
        g.request_id = uuid4().hex
        g.start_time = time.perf_counter()

    @app.after_request
    def log_response(response: Response) -> Response:
        duration_ms = (time.perf_counter() - g.start_time) * 1000
        # The route template is logged instead of the URL, which can contain user input.
        logger.info(
            "%s %s %d %.1f ms", request.method, request.url_rule, response.status_code, duration_ms
        )
        response.headers["X-Request-Id"] = g.request_id
        return response
