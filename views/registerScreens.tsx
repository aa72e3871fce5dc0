import type {FC, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Navigation} from 'react-native-navigation';
import type {NavigationProps} from 'react-native-navigation';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {persistStore} from 'redux-persist';
import {PersistGate} from 'redux-persist/integration/react';
import {Cover} from '../components/Cover';
import type {Host} from '../core/host';
import type {ScreenName, Screens} from '../helpers/navigation';
import {ThisScreen} from '../helpers/navigation';
import {useShieldIsUp} from '../helpers/tapShield';
import {THEMES} from '../helpers/theme';
import {createStore} from '../store/createStore';
import {createServices} from '../store/services';
import {Adjust} from './adjust/Adjust';
import {Export} from './export/Export';
import {ImageDetail} from './image-detail/ImageDetail';
import {LiveCamera} from './live-camera/LiveCamera';
import {ProjectDetail} from './project-detail/ProjectDetail';
import {ProjectEditor} from './project-editor/ProjectEditor';
import {Archived} from './projects/Archived';
import {Projects} from './projects/Projects';
import {Rescue} from './rescue/Rescue';
import {ScreenFailure} from './screen-failure/ScreenFailure';
import {Search} from './search/Search';
import {Settings} from './settings/Settings';

const SCREENS: {[Name in ScreenName]: FC<Screens[Name]>} = {
  Projects,
  Archived,
  ProjectEditor,
  ProjectDetail,
  LiveCamera,
  ImageDetail,
  Adjust,
  Export,
  Rescue,
  Search,
  Settings,
};

const TapShield: FC = () => useShieldIsUp() && <Cover />;

const Themed: FC<{children: ReactNode}> = ({children}) => (
  <PaperProvider
    theme={useColorScheme() === 'dark' ? THEMES.dark : THEMES.light}>
    {children}
  </PaperProvider>
);

/** Makes the app's one store on `host`, and registers every screen with it. */
export const registerScreens = (host: Host): void => {
  const store = createStore(createServices(host));
  const persistor = persistStore(store);

  // Each screen is a React root of its own, so each needs all the providers.
  const Providers: FC<{children: ReactNode}> = ({children}) => (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <Themed>{children}</Themed>
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );

  for (const [name, Screen] of Object.entries(SCREENS) as [
    ScreenName,
    FC<object>,
  ][]) {
    const Root: FC<NavigationProps> = ({componentId: id, ...props}) => (
      <ThisScreen value={{id, name}}>
        <Providers>
          <ErrorBoundary FallbackComponent={ScreenFailure}>
            <Screen {...props} />
          </ErrorBoundary>
        </Providers>
      </ThisScreen>
    );
    Navigation.registerComponent(name, () => Root);
  }
};

const styles = StyleSheet.create({root: {flex: 1}});
