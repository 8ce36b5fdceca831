import { randomUUID } from 'node:crypto'

import { Hono, type MiddlewareHandler } from 'hono'
import { HTTPException } from 'hono/http-exception'

import { zLoginInput } from '@/api/generated/zod.gen'

import TEST_LOGIN from '../../../api/dev/test_login.json'
import { database } from './database'

export const requireEditor: MiddlewareHandler = async (context, next) => {
  const token = context.req.header('Authorization')?.replace('Bearer ', '') ?? ''
  if (!database.accessTokens.has(token)) throw new HTTPException(401, { message: 'Unauthorized' })
  await next()
}

export const authRoutes = new Hono()

authRoutes.post('/auth/login', async (context) => {
  const { email, password } = zLoginInput.parse(await context.req.json())
  if (email !== TEST_LOGIN.email || password !== TEST_LOGIN.password) {
    throw new HTTPException(401, { message: 'That email and password don’t match.' })
  }
  const accessToken = randomUUID()
  database.accessTokens.add(accessToken)
  return context.json({ accessToken })
})

authRoutes.post('/auth/logout', requireEditor, (context) => {
  database.accessTokens.clear()
  return context.body(null, 204)
})
