import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'

export function IconTile({ icon, tone = 'neutral', size = 40, isRound }) {
  const { foreground, background } = useTheme().tones[tone]
  const styles = useStyles(createStyles)
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: background }
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  )
}

const createStyles = ({ radius }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  round: { borderRadius: radius.pill }
})
