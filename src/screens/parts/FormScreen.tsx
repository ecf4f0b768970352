import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../component/Button';
import { FormScroll } from '../../component/FormScroll';
import { Message } from '../../component/Message';
import { Screen } from '../../component/Screen';
import { LeaveGuard } from './LeaveGuard';
import { NOT_STORED, useAction } from './useAction';

interface Props {
  title: string;
  onSave(): Promise<void>;
  /** Shown with Save, above the keyboard. */
  summary?: ReactNode;
  children: ReactNode;
}

/** The frame of the two record forms. */
export function FormScreen({ title, onSave, summary, children }: Props): ReactElement {
  const navigation = useNavigation();
  const saving = useAction(NOT_STORED);
  // A second tap can land while the saved form is sliding away.
  const save = (): unknown => navigation.isFocused() && saving.run(onSave);
  const footer = (
    <>
      {summary}
      <Message tone="error" text={saving.error} />
      <Button label="Save" isBusy={saving.isBusy} onPress={save} />
    </>
  );
  return (
    <Screen title={title} onCancel={navigation.goBack} footer={footer}>
      <FormScroll>{children}</FormScroll>
      <LeaveGuard isSaving={saving.isBusy} />
    </Screen>
  );
}
