import { useNavigation } from '@react-navigation/native';

/** Goes back once: the second tap of a double tap arrives after the screen has lost focus. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
