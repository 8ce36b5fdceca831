import { AccessibilityInfo, Dimensions } from 'react-native'

import { createAccessibilityService } from './accessibility'

it.each(['isScreenReaderEnabled', 'isReduceMotionEnabled'])('reads %s at launch', async (name) => {
  AccessibilityInfo[name].mockResolvedValueOnce(true)

  const { store } = createAccessibilityService()
  await jest.advanceTimersByTimeAsync(0)

  expect(store.getState()[name]).toBe(true)
})

it.each([
  ['isScreenReaderEnabled', 'screenReaderChanged'],
  ['isReduceMotionEnabled', 'reduceMotionChanged'],
])('updates %s on %s', (name, eventName) => {
  const { store } = createAccessibilityService()
  const listenersByEvent = Object.fromEntries(AccessibilityInfo.addEventListener.mock.calls)

  listenersByEvent[eventName](true)

  expect(store.getState()[name]).toBe(true)
})

it('updates fontScale when the system text size changes', () => {
  const { store } = createAccessibilityService()

  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } })

  expect(store.getState().fontScale).toBe(1.5)
})

it('queues an announcement behind the current speech', () => {
  createAccessibilityService().announceMessage('Saved')

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  })
})
