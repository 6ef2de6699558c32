import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInputInstance } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';
import type { FieldProps } from '../../../ui/Field';
import { Panel } from '../../../ui/Panel';
import { Text } from '../../../ui/Text';
import { BAR_TEXT_SCALE, MaxTextScale } from '../../../ui/textScale';
import { SuggestingField } from '../../words/SuggestingField';
import { TypedMath } from '../TypedMath';
import { MATH_KEYS, pressKey, type MathKey, type Selection } from './mathKeys';

interface MathFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Leaves the preview out until something is typed. */
  compact?: boolean;
}

/** A form's field for a question, with math keys and a typeset preview of what is typed. */
export function MathField<Values extends FieldValues, Parsed>({
  control,
  name,
  compact,
  ...props
}: MathFieldProps<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? '';
  const previewed = useDeferredValue(text.slice(0, props.limit).trim());
  const input = useRef<TextInputInstance>(null);
  const selection = useRef<Selection>({ start: text.length, end: text.length });
  // Set only until the input has taken it: a selection that is always controlled fights the keyboard.
  const [placed, setPlaced] = useState<Selection | undefined>({
    start: text.length,
    end: text.length,
  });

  function press(key: MathKey): void {
    const result = pressKey(key, text, selection.current);
    input.current?.focus();
    selection.current = { start: result.caret, end: result.caret };
    setPlaced(selection.current);
    field.onChange(result.text);
  }

  return (
    <>
      <SuggestingField
        autoFocus
        {...props}
        ref={input}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={fieldState.error?.message}
        selection={placed}
        onChangeText={(typed) => {
          setPlaced(undefined);
          field.onChange(typed);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
        strip={
          <MaxTextScale value={BAR_TEXT_SCALE}>
            <ChipRow label="Math keys" dense>
              {MATH_KEYS.map((key) => (
                <Chip
                  key={key.label}
                  label={key.label}
                  spoken={key.spoken}
                  repeats
                  onPress={() => press(key)}
                />
              ))}
            </ChipRow>
          </MaxTextScale>
        }
      />
      {(previewed !== '' || !compact) && (
        <Panel>
          <Text variant="label" color="muted">
            Preview
          </Text>
          {previewed ? (
            <TypedMath text={previewed} />
          ) : (
            <Text color="muted">Your math appears here as it would in a book.</Text>
          )}
        </Panel>
      )}
    </>
  );
}
