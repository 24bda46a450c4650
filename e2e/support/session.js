/** Opens the app with the stored session of `user`, as on a phone that signed in earlier. */
export async function signIn(page, { token, id, email, displayName, language, createdAt }) {
  const persistedSession = JSON.stringify({
    user: JSON.stringify({ id, email, displayName, language, createdAt }),
    _persist: JSON.stringify({ version: 1, rehydrated: true })
  })
  // A resource of the preview's origin gives access to localStorage without starting the app.
  await page.goto('/config.js')
  await page.evaluate((items) => void Object.assign(localStorage, items), {
    'secure:sessionToken': token,
    'storage:persist:session': persistedSession
  })
  await page.goto('/')
}
