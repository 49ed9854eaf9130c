import contextlib
import os
import signal
import socket
import subprocess
import time

LOOPBACK = "127.0.0.1"
# Far above the usual wait, so that a busy machine does not fail a test.
WAIT_TIMEOUT_SECONDS = 120


def wait_until(get_value, description):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s for {description}.")
        time.sleep(0.1)
    return value


def reserve_port(exit_stack):
    """Return a loopback port that stays ours while its server is stopped.

    The socket is bound but does not listen. So it refuses connections, and a server that also sets
    SO_REUSEADDR can listen on the same port.
    """
    reservation = exit_stack.enter_context(socket.socket())
    reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    reservation.bind((LOOPBACK, 0))
    return reservation.getsockname()[1]


class Process:
    """A command in its own process group, so that a signal reaches its workers too."""

    def __init__(self, command, *, log_path, port=None, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.port = port
        self.popen_options = popen_options
        self.popen = None

    @property
    def is_running(self):
        return self.popen is not None and self.popen.poll() is None

    def launch(self):
        with self.log_path.open("a") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.popen_options,
            )

    def is_ready(self):
        if not self.is_running:
            raise RuntimeError(f"{self.command} exited:\n{self.read_log()[-4000:]}")
        if self.port is None:
            return True
        with socket.socket() as probe:
            return probe.connect_ex((LOOPBACK, self.port)) == 0

    def start(self):
        """Launch the process unless it is running, and wait for its port."""
        if not self.is_running:
            self.launch()
        wait_until(self.is_ready, f"{self.log_path.stem} to listen")

    def send_signal(self, signal_number):
        if self.popen is not None:
            with contextlib.suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal_number)

    def kill(self):
        self.send_signal(signal.SIGKILL)
        if self.popen is not None:
            self.popen.wait()
            self.popen = None

    @contextlib.contextmanager
    def stopped(self):
        """Within this context, connections are cut and new ones are refused."""
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextlib.contextmanager
    def frozen(self):
        """Within this context, connections are accepted and get no answer."""
        self.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.send_signal(signal.SIGCONT)

    def read_log(self):
        return self.log_path.read_text(errors="replace")
