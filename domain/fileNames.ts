const MAX_STEM_LENGTH = 60
const FORBIDDEN_CHARACTERS = /[\\/:*?"<>|#%^`[\]{}\u0000-\u001f]/g
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i

/** A name that every file system and mail client accepts. Letters of any script are kept. */
export function createFileStem(title: string): string {
  const words = title.replace(FORBIDDEN_CHARACTERS, ' ').trim().split(/\s+/)
  const stem = Array.from(words.join(' ')).slice(0, MAX_STEM_LENGTH).join('')
  return stem.replace(/^[. ]+|[. ]+$/g, '').replace(WINDOWS_DEVICE_NAME, '$1_') || 'Lintel'
}

export function createFileName(title: string, extension: string): string {
  return `${createFileStem(title)}.${extension}`
}
