const requestedValues = (process.env.SCREENSHOT_VARIANTS ?? '').split(',').map((value) => value.trim())

/** Keeps the values that SCREENSHOT_VARIANTS names, or all of them if it names none. */
function selectValues(values) {
  const selectedValues = values.filter((value) => requestedValues.includes(value))
  return selectedValues.length > 0 ? selectedValues : values
}

const HEIGHTS_BY_WIDTH = { 360: 640, 390: 844 }

export const LANGUAGES = selectValues(['en', 'ko'])
export const COLOR_SCHEMES = selectValues(['light', 'dark'])
export const VIEWPORTS = selectValues(Object.keys(HEIGHTS_BY_WIDTH)).map((width) => ({
  width: Number(width),
  height: HEIGHTS_BY_WIDTH[width]
}))
