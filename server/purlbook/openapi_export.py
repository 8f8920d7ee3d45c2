"""Writes the OpenAPI document: `python -m purlbook.openapi_export OUTPUT_PATH`."""

import json
import sys
from pathlib import Path

from flask import Flask

from purlbook.api.openapi import build_openapi_document
from purlbook.blueprints import BLUEPRINTS


def main() -> None:
    app = Flask("purlbook", static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    Path(sys.argv[1]).write_text(json.dumps(build_openapi_document(app), indent=2) + "\n")


if __name__ == "__main__":
    main()
