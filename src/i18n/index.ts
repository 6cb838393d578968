import { init, t, use as addPlugin } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { getErrorCode } from '@/lib/appError'
import * as translation from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation }
  }
}

addPlugin(initReactI18next)
void init({
  lng: 'en',
  resources: { en: { translation: { ...translation } } },
  initAsync: false,
  interpolation: { escapeValue: false },
})

/** For code outside components, which use `useTranslation`. */
export { t }

export function getErrorMessage(error: unknown): string {
  return t(`errors.${getErrorCode(error) ?? 'internal_error'}`, {
    defaultValue: t('errors.internal_error'),
  })
}
