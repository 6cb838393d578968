import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { z } from 'zod'
import { t } from '@/i18n'
import { Button } from '../Button'
import { TextField, type TextFieldProps } from '../fields/TextField'
import { Row } from '../Row'
import { Text } from '../Text'
import { showSheet } from './Sheet'

interface ConfirmOptions {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmOptions): Promise<boolean> {
  const isConfirmed = await showSheet<boolean>(title, (close) => (
    <>
      <Text>{message}</Text>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => close(true)}
      />
      <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={() => close()} />
    </>
  ))
  return isConfirmed ?? false
}

export interface MenuAction {
  label: string
  detail?: string
  icon: LucideIcon
  isDestructive?: boolean
  onPress: () => unknown
}

/** Falsy entries are skipped. Resolves when the chosen action has finished. */
export async function showMenu(
  title: string,
  actions: (MenuAction | false | null | undefined)[],
): Promise<void> {
  const chosenAction = await showSheet<MenuAction>(title, (close) => (
    <View>
      {actions.map(
        (action) =>
          action && (
            <Row
              key={action.label}
              title={action.label}
              subtitle={action.detail}
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'accent'}
              onPress={() => close(action)}
            />
          ),
      )}
    </View>
  ))
  await chosenAction?.onPress()
}

interface PromptOptions<Value> extends Omit<TextFieldProps, 'value'> {
  title: string
  message?: string
  initialValue?: string
  schema: z.ZodType<Value, string>
  confirmLabel?: string
  isDestructive?: boolean
}

function Prompt<Value>({
  title,
  message,
  initialValue = '',
  schema,
  confirmLabel,
  isDestructive,
  close,
  ...fieldProps
}: PromptOptions<Value> & { close: (value: Value) => void }): ReactElement {
  const [text, setText] = useState(initialValue)
  const [error, setError] = useState<string>()

  function submitText(): void {
    const result = schema.safeParse(text)
    if (result.success) close(result.data)
    else setError(result.error.issues[0]?.message)
  }

  return (
    <>
      {!!message && <Text>{message}</Text>}
      <TextField
        autoFocus
        returnKeyType="done"
        {...fieldProps}
        value={text}
        onChangeText={setText}
        error={error}
        onSubmitEditing={fieldProps.multiline ? undefined : submitText}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel ?? t('common.save')}
        onPress={submitText}
      />
    </>
  )
}

/** Resolves to the output of `schema`, or to undefined when dismissed. */
export function promptText<Value>(options: PromptOptions<Value>): Promise<Value | undefined> {
  return showSheet<Value>(options.title, (close) => <Prompt {...options} close={close} />)
}
