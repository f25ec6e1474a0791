from sweepline.openapi import build_api_description

# The OpenAPI operation of each route, by a key such as "GET /vehicles/{vehicle_id}".
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in build_api_description()["paths"].items()
    for method, operation in operations.items()
}
