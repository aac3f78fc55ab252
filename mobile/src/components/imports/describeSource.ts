import type { ImportSource } from '../../domain/imports/importDraft';
import { t } from '../../locales/i18n';
import type { Import } from '../../services/api/generated';
import type { IconName } from '../ui/Icon';

/** An import that was resumed from the server has a `job`, but no files on this phone. */
export function describeSource(
  { pdf, photos }: ImportSource,
  job: Import | null,
): { title: string; icon: IconName } {
  if (pdf || job?.kind === 'pdf') {
    return {
      title: pdf?.displayName ?? job?.title ?? t('imports.selection.pdfHeading'),
      icon: 'document-text-outline',
    };
  }
  const count = job?.fileCount ?? photos.length;
  return { title: t('imports.photoCount', { count }), icon: 'images-outline' };
}
