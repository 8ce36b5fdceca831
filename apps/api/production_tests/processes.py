import os
import signal
import socket
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Self

from production_tests.polling import wait_until


class Process:
    """A process group that a test can kill, suspend and restart. Its output goes to `log_path`."""

    def __init__(
        self,
        command: list[str],
        environment: dict[str, str],
        log_path: Path,
        port: int | None = None,
    ) -> None:
        self.command = command
        self.environment = environment
        self.log_path = log_path
        self.port = port

    @property
    def pid(self) -> int:
        return self._popen.pid

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.kill()

    def start(self) -> None:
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

    def kill(self) -> None:
        # The group is already gone if the process failed to start.
        with suppress(ProcessLookupError):
            os.killpg(self._popen.pid, signal.SIGKILL)
        self._popen.wait()
        # A child that shares the listening socket can outlive its parent for a moment.
        if self.port:
            wait_until(lambda: not self._is_port_open(), f"port {self.port} to close")

    def restart(self) -> None:
        self.kill()
        self.start()

    def read_log(self) -> str:
        return self.log_path.read_text()

    @contextmanager
    def simulate_crash(self) -> Iterator[None]:
        """Refuse connections inside the block, then restart."""
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def simulate_hang(self) -> Iterator[None]:
        """Accept connections inside the block, but never answer."""
        os.killpg(self._popen.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self._popen.pid, signal.SIGCONT)

    def _is_listening(self) -> bool:
        if self._popen.poll() is not None:
            raise RuntimeError(f"{self.log_path.stem} exited:\n{self.read_log()}")
        return self._is_port_open()

    def _is_port_open(self) -> bool:
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self.port)) == 0
