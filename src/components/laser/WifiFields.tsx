import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_SSID_LENGTH,
  parseSsid,
  parseWifiPassword,
  WIFI_PASSWORD_LENGTH_RANGE,
} from '../../laser/networkSettings';
import { IconButton } from '../ui';
import type { ProfileFieldsProps } from './profileFields';
import { ValidatedTextField } from './ValidatedTextField';

interface WifiFieldsProps extends ProfileFieldsProps {
  password: string;
  onChangePassword(password: string): void;
}

export function WifiFields({
  profile,
  password,
  onChange,
  onChangePassword,
}: WifiFieldsProps) {
  const { t } = useTranslation();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  return (
    <>
      <ValidatedTextField
        label={t('laser.connection.ssid')}
        value={profile.ssid}
        rule={t('laser.connection.ssidRule', { max: MAX_SSID_LENGTH })}
        parseText={parseSsid}
        onCommit={ssid => onChange({ ssid })}
      />
      <ValidatedTextField
        label={t('laser.connection.password')}
        value={password}
        rule={t('laser.connection.passwordRule', WIFI_PASSWORD_LENGTH_RANGE)}
        secureTextEntry={!isPasswordShown}
        autoComplete="off"
        parseText={parseWifiPassword}
        onCommit={onChangePassword}
        trailing={
          <IconButton
            variant="plain"
            icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isPasswordShown
                ? 'laser.connection.hidePassword'
                : 'laser.connection.showPassword',
            )}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        }
      />
    </>
  );
}
