import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useHeaderFieldScroll } from '../../hooks/imports/useHeaderFieldScroll';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../locales/i18n';
import type { EditedItem } from '../../services/api/generated';
import { useStyles } from '../../styles/imports/Preview.styles';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FocusedFieldContext } from '../ui/ContentScrollView';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { ItemSheet } from './ItemSheet';

const COLLAPSED_ITEM_COUNT = 5;
const MAX_COLUMN_TEXT_LENGTH = 28;

function ItemRow({ item: { q, a }, onPress }: { item: EditedItem; onPress: () => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasColumns = !isLargeText && Math.max(q.length, a.length) <= MAX_COLUMN_TEXT_LENGTH;
  const textStyle = hasColumns && layout.fill;
  return (
    <Touchable
      label={t('imports.item.edit', { question: q, answer: a })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[layout.fill, hasColumns && layout.row]}>
        <AppText variant="bodyStrong" numberOfLines={3} style={textStyle}>
          {q}
        </AppText>
        <AppText color="textSecondary" numberOfLines={3} style={textStyle}>
          {a}
        </AppText>
      </View>
      <Icon name="create-outline" size={18} color="textSecondary" />
    </Touchable>
  );
}

interface TestPreviewProps {
  items: EditedItem[];
  onChange: (items: EditedItem[]) => void;
  /** Ends with a text field. */
  header: ReactElement;
  footer: ReactElement;
}

export function TestPreview({ items, onChange, header, footer }: TestPreviewProps) {
  const styles = useStyles();
  const { listRef, setFocusedField, measureList, measureHeader } =
    useHeaderFieldScroll<EditedItem>();
  const [isExpanded, setIsExpanded] = useState(false);
  // `items.length` stands for a new item.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  function replaceItem(index: number, replacement: EditedItem[]): void {
    onChange([...items.slice(0, index), ...replacement, ...items.slice(index + 1)]);
    if (index === items.length) setIsExpanded(true);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        onLayout={measureList}
        data={shownItems}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.listContent}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <View onLayout={measureHeader} style={styles.listSection}>
              <FocusedFieldContext value={setFocusedField}>{header}</FocusedFieldContext>
            </View>
            <Section
              title={t('imports.preview.heading')}
              detail={t('tests.itemCount', { count: items.length })}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <View style={[styles.segment, index === 0 && styles.firstSegment]}>
            <ItemRow item={item} onPress={() => setEditedIndex(index)} />
            <Divider />
          </View>
        )}
        ListFooterComponent={
          <View style={styles.listSection}>
            <View style={[styles.segment, styles.lastSegment, styles.listActions]}>
              {shownItems.length < items.length && (
                <Button
                  label={t('imports.preview.showAll', { count: items.length })}
                  variant="plain"
                  onPress={() => setIsExpanded(true)}
                />
              )}
              <Button
                label={t('imports.item.add')}
                icon="add"
                variant="plain"
                onPress={() => setEditedIndex(items.length)}
              />
            </View>
            {footer}
          </View>
        }
      />
      {editedIndex !== null && (
        <ItemSheet
          item={items[editedIndex]}
          onSave={(item) => replaceItem(editedIndex, [item])}
          onRemove={
            editedIndex < items.length && items.length > 1
              ? () => replaceItem(editedIndex, [])
              : undefined
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
