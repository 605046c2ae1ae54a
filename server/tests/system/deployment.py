"""Runs the production entry point under gunicorn."""

import subprocess
import sys
from pathlib import Path
from typing import NamedTuple

from tests.smtp_server import SmtpServer

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120


class Deployment(NamedTuple):
    url: str
    smtp_server: SmtpServer
    log_path: Path


def start_gunicorn(listener, environment, output):
    return subprocess.Popen(
        [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        pass_fds=[listener.fileno()],
        stdout=output,
        stderr=subprocess.STDOUT,
        text=True,
    )
