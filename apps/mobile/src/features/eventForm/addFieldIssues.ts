import type * as z from 'zod'

/** Adds an issue for each defined message. The keys are dotted field names. */
export function addFieldIssues(
  context: z.RefinementCtx,
  messagesByField: Record<string, string | undefined>,
): void {
  for (const [name, message] of Object.entries(messagesByField)) {
    if (message) context.addIssue({ code: 'custom', path: name.split('.'), message })
  }
}
