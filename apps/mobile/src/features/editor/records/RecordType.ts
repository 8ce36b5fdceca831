import { getErrorStatus } from '@/api/errors'

/** The route parameter that opens an empty form. */
export const NEW_RECORD_ID = 'new'

export interface VersionedRecord {
  id: string
  /** The record's version. It has microseconds, so it must be sent back as received. */
  updatedAt: string
}

/** What the shared list and form components need to know about one type of record. */
export interface RecordType<Item extends VersionedRecord = VersionedRecord> {
  /** Singular and lowercase, as the editor reads it. The plural appends "s". */
  name: string
  /** The list's route. A record's form is at `${listPath}/${id}`. */
  listPath: `/editor/${string}`
  /** Rejects with a 404 if the record does not exist. */
  loadRecord: (id: string) => Promise<Item>
}

/** Resolves to undefined if the record does not exist. */
export async function findRecord<Item extends VersionedRecord>(
  recordType: RecordType<Item>,
  id: string,
): Promise<Item | undefined> {
  try {
    return await recordType.loadRecord(id)
  } catch (error) {
    if (getErrorStatus(error) === 404) return undefined
    throw error
  }
}
