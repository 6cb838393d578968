import { createFileStem } from '@domain/fileNames'

/** Hands out readable paths that stay distinct on file systems that ignore letter case. */
export class ArchivePaths {
  private readonly reservedPaths = new Set<string>()

  /** `directory` is empty or ends with a slash. A repeated title gets a number: "Receipt (2)". */
  private reservePath(directory: string, title: string, suffix: string): string {
    const stem = directory + createFileStem(title.normalize())
    let path = stem + suffix
    for (let number = 2; this.reservedPaths.has(path.toLowerCase()); number++) {
      path = `${stem} (${number})${suffix}`
    }
    this.reservedPaths.add(path.toLowerCase())
    return path
  }

  reserveFile(directory: string, title: string, extension: string): string {
    return this.reservePath(directory, title, `.${extension}`)
  }

  /** The result ends with a slash. */
  reserveDirectory(parentDirectory: string, title: string): string {
    return `${this.reservePath(parentDirectory, title, '')}/`
  }
}
