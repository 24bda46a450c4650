import pytest

from bongsu_gateway.config import ConfigError, load_config
from tests.conftest import GATEWAY_DIRECTORY

EXAMPLES_DIRECTORY = GATEWAY_DIRECTORY / "examples"
DRY_CONTACT_TOML = (EXAMPLES_DIRECTORY / "dry-contact.toml").read_text()


def get_signal(example_name, zone_number, signal_name):
    zone_ranges = load_config(EXAMPLES_DIRECTORY / example_name).build_zone_ranges()
    zones = {zone.number: zone for zone_range in zone_ranges for zone in zone_range}
    return zones[zone_number].signals[signal_name]


@pytest.mark.parametrize(
    ("example_name", "zone_number", "signal_name", "expected"),
    [
        ("dry-contact.toml", 12, "alarm", "device 1 discrete_input 11"),
        ("addressable.toml", 200, "fault", "device 1 input_register 299 bit 1"),
        ("addressable.toml", 518, "alarm", "device 1 holding_register 401 bit 1"),
    ],
)
def test_range_expands_to_a_signal_per_zone(example_name, zone_number, signal_name, expected):
    assert str(get_signal(example_name, zone_number, signal_name)) == expected


@pytest.mark.parametrize(
    ("original", "replacement", "expected_message"),
    [
        ("active_low", "active_lo", r"zones\[2\].fault.active_lo: Extra inputs"),
        ("number = 13", "number = 12", "zone 12 is defined more than once"),
        ("address = 12", "address = 11", "alarm input of zone 12 .* is also mapped"),
        ('"discrete_input", address = 0', '"discrete_input", address = 65530', "exceeds 65535"),
        ('"discrete_input", address = 12', '"input_register", address = 12', "bit is required"),
        ("address = 12", "address = 12, bit = 1", "bit does not apply"),
        ("https://", "http://", "server.url: url must start with https://"),
        ("release =", "# release =", "release is required unless self_timed"),
        ("value = 0", "value = 1", "release must differ from activate"),
        ("address = 0, value = 0", "address = 1, value = 0", "same table and address"),
        ("value = 0, device_id = 2", "value = 0", "same device_id"),
        ("value = 1", "value = 255", "0 or 1 for a coil"),
        ("pulse_sec = 1.0", "pulse_sec = 1000", "reset.pulse_sec"),
        ("[modbus]", "[modbus", "line 9"),
    ],
)
def test_mistake_is_rejected_by_name(tmp_path, original, replacement, expected_message):
    path = tmp_path / "gateway.toml"
    path.write_text(DRY_CONTACT_TOML.replace(original, replacement))

    with pytest.raises(ConfigError, match=expected_message):
        load_config(path)


def test_error_omits_the_camera_password(tmp_path):
    path = tmp_path / "gateway.toml"
    path.write_text(DRY_CONTACT_TOML.replace("rtsp://viewer:password", "rstp://viewer:hunter2"))

    with pytest.raises(ConfigError) as error:
        load_config(path)

    assert "hunter2" not in str(error.value)


def test_file_saved_with_bom_and_crlf_loads_like_a_clean_one(tmp_path):
    path = tmp_path / "gateway.toml"
    path.write_text(DRY_CONTACT_TOML, encoding="utf-8-sig", newline="\r\n")

    assert load_config(path) == load_config(EXAMPLES_DIRECTORY / "dry-contact.toml")
