"""Process-wide settings for a server worker."""

import ctypes
import gc
import platform
import resource

# Parameters of mallopt(3).
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
MAX_RETAINED_BYTES = 2 * 1024 * 1024


def raise_open_file_limit(file_count: int) -> None:
    """Allow file_count open files, or as many as the hard limit does. The usual default is 1024."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    if soft_limit < file_count:
        resource.setrlimit(resource.RLIMIT_NOFILE, (min(file_count, hard_limit), hard_limit))


def tune_memory_management() -> None:
    """Call this once, after the application is loaded."""
    # A full collection would otherwise visit every imported object while all sockets wait.
    gc.collect()
    gc.freeze()
    # By default each thread keeps the memory of its largest job: 19 MiB for a password hash.
    if platform.libc_ver()[0] == "glibc":
        for parameter in (M_TRIM_THRESHOLD, M_MMAP_THRESHOLD):
            ctypes.CDLL(None).mallopt(parameter, MAX_RETAINED_BYTES)
