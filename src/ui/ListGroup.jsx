import { Children } from 'react'
import { View } from 'react-native'

import { useStyles } from '../styles'
import { Divider } from './Divider'

/** One row's part of a card. A virtualised list renders these directly. */
export function ListGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  )
}

/** A card whose children are separated by dividers. */
export function ListGroup({ children, ...props }) {
  const rows = Children.toArray(children)
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { marginHorizontal: spacing.lg }
})
