from collections.abc import Callable
from concurrent.futures import Future
from typing import ParamSpec, TypeVar

import gevent

# Bounds a worker's peak memory, and the cores that sign-ins can take from other requests.
MAX_THREAD_COUNT = 2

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

    thread_pool = gevent.get_hub().threadpool
    thread_pool.maxsize = MAX_THREAD_COUNT
    thread_pool.apply(resolve_future)
    return future.result()
