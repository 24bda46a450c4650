"""Reads the files that a provider passes to a command."""

import tomllib
from math import inf
from pathlib import Path
from typing import TypeVar

import charset_normalizer
from pydantic import BaseModel, ValidationError

from bongsu.errors import ApiError

Model = TypeVar("Model", bound=BaseModel)

MAX_FILE_MEGABYTES = 10
ENCODINGS = ["utf_8", "utf_16", "cp949"]


class InputFileError(ApiError):
    status_code = 422
    code = "invalid_file"

    def __init__(self, path: Path, *messages: str) -> None:
        super().__init__("\n".join(f"{path}: {message}" for message in messages))


def read_input_file(path: Path) -> bytes:
    max_byte_count = MAX_FILE_MEGABYTES * 1024 * 1024
    try:
        with path.open("rb") as file:
            content = file.read(max_byte_count + 1)
    except OSError as error:
        raise InputFileError(path, str(error.strerror)) from error
    if len(content) > max_byte_count:
        raise InputFileError(path, f"the file is larger than {MAX_FILE_MEGABYTES} MB")
    return content


def decode_text(content: bytes, path: Path) -> str:
    # The default threshold takes names that mix scripts, such as "EPS실", for a wrong decoding.
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=inf).best()
    if match is None:
        raise InputFileError(path, "the file is not UTF-8, UTF-16 or CP949 text")
    return str(match)


def load_toml_file(path: Path, model: type[Model]) -> Model:
    try:
        return model.model_validate(tomllib.loads(decode_text(read_input_file(path), path)))
    except tomllib.TOMLDecodeError as error:
        raise InputFileError(path, f"invalid TOML: {error}") from error
    except ValidationError as error:
        messages = [f"{_format_key(item['loc'])}: {item['msg']}" for item in error.errors()]
        raise InputFileError(path, *messages) from error


def _format_key(location: tuple[int | str, ...]) -> str:
    """Format ("floor_plans", 0, "floor") as "floor_plans, entry 1, floor"."""
    return ", ".join(f"entry {part + 1}" if isinstance(part, int) else part for part in location)
