import { Fragment } from 'react';
import { View } from 'react-native';
import type { RecommendedBook } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/Books.styles';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { ListRow } from './ListRow';
import { Section } from './Section';

/** A catalogue book on the program's own subject needs no qualifier. */
function describeBookSource({ source }: RecommendedBook): string | undefined {
  return source === 'catalogue' ? undefined : t(`plan.books.source.${source}`);
}

function BookCover({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.cover}>
      <AppText variant="section" allowFontScaling={false} style={styles.initial}>
        {/[\p{L}\p{N}]/u.exec(title.replace(/^(the|an?) /i, ''))?.[0].toUpperCase()}
      </AppText>
    </View>
  );
}

function BookDetails({ book }: { book: RecommendedBook }) {
  const styles = useStyles();
  const source = describeBookSource(book);
  return (
    <View accessible style={layout.topRow}>
      <BookCover title={book.title} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{book.title}</AppText>
        {book.author ? <AppText variant="caption">{book.author}</AppText> : null}
        {book.note ? (
          <AppText variant="caption" color="textSecondary">
            {book.note}
          </AppText>
        ) : null}
        {source ? (
          <AppText variant="label" color={book.source === 'suggestion' ? 'warning' : 'accent'}>
            {source}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function BookList({ books }: { books: readonly RecommendedBook[] }) {
  return (
    <>
      {books.map((book, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <BookDetails book={book} />
        </Fragment>
      ))}
    </>
  );
}

export function BookSection({ books }: { books: readonly RecommendedBook[] }) {
  if (books.length === 0) return null;
  return (
    <Section title={t('plan.books.title')}>
      <Card>
        <BookList books={books} />
      </Card>
    </Section>
  );
}

interface BookSummaryRowProps {
  book: RecommendedBook;
  otherCount: number;
  onPress: () => void;
}

export function BookSummaryRow({ book, otherCount, onPress }: BookSummaryRowProps) {
  const others = otherCount > 0 && t('plan.books.more', { count: otherCount });
  return (
    <ListRow
      leading={<BookCover title={book.title} />}
      title={book.title}
      subtitle={[book.author, describeBookSource(book), others].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
