from datetime import date, datetime
from zoneinfo import ZoneInfo

from fairlead.core.clock import get_local_date
from fairlead.sites.models import CheckIn, Site, Visitor, VisitorDocument
from fairlead.sites.schemas import CheckInSummary, VisitorDetail, VisitorDocumentDetail


def build_check_in_summary(site: Site, check_in: CheckIn, now: datetime) -> CheckInSummary:
    time_zone = ZoneInfo(site.time_zone)
    in_at = check_in.in_at.astimezone(time_zone)
    return CheckInSummary(
        id=check_in.id,
        visitor_id=check_in.visitor_id,
        visitor_name=check_in.visitor_name,
        company=check_in.company,
        role=check_in.role,
        in_at=in_at,
        out_at=check_in.out_at.astimezone(time_zone) if check_in.out_at else None,
        overnight=in_at.date() < get_local_date(check_in.out_at or now, site.time_zone),
    )


def build_document_detail(document: VisitorDocument, today: date) -> VisitorDocumentDetail:
    return VisitorDocumentDetail(
        type=document.type,
        expiry=document.expiry,
        expired=document.expiry is not None and document.expiry < today,
        verified=document.verified,
    )


def build_visitor_detail(
    site: Site, visitor: Visitor, open_check_in: CheckIn | None, now: datetime
) -> VisitorDetail:
    today = get_local_date(now, site.time_zone)
    return VisitorDetail(
        id=visitor.id,
        site_id=site.id,
        user_id=visitor.user_id,
        name=visitor.name,
        company=visitor.company,
        service=visitor.service,
        phone=visitor.phone,
        documents=[build_document_detail(document, today) for document in visitor.documents],
        last_role=visitor.last_role,
        archived=visitor.archived_at is not None,
        open_check_in=build_check_in_summary(site, open_check_in, now) if open_check_in else None,
    )
