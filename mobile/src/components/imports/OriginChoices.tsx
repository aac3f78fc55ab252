import { View } from 'react-native';
import {
  MAX_FILE_MEGABYTES,
  MAX_PDF_PAGE_COUNT,
  MAX_PHOTO_COUNT,
} from '../../domain/imports/importDraft';
import type { NotesOrigin } from '../../hooks/imports/useNotesSelection';
import { useIsShort } from '../../hooks/useIsShort';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/imports/Selection.styles';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { listImportTypes } from './TypePicker';

function Outcomes() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.outcomes}>
      {listImportTypes().map(({ value, label, icon }) => (
        <View key={value} style={layout.tightRow}>
          <Icon name={icon} size={18} color="accent" />
          <AppText variant="captionStrong" color="accent">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function OriginChoices({ onPick }: { onPick: (origin: NotesOrigin) => void }) {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <>
      <Card variant="hero">
        <AppText role="heading" variant="title">
          {t('imports.selection.heading')}
        </AppText>
        <AppText color="textSecondary">{t('imports.selection.intro')}</AppText>
        {!isShort && <Outcomes />}
      </Card>
      <ListCard>
        <ListRow
          title={t('imports.selection.camera')}
          subtitle={t('imports.selection.cameraDetail')}
          leading={<IconTile icon="camera-outline" color="accent" />}
          onPress={() => onPick('camera')}
        />
        <ListRow
          title={t('imports.selection.library')}
          subtitle={t('imports.selection.libraryDetail', { count: MAX_PHOTO_COUNT })}
          leading={<IconTile icon="images-outline" color="accent" />}
          onPress={() => onPick('library')}
        />
        <ListRow
          title={t('imports.selection.pdf')}
          subtitle={t('imports.selection.pdfDetail', {
            pages: MAX_PDF_PAGE_COUNT,
            megabytes: MAX_FILE_MEGABYTES,
          })}
          leading={<IconTile icon="document-text-outline" color="accent" />}
          onPress={() => onPick('pdf')}
        />
      </ListCard>
      <View style={styles.privacy}>
        <Icon name="lock-closed-outline" size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={layout.shrink}>
          {t('imports.selection.privacy')}
        </AppText>
      </View>
    </>
  );
}
