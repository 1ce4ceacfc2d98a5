from uuid import UUID

from fastapi import APIRouter

from fairlead.admin.payments import queries, service
from fairlead.admin.payments.schemas import (
    ExportFile,
    ExportRequest,
    FailedSettlement,
    HoldSummary,
    OutgoingTransferSummary,
    PaymentCounts,
    PaymentNote,
    ReturnedTransferInput,
    StatementLine,
)
from fairlead.auth.dependencies import StaffDep
from fairlead.banking.models import OutgoingState
from fairlead.banking.schemas import IncomingTransferInput
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.core.schemas import ShortText
from fairlead.providers.bank_details import BankDetails
from fairlead.providers.escrow import TransferState

router = APIRouter(prefix="/payments")


@router.get("/counts")
async def count_payments(uow: UnitOfWorkDep) -> PaymentCounts:
    return await queries.count_payments(uow)


@router.get("/holds")
async def list_holds(
    uow: UnitOfWorkDep, page: PageRequestDep, state: TransferState | None = None, query: ShortText = ""
) -> Page[HoldSummary]:
    return await queries.list_holds(uow, state=state, query=query, page=page)


@router.get("/failed-settlements")
async def list_failed_settlements(uow: UnitOfWorkDep, page: PageRequestDep) -> Page[FailedSettlement]:
    return await queries.list_failed_settlements(uow, page)


@router.post("/incoming", status_code=204)
async def record_incoming_transfer(uow: UnitOfWorkDep, staff: StaffDep, body: IncomingTransferInput) -> None:
    await service.record_incoming_transfer(uow, staff_id=staff.id, details=body)


@router.get("/outgoing")
async def list_outgoing_transfers(
    uow: UnitOfWorkDep, staff: StaffDep, state: OutgoingState, page: PageRequestDep, query: ShortText = ""
) -> Page[OutgoingTransferSummary]:
    return await queries.list_outgoing_transfers(uow, staff_id=staff.id, state=state, query=query, page=page)


@router.post("/outgoing/{transfer_id}/paid", status_code=204)
async def mark_transfer_paid(
    uow: UnitOfWorkDep, staff: StaffDep, transfer_id: UUID, body: StatementLine
) -> None:
    await service.mark_transfer_paid(
        uow, staff_id=staff.id, transfer_id=transfer_id, bank_transaction_id=body.bank_transaction_id
    )


@router.post("/outgoing/{transfer_id}/failed", status_code=204)
async def mark_transfer_failed(
    uow: UnitOfWorkDep, staff: StaffDep, transfer_id: UUID, body: PaymentNote
) -> None:
    await service.mark_transfer_failed(uow, staff_id=staff.id, transfer_id=transfer_id, note=body.note)


@router.post("/outgoing/{transfer_id}/returned", status_code=204)
async def mark_transfer_returned(
    uow: UnitOfWorkDep, staff: StaffDep, transfer_id: UUID, body: ReturnedTransferInput
) -> None:
    await service.mark_transfer_returned(
        uow,
        staff_id=staff.id,
        transfer_id=transfer_id,
        bank_transaction_id=body.bank_transaction_id,
        note=body.note,
    )


@router.post("/outgoing/{transfer_id}/approval", status_code=204)
async def approve_transfer_retry(uow: UnitOfWorkDep, staff: StaffDep, transfer_id: UUID) -> None:
    await service.approve_retry(uow, staff_id=staff.id, transfer_id=transfer_id)


@router.post("/outgoing/{transfer_id}/previous-attempt/paid", status_code=204)
async def mark_previous_attempt_paid(
    uow: UnitOfWorkDep, staff: StaffDep, transfer_id: UUID, body: StatementLine
) -> None:
    await service.mark_previous_attempt_paid(
        uow, staff_id=staff.id, transfer_id=transfer_id, bank_transaction_id=body.bank_transaction_id
    )


@router.put("/outgoing/{transfer_id}/recipient", status_code=204)
async def correct_recipient(
    uow: UnitOfWorkDep, staff: StaffDep, transfer_id: UUID, body: BankDetails
) -> None:
    await service.correct_recipient(uow, staff_id=staff.id, transfer_id=transfer_id, details=body)


@router.post("/exports", status_code=201)
async def export_transfers(uow: UnitOfWorkDep, staff: StaffDep, body: ExportRequest) -> ExportFile:
    return await service.export_transfers(uow, staff_id=staff.id, transfer_ids=body.transfer_ids)


@router.post("/exports/{export_id}/downloads")
async def download_transfer_export(
    uow: UnitOfWorkDep, staff: StaffDep, export_id: UUID, body: PaymentNote
) -> ExportFile:
    return await service.download_export(uow, staff_id=staff.id, export_id=export_id, note=body.note)
