"""Installs the server and the files of deploy/ in a directory, changing only paths and ports."""

import configparser
import os
import shlex
import shutil
import subprocess
from pathlib import Path

from dotenv import dotenv_values

from deployment_tests.stack.processes import LOOPBACK

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
DEPLOY_DIRECTORY = SERVER_DIRECTORY.parent / "deploy"


def install_server(directory: Path) -> None:
    """Install the server as docs/deployment.md does, without dev/ and without the dev packages."""
    for package in ("config", "tarazu"):
        shutil.copytree(SERVER_DIRECTORY / package, directory / "server" / package)
    for name in ("manage.py", "pyproject.toml", "poetry.lock", "poetry.toml"):
        shutil.copy(SERVER_DIRECTORY / name, directory / "server")
    shutil.copytree(DEPLOY_DIRECTORY, directory / "deploy")
    # Poetry installs into the active virtualenv, if there is one.
    environment = {name: value for name, value in os.environ.items() if name != "VIRTUAL_ENV"}
    command = ["poetry", "install", "--only", "main", "--compile", "--no-interaction", "--quiet"]
    subprocess.run(command, cwd=directory / "server", env=environment, check=True)


def get_python_path(directory: Path) -> Path:
    """Return the interpreter of the server that is installed in `directory`."""
    return directory / "server/.venv/bin/python"


def create_certificate(directory: Path) -> None:
    options = (
        "-x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=tarazu-test "
        f"-addext subjectAltName=IP:{LOOPBACK} -keyout privkey.pem -out fullchain.pem"
    )
    command = ["openssl", "req", *options.split()]
    subprocess.run(command, cwd=directory, check=True, capture_output=True)


def write_nginx_configuration(directory: Path, ports: dict[str, int]) -> None:
    replacements = {
        "listen 80": f"listen {LOOPBACK}:{ports['http']}",
        "listen 443": f"listen {LOOPBACK}:{ports['https']}",
        "https://tarazu.example": f"https://{LOOPBACK}:{ports['https']}",
        ":8001": f":{ports['api-1']}",
        ":8002": f":{ports['api-2']}",
        ":8101": f":{ports['websocket']}",
        "/var/log/nginx/": f"{directory}/logs/nginx-",
        "/var/lib/nginx/": f"{directory}/nginx-",
        "/run/": f"{directory}/",
        "/etc/tarazu/": f"{directory}/",
        "/srv/tarazu/": f"{directory}/",
    }
    copy_configuration("nginx.conf", directory, replacements)


def write_kannel_configuration(directory: Path, ports: dict[str, int]) -> None:
    replacements = {
        "= 13000": f"= {ports['kannel-admin']}",
        "= 13001": f"= {ports['bearerbox']}",
        "= 13013": f"= {ports['smsbox']}",
        "/var/log/kannel/": f"{directory}/logs/kannel-",
        "/etc/kannel/": f"{directory}/",
    }
    copy_configuration("kannel/kannel.conf", directory, replacements)
    (directory / "carrier.conf").write_text(
        f"group = smsc\nsmsc = fake\nport = {ports['carrier']}\n"
        f"our-host = {LOOPBACK}\nconnect-allow-ip = {LOOPBACK}\n"
    )


def copy_configuration(name: str, directory: Path, replacements: dict[str, str]) -> None:
    text = (DEPLOY_DIRECTORY / name).read_text()
    for old_text, new_text in replacements.items():
        if old_text not in text:
            raise ValueError(f"deploy/{name} does not contain {old_text!r}.")
        text = text.replace(old_text, new_text)
    (directory / Path(name).name).write_text(text)


def read_example_environment() -> dict[str, str | None]:
    return dotenv_values(DEPLOY_DIRECTORY / "tarazu.env.example")


def read_unit_command(unit_name: str, directory: Path, port: int | None = None) -> list[str]:
    """Return the unit's ExecStart command, with the memory settings that systemd would apply."""
    unit = configparser.ConfigParser(interpolation=None)
    unit.read(
        DEPLOY_DIRECTORY / "systemd" / name for name in (unit_name, "tarazu-.service.d/common.conf")
    )
    command = unit["Service"]["ExecStart"].replace("%i", str(port))
    for path in ("/srv/tarazu", "/var/lib/tarazu"):
        command = command.replace(path, str(directory))
    if unit_name == "tarazu-worker.service":
        # Emulates Restart=always. Celery exits if a task ends across a Redis reconnection.
        command = f"sh -c 'while :; do {command}; sleep {unit['Service']['RestartSec']}; done'"
    limit_bytes = int(unit["Service"]["LimitDATA"].removesuffix("M")) * 1024 * 1024
    variables = shlex.split(unit["Service"]["Environment"])
    return ["env", *variables, "prlimit", f"--data={limit_bytes}", *shlex.split(command)]
