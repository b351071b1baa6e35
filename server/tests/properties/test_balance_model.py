"""Random sequences of operations, compared after each step with a plain model of the balances."""

import asyncio
from dataclasses import dataclass

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.clients import read_json

# Coarse amounts often hit a limit exactly.
TOTALS = st.sampled_from([1, 250, 500, 750])
BUDGETS = st.sampled_from([250, 500, 1000, 2000])


@dataclass(eq=False)
class AdvanceModel:
    record: dict
    budget_minor: int
    is_settled: bool = False


@dataclass(eq=False)
class ExpenseModel:
    record: dict
    advance: AdvanceModel
    status: str = "draft"
    total_minor: int = 0

    @property
    def write_errors(self):
        return {
            "expense_deleted": self.status == "deleted",
            "expense_locked": self.status in ("submitted", "approved"),
        }


class BalanceMachine(RuleBasedStateMachine):
    """Runs in a thread, and sends its requests on the app's event loop."""

    advances = Bundle("advances")
    expenses = Bundle("expenses")
    submissions = Bundle("submissions")

    def __init__(self, loop, finance, sign_in):
        super().__init__()
        self.loop = loop
        self.finance = finance
        self.employee = self.run_coroutine(sign_in(self.run_coroutine(finance.create_employee())))
        self.advance_models = []
        self.expense_models = []
        self.pulled_advances = {}
        self.cursor = ""

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def check_request(self, request, **conditions_by_error_code):
        """Assert an error whose condition holds, or success if none does. Return the success."""
        response = self.run_coroutine(request)
        expected_codes = [code for code, holds in conditions_by_error_code.items() if holds]
        if expected_codes:
            assert response.json().get("code") in expected_codes
            return None
        assert response.is_success, response.text
        return response

    def sum_totals(self, advance, *statuses):
        return sum(
            expense.total_minor
            for expense in self.expense_models
            if expense.advance is advance and expense.status in statuses
        )

    @initialize(target=advances)
    def create_advances(self):
        for budget_minor in (1000, 2000):
            request = self.finance.create_active_advance(self.employee, budgetMinor=budget_minor)
            self.advance_models.append(AdvanceModel(self.run_coroutine(request), budget_minor))
        return multiple(*self.advance_models)

    @rule(target=expenses, advance=advances)
    def upload_document(self, advance):
        record = self.run_coroutine(self.employee.create_draft(advance.record))
        self.expense_models.append(ExpenseModel(record, advance))
        return self.expense_models[-1]

    @rule(target=submissions, expense=expenses, advance=advances, total_minor=TOTALS)
    def submit_expense(self, expense, advance, total_minor):
        spend_minor = self.sum_totals(advance, "submitted", "approved")
        response = self.check_request(
            self.employee.submit_expense(
                expense.record, advanceId=advance.record["id"], totalMinor=total_minor
            ),
            **expense.write_errors,
            advance_not_active=advance.is_settled,
            exceeds_available=spend_minor + total_minor > advance.budget_minor,
        )
        if response is None:
            return multiple()
        expense.record = response.json()["expense"]
        expense.advance, expense.status, expense.total_minor = advance, "submitted", total_minor
        return expense, expense.record

    @rule(submission=submissions)
    def replay_submission(self, submission):
        expense, record = submission
        self.check_request(
            self.employee.submit_expense(record, submissionId=record["submissionId"], totalMinor=1),
            expense_deleted=expense.status == "deleted",
        )

    @rule(submission=submissions)
    def approve_expense(self, submission):
        self.check_decision(submission, self.finance.approve_expense, "approved")

    @rule(submission=submissions)
    def reject_expense(self, submission):
        self.check_decision(submission, self.finance.reject_expense, "rejected")

    def check_decision(self, submission, decide_expense, new_status):
        expense, record = submission
        finance_status = "rejected" if expense.status == "deleted" else expense.status
        response = self.check_request(
            decide_expense(record),
            stale_submission=record is not expense.record,
            already_decided=finance_status not in ("submitted", new_status),
        )
        if response and expense.status == "submitted":
            expense.status = new_status

    @rule(expense=expenses, advance=advances, total_minor=TOTALS)
    def save_expense(self, expense, advance, total_minor):
        self.check_request(
            self.employee.save_expense(
                expense.record, advanceId=advance.record["id"], totalMinor=total_minor
            ),
            **expense.write_errors,
            advance_not_active=advance.is_settled,
        )

    @rule(submission=submissions)
    def delete_expense(self, submission):
        expense, record = submission
        is_locked = expense.write_errors["expense_locked"]
        if self.check_request(self.employee.delete_expense(record), expense_locked=is_locked):
            expense.status = "deleted"

    @rule(advance=advances, budget_minor=BUDGETS)
    def change_budget(self, advance, budget_minor):
        if self.check_request(
            self.finance.update_advance(advance.record, budgetMinor=budget_minor),
            advance_not_active=advance.is_settled,
            budget_below_spend=budget_minor < self.sum_totals(advance, "submitted", "approved"),
        ):
            advance.budget_minor = budget_minor

    # An early settlement would leave most sequences with nothing to check.
    @precondition(lambda self: any(expense.status != "draft" for expense in self.expense_models))
    @rule(advance=advances)
    def settle_advance(self, advance):
        if self.check_request(
            self.finance.settle_advance(advance.record),
            pending_expenses=self.sum_totals(advance, "submitted") > 0,
        ):
            advance.is_settled = True

    @invariant()
    def check_incrementally_pulled_balances(self):
        response = self.run_coroutine(self.employee.get("/advances", params={"since": self.cursor}))
        for record in read_json(response):
            self.pulled_advances[record["id"]] = record
            self.cursor = record["updatedAt"]

        for advance in self.advance_models:
            record = self.pulled_advances[advance.record["id"]]
            remaining_minor = advance.budget_minor - self.sum_totals(advance, "approved")
            assert record["budgetMinor"] == advance.budget_minor
            assert record["approvedMinor"] == self.sum_totals(advance, "approved")
            assert record["pendingMinor"] == self.sum_totals(advance, "submitted")
            assert record["pendingMinor"] <= remaining_minor
            assert record["refundDueMinor"] == (remaining_minor if advance.is_settled else None)


async def test_balances_match_the_model(finance, sign_in):
    loop = asyncio.get_running_loop()

    @seed(1)
    def create_machine():
        return BalanceMachine(loop, finance, sign_in)

    machine_settings = settings(
        max_examples=25,
        stateful_step_count=40,
        deadline=None,
        database=None,
        # Shrinking a failed sequence of real requests takes minutes.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=machine_settings)
