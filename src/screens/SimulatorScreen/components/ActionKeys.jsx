import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { ACTIONS } from '../../../simulator'
import { useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'
import { PANEL_COLORS } from './panel/panelColors'

const ACTION_ICONS = {
  silenceBuzzer: 'volume-off',
  reset: 'restore',
  zoneCheck: 'map-search-outline',
  call119: 'phone'
}
const DOUBLE_TAP_MS = 400

/** Returns the actions to ignore briefly, so that a double tap on Start or on a key answers nothing. */
function useLockedActions(lastAttempt) {
  const [settledAttempt, setSettledAttempt] = useState(null)

  useEffect(() => {
    const timer = setTimeout(() => setSettledAttempt(lastAttempt), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [lastAttempt])

  if (lastAttempt === settledAttempt) return []
  return lastAttempt ? [lastAttempt.action] : ACTIONS
}

export function ActionKeys({ lastAttempt, isCompact, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isSingleRow = useWindowDimensions().fontScale <= 1.3 && isCompact
  const lockedActions = useLockedActions(lastAttempt)

  return (
    <View style={styles.keys}>
      {ACTIONS.map((action) => (
        <Pressable
          key={action}
          role="button"
          aria-label={t(`training.actions.${action}`)}
          disabled={lockedActions.includes(action)}
          onPress={() => onPress(action)}
          style={({ pressed }) => [
            styles.key,
            isSingleRow ? styles.narrowKey : styles.wideKey,
            (pressed || lockedActions.includes(action)) && styles.pressedKey
          ]}
        >
          <Icon name={ACTION_ICONS[action]} size={22} color={PANEL_COLORS.keyLabel} />
          <Text
            variant={isSingleRow ? 'captionStrong' : 'bodyStrong'}
            color={PANEL_COLORS.keyLabel}
            isCentered
            style={styles.label}
          >
            {t(`training.actions.${action}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}

const createStyles = ({ spacing, radius }) => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 11 },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: PANEL_COLORS.key,
    boxShadow: `inset 0 1px 0 ${PANEL_COLORS.highlight}, 0 3px 0 ${PANEL_COLORS.keySide}`
  },
  wideKey: { flexBasis: '40%', flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  narrowKey: { flexBasis: 0, gap: 2 },
  pressedKey: {
    transform: [{ translateY: 3 }],
    backgroundColor: PANEL_COLORS.keySide,
    boxShadow: `inset 0 2px 4px ${PANEL_COLORS.shadow}`
  },
  label: { flexShrink: 1 }
})
