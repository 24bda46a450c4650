export const GUIDE_HANDLERS = {}
