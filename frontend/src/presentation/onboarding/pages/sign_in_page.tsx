import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useLastEmail } from '@/store/hooks/session_hooks';

import { CodeStep } from '../components/code_step';
import { EmailStep } from '../components/email_step';

export function SignInPage(): ReactElement {
  const navigation = useNavigation();
  const [email, setEmail] = useState(useLastEmail() ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const closePage = navigation.canGoBack() ? navigation.goBack : undefined;

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} onSignedIn={closePage} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCancel={closePage}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
