import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildMembership, buildPage, buildSiteSummary, renderApp, SITE, USER } from '../../../dev/testing'

const MEMBER_PATH = '/sites/{site_id}/members/{user_id}'
const COLLEAGUE = {
  ...buildMembership({ userId: 'user-2', role: 'member', canReset: false }),
  displayName: 'Lee Seoyeon',
  reachability: 'signed_out'
}

async function renderMembers(siteOverrides) {
  const site = buildSiteSummary(siteOverrides)
  const app = await renderApp({
    route: ['Members', { siteId: SITE.id }],
    handlers: {
      'GET /sites': buildPage([site]),
      'GET /sites/{site_id}/members': buildPage([
        { ...USER, ...site.membership, reachability: 'reachable' },
        COLLEAGUE
      ]),
      'GET /sites/{site_id}/member-changes': buildPage([]),
      [`PATCH ${MEMBER_PATH}`]: COLLEAGUE,
      [`DELETE ${MEMBER_PATH}`]: undefined
    }
  })
  await screen.findByText('Leave this site')
  return app
}

const openColleague = () => fireEvent.press(screen.getByRole('button', { name: /Lee Seoyeon/ }))

test('says whose phone cannot be reached', async () => {
  await renderMembers()
  expect(screen.getByLabelText('Lee Seoyeon · Member · Signed out')).toBeOnTheScreen()
})

test('lets a manager grant the reset right', async () => {
  const { api } = await renderMembers()
  openColleague()
  fireEvent.press(await screen.findByRole('switch', { name: /Can reset the receiver/ }))
  await waitFor(() => expect(api.getRequests(`PATCH ${MEMBER_PATH}`)[0].body).toEqual({ canReset: true }))
})

test('offers a member no control over a colleague', async () => {
  await renderMembers({ membership: buildMembership({ role: 'member' }) })
  openColleague()
  await screen.findByText(/until they sign in/)
  expect(screen.queryByText(/Can reset the receiver|Remove from site/)).toBeNull()
})

test('keeps the last manager from leaving', async () => {
  await renderMembers({ isLastManager: true })
  expect(screen.getByRole('button', { name: /Leave this site/ })).toBeDisabled()
})

test('returns to the site list after leaving', async () => {
  await renderMembers()
  fireEvent.press(screen.getByRole('button', { name: /Leave this site/ }))
  fireEvent.press(await screen.findByRole('button', { name: 'Leave' }))
  expect(await screen.findByRole('heading', { name: 'Sites' })).toBeOnTheScreen()
})
