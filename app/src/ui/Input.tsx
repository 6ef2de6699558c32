import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { useFont, useTextScale } from './textScale';
import { radius, space, TARGET, typeScale, useTheme } from './theme';

const PADDING = 11;
const MAX_HEIGHT = 320;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInputInstance>;
  /** The least and the most lines that a `multiline` input shows. It grows between them. */
  lines?: readonly [least: number, most: number];
  /** Spaced capitals with no autocorrection, for codes. */
  code?: boolean;
  /** No outline until it has the focus. */
  soft?: boolean;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The box that `Field` and `SearchField` share. */
export function Input({
  lines = [4, 10],
  code,
  soft,
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { colors, dark } = useTheme();
  const font = useFont(code ? 'heading' : 'body');
  const lineHeight = typeScale.body.lineHeight * useTextScale();
  const [focused, setFocused] = useState(false);
  const heightOf = (count: number): number =>
    Math.min(count * lineHeight + 2 * PADDING, MAX_HEIGHT);
  const resting = soft ? colors.surface : colors.outline;
  const border = invalid ? colors.danger : focused ? colors.accent : resting;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: soft ? colors.surface : colors.ground, borderColor: border },
        focused && { boxShadow: `0 0 0 1px ${border}` },
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...(code && { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' })}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          // A line height pushes a single line off centre on iOS.
          { color: colors.ink, fontSize: font.fontSize, fontWeight: font.fontWeight },
          code && styles.code,
          props.multiline && [
            styles.multiline,
            {
              lineHeight: font.lineHeight,
              minHeight: heightOf(lines[0]),
              maxHeight: heightOf(lines[1]),
            },
          ],
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  leading: { marginLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET + 2,
    paddingHorizontal: space.md,
    paddingVertical: PADDING,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { letterSpacing: 3 },
  multiline: { textAlignVertical: 'top', ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
