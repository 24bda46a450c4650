import { findInSources } from '../../dev/testing/findInSources'
import openApiDocument from '../../server/openapi.json'

test('every route that the app calls is in openapi.json', () => {
  const calls = findInSources(/api\.(GET|POST|PUT|PATCH|DELETE)\(\s*'([^']+)'/g)
  const unknownCalls = calls.filter(
    ([, method, path]) => !openApiDocument.paths[path]?.[method.toLowerCase()]
  )
  expect(calls.length).toBeGreaterThan(0)
  expect(unknownCalls.map(([call]) => call)).toEqual([])
})
