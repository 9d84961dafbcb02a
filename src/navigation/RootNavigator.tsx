import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StorageFailureDialog } from '../components/app/StorageFailureDialog';
import { OverlayProvider } from '../components/ui';
import type { RootStackParamList } from '../hooks/routes';
import { useAppStore } from '../hooks/store';
import { useDesignSync } from '../hooks/useDesignSync';
import { AboutScreen } from '../screens/AboutScreen';
import { AiArtScreen } from '../screens/AiArtScreen';
import { SavedDesignsScreen } from '../screens/SavedDesignsScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { BurnMonitorScreen } from '../screens/BurnMonitorScreen';
import { LaserSetupScreen } from '../screens/LaserSetupScreen';
import { PreviewScreen } from '../screens/PreviewScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MaterialsScreen } from '../screens/MaterialsScreen';
import { MaterialFormScreen } from '../screens/MaterialFormScreen';
import { MaterialTestScreen } from '../screens/MaterialTestScreen';
import { GridResultScreen } from '../screens/GridResultScreen';
import { BatchOverviewScreen } from '../screens/BatchOverviewScreen';
import { NameBatchScreen } from '../screens/NameBatchScreen';
import { SafetyScreen } from '../screens/SafetyScreen';
import { selectLaserProfile } from '../store/slices/laserProfileSlice';
import type { RootState } from '../store/types';
import { Colors } from '../theme';
import { AccountRedirect } from './AccountRedirect';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: Colors.background },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a drag anywhere goes back by default, also one that is meant for a control.
  fullScreenGestureEnabled: false,
};
const PROMPT_OPTIONS = { animation: 'slide_from_bottom' } as const;

function selectFirstRoute(state: RootState) {
  if (!state.settings.hasAcceptedSafetyNotice) {
    return { name: 'Safety' };
  }
  return selectLaserProfile(state)
    ? { name: 'Home' }
    : { name: 'LaserSetup', params: { isFirstRun: true } };
}

/** No route is a native modal, which would cover the sheets and dialogs. */
export function RootNavigator() {
  const store = useAppStore();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useDesignSync();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      initialState={{ routes: [selectFirstRoute(store.getState())] }}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Safety" component={SafetyScreen} />
          {/* A drag that starts at the canvas's edge must not go back. */}
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Materials" component={MaterialsScreen} />
          <Stack.Screen name="MaterialForm" component={MaterialFormScreen} />
          <Stack.Screen name="MaterialTest" component={MaterialTestScreen} />
          <Stack.Screen name="GridResult" component={GridResultScreen} />
          <Stack.Screen name="NameBatch" component={NameBatchScreen} />
          <Stack.Screen name="BatchOverview" component={BatchOverviewScreen} />
          <Stack.Screen name="LaserSetup" component={LaserSetupScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
          <Stack.Screen name="BurnMonitor" component={BurnMonitorScreen} />
          <Stack.Screen name="SavedDesigns" component={SavedDesignsScreen} />
          <Stack.Screen name="AiArt" component={AiArtScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={PROMPT_OPTIONS}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={PROMPT_OPTIONS}
          />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
        <StorageFailureDialog />
        <AccountRedirect navigationRef={navigationRef} />
      </OverlayProvider>
    </NavigationContainer>
  );
}
