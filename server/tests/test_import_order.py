"""Imports between packages point one way, so there are no cycles."""

import ast

import pytest

from dev.databases import SERVER_DIRECTORY

SOURCE_DIRECTORY = SERVER_DIRECTORY / "purlbook"
# A feature package may import only the packages after it.
FEATURE_PACKAGES = [
    "account",
    "moderation",
    "explore",
    "feed",
    "reports",
    "articles",
    "likes",
    "steps",
    "projects",
    "auth",
    "users",
    "photos",
    "notifications",
]
SHARED_PACKAGES = ["api", "models"]
# The modules that assemble the features into a process.
ASSEMBLY_MODULES = ["blueprints.py", "scheduler.py", "wsgi.py"]


def find_imported_features(paths):
    names = []
    for path in paths:
        for node in ast.walk(ast.parse(path.read_bytes())):
            if isinstance(node, ast.Import):
                names += [alias.name for alias in node.names]
            elif isinstance(node, ast.ImportFrom):
                names += [f"{node.module}.{alias.name}" for alias in node.names]
    packages = {name.split(".")[1] for name in names if name.startswith("purlbook.")}
    return packages.intersection(FEATURE_PACKAGES)


def test_every_package_is_listed():
    packages = {path.parent.name for path in SOURCE_DIRECTORY.glob("*/__init__.py")}

    assert packages == {*FEATURE_PACKAGES, *SHARED_PACKAGES}


@pytest.mark.parametrize("package", FEATURE_PACKAGES)
def test_feature_imports_only_later_features(package):
    permitted_features = set(FEATURE_PACKAGES[FEATURE_PACKAGES.index(package) :])

    assert find_imported_features((SOURCE_DIRECTORY / package).rglob("*.py")) <= permitted_features


@pytest.mark.parametrize("directory", [".", *SHARED_PACKAGES])
def test_shared_code_imports_no_feature(directory):
    paths = (SOURCE_DIRECTORY / directory).glob("*.py")

    assert not find_imported_features(path for path in paths if path.name not in ASSEMBLY_MODULES)
