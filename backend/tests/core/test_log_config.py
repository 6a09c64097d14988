import logging
import sys

from dosekin.core.log_config import RedactingFormatter


def test_logs_the_type_of_an_exception_but_not_its_message():
    email = "asha@example.com"
    try:
        raise ValueError(email)
    except ValueError:
        record = logging.makeLogRecord({"exc_info": sys.exc_info()})

    output = RedactingFormatter().format(record)

    assert "ValueError" in output
    assert email not in output
