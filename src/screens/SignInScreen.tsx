import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { CodeStep } from '../components/account/CodeStep';
import { EmailStep } from '../components/account/EmailStep';
import type { ScreenProps } from '../hooks/routes';
import { useAppSelector } from '../hooks/store';
import { selectIsSignedIn, selectUser } from '../store/slices/accountSlice';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const isFocused = useIsFocused();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const user = useAppSelector(selectUser);
  const [expiredUser] = useState(user);
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    if (isSignedIn && isFocused) {
      // The screens below can show the previous user's work.
      if (expiredUser && expiredUser.id !== user?.id) {
        navigation.popToTop();
      } else {
        navigation.goBack();
      }
    }
  }, [isSignedIn, isFocused, navigation, expiredUser, user]);

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={recipient => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
