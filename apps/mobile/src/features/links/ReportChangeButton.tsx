import { useQuery } from '@tanstack/react-query'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'

import { Button } from '@/components/Button'
import { configQuery } from '@/features/config/queries'

import { useLinks } from './useLinks'

interface ReportChangeButtonProps {
  /** The title of the listing. */
  title: string
  /** Lines that identify the listing to the editor, such as its date and its link. */
  referenceLines: string[]
  /** Layout classes only. */
  className?: string
}

/** Opens a prefilled email to the editor. Renders nothing until the contact address has loaded. */
export function ReportChangeButton({
  title,
  referenceLines,
  className,
}: ReportChangeButtonProps): ReactNode {
  const { data: config } = useQuery(configQuery)
  const { openUrl } = useLinks()
  if (!config) return null

  const subject = encodeURIComponent(`Change to “${title}”`)
  // RFC 6068 requires CRLF line breaks in a mailto body.
  const body = encodeURIComponent([title, ...referenceLines, '', 'What changed?', ''].join('\r\n'))
  return (
    <Button
      label="Report a change"
      variant="plain"
      size="medium"
      icon={Flag}
      onPress={() => openUrl(`mailto:${config.contactEmail}?subject=${subject}&body=${body}`)}
      className={className}
    />
  )
}
