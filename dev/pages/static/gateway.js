import { fillTemplate, watchJson } from './page.js'

const BADGE_LABELS = { offline: 'Offline', alarm: 'Fire', fault: 'Fault', normal: 'Normal' }

let selectedSiteIndex = 0
const refreshSites = watchJson('/api/sites', renderPage)

async function sendChange(path, change) {
  await fetch(`/api/sites/${path}`, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(change)
  })
  await refreshSites()
}

function getSiteState(site) {
  if (!site.isOnline) return 'offline'
  if (site.zones.some((zone) => zone.state === 'alarm')) return 'alarm'
  return site.zones.every((zone) => zone.state === 'normal') ? 'normal' : 'fault'
}

function renderSiteButton(site, index, sites) {
  const state = getSiteState(site)
  const button = fillTemplate('site-template', { strong: site.name, '.badge': BADGE_LABELS[state] })
  button.querySelector('.badge').dataset.state = state
  button.ariaPressed = index === selectedSiteIndex
  button.onclick = () => {
    selectedSiteIndex = index
    renderPage(sites)
  }
  return button
}

function renderZone(site, zone) {
  const row = fillTemplate('zone-template', {
    '.zone-number': zone.number,
    '.zone-location': `${zone.floor} · ${zone.name}`
  })
  row.ariaLabel = `Zone ${zone.number}`
  for (const button of row.querySelectorAll('button')) {
    const { state } = button.dataset
    button.ariaPressed = state === zone.state
    button.onclick = () => sendChange(`${site.slug}/zones/${zone.number}`, { state })
  }
  return row
}

function renderPage(sites) {
  const site = sites[selectedSiteIndex]
  if (!site) return
  document.getElementById('sites').replaceChildren(...sites.map(renderSiteButton))
  document.getElementById('zones').replaceChildren(...site.zones.map((zone) => renderZone(site, zone)))
  document.getElementById('panel').src = `/api/sites/${site.slug}/panel.jpg?time=${Date.now()}`
  document.getElementById('camera-hint').textContent = site.cameraId
    ? 'While the stream is stopped, the app shows the last snapshot.'
    : 'This site has no camera, so the app shows no picture either way.'
  for (const button of document.querySelectorAll('#settings button')) {
    button.ariaPressed = String(site[button.name]) === button.value
    button.onclick = () => sendChange(site.slug, { [button.name]: button.value })
  }
}
