import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Light status bar icons, while a screen whose top is the dark hero is in front. */
export function HeroStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
