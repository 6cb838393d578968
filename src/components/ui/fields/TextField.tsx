import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Platform, TextInput, View, type TextInputProps } from 'react-native'
import { typography, useTheme } from '@/theme'
import { IconButton } from '../Button'
import { Icon } from '../Icon'
import { Field, getFrameClasses, type FieldProps } from './Field'

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
  /** For money, counts and serial numbers. */
  isFigure?: boolean
}

/** A themed `TextInput` with no frame or label. */
export function Input({ isFigure, style, ...props }: InputProps): ReactElement {
  const { tw, colors, isDark } = useTheme()
  const { fontFamily, fontSize } = typography[isFigure ? 'mono' : 'body']
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      // iOS tints the selection lightly. Android paints it opaque, and has separate cursor colours.
      selectionColor={Platform.OS === 'android' ? colors['accent-outline'] : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // By default the keyboard would close before the next field opens it again.
      submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[
        tw`min-w-0 px-3.5 py-3 text-title`,
        { fontFamily, fontSize, outlineWidth: 0, outlineStyle: 'solid' },
        style,
      ]}
    />
  )
}

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style'> {
  trailing?: ReactNode
}

export function TextField({
  label,
  error,
  warning,
  hint,
  style,
  trailing,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { tw } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <Field label={label} error={error} warning={warning} hint={hint} style={style}>
      <View style={tw.style(getFrameClasses({ error, warning }, isFocused))}>
        <Input
          aria-label={label}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={tw.style('flex-1', props.multiline && 'min-h-22')}
        />
        {trailing}
      </View>
    </Field>
  )
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  /** Optional inside a `FormProvider`. */
  control?: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  )
}

interface SearchFieldProps {
  value: string
  onChangeText: (value: string) => void
  placeholder: string
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View style={tw.style(getFrameClasses({}), 'pl-3.5')}>
      <Icon icon={Search} size={18} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        style={tw`flex-1 pl-2.5`}
      />
      {!!value && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          color="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}
