import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(functions):
    """Starts each function in its own thread at the same moment, and returns their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(predicate, timeout_seconds=120):
    """Returns the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition not met: timeout_seconds={timeout_seconds}")
        time.sleep(0.05)
    return result
