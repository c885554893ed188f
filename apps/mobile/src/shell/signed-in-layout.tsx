import { Stack } from 'expo-router';

export function SignedInLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
