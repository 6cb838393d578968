export { SignedOutLayout as default } from '@/shell/SignedOutLayout'

export const unstable_settings = { anchor: 'sign-in' }
