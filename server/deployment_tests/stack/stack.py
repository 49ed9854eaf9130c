import contextlib
import json
import os
import secrets
import subprocess
import sys
import tempfile
from pathlib import Path
from urllib.parse import urlsplit

import requests

from deployment_tests.stack import release
from deployment_tests.stack.processes import LOOPBACK, Process, reserve_port, wait_until

API_INSTANCES = ("api-1", "api-2")
UNIT_BY_PROCESS = {
    **dict.fromkeys(API_INSTANCES, "tarazu-api@.service"),
    "websocket": "tarazu-websocket@.service",
    "worker": "tarazu-worker.service",
    "beat": "tarazu-beat.service",
}
PORT_NAMES = (
    *("http", "https", *API_INSTANCES, "websocket"),
    *("redis", "database-proxy", "object-store", "object-store-proxy"),
    *("kannel-admin", "bearerbox", "smsbox", "carrier"),
)


class Stack:
    """Every production process, on the empty database at `database_url`. A context manager.

    PostgreSQL and the object store are reached through TCP proxies, so that a test can cut or
    freeze the connection without touching their data.
    """

    def __init__(self, database_url):
        self.database_url = urlsplit(database_url)
        self.processes = {}

    def __enter__(self):
        with contextlib.ExitStack() as self.exit_stack:
            self.ports = {name: reserve_port(self.exit_stack) for name in PORT_NAMES}
            self.url = f"https://{LOOPBACK}:{self.ports['https']}"
            self.install_files()
            self.environment = self.build_environment()
            self.start_dependencies()
            self.run_manage("migrate", DATABASE_STATEMENT_TIMEOUT_MS="0")
            self.start_servers()
            self.exit_stack = self.exit_stack.pop_all()
        return self

    def __exit__(self, *exception_info):
        self.exit_stack.close()

    def install_files(self):
        temporary_directory = tempfile.TemporaryDirectory(prefix="tarazu-deploy-")
        self.directory = Path(self.exit_stack.enter_context(temporary_directory))
        # nginx's workers run as www-data.
        self.directory.chmod(0o755)
        self.log_directory = self.directory / "logs"
        self.log_directory.mkdir()
        self.certificate_path = str(self.directory / "fullchain.pem")
        release.install_server(self.directory)
        release.create_certificate(self.directory)
        release.write_nginx_configuration(self.directory, self.ports)
        release.write_kannel_configuration(self.directory, self.ports)

    def build_environment(self):
        credentials, separator, _ = self.database_url.netloc.rpartition("@")
        proxy_address = f"{credentials}{separator}{LOOPBACK}:{self.ports['database-proxy']}"
        return {
            **release.read_example_environment(),
            "PATH": os.environ["PATH"],
            # systemd runs the worker as the tarazu user, and CI as root.
            "PYTHONWARNINGS": "ignore:You're running the worker with superuser privileges",
            "SECRET_KEY": secrets.token_hex(32),
            "ALLOWED_HOSTS": LOOPBACK,
            "DATABASE_URL": self.database_url._replace(netloc=proxy_address).geturl(),
            "REDIS_URL": f"redis://{LOOPBACK}:{self.ports['redis']}/0",
            "OBJECT_STORE_URL": f"http://{LOOPBACK}:{self.ports['object-store-proxy']}",
            "OBJECT_STORE_ACCESS_KEY": "test",
            "OBJECT_STORE_SECRET_KEY": secrets.token_hex(16),
            "KANNEL_URL": f"http://{LOOPBACK}:{self.ports['smsbox']}/cgi-bin/sendsms",
            "KANNEL_PASSWORD": "REPLACE_SENDSMS_PASSWORD",
            "SMS_DLT_ENTITY_ID": "1101000000000000001",
            "SMS_DLT_TEMPLATE_IDS": "pin.en=1107000000000000001,pin.hi=1107000000000000002",
        }

    def start_dependencies(self):
        ports = self.ports
        moto_command = [sys.executable, "-m", "moto.server", "-H", LOOPBACK]
        self.launch_process("object-store", [*moto_command, "-p", ports["object-store"]])
        self.launch_proxy("object-store-proxy", LOOPBACK, ports["object-store"])
        database_address = self.database_url.hostname, self.database_url.port or 5432
        self.launch_proxy("database-proxy", *database_address)
        redis_options = ["--bind", LOOPBACK, "--port", ports["redis"], "--save", ""]
        self.launch_process("redis", ["redis-server", *redis_options])
        for box in ("bearerbox", "smsbox"):
            # As in Debian's init script, -v 4 keeps the log off the standard output.
            self.launch_process(box, [f"/usr/sbin/{box}", "-v", "4", "../kannel.conf"]).start()
        carrier_options = ["-H", LOOPBACK, "-r", ports["carrier"], "-m", "0", "1 2 text unused"]
        self.launch_process("fakesmsc", ["/usr/lib/kannel/test/fakesmsc", *carrier_options])
        self.start_processes()
        bucket_url = "{OBJECT_STORE_URL}/{OBJECT_STORE_BUCKET}".format_map(self.environment)
        requests.put(bucket_url, timeout=60).raise_for_status()

    def start_servers(self):
        for name, unit_name in UNIT_BY_PROCESS.items():
            command = release.read_unit_command(unit_name, self.directory, self.ports.get(name))
            self.launch_process(name, command)
        self.run_manage("collectstatic", "--no-input")
        nginx_command = ["/usr/sbin/nginx", "-c", self.directory / "nginx.conf"]
        self.launch_process("https", [*nginx_command, "-g", "daemon off;"])
        self.start_processes()
        self.wait_for_api_instances()

    def launch_process(self, name, command):
        process = self.processes[name] = Process(
            command,
            log_path=self.log_directory / f"{name}.log",
            port=self.ports.get(name),
            cwd=self.directory / "server",
            env=self.environment,
        )
        self.exit_stack.callback(process.kill)
        process.launch()
        return process

    def launch_proxy(self, name, host, port):
        listener = (
            f"TCP-LISTEN:{self.ports[name]},bind={LOOPBACK},reuseaddr,fork,nodelay,backlog=64"
        )
        self.launch_process(name, ["socat", listener, f"TCP:{host}:{port},nodelay"])

    def start_processes(self):
        for process in self.processes.values():
            process.start()

    def restart_api_instances(self, **variables):
        """Restart both instances, with `variables` overriding the stack's environment."""
        for name in API_INSTANCES:
            process = self.processes[name]
            process.kill()
            process.popen_options["env"] = {**self.environment, **variables}
            process.launch()
        self.start_processes()
        self.wait_for_api_instances()

    def wait_for_api_instances(self):
        """Wait until nginx gets healthy answers from both instances."""
        healthy_instances = set()

        def has_each_instance_answered():
            response = requests.get(f"{self.url}/health", verify=self.certificate_path, timeout=30)
            if response.ok:
                healthy_instances.update(self.find_api_instances([response]))
            return healthy_instances == set(API_INSTANCES)

        wait_until(has_each_instance_answered, "both API instances")

    def find_api_instances(self, responses):
        """Return the names of the instances that served `responses`."""
        request_ids = [response.headers["X-Request-ID"] for response in responses]
        logs = {name: self.processes[name].read_log() for name in API_INSTANCES}
        return {name for name, log in logs.items() if any(key in log for key in request_ids)}

    def run_manage(self, *arguments, **variables):
        """Run manage.py on the production settings, and return its output."""
        result = subprocess.run(
            [release.get_python_path(self.directory), "manage.py", *arguments],
            cwd=self.directory / "server",
            env={**self.environment, **variables},
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
        if result.returncode != 0:
            raise RuntimeError(f"manage.py {arguments[0]} failed:\n{result.stdout}")
        return result.stdout

    def read_log_records(self, name):
        """Return the complete lines of a JSON log."""
        lines = (self.log_directory / f"{name}.log").read_text().split("\n")[:-1]
        return [json.loads(line) for line in lines]
