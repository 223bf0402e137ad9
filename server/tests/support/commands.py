from click.testing import CliRunner
from pydantic import SecretStr

from snapline import cli


def run_command(settings, *arguments, **setting_overrides):
    """Runs `snapline` in this process, with the settings as environment variables."""
    environment = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in (settings.model_dump(exclude_none=True) | setting_overrides).items()
    }
    return CliRunner().invoke(cli.main, arguments, env=environment, catch_exceptions=False)
