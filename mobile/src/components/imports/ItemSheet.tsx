import { useState } from 'react';
import { MAX_ITEM_LENGTH } from '../../domain/imports/importDraft';
import { t } from '../../locales/i18n';
import type { EditedItem } from '../../services/api/generated';
import { sizes } from '../../styles/theme';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/FormSheet';
import { SheetButton } from '../ui/SheetButton';
import { TextField } from '../ui/TextField';

interface ItemSheetProps {
  /** Undefined for a new item. */
  item: EditedItem | undefined;
  onSave: (item: EditedItem) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Dismissing the sheet saves it, so that typed text is never lost. */
export function ItemSheet({ item, onSave, onRemove, onClose }: ItemSheetProps) {
  const [question, setQuestion] = useState(item?.q ?? '');
  const [answer, setAnswer] = useState(item?.a ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [q, a] = [question.trim(), answer.trim()];
  const isComplete = q !== '' && a !== '';
  // An incomplete item keeps the sheet in place, to show its errors.
  const SaveButton = isComplete ? SheetButton : Button;
  const fieldProps = {
    multiline: true,
    style: { minHeight: sizes.control },
    maxLength: MAX_ITEM_LENGTH,
    autoCapitalize: 'none',
  } as const;

  function saveItem(): void {
    setIsSubmitted(true);
    if (!isComplete) return;
    if (q !== item?.q || a !== item.a) onSave({ q, a });
    onClose();
  }

  function removeItem(): void {
    onRemove?.();
    onClose();
  }

  return (
    <FormSheet
      submitButton={<SaveButton label={t('common.save')} onPress={saveItem} />}
      title={t(item ? 'imports.item.editTitle' : 'imports.item.add')}
      onClose={q === '' && a === '' ? onClose : saveItem}
    >
      <TextField
        {...fieldProps}
        label={t('imports.item.question')}
        value={question}
        error={isSubmitted && q === '' ? t('imports.item.questionRequired') : null}
        onChangeText={setQuestion}
      />
      <TextField
        {...fieldProps}
        label={t('imports.item.answer')}
        value={answer}
        error={isSubmitted && a === '' ? t('imports.item.answerRequired') : null}
        onChangeText={setAnswer}
      />
      {(onRemove || !item) && (
        <SheetButton
          label={t(item ? 'imports.item.remove' : 'imports.item.discard')}
          icon="trash-outline"
          variant="danger"
          isCompact
          onPress={removeItem}
        />
      )}
    </FormSheet>
  );
}
