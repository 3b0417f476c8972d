from collections.abc import Callable
from concurrent.futures import Future
from threading import Lock
from typing import ParamSpec, TypeVar

import gevent

# A second job would take a core from other requests, which doubles event latency during sign-ins.
# Shrinking the pool instead would queue DNS lookups, which share it, behind the jobs.
JOB_LOCK = Lock()

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread_pool(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run a CPU-bound function on a native thread, so the worker keeps serving its sockets.

    End the transaction first: otherwise a database connection is held for the whole call.
    """
    # The future carries an exception to the caller; gevent would also print it as unhandled.
    future: Future[Result] = Future()

    def resolve_future() -> None:
        try:
            future.set_result(function(*args, **kwargs))
        except Exception as error:
            future.set_exception(error)

    with JOB_LOCK:
        gevent.get_hub().threadpool.apply(resolve_future)
    return future.result()
