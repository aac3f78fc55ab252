import { useStyles } from '../../styles/library/SubjectHeading.styles';
import { AppText } from '../ui/AppText';

export function SubjectHeading({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="section" style={styles.heading}>
      {title}
    </AppText>
  );
}
