"""A private SeaweedFS server with an S3 gateway."""

import json
import secrets
from contextlib import contextmanager

import boto3

from tests.support.processes import ServerProcess, find_free_ports, is_port_open

BUCKET = "snapline"
PORT_OPTIONS = [
    f"{service}.port{suffix}" for service in ["master", "volume", "filer", "s3"] for suffix in ["", ".grpc"]
]


@contextmanager
def run_s3_server(directory):
    """Yields the settings that select an empty bucket on the server."""
    access_key, secret_key = secrets.token_hex(8), secrets.token_hex(16)
    identity = {
        "name": "test",
        "credentials": [{"accessKey": access_key, "secretKey": secret_key}],
        "actions": ["Admin"],
    }
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    ports = dict(zip(PORT_OPTIONS, find_free_ports(len(PORT_OPTIONS)), strict=True))
    options = ports | {
        "dir": directory,
        "ip": "127.0.0.1",
        "ip.bind": "127.0.0.1",
        "master.peers": "none",
        "master.telemetry": "false",
        "master.volumeSizeLimitMB": 64,
        "volume.max": 32,
        "s3": "true",
        "s3.config": "s3.json",
        "s3.port.iceberg": 0,
        "filer.localSocket": "filer.sock",
        "s3.localSocket": "s3.sock",
    }
    arguments = ["weed", "-logtostderr", "server", *(f"-{name}={value}" for name, value in options.items())]
    endpoint_url = f"http://127.0.0.1:{ports['s3.port']}"
    with ServerProcess(arguments, directory / "weed.log", lambda: is_port_open(ports["s3.port"])) as server:
        server.wait_until_ready()
        credentials = {"aws_access_key_id": access_key, "aws_secret_access_key": secret_key}
        boto3.client("s3", "us-east-1", endpoint_url=endpoint_url, **credentials).create_bucket(Bucket=BUCKET)
        yield {
            "s3_bucket": BUCKET,
            "s3_endpoint_url": endpoint_url,
            "s3_access_key_id": access_key,
            "s3_secret_access_key": secret_key,
        }
