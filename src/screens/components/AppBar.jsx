import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { IconButton, Text } from '../../ui'

const NAVIGATION_BUTTONS = {
  back: { icon: 'arrow-left', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' }
}

export function AppBar({ title, isTab, navigationIcon = 'back', actions, color, backgroundColor }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { icon, labelKey } = NAVIGATION_BUTTONS[navigationIcon]

  return (
    <View style={[styles.bar, isTab && styles.tabBar, { backgroundColor }]}>
      {!isTab && (
        <IconButton icon={icon} label={t(labelKey)} color={color} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={isTab ? 'headline' : 'subtitle'}
            color={color}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  tabBar: { minHeight: 68, paddingLeft: 20, paddingRight: spacing.lg, paddingTop: spacing.md },
  title: { flex: 1, paddingRight: spacing.sm }
})
