import { runInThisContext } from 'node:vm'

// Jest gives each test file a copy of process.env, and only the original sets the zone of Date.
const environment = runInThisContext('process.env')
const defaultTimeZone = environment.TZ

afterEach(() => setDeviceTimeZone(defaultTimeZone))

/** Applies until the end of the current test. */
export function setDeviceTimeZone(timeZone) {
  environment.TZ = timeZone
}
