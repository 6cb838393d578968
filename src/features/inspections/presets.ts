import type { CheckKind, Condition, InspectionTemplate, MeterType } from '@domain/inspections/enums'
import { METER_TYPES } from '@domain/inspections/enums'
import type { CheckFields } from '@domain/inspections/rows'
import type { TemplateRoom } from '@domain/inspections/types'
import { METER_TYPE_LABELS } from '@domain/inspections/wording'
import type { PropertyType } from '@domain/properties'
import { PRESET_TEXT } from './presetText'

type RoomKey = keyof typeof PRESET_TEXT.rooms
export type CheckPreset = Omit<CheckFields, 'id'>

export interface Layout {
  /** Work areas, in a commercial unit. */
  bedroomCount: number
  /** Washrooms, in a commercial unit. */
  bathroomCount: number
  isFurnished: boolean
}

export const DEFAULT_LAYOUTS: Record<PropertyType, Layout> = {
  house: { bedroomCount: 3, bathroomCount: 1, isFurnished: false },
  flat: { bedroomCount: 1, bathroomCount: 1, isFurnished: false },
  commercial: { bedroomCount: 1, bathroomCount: 1, isFurnished: false },
}

/** In walking order. */
const ROOM_KEYS: Record<PropertyType, RoomKey[]> = {
  house: [
    'front',
    'hall',
    'livingRoom',
    'diningRoom',
    'kitchen',
    'stairs',
    'bedroom',
    'bathroom',
    'garden',
  ],
  flat: ['hall', 'livingRoom', 'kitchen', 'bedroom', 'bathroom'],
  commercial: ['frontage', 'reception', 'workArea', 'staffKitchen', 'washroom', 'storeRoom'],
}
const OPTIONAL_ROOM_KEYS: RoomKey[] = ['utilityRoom', 'balcony', 'garage']
const OUTDOOR_ROOM_KEYS: RoomKey[] = ['front', 'garden', 'balcony', 'frontage']

const METER_UNITS: Record<MeterType, string | null> = {
  electricity: 'kWh',
  gas: 'm³',
  water: 'm³',
  heat: 'kWh',
  oil: 'L',
  other: null,
}

/** A routine visit looks over an indoor room as a whole, and not at each fitting. */
function buildRoom(key: RoomKey, template: InspectionTemplate, isFurnished: boolean): TemplateRoom {
  const { name, fittings, furniture } = PRESET_TEXT.rooms[key]
  const contents = [...fittings, ...(isFurnished ? furniture : [])]
  if (OUTDOOR_ROOM_KEYS.includes(key)) return { name, elements: contents }
  if (template === 'routine') {
    return { name, elements: [...PRESET_TEXT.routineElements, ...(isFurnished ? furniture : [])] }
  }
  return { name, elements: [...PRESET_TEXT.interiorElements, ...contents] }
}

function getRoomCount(key: RoomKey, layout: Layout): number {
  if (key === 'bedroom' || key === 'workArea') return layout.bedroomCount
  return key === 'bathroom' || key === 'washroom' ? layout.bathroomCount : 1
}

export function buildStandardRooms(
  propertyType: PropertyType,
  template: InspectionTemplate,
  layout: Layout,
): TemplateRoom[] {
  return ROOM_KEYS[propertyType].flatMap((key) => {
    const room = buildRoom(key, template, layout.isFurnished)
    const roomCount = getRoomCount(key, layout)
    return Array.from({ length: roomCount }, (_, index) =>
      roomCount === 1 ? room : { ...room, name: `${room.name} ${index + 1}` },
    )
  })
}

export function listRoomPresets(
  propertyType: PropertyType,
  template: InspectionTemplate,
): TemplateRoom[] {
  const keys = [
    ...ROOM_KEYS[propertyType === 'flat' ? 'house' : propertyType],
    ...OPTIONAL_ROOM_KEYS,
  ]
  return keys.map((key) => buildRoom(key, template, false))
}

export function buildCustomRoom(name: string): TemplateRoom {
  return { name, elements: [...PRESET_TEXT.interiorElements] }
}

/** The elements that are usual in a room called `roomName` come first. */
export function listElementPresets(roomName: string): string[] {
  const rooms = Object.values(PRESET_TEXT.rooms)
  const matchingRooms = rooms.filter(({ name }) => roomName.startsWith(name))
  const elements = [...matchingRooms, ...rooms].flatMap((room) => [
    ...room.fittings,
    ...room.furniture,
  ])
  return [...new Set([...elements, ...PRESET_TEXT.interiorElements])]
}

export function listCheckPresets(kind: CheckKind): CheckPreset[] {
  if (kind !== 'meter') {
    return (kind === 'key' ? PRESET_TEXT.keys : PRESET_TEXT.alarms).map((name) => ({ kind, name }))
  }
  return METER_TYPES.filter((type) => type !== 'other').map((type) => ({
    kind,
    name: METER_TYPE_LABELS[type],
    meter_type: type,
    unit: METER_UNITS[type],
  }))
}

/** The commonest presets of each kind. A routine visit only tests the alarms. */
export function listStandardChecks(template: InspectionTemplate): CheckPreset[] {
  if (template === 'blank') return []
  const alarms = listCheckPresets('alarm').slice(0, 2)
  if (template === 'routine') return alarms
  return [
    ...listCheckPresets('meter').slice(0, 3),
    ...listCheckPresets('key').slice(0, 1),
    ...alarms,
  ]
}

export function suggestPhrases(element: string, condition: Condition | null): string[] {
  const generalPhrases = PRESET_TEXT.generalPhrases[condition ?? 'good']
  if (condition === 'good') return [...generalPhrases]
  const words = element.toLowerCase().split(/\W+/)
  const group = PRESET_TEXT.defectPhrases.find(({ keywords }) =>
    keywords.some((keyword) => words.includes(keyword)),
  )
  return [...(group?.phrases ?? []), ...generalPhrases]
}
