/** Returns `text` as the server stores it: trimmed and in NFC. */
export function normalizeText(text) {
  return text.normalize('NFC').trim()
}

/** Counts code points after normalisation, as the server's limits do. */
export function countCharacters(text) {
  return Array.from(normalizeText(text)).length
}

/** Joins the non-empty `parts` of a one-line summary. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ')
}
