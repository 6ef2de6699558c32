import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './Divider';
import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useLargeText } from './textScale';
import { space } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title?: string;
  subtitle?: string;
  /** Below the title, or in its place: typeset text, badges. */
  children?: ReactNode;
  icon?: Glyph;
  /** A `Thumbnail`, `Avatar` or `Swatch`. */
  leading?: ReactNode;
  /** Muted words at the end: a setting's value, a date. */
  value?: string;
  /** At the end, and part of the row: a `Badge` or `Count`. */
  trailing?: ReactNode;
  /** At the end, and a control of its own: an `IconButton`. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** As a finger lands, be it to press or to scroll. */
  onTouch?: () => void;
  /** A `link` opens another screen, a `button` acts, and a `checkbox` or `radio` is a choice. */
  kind?: 'link' | 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  danger?: boolean;
  /** A string is the reason, such as "Offline", and takes the place of `value`. */
  disabled?: boolean | string;
}

/** Runs edge to edge, inside a `List` or `Rows`. */
export function ListRow({
  title,
  subtitle,
  children,
  icon,
  leading,
  value,
  trailing,
  action,
  onPress,
  onLongPress,
  onTouch,
  kind = 'link',
  selected = false,
  danger,
  disabled = false,
}: ListRowProps): ReactElement {
  const large = useLargeText();
  const checkable = kind === 'checkbox' || kind === 'radio';
  const note = disabled && disabled !== true ? disabled : value;
  const tint = disabled ? 'muted' : danger ? 'danger' : undefined;
  const layout = [styles.content, large ? styles.stacked : styles.sideBySide];
  const mark = checkable && (
    <Icon
      icon={selected ? CircleCheck : Circle}
      size={22}
      color={selected ? 'accent' : 'outline'}
    />
  );
  const content = (
    <>
      {icon && !large && <Icon icon={icon} size={22} color={tint ?? 'accent'} />}
      {large && mark ? (
        <Row gap="md">
          {mark}
          {leading}
        </Row>
      ) : (
        leading
      )}
      <View
        style={[styles.words, large ? styles.fullWidth : styles.rest, onPress && styles.oneTarget]}
      >
        {title ? <Text color={tint}>{title}</Text> : null}
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {note ? (
        <Text variant="detail" color="muted" style={!large && styles.value}>
          {note}
        </Text>
      ) : null}
      {trailing}
      {!large && mark}
      {onPress && kind === 'link' && !action && !large && (
        <Icon icon={ChevronRight} size={18} color="outline" />
      )}
    </>
  );
  function noticeTouch(): false {
    onTouch?.();
    return false;
  }
  return (
    <View onStartShouldSetResponderCapture={noticeTouch}>
      <View style={!large && styles.withAction}>
        {onPress ? (
          <Touchable
            role={checkable ? kind : 'button'}
            aria-checked={checkable ? selected : undefined}
            disabled={Boolean(disabled)}
            onPress={() => onPress()}
            onLongPress={onLongPress}
            style={layout}
          >
            {content}
          </Touchable>
        ) : (
          <View style={layout}>{content}</View>
        )}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      <Divider inset />
    </View>
  );
}

const styles = StyleSheet.create({
  withAction: { flexDirection: 'row', alignItems: 'center' },
  content: { minHeight: 56, paddingHorizontal: space.edge, paddingVertical: space.md },
  sideBySide: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { alignItems: 'flex-start', gap: space.sm },
  words: { gap: space.xs },
  // A press is lost if what it began on is replaced meanwhile, as text is by its typeset math.
  oneTarget: { pointerEvents: 'box-only' },
  rest: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
  value: { maxWidth: '45%', textAlign: 'right' },
  action: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
});
