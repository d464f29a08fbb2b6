import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { groupItems } from '../../lib/arrays.js';
import { colors, commonStyles, spacing } from '../../theme.js';
import { Figure } from '../Typography.js';
import { GridRow, calculateRowHeight } from './GridRow.js';

/** One shared value, so that editing a table without notes re-renders only the edited row. */
const NO_NOTES_BY_INDEX = new Map();

function groupNotesByIndex(notes) {
  return notes.length > 0 ? groupItems(notes, ({ index }) => index) : NO_NOTES_BY_INDEX;
}

function calculateOffsets(rowCount, notesByIndex, fontScale) {
  const offsets = new Float64Array(rowCount + 1);
  for (let index = 0; index < rowCount; index += 1) {
    offsets[index + 1] = offsets[index] + calculateRowHeight(notesByIndex.get(index)) * fontScale;
  }
  return offsets;
}

function GridHeader({ columns }) {
  return (
    <View style={styles.header}>
      {columns.map(({ key, label, unit, width }) => (
        <View key={key} style={[styles.headerCell, { flex: width }]}>
          <Figure variant="captionBold">{label}</Figure>
          <Figure variant="caption">{unit}</Figure>
        </View>
      ))}
    </View>
  );
}

/**
 * A virtualised table that keeps the row of `selection` in view.
 *
 * @param {{ columns: { key, label, unit, width, formatCell, formatCaption? }[],
 *   selection: { index: number, column }|null }} props `notes` are described in lib/tableNotes.js.
 */
export function Grid({ rows, columns, notes, selection, baseTone, onSelect, onAction }) {
  const { fontScale, isNarrow } = useLayout();
  const listRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const notesByIndex = useMemo(() => groupNotesByIndex(notes), [notes]);
  const offsets = useMemo(
    () => calculateOffsets(rows.length, notesByIndex, fontScale),
    [rows.length, notesByIndex, fontScale],
  );
  const minWidth = fontScale * columns.reduce((total, { width }) => total + width, 0);

  function revealSelection() {
    const { offset, height } = viewportRef.current;
    if (!selection || height === 0) return;
    const [top, bottom] = [offsets[selection.index], offsets[selection.index + 1]];
    if (top >= offset && bottom <= offset + height) return;
    const centredOffset = Math.min(top, (top + bottom - height) / 2);
    listRef.current.scrollToOffset({ offset: Math.max(0, centredOffset), animated: false });
  }

  const handleSelectionChange = useEffectEvent(() => revealSelection());
  useEffect(() => handleSelectionChange(), [selection]);

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealSelection();
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={commonStyles.fill}
      contentContainerStyle={[styles.content, { minWidth }]}
    >
      <GridHeader columns={columns} />
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({
          index,
          offset: offsets[index],
          length: offsets[index + 1] - offsets[index],
        })}
        initialNumToRender={14}
        windowSize={3}
        strictMode
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
        renderItem={({ item, index }) => (
          <GridRow
            row={item}
            index={index}
            columns={columns}
            notes={notesByIndex.get(index)}
            selectedColumn={selection?.index === index ? selection.column : null}
            fontScale={fontScale}
            variant={isNarrow ? 'figureSmall' : 'figure'}
            baseTone={baseTone}
            onSelect={onSelect}
            onAction={onAction}
          />
        )}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', flexDirection: 'column' },
  header: {
    flexDirection: 'row',
    padding: spacing.xs,
    backgroundColor: colors.inset,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  headerCell: { alignItems: 'flex-end', paddingRight: spacing.xs },
});
