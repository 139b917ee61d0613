import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, RowFill } from './Row';

interface NoticeProps {
  icon: IconName;
  tone: 'accent' | 'success' | 'warning' | 'danger';
  title: string;
  message?: string;
  children?: ReactNode;
}

/** A card that reports a condition and stays for as long as it holds. */
export function Notice({ icon, tone, title, message, children }: NoticeProps) {
  return (
    <Card>
      <Row gap={spacing.gap} style={styles.row}>
        <Icon name={icon} color={tone} />
        <RowFill style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message ? (
            <AppText variant="detail" color="textSecondary">
              {message}
            </AppText>
          ) : null}
        </RowFill>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { gap: 2 },
});
