/** The Lintel mark, two posts and a beam, in a 48 × 48 view box. */
export const LOGO_PATH =
  'M6 6h36a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2zM10 18h8v23a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2zM30 18h8v23a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2z'
