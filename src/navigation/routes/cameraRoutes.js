export const CAMERA_ROUTES = []
