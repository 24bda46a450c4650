/** Runs in the page. Returns one line for each rendered control without a role, a label or a 48-point target. */
export function listControlDefects() {
  const MIN_TARGET_SIZE = 48
  const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab']
  const CONTROL_SELECTOR = ['button', 'a[href]', 'input', 'select', 'textarea']
    .concat(CONTROL_ROLES.map((role) => `[role="${role}"]`))
    .join()

  const isExposed = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"], [inert]')

  // react-native-web gives every pressable element this cursor, and its children inherit it.
  const hasPointerCursor = (element) => getComputedStyle(element).cursor === 'pointer'
  const isPressable = (element) => hasPointerCursor(element) && !hasPointerCursor(element.parentElement)

  function getLabel(element) {
    const labelElement = document.getElementById(element.getAttribute('aria-labelledby'))
    // Icons are private-use characters, which a screen reader cannot speak.
    const text = (labelElement ?? element).textContent.replace(/\p{Private_Use}/gu, '')
    return (element.ariaLabel || text).trim()
  }

  function listDefects(element) {
    const label = getLabel(element)
    const { offsetWidth: width, offsetHeight: height } = element
    const defects = [
      !element.matches(CONTROL_SELECTOR) && !element.querySelector(CONTROL_SELECTOR) && 'has no role',
      !label && 'has no label',
      Math.min(width, height) < MIN_TARGET_SIZE && `has a target of ${width} x ${height}`
    ]
    return defects.filter(Boolean).map((defect) => `<${element.localName}> "${label.slice(0, 60)}" ${defect}`)
  }

  return [...document.body.querySelectorAll('*')]
    .filter((element) => isExposed(element) && (element.matches(CONTROL_SELECTOR) || isPressable(element)))
    .flatMap(listDefects)
}
