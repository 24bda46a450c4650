import { countCharacters } from './text'

test('counts a decomposed Korean syllable as one character', () => {
  expect(countCharacters('화재'.normalize('NFD'))).toBe(2)
})

test('counts a surrogate pair as one character', () => {
  expect(countCharacters('🔥')).toBe(1)
})
