import pytest

from tests.support.clients import read_json


async def test_new_advance_mail_is_arabic_by_default(finance, employee, smtp_sink):
    await finance.create_advance(employee, reference="ADV-7", projectName="طريق الملك فهد")

    message = smtp_sink.messages[-1]

    assert message["Subject"] == "عهدة جديدة ADV-7: طريق الملك فهد"
    assert 'dir="rtl"' in message.get_body(("html",)).get_content()


async def test_new_advance_mail_shows_the_currencys_decimals(finance, employee, smtp_sink):
    await finance.create_advance(employee, currency="KWD", budgetMinor=1_250_000)

    assert "1,250.000 KWD" in smtp_sink.get_last_text(employee.record["email"])


@pytest.mark.parametrize(("locale", "expected_line"), [("en", "Reason: X"), ("ar", "السبب: X")])
async def test_rejection_mail_gives_the_reason_in_the_employees_language(
    finance, employee, expense, smtp_sink, locale, expected_line
):
    read_json(await employee.patch("/me", json={"locale": locale}))

    read_json(await finance.reject_expense(expense, "X"))

    assert expected_line in smtp_sink.get_last_text(employee.record["email"]).splitlines()


async def test_replayed_rejection_sends_no_second_mail(finance, expense, smtp_sink):
    smtp_sink.messages.clear()

    read_json(await finance.reject_expense(expense))
    read_json(await finance.reject_expense(expense))

    assert len(smtp_sink.messages) == 1


async def test_deactivated_employee_gets_no_rejection_mail(finance, employee, expense, smtp_sink):
    read_json(await finance.update_employee(employee.record, isActive=False))
    smtp_sink.messages.clear()

    read_json(await finance.reject_expense(expense))

    assert smtp_sink.messages == []


async def test_encoded_word_in_a_subject_stays_text(finance, employee, advance, smtp_sink):
    vendor_name = "=?utf-8?q?=0D=0ABcc:_omar@example.com?="
    expense = await employee.create_submitted_expense(advance, vendorName=vendor_name)

    read_json(await finance.reject_expense(expense))

    assert smtp_sink.messages[-1]["Subject"].endswith("= ?utf-8?q?=0D=0ABcc:_omar@example.com?=")


async def test_markup_in_a_reason_stays_text(finance, expense, smtp_sink):
    read_json(await finance.reject_expense(expense, "<b>{total}</b>"))

    assert "&lt;b&gt;{total}&lt;/b&gt;" in smtp_sink.messages[-1].get_body(("html",)).get_content()


async def test_smtp_outage_does_not_fail_an_assignment(finance, employee, smtp_sink):
    smtp_sink.stop()

    advance = await finance.create_advance(employee)

    assert (await employee.pull_advance(advance))["status"] == "pending_acceptance"
