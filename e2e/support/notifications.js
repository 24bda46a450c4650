// Drives the preview's fake notifier, which stands in for the phone's operating system.

/** The displayed notifications, or only those whose text matches `name`. */
export function getNotifications(page, name) {
  return page.locator('#notification-shade').getByRole('link', { name })
}

export function getNotifierState(page) {
  return page.evaluate(() => window.bongsuFakes.notifier.getState())
}

/** Restarts the app on a phone whose notifier state has `changes`. */
export async function restartWithNotifierState(page, changes) {
  await page.evaluate(({ deviceSettings, ...otherChanges }) => {
    const { notifier } = window.bongsuFakes
    notifier.setState({
      ...otherChanges,
      deviceSettings: { ...notifier.getState().deviceSettings, ...deviceSettings }
    })
  }, changes)
  await page.reload()
}

/** Opens 'alertCheck' or 'notificationSettings' from the More tab. */
export async function openAlertScreen(page, t, screenKey) {
  await page.getByRole('tab', { name: t('common.tabs.more') }).click()
  await page.getByRole('button', { name: t(`more.${screenKey}.title`) }).click()
}
