import { buildPage } from './fixtures'

export const TRAINING_HANDLERS = {
  'GET /training/best-runs': buildPage([]),
  'POST /training/runs': undefined
}
