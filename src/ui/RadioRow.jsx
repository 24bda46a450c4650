import { useStyles } from '../styles'
import { Icon } from './Icon'
import { ListRow } from './ListRow'

/** One choice of several. `isOutlined` makes it stand alone instead of inside a ListGroup. */
export function RadioRow({ isSelected, isOutlined, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      style={isOutlined && [styles.outlined, isSelected && styles.selected]}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
      }
      {...props}
    />
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  outlined: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.control
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
})
