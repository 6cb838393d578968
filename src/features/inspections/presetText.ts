/** The names and phrases that the inspection editor suggests. They become a report's own text. */
export const PRESET_TEXT = {
  interiorElements: [
    'Door and frame',
    'Ceiling',
    'Walls',
    'Skirting and woodwork',
    'Floor',
    'Lighting',
    'Switches and sockets',
  ],
  routineElements: ['Walls and ceiling', 'Floor', 'Fixtures and fittings', 'Damp and leaks'],
  rooms: {
    front: {
      name: 'Front and exterior',
      fittings: ['Path and driveway', 'Gates and fences', 'Outside walls', 'Gutters', 'Bins'],
      furniture: [],
    },
    hall: {
      name: 'Hall',
      fittings: ['Locks and letterbox', 'Doorbell or intercom', 'Heating', 'Fuse box'],
      furniture: ['Coat hooks', 'Mirror'],
    },
    livingRoom: {
      name: 'Living room',
      fittings: ['Windows', 'Curtains and blinds', 'Heating'],
      furniture: ['Sofa', 'Armchair', 'Coffee table', 'Shelves'],
    },
    diningRoom: {
      name: 'Dining room',
      fittings: ['Windows', 'Curtains and blinds', 'Heating'],
      furniture: ['Dining table', 'Dining chairs'],
    },
    kitchen: {
      name: 'Kitchen',
      fittings: [
        'Windows',
        'Cupboards and drawers',
        'Worktops',
        'Sink and taps',
        'Oven',
        'Hob',
        'Extractor hood',
        'Fridge freezer',
        'Washing machine',
        'Boiler',
      ],
      furniture: ['Microwave', 'Kettle and toaster', 'Crockery and cutlery'],
    },
    utilityRoom: {
      name: 'Utility room',
      fittings: ['Cupboards and drawers', 'Sink and taps', 'Washing machine', 'Tumble dryer'],
      furniture: [],
    },
    stairs: {
      name: 'Stairs and landing',
      fittings: ['Handrail and banister', 'Loft hatch'],
      furniture: [],
    },
    bedroom: {
      name: 'Bedroom',
      fittings: ['Windows', 'Curtains and blinds', 'Heating', 'Wardrobe'],
      furniture: ['Bed frame', 'Mattress', 'Bedside table', 'Chest of drawers'],
    },
    bathroom: {
      name: 'Bathroom',
      fittings: [
        'Tiles and sealant',
        'Bath or shower',
        'Basin and taps',
        'Toilet',
        'Mirror and cabinet',
        'Extractor fan',
        'Towel rail',
      ],
      furniture: [],
    },
    garden: {
      name: 'Garden',
      fittings: ['Lawn and beds', 'Patio', 'Gates and fences', 'Shed'],
      furniture: ['Garden furniture'],
    },
    balcony: { name: 'Balcony', fittings: ['Door', 'Floor', 'Railings', 'Drain'], furniture: [] },
    garage: { name: 'Garage', fittings: ['Shelves'], furniture: [] },
    frontage: {
      name: 'Frontage',
      fittings: ['Entrance door', 'Glazing', 'Shutters', 'Signage', 'Parking and access'],
      furniture: [],
    },
    reception: {
      name: 'Reception',
      fittings: ['Windows', 'Entry system', 'Heating and cooling', 'Fire extinguishers'],
      furniture: ['Reception desk', 'Seating'],
    },
    workArea: {
      name: 'Work area',
      fittings: ['Windows', 'Blinds', 'Heating and cooling', 'Data points', 'Emergency lighting'],
      furniture: ['Desks', 'Chairs', 'Storage units'],
    },
    staffKitchen: {
      name: 'Staff kitchen',
      fittings: ['Cupboards and drawers', 'Worktops', 'Sink and taps', 'Fridge', 'Water heater'],
      furniture: ['Table and chairs'],
    },
    washroom: {
      name: 'Washroom',
      fittings: ['Toilet', 'Basin and taps', 'Hand dryer', 'Extractor fan'],
      furniture: [],
    },
    storeRoom: {
      name: 'Store and plant room',
      fittings: ['Shelves', 'Distribution board', 'Fire exit'],
      furniture: [],
    },
  },
  keys: ['Front door', 'Back door', 'Building entrance', 'Fob', 'Mailbox', 'Window', 'Garage'],
  alarms: ['Smoke alarm', 'Carbon monoxide alarm', 'Heat alarm', 'Fire alarm', 'Intruder alarm'],
  generalPhrases: {
    good: ['No marks or damage', 'As new', 'Tested and working', 'Light signs of use'],
    fair: ['Wear in line with age', 'Light scuffs', 'Minor marks', 'Faded'],
    poor: ['Heavily marked', 'Worn', 'Loose', 'Needs attention'],
    damaged: ['Broken', 'Needs repair', 'Needs replacing', 'Not working'],
  },
  // The first group with a keyword in the element's name supplies its defect phrases.
  defectPhrases: [
    {
      keywords: ['wall', 'walls', 'ceiling', 'woodwork', 'damp'],
      phrases: ['Scuffs at low level', 'Picture hook holes', 'Chipped paint', 'Mould spots'],
    },
    {
      keywords: ['floor', 'carpet', 'rug'],
      phrases: ['Stain', 'Scratches', 'Furniture indents', 'Burn mark', 'Lifting at the edge'],
    },
    {
      keywords: ['door', 'windows', 'window', 'glazing', 'cupboards', 'wardrobe'],
      phrases: ['Handle loose', 'Does not close properly', 'Chipped edge', 'Cracked glass'],
    },
    {
      keywords: ['sink', 'basin', 'bath', 'shower', 'toilet', 'tiles'],
      phrases: ['Limescale', 'Sealant discoloured', 'Dripping', 'Slow to drain', 'Cracked'],
    },
    {
      keywords: ['oven', 'hob', 'hood', 'fridge', 'machine', 'dryer', 'microwave', 'dishwasher'],
      phrases: ['Grease and residue', 'Seal worn', 'Dented', 'Part missing', 'Not tested'],
    },
    {
      keywords: ['sofa', 'armchair', 'mattress', 'curtains', 'blinds', 'chairs', 'seating'],
      phrases: ['Stain', 'Tear', 'Frayed', 'Pet hair', 'Sagging'],
    },
    {
      keywords: ['lighting', 'sockets', 'lamp'],
      phrases: ['Bulb not working', 'Cracked cover', 'Loose fitting'],
    },
  ],
} as const
