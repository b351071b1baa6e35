from typing import Annotated

from fastapi import Depends

from raseed.audit.service import Actor
from raseed.auth.dependencies import FinanceKeyNameDep


async def get_finance_actor(key_name: FinanceKeyNameDep) -> Actor:
    return Actor.from_finance_key(key_name)


FinanceActorDep = Annotated[Actor, Depends(get_finance_actor)]
