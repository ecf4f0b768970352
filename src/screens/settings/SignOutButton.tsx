import { type ReactElement, useState } from 'react';

import { Button } from '../../component/Button';
import { ConfirmDialog } from '../../component/ConfirmDialog';
import { Message } from '../../component/Message';
import { signOutAndDiscard, signOutIfSynced } from '../../redux/account';
import { useAppDispatch } from '../../redux/hooks';
import { count } from '../../utils/domain/wording';
import { useAction } from '../parts/useAction';

export function SignOutButton({ tone }: { tone: 'outlined' | 'quiet' }): ReactElement {
  const dispatch = useAppDispatch();
  const [unsent, setUnsent] = useState(0);
  const { run, isBusy, error } = useAction('Your records could not be removed from this device. Try again.');
  const signOut = async (): Promise<void> => setUnsent(await dispatch(signOutIfSynced()));

  return (
    <>
      <Button label="Sign out" icon="logout" tone={tone} isBusy={isBusy} onPress={() => run(signOut)} />
      {unsent === 0 ? (
        <Message tone="error" text={error} />
      ) : (
        <ConfirmDialog
          title={count(unsent, 'unsent change')}
          text="Signing out removes your records from this device. What has not been synced will be lost."
          confirmLabel="Discard and sign out"
          isBusy={isBusy}
          error={error}
          onCancel={() => setUnsent(0)}
          onConfirm={() => run(() => dispatch(signOutAndDiscard()))}
        />
      )}
    </>
  );
}
