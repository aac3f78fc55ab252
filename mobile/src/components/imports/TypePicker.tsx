import { t } from '../../locales/i18n';
import type { Classification } from '../../services/api/generated';
import { TilePicker } from '../ui/TilePicker';

const TYPE_ICONS = [
  { value: 'topic', icon: 'chatbubble-outline' },
  { value: 'program', icon: 'map-outline' },
  { value: 'test', icon: 'albums-outline' },
] as const;

export function listImportTypes() {
  return TYPE_ICONS.map((type) => ({ ...type, label: t(`imports.preview.type.${type.value}`) }));
}

interface TypePickerProps {
  selectedValue: Classification | null;
  isDisabled: boolean;
  onSelect: (type: Classification) => void;
}

export function TypePicker(props: TypePickerProps) {
  return (
    <TilePicker label={t('imports.preview.typeLabel')} options={listImportTypes()} {...props} />
  );
}
