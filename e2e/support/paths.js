import path from 'node:path'

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..')
export const PYTHON_PATH = path.join(REPOSITORY_DIRECTORY, 'server/.venv/bin/python')
