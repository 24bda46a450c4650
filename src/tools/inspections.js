/**
 * An inspection as the phone holds it, in a draft or in the queue.
 *
 * @typedef {import('../api/schema').components['schemas']['NewInspection'] & { photoIds: string[] }} InspectionContent
 */

export const MAX_PHOTO_COUNT = 5
export const ITEM_RESULTS = ['pass', 'fail', 'na']

export function countResults(items, result) {
  return items.filter((item) => item.result === result).length
}

/** Groups consecutive items of one section. `startIndex` is the group's offset in `items`. */
export function groupItemsBySection(items) {
  const groups = []
  items.forEach((item, index) => {
    const section = item.section ?? ''
    if (groups.at(-1)?.section !== section) groups.push({ section, startIndex: index, items: [] })
    groups.at(-1).items.push(item)
  })
  return groups
}

/** Returns `item` with every field present. The server omits the empty ones. */
export function normalizeItem({ label = '', result = null, section = '', action = '' } = {}) {
  return { label, result, section, action }
}

/** @returns {InspectionContent} */
export function extractContent({ id, siteId, date, items, note = '', photoIds = [] }) {
  return { id, siteId, date, items: items.map(normalizeItem), note, photoIds }
}
