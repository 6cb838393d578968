import type { ComponentType } from 'react'
import type { Schemas } from '@/api/types'
import { DocumentsTab } from '@/features/documents'
import { InspectionsTab } from '@/features/inspections'
import { ItemsTab } from '@/features/items'
import { MembersTab } from '@/features/members'

interface PropertyTab {
  key: 'items' | 'documents' | 'inspections' | 'members'
  Content: ComponentType<{ property: Schemas['Property'] }>
}

export const PROPERTY_TABS: PropertyTab[] = [
  { key: 'items', Content: ItemsTab },
  { key: 'documents', Content: DocumentsTab },
  { key: 'inspections', Content: InspectionsTab },
  { key: 'members', Content: MembersTab },
]
