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
  const expiredUser = useAppSelector(selectUser);
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    if (isSignedIn && isFocused) {
      navigation.goBack();
    }
  }, [isSignedIn, isFocused, navigation]);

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
