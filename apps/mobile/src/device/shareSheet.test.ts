import { Share } from 'react-native'

import { shareSheet } from './shareSheet'

it('shares the message with the title as its subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

  await shareSheet.shareText({ title: 'Lantern Night', message: 'Wed, Aug 18' })

  expect(share).toHaveBeenCalledWith(
    { title: 'Lantern Night', message: 'Wed, Aug 18' },
    { subject: 'Lantern Night' },
  )
})
