import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/ui/Screen.styles';
import { BottomSheet } from './BottomSheet';
import { ContentScrollView } from './ContentScrollView';

interface FormSheetProps {
  title: string;
  /** Stays above the keyboard while `children` scroll. */
  submitButton: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Mount it to show it. */
export function FormSheet({ title, submitButton, onClose, children }: FormSheetProps) {
  const styles = useStyles();
  return (
    <BottomSheet isVisible isScrollable={false} title={title} onClose={onClose}>
      <ContentScrollView>{children}</ContentScrollView>
      <View style={[styles.footer, styles.sheetFooter]}>{submitButton}</View>
    </BottomSheet>
  );
}
