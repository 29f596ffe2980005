import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootParams, TabParams } from './routes';
import { CardScreen } from './screens/card/CardScreen';
import { PointBlankScreen } from './screens/card/pointBlank/PointBlankScreen';
import { PrintScreen } from './screens/print/PrintScreen';
import { RifleEditor } from './screens/rifles/RifleEditor';
import { RiflesScreen } from './screens/rifles/RiflesScreen';
import { CalibrateScreen } from './screens/rifles/ruler/CalibrateScreen';
import { AboutScreen } from './screens/settings/AboutScreen';
import { BackupScreen } from './screens/settings/BackupScreen';
import { ManualConditionsScreen } from './screens/settings/ManualConditionsScreen';
import { SettingsScreen } from './screens/settings/SettingsScreen';
import { WidgetHelpScreen } from './screens/settings/WidgetHelpScreen';
import { renderScreenLayout } from './screens/shared/ScreenErrorBoundary';
import { ShotScreen } from './screens/shot/ShotScreen';
import { TruingScreen } from './screens/truing/TruingScreen';
import { useServices } from './state/hooks';
import { Icon, type IconName } from './ui/Icon';
import { navigationTheme } from './ui/theme';
import { colors, fontFamilies } from './ui/tokens';
import { useStackOptions } from './ui/useStackOptions';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<RootParams>();

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={26} color={focused ? 'textPrimary' : 'textMuted'} />
    ),
  };
}

function Tabs(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fontFamilies.textStrong,
          fontWeight: '400',
          fontSize: 13,
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Card" component={CardScreen} options={createTabOptions('table')} />
      <Tab.Screen name="Rifles" component={RiflesScreen} options={createTabOptions('crosshairs')} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={createTabOptions('tune')} />
    </Tab.Navigator>
  );
}

export function Navigation(): ReactElement {
  const { widget } = useServices();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const stackOptions = useStackOptions();

  useEffect(
    () =>
      widget.subscribeToTaps(() =>
        navigationRef.navigate('Tabs', { screen: 'Card' }, { pop: true }),
      ),
    [navigationRef, widget],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="RifleEditor"
          component={RifleEditor}
          // A drag on the ruler must start neither stack's back gesture.
          options={({ route }) => ({
            gestureEnabled: getFocusedRouteNameFromRoute(route) !== 'Ruler',
          })}
        />
        <Stack.Screen
          name="Calibrate"
          component={CalibrateScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Shot" component={ShotScreen} />
        <Stack.Screen name="PointBlank" component={PointBlankScreen} />
        <Stack.Screen name="Truing" component={TruingScreen} />
        <Stack.Screen name="Print" component={PrintScreen} />
        <Stack.Screen name="ManualConditions" component={ManualConditionsScreen} />
        <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
