import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Touchable } from './Touchable'

export function IconButton({
  icon,
  label,
  color = 'onSurface',
  isTonal,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles(createStyles)
  const enabledColor = isTonal ? 'primary' : color
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isTonal && styles.tonal, style]}
      {...props}
    >
      {isBusy ? (
        <Spinner color={enabledColor} />
      ) : (
        <Icon name={icon} color={disabled ? 'outline' : enabledColor} />
      )}
    </Touchable>
  )
}

const createStyles = ({ colors, radius, minTargetSize }) => ({
  button: {
    width: minTargetSize,
    height: minTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill
  },
  tonal: { backgroundColor: colors.primaryContainer }
})
