import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { emailSchema } from '../../../schemas/api/auth';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../hooks/useServices';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  sendSignInCode,
  signInWithPasskey,
} from '../../store/account/sessionThunks';
import { Colors } from '../../theme';
import {
  AppText,
  Button,
  Mascot,
  Screen,
  ScreenHeader,
  TextField,
} from '../ui';
import { ConnectionNotice } from './ConnectionNotice';
import { ErrorNotice } from './ErrorNotice';
import { Introduction } from './Introduction';
import { useBackendStatus } from './useBackendStatus';
import { useIsShortWindow } from './useIsShortWindow';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { passkeys } = useServices();
  const { isTablet } = useWindowLayout();
  const isShort = useIsShortWindow();
  const backendStatus = useBackendStatus();
  const isExpired = useAppSelector(state => state.account.isSessionExpired);
  const emailTask = useTask();
  const passkeyTask = useTask();
  const [text, setText] = useState(initialEmail);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = emailSchema.safeParse(text).data;

  function submitEmail() {
    setIsSubmitted(true);
    passkeyTask.clearFailure();
    if (email && !emailTask.isRunning) {
      emailTask.runTask(async () => {
        await dispatch(sendSignInCode(email));
        onCodeSent(email);
      });
    }
  }

  function submitPasskey() {
    emailTask.clearFailure();
    passkeyTask.runTask(() => dispatch(signInWithPasskey()));
  }

  return (
    <Screen
      isCentered={isTablet}
      header={<ScreenHeader backIcon="close" />}
      footer={
        <>
          <ErrorNotice failure={emailTask.failure ?? passkeyTask.failure} />
          <Button
            label={t('account.signIn.sendCode')}
            isLoading={emailTask.isRunning}
            isDisabled={passkeyTask.isRunning}
            onPress={submitEmail}
          />
        </>
      }
    >
      <Introduction
        picture={!isShort && <Mascot size={96} />}
        title={t('account.signIn.title')}
        message={t(`account.signIn.${isExpired ? 'expired' : 'intro'}`)}
      />
      <ConnectionNotice status={backendStatus} />
      <TextField
        isOnBackground
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        error={
          isSubmitted && !email ? t('account.signIn.invalidEmail') : undefined
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!isExpired && (
        <AppText variant="caption" color={Colors.textSecondary} align="center">
          {t('account.signIn.newUser')}
        </AppText>
      )}
      {passkeys.isSupported() && (
        <Button
          variant="text"
          size="small"
          icon="finger-print"
          label={t('account.signIn.usePasskey')}
          isLoading={passkeyTask.isRunning}
          isDisabled={emailTask.isRunning}
          onPress={submitPasskey}
        />
      )}
    </Screen>
  );
}
