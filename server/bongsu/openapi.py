"""`python -m bongsu.openapi` prints the OpenAPI document."""

import json

from bongsu.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
