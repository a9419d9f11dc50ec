import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../form/TextField';
import { IconButton } from '../ui/IconButton';

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      submitsForm
      trailing={
        <IconButton
          isPlain
          color="muted"
          icon={isVisible ? 'eye-off' : 'eye'}
          label={t(isVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
