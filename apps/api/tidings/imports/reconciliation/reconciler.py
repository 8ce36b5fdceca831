"""Compares a parsed calendar with earlier imports. It never changes a listed event."""

from collections.abc import Iterable
from uuid import uuid4

from tidings.core.concurrency import acquire_editor_write_lock, apply_changes
from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event
from tidings.imports.models import ImportRecord
from tidings.imports.parsing.entries import (
    EntryStatus,
    ParsedCalendar,
    SkippedEntry,
    SourceEntry,
    build_skipped_entry,
)
from tidings.imports.reconciliation.mapping import MappedValues, find_changed_details, sort_details
from tidings.imports.reconciliation.proposals import load_pending_updates, propose_change
from tidings.imports.reconciliation.record_matching import match_records
from tidings.imports.reconciliation.records import (
    ImportContext,
    MappedEntry,
    build_record_values,
    insert_pending_events,
    parse_record_values,
)
from tidings.imports.reconciliation.removals import find_removed_records
from tidings.imports.schemas import (
    EventDetail,
    ImportCounts,
    ImportedItem,
    ImportResult,
    SkippedItem,
)


def reconcile_calendar(context: ImportContext, calendar: ParsedCalendar) -> ImportResult:
    """Write the pending events and source updates for `calendar`. The caller commits."""
    # Held until the commit, so that a concurrent import sees this import's records.
    acquire_editor_write_lock()
    entries = sorted(calendar.entries, key=lambda entry: entry.values.starts_at)
    mapped_entries = [(entry, context.mapper.map_values(entry.values)) for entry in entries]
    records = match_records(mapped_entries, context.source_id)
    reconciler = Reconciler(context)
    for entry, values in mapped_entries:
        if record := records.get(entry.source_key):
            reconciler.add_known_entry(entry, values, record)
        else:
            reconciler.add_new_entry(entry, values)
    reconciler.add_removals(find_removed_records(calendar, context.source_id, records.values()))

    calendar_id = next((record.calendar_id for record in records.values()), uuid4())
    insert_pending_events(context, calendar_id, reconciler.new_entries)
    return reconciler.build_result(calendar)


class Reconciler:
    def __init__(self, context: ImportContext) -> None:
        self.new_entries: list[MappedEntry] = []
        self._context = context
        self._pending_updates = load_pending_updates()
        self._changed: list[ImportedItem] = []
        self._unchanged: list[ImportedItem] = []
        self._skipped: list[SkippedEntry] = []

    def add_new_entry(self, entry: SourceEntry, values: MappedValues) -> None:
        if entry.values.status is EntryStatus.CANCELED:
            self._skip_entry(entry, "It’s canceled.")
        else:
            self.new_entries.append((entry, values))

    def add_known_entry(
        self, entry: SourceEntry, values: MappedValues, record: ImportRecord
    ) -> None:
        if record.event is None:
            self._skip_entry(entry, "It was imported before, and deleted.")
        elif record.event.status is ReviewStatus.REJECTED:
            self._skip_entry(entry, "It was imported before, and rejected.")
        elif record.source_id not in (None, self._context.source_id):
            # Two sources that disagree would otherwise propose changes back and forth.
            self._skip_entry(entry, f"It already comes from {record.source_name}.")
        else:
            record.source_key = entry.source_key
            self._compare_values(record, record.event, values)

    def add_removals(self, records: Iterable[ImportRecord]) -> None:
        for record in records:
            values = parse_record_values(record)
            values.status = EntryStatus.REMOVED
            if record.event:
                self._compare_values(record, record.event, self._context.mapper.map_values(values))

    def build_result(self, calendar: ParsedCalendar) -> ImportResult:
        skipped = [*calendar.skipped, *self._skipped, *calendar.out_of_range]
        return ImportResult(
            counts=ImportCounts(
                new=len(self.new_entries),
                changed=len(self._changed),
                unchanged=len(self._unchanged),
                skipped=len(skipped),
            ),
            new=[_build_item(values) for _, values in self.new_entries],
            changed=self._changed,
            unchanged=self._unchanged,
            skipped=[SkippedItem.model_validate(entry) for entry in skipped],
        )

    def _skip_entry(self, entry: SourceEntry, reason: str) -> None:
        self._skipped.append(build_skipped_entry(entry, reason))

    def _compare_values(self, record: ImportRecord, event: Event, values: MappedValues) -> None:
        last_source_values = parse_record_values(record)
        is_same_source = record.source_id == self._context.source_id
        if is_same_source and values.source_values == last_source_values:
            self._unchanged.append(_build_item(values))
            return
        if values.source_values.status is not EntryStatus.ACTIVE and _is_unreviewed(event):
            # Visitors never saw it. Without its record, it is imported again if it returns.
            db.session.delete(record)
            db.session.delete(event)
            self._changed.append(_build_item(values, [EventDetail.SCHEDULE_STATUS]))
            return

        # Both are mapped with today's venues and defaults, so only the source's changes differ.
        last_event_values = self._context.mapper.map_values(last_source_values).event_values
        details = find_changed_details(last_event_values, values.event_values)
        if values.source_values.status is not last_source_values.status:
            details.add(EventDetail.SCHEDULE_STATUS)

        if details:
            pending_update = self._pending_updates.get(event.id)
            propose_change(event, pending_update, last_event_values, values, details)
            self._changed.append(_build_item(values, details))
        else:
            self._unchanged.append(_build_item(values))
        record_values = build_record_values(self._context, values)
        if EventDetail.LOCATION not in details:
            # A venue that was added since does not correct the event, so its flag must stay.
            del record_values["assumed_town"]
        apply_changes(record, record_values)


def _is_unreviewed(event: Event) -> bool:
    """Return whether `event` is as it was imported: never approved and never edited."""
    return event.status is ReviewStatus.PENDING and event.updated_at == event.created_at


def _build_item(values: MappedValues, changed_details: Iterable[EventDetail] = ()) -> ImportedItem:
    return ImportedItem(
        **vars(values.event_values),
        is_location_unmatched=values.assumed_town is not None,
        changed_details=sort_details(changed_details),
    )
