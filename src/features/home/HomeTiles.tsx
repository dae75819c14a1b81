import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslator } from '../../i18n/translator';
import { IconBadge } from '../../ui/Icon';
import { Columns, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const TILE_ROWS = [
  [
    { route: 'Guides', labelKey: 'guides.title', icon: 'book-open', tone: 'immigration' },
    { route: 'ReportHub', labelKey: 'reports.hubTitle', icon: 'briefcase', tone: 'primary' },
  ],
  [
    { route: 'Dates', labelKey: 'dates.title', icon: 'calendar-days', tone: 'document' },
    { route: 'Services', labelKey: 'services.title', icon: 'compass', tone: 'family' },
  ],
  [
    { route: 'Checklists', labelKey: 'checklists.title', icon: 'list-checks', tone: 'primary' },
    { route: 'Settings', labelKey: 'settings.title', icon: 'settings', tone: 'other' },
  ],
] as const;

export const HomeTiles = memo(function HomeTiles(): ReactElement {
  const { t } = useTranslator();
  const { colors, isSingleColumn } = useTheme();
  const navigation = useNavigation();

  return (
    <Stack>
      {TILE_ROWS.map((tiles, rowIndex) => (
        <Columns key={rowIndex}>
          {tiles.map(({ route, labelKey, icon, tone }) => (
            <Touchable
              key={route}
              label={t(labelKey)}
              onPress={() => navigation.navigate(route)}
              style={[styles.tile, isSingleColumn && styles.wideTile, { backgroundColor: colors.surface }]}
            >
              <IconBadge name={icon} tone={tone} size={38} />
              <Text variant="secondaryStrong">{t(labelKey)}</Text>
            </Touchable>
          ))}
        </Columns>
      ))}
    </Stack>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'flex-start', gap: spacing.sm, padding: 14, borderRadius: radius.card },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
