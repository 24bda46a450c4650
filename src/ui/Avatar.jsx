import { Avatar as PaperAvatar } from 'react-native-paper'

import { FONTS, useStyles, useTheme } from '../styles'

export function Avatar({ name, size = 40 }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const [initial = ''] = Array.from(name.toUpperCase())
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initial}
      size={size}
      color={colors.primary}
      style={styles.avatar}
      labelStyle={styles.initial}
    />
  )
}

const createStyles = ({ colors }) => ({
  avatar: { backgroundColor: colors.primaryContainer },
  initial: { fontFamily: FONTS.semiBold }
})
