import { useState, type ReactNode } from 'react';
import { MAX_TITLE_LENGTH } from '../../domain/imports/importDraft';
import { t } from '../../locales/i18n';
import { FormSheet } from './FormSheet';
import { SheetButton } from './SheetButton';
import { TextField } from './TextField';

interface RenameSheetProps {
  heading: string;
  label: string;
  hint?: string;
  initialTitle: string;
  onRename: (title: string) => void;
  onClose: () => void;
  /** Further controls, below the field. With them the keyboard opens only on a tap. */
  children?: ReactNode;
}

/** Mount it to show it. Dismissing it keeps what was typed, unless that is blank. */
export function RenameSheet({
  heading,
  label,
  hint,
  initialTitle,
  onRename,
  onClose,
  children,
}: RenameSheetProps) {
  const [text, setText] = useState(initialTitle);
  const title = text.trim();

  function saveAndClose(): void {
    if (title !== '' && title !== initialTitle) onRename(title);
    onClose();
  }

  return (
    <FormSheet
      submitButton={
        <SheetButton label={t('common.done')} isDisabled={title === ''} onPress={saveAndClose} />
      }
      title={heading}
      onClose={saveAndClose}
    >
      <TextField
        label={label}
        hint={hint}
        error={title === '' ? t('plan.rename.empty') : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveAndClose}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={!children}
        returnKeyType="done"
      />
      {children}
    </FormSheet>
  );
}
