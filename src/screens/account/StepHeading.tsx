import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { IconTile, type IconName } from '../../components/Icon';
import { Row, RowFill } from '../../components/Row';
import { spacing, useLayout } from '../../theme';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  children?: ReactNode;
}

/** Compact, so that the field under it stays above the keyboard on a small phone. */
export function StepHeading({ icon, title, children }: StepHeadingProps) {
  const { isNarrow, isLargeText } = useLayout();
  return (
    <Row gap={spacing.gap}>
      {!isNarrow && !isLargeText && <IconTile name={icon} />}
      <RowFill>
        <AppText variant="figure" role="heading">
          {title}
        </AppText>
        {children}
      </RowFill>
    </Row>
  );
}
