import { declareStandInChecks } from './standInChecks'
import { test } from './support'

test.use({ serverKind: 'fake' })

test.describe('against the fake server', declareStandInChecks)
