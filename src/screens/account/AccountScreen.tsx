import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building-complex';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type FC } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { LegalLinks } from '../../components/LegalLinks';
import { SignOutSheet } from '../../components/SignOutSheet';
import {
  Body,
  Button,
  Card,
  Divider,
  Header,
  IconTile,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectOrganization, selectUser } from '../../redux/account/selectors';
import { ROLE_NAMES } from '../../text/words';
import { theme } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { SubscriptionCard } from './components/SubscriptionCard';

export const AccountScreen: FC<ScreenProps<'Account'>> = ({ navigation }) => {
  const { version } = useRuntime().settings;
  const user = useAppSelector(selectUser);
  const organization = useAppSelector(selectOrganization);
  const [signingOut, setSigningOut] = useState(false);

  if (!user || !organization) {
    return <Screen />;
  }
  return (
    <Screen
      dock={
        <Button
          look="tinted"
          icon={LogOut}
          title="Sign out"
          onPress={() => setSigningOut(true)}
        />
      }
    >
      <Header title="Account" onBack={navigation.goBack} />
      <Body>
        <Card>
          <Row
            heading
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            detail={user.email}
          />
          <Divider />
          <Row
            leading={<IconTile icon={Building} />}
            title={organization.name}
            detail="Organization"
          />
          <Row
            leading={<IconTile icon={BadgeCheck} />}
            title={user.isOwner ? 'Account owner' : ROLE_NAMES[user.role]}
            detail="Role"
          />
        </Card>
        <SubscriptionCard organization={organization} isOwner={user.isOwner} />
        <Card onPress={() => navigation.navigate('DeleteAccount')}>
          <Row
            leading={<IconTile icon={UserRoundX} tone="failed" />}
            title="Delete account"
            trailing={
              <ChevronRight color={theme.colors.textSecondary} size={20} />
            }
          />
        </Card>
        <View>
          <LegalLinks />
          <Text variant="note" centered>
            Doorpost {version}
          </Text>
        </View>
      </Body>
      <SignOutSheet visible={signingOut} onClose={() => setSigningOut(false)} />
    </Screen>
  );
};
