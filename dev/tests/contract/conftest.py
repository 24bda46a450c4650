"""Every test in this directory runs against the real server and against the fake one."""

import pytest


@pytest.fixture(params=["real", "fake"])
def backend(request, real_backend, fake_backend):
    return real_backend if request.param == "real" else fake_backend
