"""The changes that a key rotation makes to a Tink keyset in JSON. The primary key encrypts; every key decrypts."""

import json

from snapline.adapters.media_storage import generate_keyset


def add_key(keyset_json: str) -> str:
    keyset = json.loads(keyset_json)
    return json.dumps(keyset | {"key": keyset["key"] + json.loads(generate_keyset())["key"]})


def promote_newest_key(keyset_json: str) -> str:
    keyset = json.loads(keyset_json)
    return json.dumps(keyset | {"primaryKeyId": keyset["key"][-1]["keyId"]})


def remove_secondary_keys(keyset_json: str) -> str:
    keyset = json.loads(keyset_json)
    return json.dumps(keyset | {"key": [key for key in keyset["key"] if key["keyId"] == keyset["primaryKeyId"]]})


def is_newest_key_primary(keyset_json: str) -> bool:
    keyset = json.loads(keyset_json)
    return bool(keyset["primaryKeyId"] == keyset["key"][-1]["keyId"])
