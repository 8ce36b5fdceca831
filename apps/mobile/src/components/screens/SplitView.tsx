import { clsx } from 'clsx'
import { type Href, router } from 'expo-router'
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react'
import { View } from 'react-native'

import { EmptyPane } from './EmptyPane'
import { useIsWideWindow, useListPaneWidth, useSafeAreaWidth } from './layout'

const IsDetailPaneContext = createContext(false)

export function useIsDetailPane(): boolean {
  return use(IsDetailPaneContext)
}

/** The width of the enclosing detail pane or, outside one, of the safe area. */
export function useScreenWidth(): number {
  const width = useSafeAreaWidth()
  const listPaneWidth = useListPaneWidth()
  return useIsDetailPane() ? width - listPaneWidth : width
}

interface SplitViewProps extends PropsWithChildren {
  /** Rendered beside `children` in a wide window only. */
  detail: ReactNode
  /** In a narrow window, keeps `detail` mounted and shows it instead of `children`. */
  isDetailFullScreen?: boolean
}

export function SplitView({
  detail,
  isDetailFullScreen = false,
  children,
}: SplitViewProps): ReactNode {
  const isWideWindow = useIsWideWindow()
  const listPaneWidth = useListPaneWidth()
  return (
    <View className="flex-1 flex-row bg-background">
      <View style={{ width: listPaneWidth, display: isDetailFullScreen ? 'none' : 'flex' }}>
        {children}
      </View>
      {(isWideWindow || isDetailFullScreen) && (
        <View
          role="region"
          aria-label="Details"
          className={clsx('flex-1 border-border', isWideWindow && 'border-l')}
        >
          <IsDetailPaneContext value={isWideWindow}>{detail || <EmptyPane />}</IsDetailPaneContext>
        </View>
      )}
    </View>
  )
}

/**
 * The selection of a split view, which is undefined in a narrow window. There, selecting pushes
 * `getHref(selection)` instead. `getHref` must be referentially stable. A change of `resetKey`
 * restores `defaultSelection`.
 */
export function useSplitSelection<Selection>(
  defaultSelection: Selection | undefined,
  getHref: (selection: Selection) => Href,
  resetKey?: string | null,
): [selection: Selection | undefined, select: (selection: Selection) => void] {
  const isWideWindow = useIsWideWindow()
  const [selection, setSelection] = useState<Selection>()
  const [previousResetKey, setPreviousResetKey] = useState(resetKey)
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey)
    setSelection(undefined)
  }

  const select = useCallback(
    (nextSelection: Selection) => {
      setSelection(nextSelection)
      if (!isWideWindow) router.navigate(getHref(nextSelection))
    },
    [isWideWindow, getHref],
  )
  return [isWideWindow ? (selection ?? defaultSelection) : undefined, select]
}
