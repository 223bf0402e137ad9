import pytest
from pydantic import ValidationError

from snapline.config.settings import Settings


@pytest.mark.parametrize("overrides", [{"media_directory": None}, {"s3_bucket": "snapline"}])
def test_exactly_one_media_store_is_required(settings, overrides):
    with pytest.raises(ValidationError, match="exactly one of MEDIA_DIRECTORY and S3_BUCKET"):
        Settings(**settings.model_dump() | overrides)


def test_empty_variable_counts_as_absent(settings, monkeypatch):
    monkeypatch.setenv("MEDIA_KEYSET", "")

    with pytest.raises(ValidationError, match="media_keyset"):
        Settings(**settings.model_dump(exclude={"media_keyset"}))
