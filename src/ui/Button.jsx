import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'onSurface' },
  danger: { background: 'fireContainer', foreground: 'fire' },
  fireFill: { background: 'fireFill', foreground: 'onFireFill' },
  onFireFill: { background: 'onFireFill', foreground: 'fireFill' },
  text: { foreground: 'primary' }
}

/** Unlike Paper's button, the label wraps, so large system text is never cut off. */
export function Button({
  label,
  icon,
  variant = 'primary',
  color,
  isCompact,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)

  const { background, foreground } = VARIANT_COLORS[variant]
  const contentColor = disabled ? 'onSurfaceVariant' : (color ?? foreground)
  const backgroundColor = background && colors[disabled ? 'surfaceVariant' : background]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...props}
    >
      {isBusy && <Spinner color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ spacing, radius, minTargetSize }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: minTargetSize,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control
  },
  compact: { minHeight: minTargetSize },
  label: { flexShrink: 1 }
})
