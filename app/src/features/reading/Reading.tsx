import { type Block, linesOf, type ListItem } from '@sqo/domain/reading/blocks';
import { runsRightToLeft } from '@sqo/domain/reading/direction';
import { parseReading } from '@sqo/domain/reading/parse';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Renderer } from 'react-native-marked';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textScale';
import { radius, space, useTheme } from '../../ui/theme';
import { emphasis } from './emphasis';
import { Passage } from './Passage';
import { ReadingTable } from './ReadingTable';
import type { SentenceStyle } from './Sentence';
import { Sideways } from './Sideways';

type ReadingStyle = Pick<SentenceStyle, 'variant' | 'color'>;

/** A tutor's markdown and TeX, without its marks. It fetches no picture and opens no link. */
export const Reading = memo(function Reading({
  text,
  ...style
}: ReadingStyle & { text: string }): ReactElement {
  const blocks = useMemo(() => parseReading(text), [text]);
  const { colors } = useTheme();
  const largeText = useLargeText();
  const renderer = new Renderer();
  const ruled = { borderColor: colors.line };

  function listItem(item: ListItem): ReactNode {
    const [first, ...rest] = item.blocks;
    // Large text has no width to spare for a margin, so the marker joins the first line.
    if (largeText) {
      const runsIn = first?.kind === 'paragraph';
      const marker = { kind: 'text', text: `${item.marker} ` } as const;
      const opening: Block = { kind: 'paragraph', spans: [marker, ...(runsIn ? first.spans : [])] };
      return renderer.listItem(
        [opening, ...(runsIn ? rest : item.blocks)].map(draw),
        styles.blocks,
      );
    }
    return renderer.listItem(
      [
        <Text key="marker" {...style} color="muted" style={styles.marker}>
          {item.marker}
        </Text>,
        renderer.paragraph(item.blocks.map(draw), styles.itemBody),
      ],
      runsRightToLeft(linesOf(item.blocks).flat()) ? styles.itemFromRight : styles.item,
    );
  }

  function draw(block: Block, key: number): ReactNode {
    switch (block.kind) {
      case 'paragraph':
        return <Passage key={key} spans={block.spans} {...style} />;
      case 'heading':
        return <Passage key={key} spans={block.spans} {...style} strong role="heading" />;
      case 'math':
        return <Passage key={key} spans={[block]} {...style} />;
      case 'list':
        return renderer.paragraph(block.items.map(listItem), styles.list);
      case 'quote':
        return renderer.blockquote(block.blocks.map(draw), { ...styles.quote, ...ruled });
      case 'table':
        return <ReadingTable key={key} table={block} />;
      case 'rule':
        return renderer.hr({ ...styles.rule, ...ruled });
      case 'code':
        return (
          <Sideways key={key} contentStyle={[styles.code, ruled]}>
            <Text variant="detail" style={emphasis.code}>
              {block.text}
            </Text>
          </Sideways>
        );
    }
  }

  return <View style={styles.blocks}>{blocks.map(draw)}</View>;
});

const styles = StyleSheet.create({
  blocks: { alignSelf: 'stretch', flexShrink: 1, gap: space.md },
  list: { gap: space.sm },
  item: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  itemFromRight: { flexDirection: 'row-reverse', alignItems: 'baseline', gap: space.sm },
  marker: { flexShrink: 0 },
  itemBody: { flex: 1, gap: space.sm },
  quote: { borderLeftWidth: 3, paddingLeft: space.md, gap: space.sm },
  rule: { borderBottomWidth: 1 },
  code: { borderWidth: 1, borderRadius: radius.control, padding: space.md },
});
