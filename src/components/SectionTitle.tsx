import type { ReactElement } from 'react';
import { Typography } from './Typography';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Typography role="heading" variant="footnoteLabel" color="faint" className="px-gutter pb-1 pt-6">
      {title}
    </Typography>
  );
}
