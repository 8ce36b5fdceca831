import { isFreePrice } from './isFreePrice'

it.each([
  'Free',
  'FREE!',
  'Free entry',
  'Admission is free.',
  'Free and open to the public',
  'Free with registration',
  'Free, donations welcome',
  'Free ($10 suggested donation)',
  'No cover',
  '$0',
  '0.00',
])('accepts "%s"', (priceText) => {
  expect(isFreePrice(priceText)).toBe(true)
})

it.each([
  null,
  '$25, under 12 free',
  'Kids free',
  'Free for members',
  'Free (members only)',
  'Free, $10 after 9 PM',
  'Free with fair admission',
  'Free parking',
  'By donation',
  '$0.50',
])('rejects "%s"', (priceText) => {
  expect(isFreePrice(priceText)).toBe(false)
})
