"""`snapline serve`."""

import click
import uvicorn
from uvicorn.supervisors import Multiprocess

from snapline.config.limits import MAX_SOCKET_MESSAGE_BYTES
from snapline.config.logs import configure_logging
from snapline.config.settings import Settings

# Longer than the idle timeout of common proxies, which answer 502 when the server closes a connection that they reuse.
KEEP_ALIVE_TIMEOUT_SECONDS = 125
# A new process answers Uvicorn's health check only after its imports, which under load exceed the default of 5 seconds.
HEALTH_CHECK_TIMEOUT_SECONDS = 120


class ProcessSupervisor(Multiprocess):
    def terminate_all(self) -> None:
        """Closes the port first. Otherwise new connections would wait, unanswered, until the last request finishes."""
        for listening_socket in self.sockets:
            listening_socket.close()
        super().terminate_all()


@click.command("serve")
def serve_api() -> None:
    """Serve the API on API_HOST and API_PORT."""
    run_uvicorn("snapline.main:app", Settings())


def run_uvicorn(app_path: str, settings: Settings) -> None:
    configure_logging(settings.log_level)
    config = uvicorn.Config(
        app_path,
        host=settings.api_host,
        port=settings.api_port,
        workers=settings.api_process_count,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_graceful_shutdown=settings.shutdown_timeout_seconds,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        server_header=False,
        log_config=None,
        # It would record share tokens and invitation codes. RequestLogMiddleware replaces it.
        access_log=False,
    )
    if settings.api_process_count == 1:
        uvicorn.Server(config).run()
    else:
        ProcessSupervisor(config, sockets=[config.bind_socket()]).run()
