export const reducer = (state = {}) => state
export const persistedKeys = []
export const selectUnsentInspectionCount = () => 0
