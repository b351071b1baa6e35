"""Runs rules/expense-cases.json, as the app's tests do, so that both sides apply equal rules."""

import json
from datetime import date
from uuid import uuid4

import pytest
from pydantic import ValidationError
from pydantic_core import to_jsonable_python

from raseed.advances.balances import get_excess_minor
from raseed.error_handlers import get_field_errors
from raseed.errors import ValidationFailedError
from raseed.expenses.prefill import get_edited_fields, get_prefilled_fields
from raseed.expenses.schemas import ExpenseSubmitRequest
from raseed.expenses.validation import validate_submission
from raseed.extraction.result import ExtractionResult
from tests.support.database import SERVER_DIRECTORY

CASES = json.loads((SERVER_DIRECTORY.parent / "rules" / "expense-cases.json").read_bytes())


def parametrize_cases(group):
    return pytest.mark.parametrize("case", CASES[group], ids=lambda case: case["name"])


def parse_request(fields):
    return ExpenseSubmitRequest(submissionId=uuid4(), advanceId=uuid4(), **fields)


def remove_nulls(fields):
    return {name: value for name, value in fields.items() if value is not None}


def find_errors(fields, edited_fields):
    try:
        validate_submission(
            parse_request(fields), edited_fields, date.fromisoformat(CASES["today"])
        )
    except ValidationError as error:
        return get_field_errors(error.errors())
    except ValidationFailedError as error:
        return error.body.fields
    return {}


@parametrize_cases("validation")
def test_validation(case):
    errors = find_errors(CASES["validFields"] | case["fields"], case["editedFields"])

    assert errors == case["expectedErrors"]


@parametrize_cases("prefill")
def test_prefill(case):
    prefilled_fields = get_prefilled_fields(
        case["extraction"] and ExtractionResult.model_construct(**case["extraction"]),
        currency=case["currency"],
        currency_exponent=case["currencyExponent"],
    )

    assert to_jsonable_python(prefilled_fields) == remove_nulls(case["expectedFields"])


@parametrize_cases("editedFields")
def test_edited_fields(case):
    fields = parse_request(case["prefilledFields"] | case["fields"]).model_dump(mode="json")

    edited_fields = get_edited_fields(fields, remove_nulls(case["prefilledFields"]))

    assert edited_fields == case["expectedEditedFields"]


@parametrize_cases("balance")
def test_balance(case):
    excess_minor = get_excess_minor(
        budget_minor=case["budgetMinor"],
        approved_minor=case["approvedMinor"],
        pending_minor=case["pendingMinor"],
        total_minor=case["totalMinor"],
    )

    assert excess_minor == case["expectedExcessMinor"]
