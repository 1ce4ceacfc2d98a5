from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request

from fairlead.core.pagination import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, MAX_PAGE_SIZE, PageRequest
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork, begin_unit_of_work


async def provide_unit_of_work(request: Request) -> AsyncIterator[UnitOfWork]:
    runtime: Runtime = request.app.state.runtime
    async with begin_unit_of_work(runtime) as uow:
        yield uow


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


# scope="function" commits before the response is sent, so a failed commit cannot answer 200.
UnitOfWorkDep = Annotated[UnitOfWork, Depends(provide_unit_of_work, scope="function")]
PageRequestDep = Annotated[PageRequest, Depends(parse_page_request)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
