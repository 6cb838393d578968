export const DEMO_PASSWORD = 'lintel-demo'

export const DEMO_LOGINS = {
  landlord: {
    email: 'maya@lintel.example',
    name: 'Maya Okafor',
    description: 'a landlord with five properties',
  },
  agent: { email: 'tom@lintel.example', name: 'Tom Lindqvist', description: 'her letting agent' },
  buyer: {
    email: 'priya@lintel.example',
    name: 'Priya Nair',
    description: 'a buyer with a handover to accept',
  },
}

export const LARGE_PORTFOLIO_LOGIN = { email: 'manager@lintel.example', name: 'Alex Moreau' }
