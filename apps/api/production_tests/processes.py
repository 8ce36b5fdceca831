import os
import signal
import socket
import subprocess
from contextlib import contextmanager, suppress

from production_tests.polling import wait_until


class Process:
    """A process group that a test can kill, suspend and restart. Its output goes to `log_path`."""

    def __init__(self, command, environment, log_path, port=None):
        self.command = command
        self.environment = environment
        self.log_path = log_path
        self.port = port

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception_info):
        self.kill()

    def start(self):
        with self.log_path.open("a") as log_file:
            self._popen = subprocess.Popen(
                self.command,
                env=self.environment,
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        if self.port:
            wait_until(self._is_listening, f"{self.log_path.stem} to listen on port {self.port}")

    def kill(self):
        # The group is already gone if the process failed to start.
        with suppress(ProcessLookupError):
            os.killpg(self._popen.pid, signal.SIGKILL)
        self._popen.wait()

    def restart(self):
        self.kill()
        self.start()

    def read_log(self):
        return self.log_path.read_text()

    @contextmanager
    def simulate_crash(self):
        """Refuse connections inside the block, then restart."""
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def simulate_hang(self):
        """Accept connections inside the block, but never answer."""
        os.killpg(self._popen.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self._popen.pid, signal.SIGCONT)

    def _is_listening(self):
        if self._popen.poll() is not None:
            raise RuntimeError(f"{self.log_path.stem} exited:\n{self.read_log()}")
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self.port)) == 0
