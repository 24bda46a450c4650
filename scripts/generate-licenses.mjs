// Writes the licence notices that the About screen shows: the fonts, and every production package of
// package-lock.json. Most licences share their paragraphs, so each paragraph is stored once.
import fs from 'node:fs'
import path from 'node:path'

const OUTPUT_PATH = 'src/screens/AboutScreen/licenses.json'
const FONT_LICENSE_DIRECTORY = 'assets/licenses'

function readLicenseText(directory, license) {
  const fileName = fs
    .readdirSync(directory)
    .sort()
    .find((name) => /^licen[cs]e/i.test(name))
  return fileName ? fs.readFileSync(path.join(directory, fileName), 'utf8') : license
}

function listFonts() {
  return fs
    .readdirSync(FONT_LICENSE_DIRECTORY)
    .sort()
    .map((fileName) => ({
      name: path.parse(fileName).name,
      license: 'OFL-1.1',
      text: fs.readFileSync(path.join(FONT_LICENSE_DIRECTORY, fileName), 'utf8')
    }))
}

/** Direct dependencies come first. */
function listPackages() {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'))
  const entriesByName = new Map(Object.keys(packages[''].dependencies).map((name) => [name, null]))
  for (const [directory, { dev, devOptional, optional, license = 'See text' }] of Object.entries(packages)) {
    const name = directory.split('node_modules/').at(-1)
    if (!name || dev || devOptional || optional || entriesByName.get(name)) continue
    entriesByName.set(name, { name, license, text: readLicenseText(directory, license) })
  }
  return [...entriesByName.values()]
}

function splitParagraphs(text) {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
}

const entries = [...listFonts(), ...listPackages()]
const paragraphs = [...new Set(entries.flatMap(({ text }) => splitParagraphs(text)))]
const packages = entries.map(({ name, license, text }) => ({
  name,
  license,
  paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph))
}))

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, paragraphs })}\n`)
