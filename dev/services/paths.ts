import { resolve } from 'node:path'

export const PROJECT_DIRECTORY = resolve(__dirname, '../..')
export const SERVER_DIRECTORY = resolve(PROJECT_DIRECTORY, 'server')
export const PREVIEW_DIRECTORY = resolve(PROJECT_DIRECTORY, 'dev')
