import { HTTPException } from 'hono/http-exception'

export function requireRecord<Row>(record: Row | undefined): Row {
  if (!record) throw new HTTPException(404, { message: 'This is no longer listed.' })
  return record
}

export function throwNotImplemented(): never {
  const message =
    'The in-memory server doesn’t support this. Start the full server with npm run dev.'
  throw new HTTPException(501, { message })
}
