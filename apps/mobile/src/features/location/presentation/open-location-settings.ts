import { openSettings } from 'expo-linking';

export const openLocationSettings = () => void openSettings();
