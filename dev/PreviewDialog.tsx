import type { ReactElement } from 'react';
import { useObservable } from '../src/state/useObservable';
import { Button } from '../src/ui/Button';
import { Card, Stack } from '../src/ui/layout';
import { Text } from '../src/ui/Text';
import type { FakeDialogs } from '../test/fakes/fakeFeedback';

/** Stands in for the system alert. */
export function PreviewDialog({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const dialog = useObservable(dialogs.openDialog);
  if (!dialog) return null;
  return (
    <div className="scrim dialog-scrim">
      <div className="dialog" role="alertdialog" aria-modal aria-label={dialog.title}>
        <Card>
          <Text variant="heading">{dialog.title}</Text>
          <Text color="textMuted">{dialog.message}</Text>
          <Stack gap="none">
            <Button
              variant="dangerText"
              label={dialog.confirmLabel}
              onPress={() => dialog.answerDialog(true)}
            />
            <Button variant="text" label={dialog.cancelLabel} onPress={() => dialog.answerDialog(false)} />
          </Stack>
        </Card>
      </div>
    </div>
  );
}
