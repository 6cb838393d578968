import type { PageLayout } from '@/platform/types'

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PR',
  'PH',
  'CL',
  'CO',
  'VE',
  'CR',
  'GT',
  'PA',
  'SV',
  'NI',
  'BZ',
]
const A4 = { width: 595, height: 842 }
const LETTER = { width: 612, height: 792 }

/** The bottom margin holds the footer. */
const MARGINS = { top: 40, right: 40, bottom: 54, left: 40 }

export function getPageLayout(regionCode: string | null | undefined): PageLayout {
  return { ...(regionCode && LETTER_REGIONS.includes(regionCode) ? LETTER : A4), margins: MARGINS }
}
