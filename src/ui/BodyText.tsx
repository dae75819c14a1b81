import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './layout';
import { ReadingGroup } from './ReadingGroup';
import { Text } from './Text';
import { spacing } from './tokens';

interface BodyLine {
  /** "•" or "1." for a list item. */
  marker: string | null;
  text: string;
}

/** Splits catalog text into paragraphs, bullets ("- ") and numbered steps ("1. "). */
function parseBody(body: string): BodyLine[] {
  return body.split('\n').map((line) => {
    const [, marker, text] = /^(-|\d+\.) (.*)$/.exec(line) ?? [];
    if (marker === undefined || text === undefined) return { marker: null, text: line };
    return { marker: marker === '-' ? '•' : marker, text };
  });
}

export function BodyText({ body }: { body: string }): ReactElement {
  return (
    <Stack gap="sm">
      {parseBody(body).map(({ marker, text }, index) =>
        marker === null ? (
          <Text key={index}>{text}</Text>
        ) : (
          <ReadingGroup key={index} style={styles.listItem}>
            <Text variant="bodyStrong" color="primary" style={styles.marker}>
              {marker}
            </Text>
            <Text style={styles.itemText}>{text}</Text>
          </ReadingGroup>
        ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row', gap: spacing.sm },
  marker: { minWidth: 16, flexShrink: 0 },
  itemText: { flex: 1 },
});
