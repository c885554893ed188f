import {
  type ManagedUser,
  type PasswordLink,
  userAdminApi,
} from '@fault-tracker/contract/admin';

import { call } from '../../core/api';
import { ConfirmButton } from '../../core/components/confirm-button';
import { RowButton } from '../../core/components/row-button';
import { useWrite } from '../../core/queries';
import { useSignedInUser } from '../../core/session';

interface Props {
  user: ManagedUser;
  onEdit: (user: ManagedUser) => void;
  onLink: (link: PasswordLink) => void;
}

function alarmWarningOf({ displayName, openAlarmCount: count }: ManagedUser) {
  // They may have taken one since the list was read.
  if (count === 0) return 'Any alarm that they have is released.';
  return count === 1
    ? `${displayName} has 1 open alarm. It is released, and waits for someone else to take it.`
    : `${displayName} has ${count} open alarms. These are released, and wait for someone else to take them.`;
}

export function UserActions({ user, onEdit, onLink }: Props) {
  const isSelf = useSignedInUser()?.id === user.id;
  const params = { id: user.id };
  const setActive = (active: boolean) =>
    call(userAdminApi.update, { params, body: { active } });
  const reactivate = useWrite(() => setActive(true));

  if (!user.active) {
    return (
      <RowButton
        loading={reactivate.isPending}
        onClick={() => reactivate.mutate()}
      >
        Reactivate
      </RowButton>
    );
  }
  return (
    <>
      <RowButton onClick={() => onEdit(user)}>Edit</RowButton>
      <ConfirmButton
        color="blue"
        label={user.hasPassword ? 'Reset password' : 'New link'}
        question={`Make a password link for ${user.displayName}?`}
        consequence={
          isSelf
            ? 'Your password works until you use the link. You are then signed out everywhere.'
            : 'Their password and any earlier link stop working, and they are signed out everywhere until they use the new link.'
        }
        action={async () =>
          onLink(await call(userAdminApi.resetPassword, { params }))
        }
      />
      <ConfirmButton
        label="Deactivate"
        question={`Deactivate ${user.displayName}?`}
        consequence={`They are signed out at once and get no more alerts. Their logbook entries and history stay. ${alarmWarningOf(user)}`}
        action={() => setActive(false)}
      />
    </>
  );
}
