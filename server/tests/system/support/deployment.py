"""A production deployment in a temporary directory, with a PostgreSQL cluster, Redis and SMTP server of its own."""

import os
import secrets
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psycopg
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from snapline.adapters.media_storage import generate_keyset
from tests.support.accounts import PASSWORD, generate_email
from tests.support.processes import TIMEOUT_SECONDS, ServerProcess, find_free_ports, is_port_open


def run_program(*arguments, **options):
    """Returns the standard output. Raises when the program fails."""
    return subprocess.check_output(list(map(str, arguments)), text=True, **options).strip()


def find_postgresql_program(name):
    return Path(run_program("pg_config", "--bindir"), name)


class ApiProcess(ServerProcess):
    def __init__(self, snapline_command, directory, environment):
        [self.port] = find_free_ports(1)
        self.url = f"http://127.0.0.1:{self.port}"
        super().__init__(
            [*snapline_command, "serve"],
            directory / f"api-{self.port}.log",
            lambda: is_port_open(self.port),
            env=environment | {"API_PORT": str(self.port)},
        )

    def create_client(self, **options):
        limits = httpx.Limits(max_connections=None)
        return httpx.Client(base_url=self.url, timeout=TIMEOUT_SECONDS, limits=limits, trust_env=False, **options)

    def create_user(self):
        """Returns a client that is signed in to a new account."""
        client = self.create_client()
        client.headers["Authorization"] = f"Bearer {post_signup(client).raise_for_status().json()['accessToken']}"
        return client


def post_signup(client, **options):
    body = {"email": generate_email(), "password": PASSWORD, "displayName": "Test User"}
    return client.post("/auth/signup", json=body, **options)


class Deployment:
    def __init__(self, exit_stack, program_directory, environment):
        self._exit_stack = exit_stack
        self._python_path = program_directory / "python"
        # `poetry -C server install` gives the script a relative shebang, which fails in another working directory.
        self._snapline_command = [self._python_path, program_directory / "snapline"]
        self.directory = self._create_directory()
        (self.directory / "media").mkdir()
        database_port, redis_port, smtp_port = find_free_ports(3)
        self.database_url = f"postgresql://snapline@127.0.0.1:{database_port}/postgres"
        self.redis_url = f"redis://127.0.0.1:{redis_port}"
        self.postgresql = self._start_postgresql(database_port)
        self.redis = self._start_redis(redis_port)
        self.mailbox = self._start_smtp_server(smtp_port)
        # Nothing is inherited, so no variable of the caller can select another database or the checkout's code.
        self.environment = {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "MEDIA_DIRECTORY": str(self.directory / "media"),
            "MEDIA_KEYSET": generate_keyset(),
            "TOKEN_SECRET": secrets.token_urlsafe(),
            "PUBLIC_URL": "https://snapline.example.com",
            "MAIL_FROM": "snapline@example.com",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "BCRYPT_ROUNDS": "4",
        } | environment

    def run_command(self, *arguments, check=True):
        return subprocess.run(
            [*self._snapline_command, *arguments],
            env=self.environment,
            cwd=self.directory,
            stdout=subprocess.PIPE,
            text=True,
            check=check,
        )

    def start_api(self, **environment):
        api = ApiProcess(self._snapline_command, self.directory, self.environment | environment)
        return self._start_process(api)

    def start_celery(self, *arguments):
        command = [self._python_path, "-m", "celery", "--quiet", "--app", "snapline.worker", *arguments]
        log_path = self.directory / f"celery-{secrets.token_hex(4)}.log"
        return self._start_process(ServerProcess(command, log_path, env=self.environment))

    def start_worker(self):
        return self.start_celery("worker", "--concurrency=2", "--without-mingle", "--without-gossip")

    def start_drive_worker(self):
        options = ["--queues=drives", "--pool=threads", "--concurrency=16", "--hostname=drives@%h"]
        return self.start_celery("worker", *options, "--without-mingle", "--without-gossip")

    def query_rows(self, statement, parameters=None):
        with psycopg.connect(self.database_url) as connection:
            return connection.execute(statement, parameters).fetchall()

    def _create_directory(self):
        return Path(self._exit_stack.enter_context(TemporaryDirectory(prefix="snapline-")))

    def _start_process(self, process):
        self._exit_stack.enter_context(process).wait_until_ready()
        return process

    def _start_postgresql(self, port):
        directory = self._create_directory()
        # PostgreSQL refuses to run as root.
        user = "nobody" if os.geteuid() == 0 else os.geteuid()
        shutil.chown(directory, user)
        options = ["--username=snapline", "--auth=trust", "--locale=C.UTF-8", "--no-sync"]
        run_program(find_postgresql_program("initdb"), *options, directory / "data", user=user, cwd=directory)
        process = ServerProcess(
            [find_postgresql_program("postgres"), "-D", directory / "data", "-h", "127.0.0.1", "-p", port, "-k", ""],
            directory / "postgresql.log",
            lambda: subprocess.call([find_postgresql_program("pg_isready"), "-q", "-d", self.database_url]) == 0,
            user=user,
        )
        self._start_process(process)
        # SIGKILL would leave the cluster's shared memory allocated.
        self._exit_stack.callback(process.stop, signal.SIGQUIT)
        return process

    def _start_redis(self, port):
        arguments = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
        return self._start_process(ServerProcess(arguments, self.directory / "redis.log", lambda: is_port_open(port)))

    def _start_smtp_server(self, port):
        handler = Mailbox(self.directory / "mail")
        controller = Controller(
            handler, hostname="127.0.0.1", port=port, server_hostname="localhost", ready_timeout=TIMEOUT_SECONDS
        )
        controller.start()
        self._exit_stack.callback(controller.stop)
        return handler.mailbox


@contextmanager
def create_deployment(program_directory=Path(sys.executable).parent, **environment):
    """The database is empty and no Snapline process is running. On exit, every process is stopped."""
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack, program_directory, environment)
