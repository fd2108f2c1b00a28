import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { FC } from 'react';
import {
  Body,
  Button,
  Header,
  Message,
  Notice,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../types/routes';

export const NoAccountScreen: FC<ScreenProps<'NoAccount'>> = ({
  navigation,
  route: { params },
}) => (
  <Screen
    dock={
      <Button
        icon={Plus}
        title="Create an organization"
        onPress={() => navigation.navigate('CreateOrganization', params)}
      />
    }
  >
    <Header
      title="New to Doorpost?"
      subtitle={params.email}
      onBack={navigation.goBack}
    />
    <Body>
      <Message
        icon={UserRoundSearch}
        title="This address has no account"
        text="Ask your administrator for an invitation, or create an organization."
      >
        <Button
          small
          look="tinted"
          title="Use another address"
          onPress={() => navigation.reset({ routes: [{ name: 'SignIn' }] })}
        />
      </Message>
      <Notice
        tone="neutral"
        icon={Info}
        text="Had an account before? Ask your administrator to reactivate it. Its unsent work is kept on this phone."
      />
    </Body>
  </Screen>
);
