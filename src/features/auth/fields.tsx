import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactElement } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@domain/accounts'
import { MIN_PASSWORD_LENGTH } from '@domain/limits'
import { Field, FormTextField, getFrameClasses, IconButton, Input } from '@/components/ui'
import { useTheme } from '@/theme'

interface AuthFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  autoFocus?: boolean
  returnKeyType?: 'next' | 'go'
  /** Called by the return key. */
  onSubmitEditing: () => void
}

export function EmailField<Values extends FieldValues, Output>(
  props: AuthFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation()
  return (
    <FormTextField
      label={t('auth.email')}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  )
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  label,
  ...props
}: AuthFieldProps<Values, Output> & { label?: string; isNew?: boolean }): ReactElement {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)
  return (
    <FormTextField
      label={label ?? t('auth.password')}
      hint={isNew ? t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color="secondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  )
}

/** The number pad has no return key, so the last digit calls `onSubmitEditing`. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  autoFocus,
  onSubmitEditing,
}: AuthFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name })
  const error = fieldState.error?.message

  // There is no `maxLength`, which would cut a pasted "123 456" short.
  function changeCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    onChange(code)
    if (code.length === CODE_LENGTH && code !== value) onSubmitEditing()
  }

  return (
    <Field
      label={t('auth.code.label')}
      error={error}
      hint={t('auth.code.hint', { minutes: CODE_LIFETIME_MINUTES })}
    >
      <View style={tw.style(getFrameClasses({ error }, value.length < CODE_LENGTH))}>
        <Input
          ref={ref}
          aria-label={t('auth.code.label')}
          value={value}
          onChangeText={changeCode}
          autoFocus={autoFocus}
          isFigure
          keyboardType="number-pad"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={1.3}
          style={[tw`flex-1 text-center`, { fontSize: 28, letterSpacing: 8 }]}
        />
      </View>
    </Field>
  )
}
