export const reducer = (state = {}) => state
export const persistedKeys = []
