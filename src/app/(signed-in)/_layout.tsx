export { SignedInLayout as default } from '@/shell/SignedInLayout'

// A screen that a link or a notification opens gets the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' }
