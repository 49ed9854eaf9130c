import contextlib
import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Sequence
from pathlib import Path
from typing import Any, TypeVar

LOOPBACK = "127.0.0.1"
# Far above the usual wait, so that a busy machine does not fail a test.
WAIT_TIMEOUT_SECONDS = 120

ValueT = TypeVar("ValueT")


def wait_until(get_value: Callable[[], ValueT], description: str) -> ValueT:
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s for {description}.")
        time.sleep(0.1)
    return value


def reserve_port(exit_stack: contextlib.ExitStack) -> int:
    """Return a loopback port that stays ours while its server is stopped.

    The socket is bound but does not listen. So it refuses connections, and a server that also sets
    SO_REUSEADDR can listen on the same port.
    """
    reservation = exit_stack.enter_context(socket.socket())
    reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    reservation.bind((LOOPBACK, 0))
    port: int = reservation.getsockname()[1]
    return port


class Process:
    """A command in its own process group, so that a signal reaches its workers too."""

    def __init__(
        self,
        command: Sequence[object],
        *,
        log_path: Path,
        port: int | None = None,
        **popen_options: Any,
    ) -> None:
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.port = port
        self.popen_options = popen_options
        self.popen: subprocess.Popen[bytes] | None = None

    @property
    def is_running(self) -> bool:
        return self.popen is not None and self.popen.poll() is None

    @property
    def pid(self) -> int:
        if self.popen is None:
            raise RuntimeError(f"{self.command} is not running.")
        return self.popen.pid

    def launch(self) -> None:
        with self.log_path.open("a") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.popen_options,
            )

    def is_ready(self) -> bool:
        if not self.is_running:
            raise RuntimeError(f"{self.command} exited:\n{self.read_log()[-4000:]}")
        if self.port is None:
            return True
        with socket.socket() as probe:
            return probe.connect_ex((LOOPBACK, self.port)) == 0

    def start(self) -> None:
        """Launch the process unless it is running, and wait for its port."""
        if not self.is_running:
            self.launch()
        wait_until(self.is_ready, f"{self.log_path.stem} to listen")

    def send_signal(self, signal_number: int) -> None:
        if self.popen is not None:
            with contextlib.suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal_number)

    def kill(self) -> None:
        self.send_signal(signal.SIGKILL)
        if self.popen is not None:
            self.popen.wait()
            self.popen = None

    @contextlib.contextmanager
    def stopped(self) -> Iterator[None]:
        """Within this context, connections are cut and new ones are refused."""
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextlib.contextmanager
    def frozen(self) -> Iterator[None]:
        """Within this context, connections are accepted and get no answer."""
        self.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.send_signal(signal.SIGCONT)

    def read_log(self) -> str:
        return self.log_path.read_text(errors="replace")
