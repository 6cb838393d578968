const MAX_STEM_LENGTH = 60

/** A name that every file system and mail client accepts. Letters of any script are kept. */
export function createFileName(title: string, extension: string): string {
  // eslint-disable-next-line no-control-regex -- control characters are what it removes
  const words = title
    .replace(/[\\/:*?"<>|#%^`[\]{}\u0000-\u001f]/g, ' ')
    .trim()
    .split(/\s+/)
  const stem = Array.from(words.join(' ')).slice(0, MAX_STEM_LENGTH).join('')
  return `${stem.replace(/^\.+/, '').trim() || 'Lintel'}.${extension}`
}
