import { randomUUID } from 'node:crypto'

export function buildRecurrence(overrides) {
  return {
    frequency: 'never',
    weekdays: [],
    monthlyMode: 'ordinal',
    untilDate: '',
    skippedDates: [],
    ...overrides,
  }
}

/** Valid values of the submit form, which include those of the event and weekend forms. */
export function buildFormValues(overrides) {
  return {
    kind: 'event',
    title: 'Toddler Story Time',
    allDay: false,
    startDate: '2027-07-13',
    startTime: '10:30',
    endDate: '',
    endTime: '',
    recurrence: buildRecurrence(),
    town: 'chilmark',
    place: 'Chilmark Free Public Library',
    address: '',
    pin: null,
    category: 'kids',
    priceText: '',
    url: '',
    phone: '',
    description: '',
    contact: '',
    ...overrides,
  }
}

export function buildDraft(valueOverrides) {
  return { id: randomUUID(), values: buildFormValues(valueOverrides), sourceReceiptId: null }
}

export function buildReceipt({ values, ...overrides } = {}) {
  return {
    id: randomUUID(),
    createdDate: '2027-07-10',
    rateLimitKey: 'key-of-the-day',
    values: buildFormValues(values),
    status: 'sent',
    note: null,
    recordId: null,
    isReplaced: false,
    ...overrides,
  }
}

/** The storage items of a phone that holds `draft` and `receipts`. */
export function buildStorageItems({ draft = null, receipts = [] }) {
  return {
    'userData:submissionDraft': JSON.stringify({ version: 1, value: draft }),
    'userData:submissionReceipts': JSON.stringify({ version: 1, value: receipts }),
  }
}
