import { buildSponsor } from '@tests/factories'

import { selectSponsor } from './selectSponsor'

const TODAY = '2027-07-10'

it('selects a sponsor on its last active date', () => {
  const sponsor = buildSponsor({ slot: 'events', activeTo: TODAY })

  expect(selectSponsor([sponsor], { slot: 'events' }, TODAY)).toBe(sponsor)
})

it('omits a cached sponsor that has expired', () => {
  const sponsor = buildSponsor({ slot: 'events', activeTo: '2027-07-09' })

  expect(selectSponsor([sponsor], { slot: 'events' }, TODAY)).toBeUndefined()
})

it('omits a sponsor of another slot', () => {
  expect(
    selectSponsor([buildSponsor({ slot: 'guides' })], { slot: 'events' }, TODAY),
  ).toBeUndefined()
})

it('prefers the assigned sponsor to those of the slot', () => {
  const assignedSponsor = buildSponsor({ slot: 'guides' })
  const sponsors = [buildSponsor({ slot: 'weekends' }), assignedSponsor]

  const sponsor = selectSponsor(
    sponsors,
    { slot: 'weekends', sponsorId: assignedSponsor.id },
    TODAY,
  )

  expect(sponsor).toBe(assignedSponsor)
})

it('rotates the sponsors of a slot daily', () => {
  const sponsors = [buildSponsor({ name: 'Bakery' }), buildSponsor({ name: 'Cycles' })]

  const names = [TODAY, '2027-07-11'].map(
    (date) => selectSponsor(sponsors, { slot: 'events' }, date).name,
  )

  expect(names.sort()).toEqual(['Bakery', 'Cycles'])
})
