import json
import subprocess
import sys

SETUP_SCRIPT = "import logging, structlog, sweepline.logs; sweepline.logs.configure_logging()"


def capture_log_entries(statement):
    """Run `statement` in a new process, since logging configuration is global."""
    script = f"{SETUP_SCRIPT}; {statement}"
    process = subprocess.run([sys.executable, "-c", script], capture_output=True, check=True)
    return [json.loads(line) for line in process.stderr.splitlines()]


def test_server_event_is_logged_as_json():
    [entry] = capture_log_entries("structlog.get_logger('sweepline.ingest').info('saved', count=2)")

    assert (entry["event"], entry["count"], entry["level"]) == ("saved", 2, "info")


def test_library_warning_is_logged_as_json():
    [entry] = capture_log_entries("logging.getLogger('asyncio').warning('slow callback')")

    assert (entry["event"], entry["logger"]) == ("slow callback", "asyncio")


def test_http_client_does_not_log_webhook_urls():
    assert capture_log_entries("logging.getLogger('httpx2').info('POST /hook?key=secret')") == []
