import type { ReactElement } from 'react';

import { Button } from '../component/Button';
import { FixedField } from '../component/FieldFrame';
import { FormScroll } from '../component/FormScroll';
import { Message } from '../component/Message';
import { Screen } from '../component/Screen';
import { SuggestField } from '../component/SuggestField';
import { TextField } from '../component/TextField';
import { saveProfile } from '../redux/edits';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectEmail } from '../redux/sessionSlice';
import { readProfileForm, toProfileValues } from '../utils/domain/forms';
import { suggestCountries } from '../utils/domain/suggestions';
import { Field } from './parts/Field';
import { NOT_STORED, useAction } from './parts/useAction';
import { useDraftForm } from './parts/useDraftForm';
import { SignOutButton } from './parts/SignOutButton';

export function ProfileSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectEmail);
  const { control, handleSubmit } = useDraftForm({ original: {}, toValues: toProfileValues, read: readProfileForm });
  const saving = useAction(NOT_STORED);
  const save = handleSubmit(({ displayName, country }) => dispatch(saveProfile({ displayName, country })));

  const footer = (
    <>
      <Message tone="error" text={saving.error} />
      <Button label="Save" isBusy={saving.isBusy} onPress={() => saving.run(save)} />
    </>
  );
  return (
    <Screen title="Profile setup" footer={footer}>
      <FormScroll>
        <FixedField label="E-mail" value={email} />
        <Field control={control} name="displayName">
          {(field) => <TextField {...field} label="Display name" kind="name" />}
        </Field>
        <Field control={control} name="country">
          {(field) => <SuggestField {...field} label="Country" isOptional suggest={suggestCountries} />}
        </Field>
        {/* The way back for an owner who signed up with the wrong address. */}
        <SignOutButton tone="quiet" />
      </FormScroll>
    </Screen>
  );
}
