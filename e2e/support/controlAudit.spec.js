import { expect, test } from '@playwright/test'

import { listControlDefects } from './controlAudit'

const CASES = [
  ['accepts a labelled 48-point button', '<button>Save</button>', []],
  [
    'reports a pressable without a role',
    '<div style="cursor: pointer">Save</div>',
    ['<div> "Save" has no role']
  ],
  ['reports an icon without a label', '<button>\u{F0415}</button>', ['<button> "" has no label']],
  [
    'reports a small target',
    '<button style="height: 40px">Save</button>',
    ['<button> "Save" has a target of 48 x 40']
  ],
  ['ignores a hidden control', '<button aria-hidden="true"></button>', []]
]

for (const [title, html, expectedDefects] of CASES) {
  test(`the control audit ${title}`, async ({ page }) => {
    await page.setContent(`<style>body > * { width: 48px; height: 48px }</style>${html}`)
    expect(await page.evaluate(listControlDefects)).toEqual(expectedDefects)
  })
}
