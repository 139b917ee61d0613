import type { ReactNode } from 'react';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';
import { Row, RowFill } from './Row';

interface IconRowProps {
  icon: IconName;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

/** An icon tile beside a title and one line of detail. */
export function IconRow({ icon, title, detail, trailing }: IconRowProps) {
  return (
    <Row gap={spacing.gap}>
      <IconTile name={icon} />
      <RowFill>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </RowFill>
      {trailing}
    </Row>
  );
}
