import json

import pytest

from sweepline.geocoding.importer import import_map
from sweepline.geocoding.map_files import MapFileError

ROAD_COORDINATES = [[-87.637, 41.88], [-87.637, 41.90]]
POINT_ON_ROAD = {"lat": 41.89, "lng": -87.637}

OSM_XML = """<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6">
  <node id="1" lat="41.88" lon="-87.6372"/>
  <node id="2" lat="41.90" lon="-87.6372"/>
  <node id="3" lat="41.88" lon="-87.637"/>
  <node id="4" lat="41.90" lon="-87.637"/>
  <node id="5" lat="41.892" lon="-87.634">
    <tag k="place" v="neighbourhood"/><tag k="name" v="River North"/>
  </node>
  <node id="6" lat="41.89" lon="-87.637">
    <tag k="highway" v="bus_stop"/><tag k="name" v="Bus stop"/>
  </node>
  <way id="1">
    <nd ref="1"/><nd ref="2"/><tag k="highway" v="secondary"/><tag k="name" v="N Orleans St"/>
  </way>
  <way id="2">
    <nd ref="3"/><nd ref="4"/><tag k="railway" v="subway"/><tag k="name" v="Brown Line"/>
  </way>
</osm>
"""


def build_geojson(properties, coordinates=ROAD_COORDINATES, **members):
    geometry = {"type": "LineString", "coordinates": coordinates}
    feature = {"type": "Feature", "properties": properties, "geometry": geometry}
    collection = {"type": "FeatureCollection", **members, "features": [feature]}
    return json.dumps(collection, ensure_ascii=False)


@pytest.fixture
def import_text(app, session_factory, tmp_path):
    async def write_and_import(text, file_name="roads.geojson", encoding="utf-8"):
        path = tmp_path / file_name
        path.write_text(text, encoding=encoding)
        async with session_factory.begin() as session:
            await import_map(session, path)
            await app.state.geocoder.refresh(session)

    return write_and_import


@pytest.fixture
def fetch_address(admin_client):
    async def fetch_road_address():
        return (await admin_client.get("/address", params=POINT_ON_ROAD)).json()["address"]

    return fetch_road_address


async def test_osm_import_keeps_only_roads_and_districts(import_text, fetch_address):
    await import_text(OSM_XML, "city.osm")

    assert await fetch_address() == "N Orleans St, River North"


async def test_import_prints_the_feature_counts(import_text, capsys):
    await import_text(OSM_XML, "city.osm")

    assert "Imported city.osm: road_count=1, district_count=1" in capsys.readouterr().out


async def test_geojson_with_a_byte_order_mark_keeps_chinese_names(import_text, fetch_address):
    await import_text(build_geojson({"name": "延安东路"}), encoding="utf-8-sig")

    assert await fetch_address() == "延安东路"


async def test_name_property_is_case_insensitive(import_text, fetch_address):
    await import_text(build_geojson({"NAME": "N Orleans St"}))

    assert await fetch_address() == "N Orleans St"


async def test_projected_coordinates_are_converted_to_wgs_84(import_text, fetch_address):
    crs = {"type": "name", "properties": {"name": "urn:ogc:def:crs:EPSG::3857"}}
    coordinates = [[-9_755_706, 5_143_000], [-9_755_706, 5_146_000]]

    await import_text(build_geojson({"name": "N Orleans St"}, coordinates, crs=crs))

    assert await fetch_address() == "N Orleans St"


async def test_import_replaces_the_features_of_the_same_file_name(import_text, fetch_address):
    await import_text(build_geojson({"name": "N Orleans St"}))

    await import_text(build_geojson({"name": "延安东路"}, [[121.47, 31.23], [121.48, 31.23]]))

    assert await fetch_address() == "41.89000, -87.63700"


async def test_import_keeps_the_features_of_other_file_names(import_text, fetch_address):
    await import_text(build_geojson({"name": "N Orleans St"}), "chicago.geojson")
    shanghai = build_geojson({"name": "延安东路"}, [[121.47, 31.23], [121.48, 31.23]])

    await import_text(shanghai, "shanghai.geojson")

    assert await fetch_address() == "N Orleans St"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "not a readable"),
        (build_geojson({"name": "N Orleans St"})[:-20], "not a readable"),
        (build_geojson({"street": "N Orleans St"}), "'name' property"),
        (build_geojson({"name": "延安东路"}, [[31.23, 121.47], [31.23, 121.48]]), "order"),
    ],
    ids=["empty", "truncated", "unnamed", "swapped coordinates"],
)
async def test_unusable_file_is_rejected_with_its_cause(import_text, text, expected_message):
    with pytest.raises(MapFileError, match=expected_message):
        await import_text(text)


async def test_table_without_coordinates_is_rejected(import_text):
    with pytest.raises(MapFileError, match="coordinate reference system"):
        await import_text("name,district\nN Orleans St,River North\n", "roads.csv")


@pytest.mark.filterwarnings("ignore::RuntimeWarning:pyogrio")
async def test_feature_with_an_invalid_geometry_is_reported(import_text, capsys):
    collection = json.loads(build_geojson({"name": "N Orleans St"}))
    invalid_collection = json.loads(build_geojson({"name": "W Oak St"}, [["n/a", 41], [-87, 41]]))
    collection["features"] += invalid_collection["features"]

    await import_text(json.dumps(collection))

    assert "Skipped name='W Oak St'" in capsys.readouterr().err


async def test_scheduled_job_loads_a_new_import(session, run_jobs, fetch_address, tmp_path):
    path = tmp_path / "roads.geojson"
    path.write_text(build_geojson({"name": "N Orleans St"}))
    await import_map(session, path)
    await session.commit()

    await run_jobs()

    assert await fetch_address() == "N Orleans St"
