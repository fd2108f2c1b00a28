import { useNavigation } from '@react-navigation/native';

/** Goes back, unless the user has left already: after a slow request, another screen may be on top. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
