import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons'

import { useTheme } from '../styles'

/** A decorative icon, hidden from screen readers. `color` is a theme colour name or a colour value. */
export function Icon({ size = 24, color = 'onSurface', ...props }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden size={size} color={colors[color] ?? color} {...props} />
}
