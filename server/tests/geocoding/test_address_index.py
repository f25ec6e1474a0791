import pytest
from shapely import LineString, Point, box

from sweepline.geocoding.index import Address, AddressIndex

ORLEANS_STREET = LineString([(-87.637, 41.88), (-87.637, 41.90)])
FRANKLIN_STREET = LineString([(-87.636, 41.88), (-87.636, 41.90)])
RIVER_NORTH = box(-87.645, 41.885, -87.625, 41.897)
NEAR_NORTH_SIDE = box(-87.66, 41.885, -87.61, 41.91)
CHICAGO = box(-87.9, 41.6, -87.5, 42.0)


def find_address(features, lat=41.89, lng=-87.6368):
    index = AddressIndex(list(features), list(features.values()))
    return index.find_addresses([lat], [lng])[0]


def test_label_joins_road_and_district():
    address = find_address({"N Orleans St": ORLEANS_STREET, "River North": RIVER_NORTH})

    assert address == Address("N Orleans St, River North", "N Orleans St", "River North")


def test_nearest_road_is_selected():
    address = find_address({"N Franklin St": FRANKLIN_STREET, "N Orleans St": ORLEANS_STREET})

    assert address.road == "N Orleans St"


def test_label_is_the_district_when_no_road_is_near():
    address = find_address({"N Orleans St": ORLEANS_STREET, "River North": RIVER_NORTH}, lng=-87.63)

    assert address == Address("River North", None, "River North")


def test_label_is_the_coordinates_when_the_index_is_empty():
    assert find_address({}) == Address("41.89000, -87.63680", None, None)


@pytest.mark.parametrize(("lat", "expected_road"), [(0, None), (60, "Meridian Rd")])
def test_road_distance_is_measured_on_the_ground(lat, expected_road):
    # 0.0015 degrees of longitude are 167 m at the equator and 83 m at latitude 60.
    address = find_address({"Meridian Rd": LineString([(10, -1), (10, 61)])}, lat=lat, lng=10.0015)

    assert address.road == expected_road


def test_smallest_containing_boundary_is_the_district():
    address = find_address({"River North": RIVER_NORTH, "Near North Side": NEAR_NORTH_SIDE})

    assert address.district == "River North"


def test_local_boundary_takes_precedence_over_a_place_point():
    address = find_address({"River North": RIVER_NORTH, "Loop": Point(-87.636, 41.884)})

    assert address.district == "River North"


def test_place_point_takes_precedence_over_a_city_boundary():
    address = find_address({"Chicago": CHICAGO, "Loop": Point(-87.636, 41.884)})

    assert address.district == "Loop"


def test_city_boundary_is_the_district_when_no_place_point_is_near():
    address = find_address({"Chicago": CHICAGO, "Hyde Park": Point(-87.59, 41.79)})

    assert address.district == "Chicago"


def test_addresses_are_in_input_order_when_some_points_have_no_match():
    index = AddressIndex(["N Orleans St"], [ORLEANS_STREET])

    addresses = index.find_addresses([90, 41.89, -90], [0, -87.637, 180])

    assert [address.road for address in addresses] == [None, "N Orleans St", None]


def test_empty_input_gives_no_addresses():
    assert AddressIndex(["N Orleans St"], [ORLEANS_STREET]).find_addresses([], []) == []
