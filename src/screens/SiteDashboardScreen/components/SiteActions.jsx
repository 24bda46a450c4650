import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Card, Icon, Text } from '../../../ui'

const ACTIONS = [
  { routeName: 'LiveCamera', icon: 'cctv', labelKey: 'sites.dashboard.liveCamera' },
  { routeName: 'AlarmHistory', icon: 'history', labelKey: 'sites.dashboard.alarmHistory' },
  { routeName: 'Inspections', icon: 'clipboard-check-outline', labelKey: 'sites.dashboard.inspections' }
]

export function SiteActions({ siteId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)

  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ routeName, icon, labelKey }) => (
        <Card
          key={routeName}
          onPress={() => navigation.navigate(routeName, { siteId })}
          style={styles.action}
        >
          <Icon name={icon} size={26} color="primary" />
          <Text variant="secondaryStrong" isCentered maxFontSizeMultiplier={1.3}>
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs }
})
