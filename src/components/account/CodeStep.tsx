import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../schemas/api/auth';
import { hasErrorCode } from '../../errors/AppError';
import { useAppDispatch } from '../../hooks/store';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useTask } from '../../hooks/useTask';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  sendSignInCode,
  signInWithCode,
} from '../../store/account/sessionThunks';
import { Button, IconTile, Notice, Row, Screen, ScreenHeader } from '../ui';
import { CodeInput } from './CodeInput';
import { ErrorNotice } from './ErrorNotice';
import { Introduction } from './Introduction';
import { useCountdown } from './useCountdown';
import { useIsShortWindow } from './useIsShortWindow';

const RESEND_DELAY_SECONDS = 30;
const REFUSAL_CODES = ['invalidCode', 'codeExpired'];

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isTablet } = useWindowLayout();
  const isShort = useIsShortWindow();
  const verifyTask = useTask();
  const resendTask = useTask();
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  useBackHandler(true, onChangeEmail);

  function submitCode(enteredCode: string) {
    resendTask.clearFailure();
    setIsResent(false);
    verifyTask.runTask(() =>
      dispatch(signInWithCode(email, enteredCode)).catch(error => {
        // After a connection failure the code stays, so that one tap sends it again.
        if (REFUSAL_CODES.some(errorCode => hasErrorCode(error, errorCode))) {
          setCode('');
        }
        throw error;
      }),
    );
  }

  function changeCode(newCode: string) {
    if (verifyTask.isRunning || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  function resendCode() {
    verifyTask.clearFailure();
    setIsResent(false);
    resendTask.runTask(async () => {
      await dispatch(sendSignInCode(email));
      setCode('');
      setIsResent(true);
      restartCountdown();
    });
  }

  const failure = verifyTask.failure ?? resendTask.failure;
  const canResend = secondsLeft === 0 || failure?.code === 'codeExpired';
  return (
    <Screen
      isCentered={isTablet}
      header={<ScreenHeader onBack={onChangeEmail} />}
      footer={
        <Button
          label={t('account.signIn.title')}
          isLoading={verifyTask.isRunning}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Introduction
        picture={!isShort && <IconTile name="mail-unread-outline" />}
        title={t('account.signIn.codeTitle')}
        message={t('account.signIn.codeIntro', {
          email,
          minutes: CODE_LIFETIME_MINUTES,
        })}
      />
      <CodeInput
        value={code}
        isInvalid={code === '' && REFUSAL_CODES.includes(failure?.code ?? '')}
        onChange={changeCode}
      />
      <ErrorNotice failure={failure} />
      {isResent && (
        <Notice tone="success" message={t('account.signIn.resent')} />
      )}
      <Row shouldWrap style={styles.links}>
        <Button
          variant="text"
          size="small"
          label={
            canResend
              ? t('account.signIn.resend')
              : t('account.signIn.resendIn', { seconds: secondsLeft })
          }
          isDisabled={!canResend}
          isLoading={resendTask.isRunning}
          onPress={resendCode}
        />
        <Button
          variant="text"
          size="small"
          label={t('account.signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
