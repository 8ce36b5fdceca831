import { useServices } from './ServicesProvider'

/** Returns a function that explains a denied permission and offers to open the system's Settings. */
export function useSettingsPrompt(): (text: { title: string; message: string }) => Promise<void> {
  const { dialogs, links } = useServices()
  return async (text) => {
    const isConfirmed = await dialogs.requestConfirmation({
      ...text,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    })
    if (isConfirmed) await links.openSettings()
  }
}
