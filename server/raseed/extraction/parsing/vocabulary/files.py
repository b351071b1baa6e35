"""Loads this directory's TOML files."""

import tomllib
from functools import cache
from pathlib import Path


@cache
def load_vocabulary(name: str) -> dict[str, list[str]]:
    return tomllib.loads(Path(__file__).with_name(f"{name}.toml").read_text("utf-8"))
