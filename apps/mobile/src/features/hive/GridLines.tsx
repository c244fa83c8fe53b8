import { BASE_SIZE } from '@alliance/core/hive/coordinates';
import { TILE_SIZE } from '@alliance/core/hive/surface';
import range from 'lodash/range.js';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint } from '../../ui/theme.ts';

const CELL_SIZE = BASE_SIZE * TILE_SIZE;

/**
 * Lines one base apart, over twice the surface's `size` so that they also fill a tall viewport.
 * They are views, because an SVG of this size would need a bitmap of tens of megabytes.
 */
export function GridLines({ size }: { readonly size: number }): ReactElement {
  const lineCountPerSide = Math.ceil(size / CELL_SIZE);
  const offsets = range(-lineCountPerSide, lineCountPerSide).map((index) => size / 2 + (index + 0.5) * CELL_SIZE - 1);
  return (
    <>
      {offsets.map((offset) => (
        <Fragment key={offset}>
          <View style={[styles.line, { left: offset, top: -size / 2, width: 2, height: 2 * size }]} />
          <View style={[styles.line, { left: -size / 2, top: offset, width: 2 * size, height: 2 }]} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ line: { position: 'absolute', backgroundColor: getTint('border', 0.6) } });
