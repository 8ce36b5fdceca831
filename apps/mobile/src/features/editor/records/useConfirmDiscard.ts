import { useServices } from '@/services/ServicesProvider'

/** Returns a function that resolves to true if the form may close. It asks only if `isDirty`. */
export function useConfirmDiscard(isDirty: boolean): () => Promise<boolean> {
  const { dialogs } = useServices()
  return async () =>
    !isDirty ||
    dialogs.requestConfirmation({
      title: 'Discard your changes?',
      message: 'They haven’t been saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    })
}
