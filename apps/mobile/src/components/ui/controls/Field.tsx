import { use, useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import { TOUCH_TARGET, space, themedStyles, typeface, usePalette, TextGrowth } from '@/theme';
import { Text } from '../basics/Text';
import { FieldFrame, useInputStyles, type FieldFrameProps } from './FieldFrame';

export interface FieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  /** A sign or an icon before the text. */
  prefix?: ReactNode;
  /** A unit, a badge or an icon button after the text. */
  suffix?: ReactNode;
  /** For barcodes and references. */
  mono?: boolean;
  /** Marks the field refused by a message that is drawn elsewhere, under this id. */
  errorId?: string;
  /** Styles the text itself; `style` is the outer box. */
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  prefix,
  suffix,
  mono,
  inputStyle,
  errorId,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const palette = usePalette();
  const shared = useInputStyles();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const note = error || hint;
  const refused = !!(error || errorId);
  // Browsers read these; React Native's types do not list them.
  const webState = { 'aria-invalid': refused, 'aria-describedby': note ? noteId : errorId };

  return (
    <FieldFrame {...{ label, hideLabel, hint, error, style, noteId }}>
      <View
        style={[
          shared.box,
          focused && shared.focused,
          refused && [shared.refused, focused && shared.refusedFocused],
          (input.editable === false || input.readOnly) && shared.locked,
        ]}
      >
        <Affix content={prefix} />
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          // Names, results and references are not dictionary words.
          autoCorrect={false}
          autoComplete="off"
          maxFontSizeMultiplier={use(TextGrowth)}
          placeholderTextColor={palette.faint}
          cursorColor={palette.accent}
          {...webState}
          {...input}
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
            mono && styles.mono,
            input.multiline && styles.multiline,
            inputStyle,
          ]}
        />
        <Affix content={suffix} />
      </View>
    </FieldFrame>
  );
}

function Affix({ content }: { content: ReactNode }): ReactNode {
  if (typeof content !== 'string') return content;
  return content ? (
    <Text variant="rowTitle" weight="regular" color="secondary">
      {content}
    </Text>
  ) : null;
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: palette.text,
    fontFamily: typeface.regular,
    fontSize: 16,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mono: { fontFamily: typeface.mono },
  multiline: {
    minHeight: 112,
    maxHeight: 240,
    paddingVertical: space.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
