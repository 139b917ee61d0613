import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Motif, type MotifName } from '../charts/Motif';
import { spacing, useLayout } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface EmptyStateProps {
  motif: MotifName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

/** The card of an empty or failed state. */
export function EmptyState({ motif, title, message, children }: EmptyStateProps) {
  const { cardContentWidth } = useLayout();
  return (
    <Card style={styles.card}>
      <Motif name={motif} width={cardContentWidth} />
      <View style={styles.text}>
        <AppText variant="headline" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.section },
  text: { gap: spacing.chip, paddingVertical: spacing.chip },
});
