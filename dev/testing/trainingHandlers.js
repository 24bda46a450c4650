export const TRAINING_HANDLERS = {}
