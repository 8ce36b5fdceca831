import AsyncStorage from '@react-native-async-storage/async-storage'
import { mockSubmissionServer } from '@tests/fakeSubmissionServer'
import { mockApi } from '@tests/mockApi'
import { failStorageWrites } from '@tests/storageFaults'
import { buildDraft } from '@tests/submissionFactories'
import { AxiosError } from 'axios'
import fc from 'fast-check'

import { readAllUserData } from '@/storage/userData'
import { createUserDataStore } from '@/storage/userDataStore'

import { DRAFT, findUnsentDraft } from './draft'
import { RECEIPTS } from './receipts'
import { enqueueSubmission, flushSubmissionQueue, sendReceipt } from './submissionQueue'

fc.configureGlobal({ seed: 20270710, numRuns: 150 })

const dropConnection = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
/** Models a request that is in flight when the app is killed. */
const stallResponse = () => new Promise(() => {})

const FAULTY_RESPONSES = {
  dropped: dropConnection,
  stalled: stallResponse,
  captivePortal: () => [200, '<html></html>'],
  rateLimited: () => [429, { message: 'Try again tomorrow.' }],
  serverError: () => [502],
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('submit', 'submit', 'flush', 'restart'),
  responseFault: fc.option(fc.constantFrom(...Object.keys(FAULTY_RESPONSES))),
  /** Whether the server commits the submission before the fault. */
  isCommitted: fc.boolean(),
  /** The number of storage writes that succeed in this step. */
  writeLimit: fc.constantFrom(0, 1, 2, Infinity, Infinity),
})
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 15 })

async function restartStore() {
  return createUserDataStore(await readAllUserData())
}

function injectFaults(server, { responseFault, isCommitted, writeLimit }) {
  let writeCount = 0
  failStorageWrites(() => ++writeCount > writeLimit)
  server.handlePost = (body) => {
    if (!responseFault) return server.storeSubmission(body)
    if (isCommitted) server.storeSubmission(body)
    return FAULTY_RESPONSES[responseFault]()
  }
}

/** Runs `steps`, then restarts and flushes once without faults. */
async function simulateSteps(steps) {
  await AsyncStorage.clear()
  mockApi.reset()
  const server = mockSubmissionServer()
  const acceptedTitles = []
  let store = await restartStore()

  const actions = {
    async submit(title) {
      const draft = findUnsentDraft(store) ?? buildDraft({ title })
      await store.updateValue(DRAFT, () => draft)
      const receipt = await enqueueSubmission(store, draft, '2027-07-10')
      acceptedTitles.push(draft.values.title)
      await sendReceipt(store, receipt)
    },
    flush: () => flushSubmissionQueue(store),
    async restart() {
      store = await restartStore()
    },
  }

  for (const [index, step] of steps.entries()) {
    injectFaults(server, step)
    // Not awaited: an action rejects if a write fails, and never settles if a response stalls.
    void Promise.allSettled([actions[step.action](`Event ${index}`)])
    await jest.advanceTimersByTimeAsync(1)
  }

  injectFaults(server, { writeLimit: Infinity })
  await actions.restart()
  await actions.flush()
  return { acceptedTitles, submissions: server.submissions, receipts: store.getValue(RECEIPTS) }
}

test('the server stores each accepted submission exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { acceptedTitles, submissions } = await simulateSteps(steps)

      expect(submissions.map(({ payload }) => payload.title).sort()).toEqual(acceptedTitles.sort())
    }),
  )
})

test('each accepted submission ends with exactly one receipt, which is sent', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { acceptedTitles, receipts } = await simulateSteps(steps)

      expect(receipts).toMatchObject(
        acceptedTitles.map((title) => ({ status: 'sent', values: { title } })),
      )
    }),
  )
})
