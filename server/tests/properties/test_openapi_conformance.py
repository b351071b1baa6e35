"""Schemathesis sends generated requests, valid and invalid, to every operation of a real API."""

import asyncio
import json
import sys

from tests.support.database import SERVER_DIRECTORY
from tests.support.extractions import store_extraction
from tests.support.processes import ApiProcess

CHECKS = (
    "not_a_server_error,status_code_conformance,content_type_conformance,"
    "response_headers_conformance,response_schema_conformance"
)
# The dictionaries supply existing records, so that requests get past the 404.
CONFIGURATION = """
[dictionaries]
advances.values = {advance_ids}
expenses.values = {expense_ids}
documents.values = {document_ids}
submissions.values = {submission_ids}
employees.values = {employee_nos}
currencies.values = ["SAR", "KWD", "JPY"]

[parameters]
"body.advanceId" = {{ dictionary = "advances", probability = 0.9 }}
"body.submissionId" = {{ dictionary = "submissions", probability = 0.5 }}
"body.employeeNo" = {{ dictionary = "employees", probability = 0.9 }}
"body.currency" = {{ dictionary = "currencies", probability = 0.9 }}

[auth.openapi]
SessionToken.bearer = {session_token}
FinanceKey.bearer = {finance_key}

[[operations]]
include-path-regex = "/advances/"
parameters."path.id" = {{ dictionary = "advances", probability = 0.9 }}

[[operations]]
include-path-regex = "/expenses/"
parameters."path.id" = {{ dictionary = "expenses", probability = 0.9 }}

[[operations]]
include-path-regex = "/documents/"
parameters."path.id" = {{ dictionary = "documents", probability = 0.9 }}
"""


async def run_schemathesis(api_url, working_directory):
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        "schemathesis.cli",
        "run",
        SERVER_DIRECTORY / "openapi.json",
        f"--url={api_url}",
        f"--checks={CHECKS}",
        "--phases=coverage,fuzzing",
        "--seed=1",
        "--max-examples=10",
        "--suppress-health-check=all",
        "--request-timeout=90",
        # Signing out would turn every later request into a 401.
        "--exclude-path=/auth/logout",
        cwd=working_directory,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output, _ = await process.communicate()
    return process.returncode, output.decode()


async def test_no_request_causes_a_server_error_or_an_undeclared_response(
    finance, employee, advance, database, tmp_path
):
    submitted_expenses = [await employee.create_submitted_expense(advance) for _ in range(3)]
    expenses = submitted_expenses + [await employee.create_draft(advance) for _ in range(6)]
    for expense in expenses:
        store_extraction(database, expense)
    values = {
        "advance_ids": [advance["id"], (await finance.create_advance(employee))["id"]],
        "expense_ids": [expense["id"] for expense in expenses],
        "document_ids": [expense["documentId"] for expense in expenses],
        "submission_ids": [expense["submissionId"] for expense in submitted_expenses],
        "employee_nos": [employee.record["employeeNo"]],
        "session_token": employee.token,
        "finance_key": finance.token,
    }
    toml_values = {name: json.dumps(value) for name, value in values.items()}
    (tmp_path / "schemathesis.toml").write_text(CONFIGURATION.format_map(toml_values))

    async with ApiProcess() as api:
        exit_status, output = await run_schemathesis(api.url, tmp_path)

    assert exit_status == 0, output
