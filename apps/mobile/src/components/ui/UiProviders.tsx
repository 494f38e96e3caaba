import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SchemeContext, usePalette, useSystemScheme } from '@/theme';
import { Layer } from './overlays/Layer';
import { APP_LAYER, CoverContext } from './overlays/layers';
import { declineAll } from './overlays/questions';
import { clearToast } from './overlays/Toast';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_400Regular,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

interface Props {
  /**
   * Drawn over everything, open sheets included; the app stays mounted beneath. It may ask
   * questions, but cannot open a sheet.
   */
  cover?: ReactNode;
  children: ReactNode;
}

/** Everything that the primitives need above them. Holds the splash until the fonts are ready. */
export function UiProviders(props: Props): ReactElement {
  return (
    <SchemeContext value={useSystemScheme()}>
      <Themed {...props} />
    </SchemeContext>
  );
}

function Themed({ cover, children }: Props): ReactElement | null {
  const palette = usePalette();
  const base = useSystemScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const [fontsLoaded, fontError] = useFonts(FONTS);
  // The system's own font is better than no app.
  const ready = fontsLoaded || fontError !== null;
  const covered = !!cover;

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palette.page);
  }, [palette.page]);

  // A question or toast may name a patient, so neither outlives the view that raised it.
  useEffect(() => {
    if (covered) return;
    return () => {
      declineAll();
      clearToast();
      Keyboard.dismiss();
    };
  }, [covered]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider value={{ ...base, colors: { ...base.colors, background: palette.page } }}>
            <CoverContext value={cover}>
              <StatusBar style="auto" />
              <Layer id={APP_LAYER}>{children}</Layer>
            </CoverContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
