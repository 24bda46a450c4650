import { View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** With `onPress`, the row is a button and `trailing` defaults to a chevron; pass null to omit it. */
export function ListRow({ icon, tone, leading, title, titleColor, subtitle, trailing, style, ...props }) {
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View
  const hasChevron = Boolean(props.onPress) && trailing === undefined

  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-right" color="onSurfaceVariant" /> : trailing}
    </Container>
  )
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  texts: { flex: 1, gap: 2 }
})
