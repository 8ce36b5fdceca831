import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'

import { useIsLargeText } from '@/services/accessibility'

import { ClearButton } from './ClearButton'
import { Input } from './Input'

interface SearchInputProps {
  placeholder: string
  value: string
  onChangeText: (value: string) => void
  autoFocus?: boolean
}

export function SearchInput(props: SearchInputProps): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      icon={Search}
      accessory={
        props.value !== '' && (
          <ClearButton fieldLabel="search" onPress={() => props.onChangeText('')} />
        )
      }
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      placeholder={isLargeText ? 'Search' : props.placeholder}
    />
  )
}
