import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GuideScreen } from '../screens/GuideScreen'
import { MoreScreen } from '../screens/MoreScreen'
import { SiteListScreen } from '../screens/SiteListScreen'
import { TrainingScreen } from '../screens/TrainingScreen'
import { useStyles } from '../styles'
import { Icon, Text, Touchable } from '../ui'

const Tab = createMaterialTopTabNavigator()
const SCREEN_OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false }
const TABS = [
  { name: 'Sites', component: SiteListScreen, icon: 'office-building', labelKey: 'common.tabs.sites' },
  { name: 'Guide', component: GuideScreen, icon: 'book-open-variant', labelKey: 'common.tabs.guide' },
  { name: 'Training', component: TrainingScreen, icon: 'school', labelKey: 'common.tabs.training' },
  { name: 'More', component: MoreScreen, icon: 'dots-horizontal', labelKey: 'common.tabs.more' }
]

function TabBar({ state, navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, labelKey }, index) => {
        const isSelected = index === state.index
        const color = isSelected ? 'primary' : 'onSurfaceVariant'
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
              {t(labelKey)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBarPosition="bottom"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={SCREEN_OPTIONS}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  )
}

const createStyles = ({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
    paddingVertical: spacing.sm
  }
})
