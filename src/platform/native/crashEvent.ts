import type { ErrorEvent } from '@sentry/react-native'

/** Keeps an error's type and stack. Its message is dropped, because it can quote a user's text. */
export function removePersonalFields(event: ErrorEvent): ErrorEvent {
  const { user, request, breadcrumbs, extra, message, server_name, ...remainder } = event
  return {
    ...remainder,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(({ value, ...exception }) => exception) },
  }
}
