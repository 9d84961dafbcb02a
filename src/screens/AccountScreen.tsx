import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PasskeyRow } from '../components/account/PasskeyRow';
import { PlanCard } from '../components/account/PlanCard';
import { ProfileHeader } from '../components/account/ProfileHeader';
import { SessionCard } from '../components/account/SessionCard';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
} from '../components/ui';
import type { ScreenProps } from '../hooks/routes';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useServices } from '../hooks/useServices';
import { updateAccountInBackground } from '../store/account/entitlementThunks';
import { selectIsSignedIn, selectUser } from '../store/slices/accountSlice';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { passkeys } = useServices();
  const user = useAppSelector(selectUser);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    dispatch(updateAccountInBackground());
  }, [dispatch]);

  function openSignIn() {
    setIsDeleted(false);
    navigation.navigate('SignIn');
  }

  return (
    // The key scrolls back to the top when the user changes.
    <Screen
      key={user?.id}
      header={<ScreenHeader title={t('account.title')} />}
      footer={
        !isSignedIn && (
          <Button label={t('account.signIn.title')} onPress={openSignIn} />
        )
      }
    >
      {isDeleted && !user && (
        <Notice tone="success" message={t('account.delete.done')} />
      )}
      {user ? (
        <ProfileHeader email={user.email} />
      ) : (
        <EmptyState
          title={t('account.guest.title')}
          message={t('account.guest.message')}
        />
      )}
      {user && !isSignedIn && (
        <Notice tone="warning" message={t('account.signIn.expired')} />
      )}
      <PlanCard />
      <Card>
        {isSignedIn && passkeys.isSupported() && <PasskeyRow />}
        <ListRow
          icon="information-circle-outline"
          title={t('account.about')}
          subtitle={t('account.aboutDetail')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      {user && (
        <SessionCard
          email={user.email}
          onAccountDeleted={() => setIsDeleted(true)}
        />
      )}
    </Screen>
  );
}
