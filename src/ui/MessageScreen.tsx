import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import type { IconName } from './icons';
import { Screen } from './Screen';
import { useAnnouncement } from './useAnnouncement';

interface MessageScreenProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  footer?: ReactNode;
  secondaryFooter?: ReactNode;
  isHeaderless?: boolean;
}

/** A screen that holds one centred message. */
export function MessageScreen({
  footer,
  secondaryFooter,
  isHeaderless,
  ...content
}: MessageScreenProps): ReactElement {
  useAnnouncement(content.title);
  return (
    <Screen footer={footer} secondaryFooter={secondaryFooter} isHeaderless={isHeaderless}>
      <View style={styles.centered}>
        <EmptyState {...content} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
