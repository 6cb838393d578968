/** The Lintel mark, a doorway of two posts and a beam, in a 48 × 48 view box. */
export const LOGO_PATH =
  'M8 4h32a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM8 15.5h7V44H8zM33 15.5h7V44h-7z'
