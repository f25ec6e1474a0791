from zipfile import ZipFile

import pytest
from hatchling.builders.wheel import WheelBuilder


@pytest.fixture(scope="module")
def wheel_paths(pytestconfig, tmp_path_factory):
    builder = WheelBuilder(str(pytestconfig.rootpath))
    [wheel] = builder.build(directory=str(tmp_path_factory.mktemp("wheel")), versions=["standard"])
    with ZipFile(wheel) as archive:
        return set(archive.namelist())


def test_wheel_contains_every_migration(wheel_paths, pytestconfig):
    root = pytestconfig.rootpath
    migration_paths = {
        path.relative_to(root).as_posix() for path in root.glob("sweepline/migrations/**/*.py")
    }

    assert migration_paths <= wheel_paths


def test_wheel_contains_only_the_server_package(wheel_paths):
    packages = {path.split("/")[0] for path in wheel_paths if path.endswith(".py")}

    assert packages == {"sweepline"}
