import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { isMistake } from '../../../../simulator'
import { FONTS } from '../../../../styles'
import { Text } from '../../../../ui'
import { Blink } from './Blink'
import { PANEL_COLORS } from './panelColors'
import { Stripes } from './Textures'

function AttemptEcho({ attempt }) {
  const { t } = useTranslation()
  const action = t(`training.actions.${attempt.action}`).toUpperCase()
  return (
    <Text color={isMistake(attempt) ? PANEL_COLORS.amber : PANEL_COLORS.displayDimText} style={styles.echo}>
      {t(`training.panel.echo.${attempt.verdict}`, { action, context: attempt.action })}
    </Text>
  )
}

/** Two lines of receiver state, and a third that responds to the last action. */
export function TextDisplay({ text, lastAttempt, isCompact }) {
  return (
    <View style={[styles.display, isCompact && styles.compactDisplay]}>
      <Stripes radius={7} spacing={3} opacity={0.35} />
      <Text color={PANEL_COLORS.displayText} style={[styles.text, isCompact && styles.compactText]}>
        {text}
      </Text>
      <View style={styles.promptLine}>
        <Text color={PANEL_COLORS.displayDimText} style={styles.echo}>
          {'>'}
        </Text>
        {lastAttempt && <AttemptEcho attempt={lastAttempt} />}
        <Blink minOpacity={0} style={styles.cursor} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  display: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 3,
    borderRadius: 10,
    borderColor: PANEL_COLORS.bezel,
    backgroundColor: PANEL_COLORS.display,
    boxShadow: `inset 0 0 18px ${PANEL_COLORS.shadow}, 0 1px 0 ${PANEL_COLORS.highlight}`
  },
  compactDisplay: { gap: 0, paddingVertical: 5 },
  text: {
    fontFamily: FONTS.panelDisplay,
    fontSize: 18,
    lineHeight: 24,
    textShadowColor: `${PANEL_COLORS.green}99`,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 8
  },
  compactText: { fontSize: 16, lineHeight: 20 },
  promptLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  echo: { flexShrink: 1, fontFamily: FONTS.panelDisplay, fontSize: 12, lineHeight: 18 },
  cursor: { width: 7, height: 11, backgroundColor: PANEL_COLORS.displayDimText }
})
