import type { ReactElement } from 'react';
import { Stack } from './layout';
import { Text } from './Text';

const MAX_DISPLAY_TITLE_LENGTH = 40;

export function PageTitle({ title, summary }: { title: string; summary?: string }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'} isHeading>
        {title}
      </Text>
      {summary !== undefined && <Text color="textMuted">{summary}</Text>}
    </Stack>
  );
}
