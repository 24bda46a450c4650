import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import { ListRow } from './ListRow'

/** The whole row is the switch, so its target is large and a screen reader meets one control. */
export function SwitchRow({ value, onValueChange, disabled, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} disabled={disabled} />
        </View>
      }
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' }
})
