from datetime import datetime

from fairlead.sites import log
from tests.clients import get_refusal


async def request_export(site, start="2027-03-01", end="2027-03-01"):
    return await site.client.get(f"{site.path}/check-ins.csv", params={"start": start, "end": end})


async def export_lines(site, *date_range):
    return (await request_export(site, *date_range)).text.splitlines()[1:]


async def test_export_has_byte_order_mark_and_five_columns(site, visitor):
    await site.check_in_visitor(visitor)

    assert (await request_export(site)).content == (
        b"\xef\xbb\xbfvisitor,company,role,in,out\r\n"
        b"Paolo Venturi,Venturi Marine,Contractor,2027-03-01T13:00:00+01:00,\r\n"
    )


async def test_export_escapes_formula_and_quotes(site):
    await site.check_in_visitor(await site.create_visitor("=1+1", company='Sails, "Rigging" & Søn'))

    assert await export_lines(site) == [
        '\'=1+1,"Sails, ""Rigging"" & Søn",Contractor,2027-03-01T13:00:00+01:00,'
    ]


async def test_export_offsets_follow_daylight_saving_time(site, visitor, clock):
    clock.current_time = datetime.fromisoformat("2027-03-27T21:00:00Z")
    check_in = await site.check_in_visitor(visitor)
    clock.advance_time(hours=9)
    await site.check_out_visitor(check_in)

    [line] = await export_lines(site, "2027-03-27", "2027-03-27")

    assert line.endswith("2027-03-27T22:00:00+01:00,2027-03-28T08:00:00+02:00")


async def test_export_continues_across_batches_with_equal_times(site, monkeypatch):
    monkeypatch.setattr(log, "EXPORT_BATCH_SIZE", 2)
    for name in "ABCDE":
        await site.check_in_visitor(await site.create_visitor(name))

    assert [line[0] for line in await export_lines(site)] == ["A", "B", "C", "D", "E"]


async def test_export_rejects_end_before_start(site):
    assert get_refusal(await request_export(site, "2027-03-02", "2027-03-01")) == (422, "invalid_log_range")


async def test_log_range_is_inclusive_in_site_time_zone(site, clock):
    for local_time in ("03-01T23:59", "03-02T00:00", "03-03T23:59", "03-04T00:00"):
        clock.current_time = datetime.fromisoformat(f"2027-{local_time}+01:00")
        await site.check_in_visitor(await site.create_visitor(local_time))

    check_ins = await site.list_items("check-ins", start="2027-03-02", end="2027-03-03")

    assert [check_in["visitorName"] for check_in in check_ins] == ["03-03T23:59", "03-02T00:00"]


async def test_log_is_unchanged_by_visitor_edit(site, employer, visitor):
    await site.check_in_visitor(visitor)

    await employer.put_json(f"{site.path}/visitors/{visitor['id']}", {"name": "P. Rossi", "company": "Rossi"})

    [line] = await export_lines(site)
    assert line.startswith("Paolo Venturi,Venturi Marine,")
