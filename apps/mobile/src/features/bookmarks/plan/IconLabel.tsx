import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import type { ColorName } from '@/theme/colors'

interface IconLabelProps {
  icon: LucideIcon | undefined
  label: string
  color: ColorName
}

export function IconLabel({ icon, label, color }: IconLabelProps): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text variant="metadataStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  )
}
