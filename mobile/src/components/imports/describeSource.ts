import type { ImportSource } from '../../domain/imports/importDraft';
import { t } from '../../locales/i18n';
import type { IconName } from '../ui/Icon';

export function describeSource({ pdf, photos }: ImportSource): { title: string; icon: IconName } {
  return pdf
    ? { title: pdf.displayName, icon: 'document-text-outline' }
    : { title: t('imports.photoCount', { count: photos.length }), icon: 'images-outline' };
}
