import { useWindowDimensions, View } from 'react-native';
import {
  MAX_FILE_MEGABYTES,
  MAX_PDF_PAGE_COUNT,
  MAX_PHOTO_COUNT,
} from '../../domain/imports/importDraft';
import type { NotesOrigin } from '../../hooks/imports/useNotesSelection';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/imports/Selection.styles';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { IMPORT_TYPES } from './TypePicker';

/** In a shorter window the outcomes would push the last choice out of sight. */
const MIN_OUTCOMES_WINDOW_HEIGHT = 700;

function Outcomes() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.outcomes}>
      {IMPORT_TYPES.map(({ type, icon }) => (
        <View key={type} style={styles.outcome}>
          <Icon name={icon} color="accent" />
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
            {t(`imports.preview.type.${type}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function OriginChoices({ onPick }: { onPick: (origin: NotesOrigin) => void }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <>
      <Card variant="hero">
        <AppText role="heading" variant="title">
          {t('imports.selection.heading')}
        </AppText>
        <AppText color="textSecondary">{t('imports.selection.intro')}</AppText>
        {height >= MIN_OUTCOMES_WINDOW_HEIGHT && <Outcomes />}
      </Card>
      <Card variant="list">
        <ListRow
          title={t('imports.selection.camera')}
          subtitle={t('imports.selection.cameraDetail')}
          leading={<IconTile icon="camera-outline" color="accent" />}
          onPress={() => onPick('camera')}
        />
        <Divider />
        <ListRow
          title={t('imports.selection.library')}
          subtitle={t('imports.selection.libraryDetail', { count: MAX_PHOTO_COUNT })}
          leading={<IconTile icon="images-outline" color="accent" />}
          onPress={() => onPick('library')}
        />
        <Divider />
        <ListRow
          title={t('imports.selection.pdf')}
          subtitle={t('imports.selection.pdfDetail', {
            pages: MAX_PDF_PAGE_COUNT,
            megabytes: MAX_FILE_MEGABYTES,
          })}
          leading={<IconTile icon="document-text-outline" color="accent" />}
          onPress={() => onPick('pdf')}
        />
      </Card>
      <View style={styles.privacy}>
        <Icon name="lock-closed-outline" size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={layout.shrink}>
          {t('imports.selection.privacy')}
        </AppText>
      </View>
    </>
  );
}
