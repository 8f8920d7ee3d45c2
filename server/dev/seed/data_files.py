"""Reads the files in `data/` into validated records."""

import csv
import tomllib
from pathlib import Path
from typing import Any, TypeVar

from pydantic import BaseModel

DATA_DIRECTORY = Path(__file__).parent / "data"

RowT = TypeVar("RowT", bound=BaseModel)


def read_csv(file_name: str, row_type: type[RowT]) -> list[RowT]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return [row_type.model_validate(row) for row in csv.DictReader(file)]


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
