import { StyleSheet } from 'react-native'

import { Text } from '../../../../ui'
import { PANEL_COLORS } from './panelColors'

/** Lettering on the cabinet. It scales less than body text, so that the panel keeps its layout. */
export function PanelLabel({ style, ...props }) {
  return (
    <Text
      variant="captionStrong"
      color={PANEL_COLORS.label}
      maxFontSizeMultiplier={1.3}
      style={[styles.label, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, fontSize: 11, lineHeight: 14 }
})
