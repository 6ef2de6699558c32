import { Platform, StyleSheet } from 'react-native';

export const emphasis = StyleSheet.create({
  bold: { fontWeight: '600' },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
