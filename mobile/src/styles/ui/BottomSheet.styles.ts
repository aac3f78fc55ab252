import { StyleSheet } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  closing: { pointerEvents: 'none' },
  dismissArea: { flexGrow: 1, minHeight: sizes.touchTarget },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  title: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
}));
