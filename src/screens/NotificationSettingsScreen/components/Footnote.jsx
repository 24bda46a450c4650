import { useStyles } from '../../../styles'
import { Text } from '../../../ui'

export function Footnote(props) {
  const styles = useStyles(createStyles)
  return <Text variant="secondary" color="onSurfaceVariant" style={styles.footnote} {...props} />
}

const createStyles = ({ spacing }) => ({
  footnote: { paddingHorizontal: spacing.xs }
})
