import { ActivityIndicator } from 'react-native'

import { useTheme } from '../styles'

export function Spinner({ color = 'primary', ...props }) {
  const { colors } = useTheme()
  return <ActivityIndicator aria-hidden color={colors[color] ?? color} {...props} />
}
