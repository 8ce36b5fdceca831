import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { OfflineBar } from '../OfflineBar'
import { useTopInset } from './layout'
import { SplitView } from './SplitView'

/** The frame of a tab. `children` is its list, which must clear the tab bar. */
export function TabScreen({
  detail,
  children,
}: PropsWithChildren<{ detail: ReactNode }>): ReactNode {
  const paddingTop = useTopInset()
  return (
    <SplitView detail={detail}>
      <View className="flex-1" style={{ paddingTop }}>
        <OfflineBar />
        {children}
      </View>
    </SplitView>
  )
}
