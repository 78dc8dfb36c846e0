import { useNavigation } from 'expo-router';

/** Returns a function that closes the whole "Add watch" modal from any of its screens. */
export function useCloseSetup(): () => void {
  const navigation = useNavigation();
  return () => navigation.getParent()?.goBack();
}
