import { type FormulaPiece, UNITS_PER_EM } from '@sqo/domain/formulas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type JsxAST, parse, SvgAst } from 'react-native-svg';

/** Points around the piece, since a glyph's edge can reach outside its box. */
const BLEED = 1;

interface PieceDrawingProps {
  piece: FormulaPiece;
  em: number;
  color: string;
  /** From its parent's corner. It takes no room of its own. */
  top: number;
  left?: number;
}

export function PieceDrawing({ piece, em, color, top, left = 0 }: PieceDrawingProps): ReactElement {
  // A phone rounds an SVG's size down, which would shrink each piece by a different share.
  const width = Math.ceil(piece.width * em) + 2 * BLEED;
  const height = Math.ceil(piece.height * em) + 2 * BLEED;
  const viewBox = [-BLEED, (piece.depth - piece.height) * em - BLEED, width, height]
    .map((points) => (points / em) * UNITS_PER_EM)
    .join(' ');
  return (
    <View style={[styles.drawing, { top: top - BLEED, left: left - BLEED }]}>
      <SvgAst ast={treeOf(piece)} override={{ width, height, viewBox, color }} />
    </View>
  );
}

const trees = new WeakMap<FormulaPiece, JsxAST | null>();

function treeOf(piece: FormulaPiece): JsxAST | null {
  const tree = trees.get(piece) ?? parse(piece.svg);
  trees.set(piece, tree);
  return tree;
}

const styles = StyleSheet.create({ drawing: { position: 'absolute' } });
