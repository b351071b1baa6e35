import jwt
import pytest

from tests.support.clients import ApiClient, get_error, read_json


async def test_profile_is_the_signed_in_employee(employee, other_employee):
    assert read_json(await other_employee.get("/me")) == other_employee.record


async def test_preferences_change_one_at_a_time(employee):
    await employee.patch("/me", json={"locale": "ar"})
    await employee.patch("/me", json={"biometricEnabled": True})

    profile = read_json(await employee.get("/me"))
    assert profile == employee.record | {"locale": "ar", "biometricEnabled": True}


async def test_employee_cannot_change_their_own_email(employee):
    response = await employee.patch("/me", json={"email": "other@example.com"})

    assert read_json(response) == employee.record


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (30, 401)])
async def test_session_lasts_30_days(employee, clock, age_days, expected_status):
    clock.advance(days=age_days)

    assert (await employee.get("/me")).status_code == expected_status


async def test_logout_revokes_the_token(employee):
    assert (await employee.post("/auth/logout")).status_code == 204

    assert get_error(await employee.get("/me")) == (401, "unauthorized")


async def test_logout_keeps_the_session_of_another_phone(employee, sign_in):
    second_phone = await sign_in(employee.record)

    await employee.post("/auth/logout")

    assert (await second_phone.get("/me")).status_code == 200


async def test_inactive_employee_is_refused_even_with_a_session_row(employee, database):
    database.execute("UPDATE employee SET is_active = false")

    assert get_error(await employee.get("/me")) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_refused(app, employee):
    key = jwt.Key.from_secret("another-key" * 4)
    claims = jwt.decode(employee.token, options={"verify_signature": False})

    response = await ApiClient(app, jwt.encode(claims, key)).get("/me")

    assert get_error(response) == (401, "unauthorized")
