import type { ComponentType } from 'react'
import type { Schemas } from '@/api/types'
import { AboutTab } from './AboutTab'

interface PropertyTab {
  key: 'items' | 'documents' | 'inspections' | 'members'
  Content: ComponentType<{ property: Schemas['Property'] }>
}

export const PROPERTY_TABS: PropertyTab[] = [
  { key: 'items', Content: AboutTab },

  { key: 'documents', Content: AboutTab },

  { key: 'inspections', Content: AboutTab },

  { key: 'members', Content: AboutTab },
]
