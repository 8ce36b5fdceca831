import { clsx } from 'clsx'
import { selectionAsync } from 'expo-haptics'
import ALargeSmall from 'lucide-react-native/icons/a-large-small'
import Check from 'lucide-react-native/icons/check'
import Wind from 'lucide-react-native/icons/wind'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Card, RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { InfoRow } from '@/components/InfoRow'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { SectionHeader } from '@/components/SectionHeader'
import { Text } from '@/components/Text'
import { usePreference } from '@/components/usePreference'
import { useScreenView } from '@/features/analytics/usageTracking'
import { useIsLargeText } from '@/services/accessibility'
import type { AppearancePreference } from '@/services/Services'
import { APPEARANCE_PREFERENCE } from '@/theme/appearancePreference'

import { ThemePreview } from './ThemePreview'

const PREFERENCES: AppearancePreference[] = ['automatic', 'light', 'dark']

export const APPEARANCE_NAMES: Record<AppearancePreference, string> = {
  automatic: 'Automatic',
  light: 'Light',
  dark: 'Dark',
}

export function AppearanceScreen(): ReactNode {
  const [selectedPreference, setPreference] = usePreference(APPEARANCE_PREFERENCE)
  const isLargeText = useIsLargeText()
  useScreenView('appearance')

  function selectPreference(preference: AppearancePreference): void {
    void selectionAsync()
    setPreference(preference)
  }

  return (
    <ScrollScreen
      title="Appearance"
      subtitle="Automatic turns dark when your phone does."
      parentHref="/more"
    >
      <Card
        role="radiogroup"
        aria-label="Theme"
        className={clsx('gap-2 px-3 py-4', !isLargeText && 'flex-row justify-evenly')}
      >
        {PREFERENCES.map((preference) => (
          <ThemeOption
            key={preference}
            preference={preference}
            isSelected={preference === selectedPreference}
            onPress={() => selectPreference(preference)}
          />
        ))}
      </Card>
      <SectionHeader title="From your phone’s settings" />
      <RowGroup>
        <InfoRow
          icon={ALargeSmall}
          title="Text size"
          message="Choose larger text and every screen makes room for it."
        />
        <InfoRow
          icon={Wind}
          title="Motion"
          message="Reduce motion and the featured weekends hold still."
        />
      </RowGroup>
    </ScrollScreen>
  )
}

interface ThemeOptionProps {
  preference: AppearancePreference
  isSelected: boolean
  onPress: () => void
}

function ThemeOption({ preference, isSelected, onPress }: ThemeOptionProps): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'items-center active:opacity-70',
        isLargeText ? 'flex-row gap-3 pr-1' : 'max-w-40 flex-1 gap-2',
      )}
    >
      <View
        className={clsx(
          'rounded-[21px] border-2 p-[3px]',
          isLargeText ? 'w-24' : 'w-full',
          isSelected ? 'border-primary-text' : 'border-card',
        )}
      >
        <ThemePreview preference={preference} />
      </View>
      <Text variant="label" className={clsx(isLargeText && 'flex-1')}>
        {APPEARANCE_NAMES[preference]}
      </Text>
      <View
        className={clsx(
          'size-6 items-center justify-center rounded-full',
          isSelected ? 'bg-primary' : 'border-[1.5px] border-muted-foreground',
        )}
      >
        {isSelected && <Icon icon={Check} size={15} color="primary-foreground" />}
      </View>
    </Pressable>
  )
}
