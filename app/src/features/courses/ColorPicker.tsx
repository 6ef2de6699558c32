import { courseColor, type CourseColor } from '@sqo/domain/courses';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/Row';
import { radius, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ColorPickerProps {
  value: CourseColor;
  onChange: (color: CourseColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { colors, courseColors } = useTheme();
  return (
    <Row role="radiogroup" aria-label="Colour" wrap>
      {courseColor.options.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={color}
          aria-checked={color === value}
          feedback="fade"
          onPress={() => onChange(color)}
          style={[styles.cell, { backgroundColor: courseColors[color] }]}
        >
          {color === value && <Check size={22} strokeWidth={3} color={colors.ground} />}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Four to a line.
  cell: { flexBasis: '21%', flexGrow: 1, alignItems: 'center', borderRadius: radius.control },
});
