import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { MAX_PHOTO_COUNT } from '../../domain/imports/importDraft';
import { moveItem } from '../../domain/listEditing';
import type { StoredFile } from '../../domain/types';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { removeSourceFile } from '../../store/importSourceActions';
import { useStyles } from '../../styles/imports/Photos.styles';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Icon } from '../ui/Icon';
import { MoveButtons } from '../ui/MoveButtons';
import { Section } from '../ui/Section';
import { SheetButton } from '../ui/SheetButton';
import { Touchable } from '../ui/Touchable';
import { PhotoImage } from './PhotoImage';

const COLUMN_COUNT = 3;
const ENLARGED_HEIGHT_SHARE = 0.5;

interface ThumbnailProps {
  photo: StoredFile;
  number: number;
  onOpen: () => void;
}

function Thumbnail({ photo, number, onOpen }: ThumbnailProps) {
  const styles = useStyles();
  const account = useAccount();
  return (
    <View>
      <Touchable label={t('imports.photo.page', { number })} onPress={onOpen}>
        <PhotoImage photo={photo} resizeMode="cover" style={styles.thumbnail} />
        <View style={styles.pageNumber}>
          <AppText variant="label" color="onAction" align="center" maxFontSizeMultiplier={1.4}>
            {number}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        label={t('imports.photo.removePage', { number })}
        onPress={() => removeSourceFile(account, photo)}
        style={styles.removeTarget}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

export function PhotoGrid({ photos }: { photos: StoredFile[] }) {
  const { source } = useAccount().drafts.import;
  const { height } = useWindowDimensions();
  const [openName, setOpenName] = useState<string | null>(null);
  const openIndex = photos.findIndex(({ name }) => name === openName);
  const openPhoto = photos[openIndex];

  function movePhoto(fromIndex: number, toIndex: number): void {
    source.setState((state) => ({ photos: moveItem(state.photos, fromIndex, toIndex) }));
  }

  return (
    <View style={layout.stack}>
      <Section
        title={t('imports.selection.photosHeading')}
        detail={t('imports.selection.photosOf', { count: photos.length, max: MAX_PHOTO_COUNT })}
      />
      <Sortable.Grid
        columns={COLUMN_COUNT}
        rowGap={spacing.sm}
        columnGap={spacing.sm}
        data={photos}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <Thumbnail photo={item} number={index + 1} onOpen={() => setOpenName(item.name)} />
        )}
        onDragEnd={({ fromIndex, toIndex }) => movePhoto(fromIndex, toIndex)}
      />
      <AppText variant="caption" color="textSecondary">
        {t('imports.selection.photosHint', { count: photos.length })}
      </AppText>
      {openPhoto && (
        <BottomSheet
          isVisible
          title={t('imports.photo.pageOf', { number: openIndex + 1, total: photos.length })}
          onClose={() => setOpenName(null)}
        >
          <PhotoImage
            photo={openPhoto}
            resizeMode="contain"
            style={{ height: height * ENLARGED_HEIGHT_SHARE }}
          />
          {photos.length > 1 && (
            <MoveButtons
              layout="grid"
              index={openIndex}
              count={photos.length}
              onMove={(toIndex) => movePhoto(openIndex, toIndex)}
            />
          )}
          <SheetButton label={t('common.done')} onPress={() => setOpenName(null)} />
        </BottomSheet>
      )}
    </View>
  );
}
