from pathlib import Path

import pytest
from click.testing import CliRunner

from dev.__main__ import prepare_database
from dev.settings import DevelopmentEnvironment, get_api_address


@pytest.fixture
def env_file(tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> Path:
    path = tmp_path / ".env"
    monkeypatch.setitem(DevelopmentEnvironment.model_config, "env_file", path)
    for name in DevelopmentEnvironment.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    return path


@pytest.mark.usefixtures("env_file")
def test_api_listens_on_loopback_by_default() -> None:
    assert get_api_address() == "127.0.0.1:8000"


def test_env_file_overrides_a_default(env_file: Path) -> None:
    env_file.write_text("API_PORT=9000\nGOOGLE_MAPS_IOS_API_KEY=unrelated\n")

    assert get_api_address() == "127.0.0.1:9000"


def test_environment_overrides_the_env_file(
    env_file: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    env_file.write_text("API_PORT=9000\n")
    monkeypatch.setenv("API_PORT", "9001")

    assert get_api_address() == "127.0.0.1:9001"


def test_prepare_names_a_malformed_setting_in_one_line(env_file: Path) -> None:
    env_file.write_text("REDIS_URL=localhost:6379\n")

    result = CliRunner().invoke(prepare_database)

    assert result.exit_code == 1
    assert result.output == "REDIS_URL is invalid: String should match pattern '^rediss?://'\n"
