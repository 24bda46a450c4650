import Svg, { Path, Rect } from 'react-native-svg'

import { useTheme } from '../../styles'

export function Logo({ size = 72 }) {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.brand} />
      <Path d="M32 9c1 7 9 10 9 18a9 9 0 0 1-18 0c0-4 2-6 4-8 0 3 1 4 3 4-1-5 0-10 2-14z" fill="#FF7A45" />
      <Path d="M23 40h18l2 6H21zM20 49h24l2 6H18z" fill={colors.onBrand} />
      <Path
        d="M16 17a19 19 0 0 0 0 19M48 17a19 19 0 0 1 0 19"
        stroke="#8FACFF"
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  )
}
