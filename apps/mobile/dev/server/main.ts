// The in-memory server: stores and returns records on the API's routes, without Python or a database.
import { parseArgs } from 'node:util'

import { serve } from '@hono/node-server'
import { Hono } from 'hono'
import { cors } from 'hono/cors'
import { HTTPException } from 'hono/http-exception'
import { prettifyError, ZodError } from 'zod'

import TEST_LOGIN from '../../../api/dev/test_login.json'
import { authRoutes } from './authRoutes'
import { editorRoutes } from './editorRoutes'
import { throwNotImplemented } from './errors'
import { publicRoutes } from './publicRoutes'
import { reviewRoutes } from './reviewRoutes'
import { storeSampleRecords } from './sampleRecords'

const { host, port } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '8000' },
  },
}).values

const app = new Hono()
app.use(cors())
for (const routes of [publicRoutes, authRoutes, editorRoutes, reviewRoutes]) app.route('/', routes)
app.all('*', throwNotImplemented)
app.onError((error, context) => {
  if (error instanceof ZodError) return context.json({ message: prettifyError(error) }, 422)
  return context.json(
    { message: error.message },
    error instanceof HTTPException ? error.status : 500,
  )
})

storeSampleRecords()
serve({ fetch: app.fetch, hostname: host, port: Number(port) }, (address) => {
  console.log(`API:        http://${host}:${address.port} (in memory)`)
  console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`)
})
