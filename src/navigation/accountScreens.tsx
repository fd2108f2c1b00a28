import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ReconnectScreen } from '../screens/paywall/ReconnectScreen';
import { CreateOrganizationScreen } from '../screens/signUp/CreateOrganizationScreen';
import { NoAccountScreen } from '../screens/signUp/NoAccountScreen';
import { Stack } from './stack';

export const signUpScreens = (
  <>
    <Stack.Screen name="NoAccount" component={NoAccountScreen} />
    <Stack.Screen
      name="CreateOrganization"
      component={CreateOrganizationScreen}
    />
  </>
);

export const paywallScreens = (
  <Stack.Screen name="Paywall" component={PaywallScreen} />
);

export const reconnectScreens = (
  <Stack.Screen name="Reconnect" component={ReconnectScreen} />
);

/** Also reachable from behind the paywall, since the stores require account deletion. */
export const accountScreens = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
