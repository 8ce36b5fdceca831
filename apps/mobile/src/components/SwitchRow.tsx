import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ROW_CLASSES, RowLabel, type RowLabelProps } from './Row'
import { Switch, type SwitchProps } from './Switch'

/** A row of a `RowGroup` with a switch. */
export function SwitchRow({ description, ...switchProps }: RowLabelProps & SwitchProps): ReactNode {
  return (
    <View className={ROW_CLASSES}>
      <RowLabel label={switchProps.label} description={description} />
      <Switch {...switchProps} />
    </View>
  )
}
