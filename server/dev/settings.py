from pathlib import Path

from pydantic import SecretStr

from purlbook.settings import Settings


def build_settings(database_url: str, media_directory: Path, smtp_port: int = 2525) -> Settings:
    """Return every setting, so development and tests ignore a production `.env` file."""
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key=SecretStr("development-only-key-that-protects-no-real-data"),
        media_directory=media_directory,
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        mail_from="Purlbook <hello@example.com>",
    )
